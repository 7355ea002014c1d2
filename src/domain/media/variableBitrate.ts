/** About 50 s of MP3 frames, which reaches past a silent opening. */
export const BITRATE_SAMPLE_PACKET_COUNT = 2000;

/** At a constant bitrate, MP3 frames differ by one padding byte at most. */
export const hasVariableBitrate = (packetSizes: number[]): boolean => {
  // The last packet of a file can be truncated or include a trailing tag.
  const completeSizes = packetSizes.slice(0, -1);
  return Math.max(...completeSizes) - Math.min(...completeSizes) > 1;
};
