import type { Clip } from "@/src/data/clip";
import { createSharedFileName } from "@/src/domain/clips/describeClip";
import { UserFacingError } from "@/src/domain/errors";

import type { AppContext } from "../appContext";

export const shareClip = async (
  { database, services }: AppContext,
  clip: Clip,
): Promise<void> => {
  if ((await services.files.getFileSize(clip.fileUri)) === null)
    throw new UserFacingError(
      "This clip's file is gone. Delete the clip and make it again.",
    );
  const title = database.getRecord("mediaItems", clip.mediaId)?.title ?? "Clip";
  await services.sharing.shareFile({
    uri: clip.fileUri,
    fileName: createSharedFileName(title, clip.startMs, "mp4"),
    mimeType: "video/mp4",
  });
};
