import type { Clip } from "@/src/data/clip";
import { listClipFileUris } from "@/src/domain/clips/describeClip";

import type { AppContext } from "../appContext";
import { deletePrivateFiles } from "../library/mediaFiles";

export const deleteClip = async (
  context: AppContext,
  clip: Clip,
): Promise<void> => {
  await context.database.runTransaction((transaction) =>
    transaction.deleteRecord("clips", clip.id),
  );
  await deletePrivateFiles(context, listClipFileUris(clip));
};
