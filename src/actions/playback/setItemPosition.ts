import type { AppContext } from "../appContext";

/** Sets the position of an item that is not open in the Player. While it is cast, the TV seeks. */
export const setItemPosition = async (
  { cast, database }: AppContext,
  mediaId: string,
  positionMs: number,
): Promise<void> => {
  const { session } = cast.getState();
  if (session?.mediaId === mediaId) return session.seekTo(positionMs);
  await database.runTransaction((transaction) =>
    transaction.updateRecord("mediaItems", mediaId, {
      lastPositionMs: positionMs,
    }),
  );
};
