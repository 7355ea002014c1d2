import times from "lodash/times";
import type { AudioSample } from "mediabunny";

import type { TimedMonoAudio } from "@/src/domain/media/decodedAudio";
import { downmixToMono } from "@/src/domain/media/downmix";

const BLOCK_SECONDS = 2;

/** Contiguous audio of one format. The first `frameCount` values of each channel are filled. */
type Block = {
  timestampSeconds: number;
  sampleRate: number;
  channels: Float32Array[];
  frameCount: number;
};

const createBlock = (sample: AudioSample): Block => {
  const { timestamp, sampleRate, numberOfChannels, numberOfFrames } = sample;
  const capacity = BLOCK_SECONDS * sampleRate + numberOfFrames;
  return {
    timestampSeconds: timestamp,
    sampleRate,
    channels: times(numberOfChannels, () => new Float32Array(capacity)),
    frameCount: 0,
  };
};

const canAppendSample = (block: Block, sample: AudioSample): boolean => {
  const { timestampSeconds, sampleRate, channels, frameCount } = block;
  const startFrame = Math.round(
    (sample.timestamp - timestampSeconds) * sampleRate,
  );
  return (
    sample.sampleRate === sampleRate &&
    sample.numberOfChannels === channels.length &&
    startFrame === frameCount &&
    frameCount + sample.numberOfFrames <= channels[0].length
  );
};

const appendSample = (block: Block, sample: AudioSample): void => {
  block.channels.forEach((channel, planeIndex) =>
    sample.copyTo(channel.subarray(block.frameCount), {
      planeIndex,
      format: "f32-planar",
    }),
  );
  block.frameCount += sample.numberOfFrames;
};

const downmixBlock = ({
  channels,
  frameCount,
  ...timing
}: Block): TimedMonoAudio => ({
  ...timing,
  samples: downmixToMono(
    channels.map((channel) => channel.subarray(0, frameCount)),
  ),
});

/** Merges and closes `samples`. One lasts about 25 ms, which is too short for a message to a worker. */
export async function* downmixSamples(
  samples: AsyncIterable<AudioSample>,
): AsyncGenerator<TimedMonoAudio> {
  let block: Block | undefined;
  for await (const sample of samples) {
    const previousBlock = block;
    if (!block || !canAppendSample(block, sample)) block = createBlock(sample);
    appendSample(block, sample);
    sample.close();
    if (previousBlock && previousBlock !== block)
      yield downmixBlock(previousBlock);
  }
  if (block) yield downmixBlock(block);
}
