/** Chromium's counters, which are not standard. */
type DecoderCounters = {
  webkitAudioDecodedByteCount?: number;
  webkitVideoDecodedByteCount?: number;
};

/**
 * A browser that lacks the audio codec plays the picture and reports no error. Returns false on a
 * media engine that does not update the counters.
 */
export const isDecodingVideoOnly = (
  element: HTMLVideoElement & DecoderCounters,
): boolean =>
  element.readyState >= element.HAVE_FUTURE_DATA &&
  element.webkitAudioDecodedByteCount === 0 &&
  (element.webkitVideoDecodedByteCount ?? 0) > 0;
