import type { ParsedSubtitles } from "../subtitles/parseSubtitles";

export const MAX_TRACK_COUNT = 200;
/** The largest header, index or sample table that is read into memory. */
export const MAX_METADATA_BYTES = 16 * 1024 * 1024;
/** The largest single subtitle packet. ASS drawings can be far longer than text. */
export const MAX_PACKET_BYTES = 1024 * 1024;

export type ProgressListener = (fraction: number) => void;

export type TrackDescription = {
  language: string;
  label: string | null;
  codecName: string;
};

/** "unreadable" covers an unsupported codec, encryption, damage and an exceeded limit. */
export type TrackContent = ParsedSubtitles | "picture" | "unreadable";

export type EmbeddedTrack = TrackDescription & {
  isForced: boolean;
  content: TrackContent;
};
