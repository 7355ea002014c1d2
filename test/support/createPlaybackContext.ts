import { createFakePlayer } from "./createFakePlayer";
import { createTestContext, seedMediaItem } from "./createTestContext";

/** A context with one media item, "media-1", and fake players. It needs Jest's fake timers. */
export const createPlaybackContext = async ({
  item = {},
  info = {},
  fileSize = 1,
} = {}) => {
  const players = [];
  const context = await createTestContext({
    files: {
      getFileSize: async () => fileSize,
      resolveUri: async (uri) => uri,
    },
    createPlayer() {
      players.push(createFakePlayer(info));
      return players.at(-1);
    },
  });
  await seedMediaItem(context, item);
  return {
    context,
    getPlayer: () => players.at(-1),
    getItem: () => context.database.getRecord("mediaItems", "media-1"),
  };
};
