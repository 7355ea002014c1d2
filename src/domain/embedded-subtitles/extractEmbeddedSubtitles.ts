import sortBy from "lodash/sortBy";

import type {
  EmbeddedTrack,
  ProgressListener,
  TrackDescription,
} from "./embeddedTrack";
import type { ByteReader } from "../files/byteReader";
import type { ImportedTrack } from "../subtitles/parseSubtitles";
import { isMatroska, readMatroskaTracks } from "./matroska/readMatroskaTracks";
import { isMp4, readMp4Tracks } from "./mp4/readMp4Tracks";

export type EmbeddedSubtitles = {
  /** In container order, except that forced tracks, which omit most dialogue, come last. */
  tracks: ImportedTrack[];
  pictureTracks: TrackDescription[];
  /** Text tracks that are damaged, encrypted, over a limit or in an unsupported codec. */
  unreadableTracks: TrackDescription[];
};

const SIGNATURE_BYTES = 8;

const readContainerTracks = async (
  reader: ByteReader,
  onProgress?: ProgressListener,
): Promise<EmbeddedTrack[]> => {
  const signature = await reader.readBytes(0, SIGNATURE_BYTES);
  if (isMatroska(signature)) return readMatroskaTracks(reader, onProgress);
  return isMp4(signature) ? readMp4Tracks(reader, onProgress) : [];
};

/** Reads the subtitles of a Matroska, WebM, MP4 or MOV file. Only an error of `reader` rejects. */
export const extractEmbeddedSubtitles = async (
  reader: ByteReader,
  onProgress?: ProgressListener,
): Promise<EmbeddedSubtitles> => {
  const result: EmbeddedSubtitles = {
    tracks: [],
    pictureTracks: [],
    unreadableTracks: [],
  };
  const containerTracks = await readContainerTracks(reader, onProgress);
  for (const { content, isForced, ...description } of sortBy(
    containerTracks,
    "isForced",
  )) {
    if (content === "picture") {
      result.pictureTracks.push(description);
    } else if (content === "unreadable") {
      result.unreadableTracks.push(description);
    } else if (content.cues.length > 0) {
      const label = description.label ?? (isForced ? "Forced" : null);
      result.tracks.push({
        ...content,
        origin: "embedded",
        language: description.language,
        label,
      });
    }
  }
  return result;
};
