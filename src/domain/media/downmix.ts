/** The gain of one source channel in the left and in the right output channel. */
type StereoGains = readonly [left: number, right: number];

const LEFT: StereoGains = [1, 0];
const RIGHT: StereoGains = [0, 1];
const CENTER: StereoGains = [Math.SQRT1_2, Math.SQRT1_2];
const LFE: StereoGains = [0, 0];
const BACK_CENTER: StereoGains = [0.5, 0.5];
const SURROUND_PAIR: StereoGains[] = [
  [Math.SQRT1_2, 0],
  [0, Math.SQRT1_2],
];

/** The usual layout for each channel count, in WAVE channel order. */
const LAYOUTS: Partial<Record<number, StereoGains[]>> = {
  2: [LEFT, RIGHT],
  3: [LEFT, RIGHT, CENTER],
  4: [LEFT, RIGHT, ...SURROUND_PAIR],
  5: [LEFT, RIGHT, CENTER, ...SURROUND_PAIR],
  6: [LEFT, RIGHT, CENTER, LFE, ...SURROUND_PAIR],
  7: [LEFT, RIGHT, CENTER, LFE, BACK_CENTER, ...SURROUND_PAIR],
  8: [LEFT, RIGHT, CENTER, LFE, ...SURROUND_PAIR, ...SURROUND_PAIR],
};

/** Gains are normalised to a sum of 1, so the result cannot clip. */
const mixChannels = (
  channels: Float32Array[],
  selectGain: (gains: StereoGains) => number,
): Float32Array => {
  const layout = LAYOUTS[channels.length] ?? channels.map(() => CENTER);
  const gains = layout.map(selectGain);
  const gainSum = gains.reduce((total, gain) => total + gain);
  const mixed = new Float32Array(channels[0].length);
  channels.forEach((channel, channelIndex) => {
    const gain = gains[channelIndex] / gainSum;
    if (gain === 0) return;
    for (let index = 0; index < mixed.length; index++)
      mixed[index] += channel[index] * gain;
  });
  return mixed;
};

export const downmixToMono = (channels: Float32Array[]): Float32Array =>
  mixChannels(channels, ([left, right]) => left + right);

export const downmixToStereo = (channels: Float32Array[]): Float32Array[] => [
  mixChannels(channels, ([left]) => left),
  mixChannels(channels, ([, right]) => right),
];
