import type { MediaItem } from "@/src/data/mediaItem";

import type { AppContext } from "../appContext";
import { runTask } from "../runTask";
import { refreshMediaItem } from "./refreshMediaItem";

type MediaFileStatus = "playable" | "needsConversion" | "missing";

/** The key of the task that locates or converts the file of `mediaId`. */
export const getRestoreTaskKey = (mediaId: string): string =>
  `restore/${mediaId}`;

export const getMediaFileStatus = async (
  { services: { files } }: AppContext,
  { uri, convertedUri }: Pick<MediaItem, "uri" | "convertedUri">,
): Promise<MediaFileStatus> => {
  if ((await files.getFileSize(convertedUri ?? uri)) !== null)
    return "playable";
  return (await files.getFileSize(uri)) === null
    ? "missing"
    : "needsConversion";
};

/** Converts `item` again after its converted copy was deleted. */
export const restoreConvertedCopy = (
  context: AppContext,
  item: MediaItem,
): Promise<void> =>
  runTask(
    context,
    { key: getRestoreTaskKey(item.id), label: "Converting", mediaId: item.id },
    (controls) => refreshMediaItem(context, item, { uri: item.uri }, controls),
  );
