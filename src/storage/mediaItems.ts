import type { MediaItem } from "@/src/data/mediaItem";
import { UserFacingError } from "@/src/domain/errors";

import type { RecordReader } from "./transaction";

/** Throws UserFacingError when no item has `mediaId`. */
export const requireMediaItem = (
  reader: RecordReader,
  mediaId: string,
): MediaItem => {
  const item = reader.getRecord("mediaItems", mediaId);
  if (!item)
    throw new UserFacingError("This item is no longer in your library");
  return item;
};
