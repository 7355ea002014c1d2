import sumBy from "lodash/sumBy";

import type { SavedLine } from "@/src/data/savedLine";

import { UserFacingError } from "../errors";

/** fflate writes no Zip64 records, so an archive must stay under 4 GiB. */
const MAX_MEDIA_BYTES = 4_000_000_000;

/** Generous bounds: AAC at 320 kbit/s, and a detailed 640-pixel JPEG. */
const MAX_AUDIO_BYTES_PER_MS = 40;
const MAX_FRAME_BYTES = 250_000;

const estimateMaxBytes = ({
  audioUri,
  frameUri,
  startMs,
  endMs,
}: SavedLine): number =>
  (audioUri ? (endMs - startMs) * MAX_AUDIO_BYTES_PER_MS : 0) +
  (frameUri ? MAX_FRAME_BYTES : 0);

export const canExceedMediaLimit = (lines: readonly SavedLine[]): boolean =>
  sumBy(lines, estimateMaxBytes) > MAX_MEDIA_BYTES;

export const assertMediaSize = (totalBytes: number): void => {
  if (totalBytes > MAX_MEDIA_BYTES)
    throw new UserFacingError(
      "One export holds up to 4 GB. Search first to export fewer lines.",
    );
};
