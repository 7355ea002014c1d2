import compact from "lodash/compact";

import type { MediaItem } from "@/src/data/mediaItem";

type ConvertedCopies = Pick<MediaItem, "convertedUri" | "audioTrackCopy">;

export const listConvertedUris = (item: ConvertedCopies): string[] =>
  compact([item.convertedUri, item.audioTrackCopy?.uri]);

/** Lists the item's source and every file derived from it. */
export const listItemFileUris = (
  item: ConvertedCopies & Pick<MediaItem, "uri" | "thumbnailUri">,
): string[] =>
  compact([item.uri, item.thumbnailUri, ...listConvertedUris(item)]);
