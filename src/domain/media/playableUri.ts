import type { MediaItem } from "@/src/data/mediaItem";

/** The URI to play, decode or cut for `item`. */
export const getPlayableUri = (item: MediaItem): string =>
  item.convertedUri ?? item.uri;
