import type { TaskOptions } from "@/src/domain/cancellation";
import {
  type EmbeddedSubtitles,
  extractEmbeddedSubtitles,
} from "@/src/domain/embedded-subtitles/extractEmbeddedSubtitles";

import type { AppContext } from "../appContext";
import { createCancellableReader } from "../createCancellableReader";

/** Reads the subtitle tracks inside the media file at `uri`. Other containers have no tracks. */
export const readEmbeddedSubtitles = async (
  { services }: AppContext,
  uri: string,
  { signal, onProgress }: TaskOptions = {},
): Promise<EmbeddedSubtitles> => {
  const reader = await services.files.openReader(uri);
  try {
    return await extractEmbeddedSubtitles(
      createCancellableReader(reader, signal),
      onProgress,
    );
  } finally {
    reader.close();
  }
};
