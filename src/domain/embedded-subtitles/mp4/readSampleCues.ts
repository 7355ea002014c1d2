import sumBy from "lodash/sumBy";

import type { CueContent } from "@/src/data/cue";

import type { ByteReader } from "../../files/byteReader";
import { appendCue, hasText } from "../../subtitles/cueList";
import { assertWithinLimit, MAX_SUBTITLE_BYTES } from "../../subtitles/limits";
import { normalizeCues } from "../../subtitles/normalizeCues";
import { mapConcurrently } from "../mapConcurrently";
import type { SampleCodec } from "./sampleCodecs";
import type { Sample } from "./sampleTable";
import type { Mp4Track } from "./trackBoxes";

/** A timed text sample of this size holds only a text length of 0. */
const EMPTY_SAMPLE_BYTES = 2;

export const readSampleCues = async (
  reader: ByteReader,
  track: Mp4Track,
  codec: SampleCodec,
  samples: readonly Sample[],
): Promise<CueContent[]> => {
  const readableSamples = samples.filter(
    ({ position, sizeBytes }) =>
      sizeBytes > EMPTY_SAMPLE_BYTES &&
      position + sizeBytes <= reader.sizeBytes,
  );
  assertWithinLimit(sumBy(readableSamples, "sizeBytes"), MAX_SUBTITLE_BYTES);
  const sampleData = await mapConcurrently(
    readableSamples,
    ({ position, sizeBytes }) => reader.readBytes(position, sizeBytes),
  );
  const convertToMs = (time: number): number =>
    Math.max(
      0,
      Math.round((time * 1000) / track.timescale + track.editOffsetMs),
    );

  const cues: CueContent[] = [];
  let previousCuesByText = new Map<string, CueContent>();
  readableSamples.forEach(({ time, duration }, index) => {
    const cuesByText = new Map<string, CueContent>();
    for (const cue of codec
      .decodeSample(
        sampleData[index],
        convertToMs(time),
        convertToMs(time + duration),
      )
      .filter(hasText)) {
      const previous = previousCuesByText.get(cue.text);
      const isContinuation =
        codec.repeatsCues &&
        previous !== undefined &&
        previous.endMs >= cue.startMs;
      if (isContinuation) previous.endMs = cue.endMs;
      else appendCue(cues, cue);
      cuesByText.set(cue.text, isContinuation ? previous : cue);
    }
    previousCuesByText = cuesByText;
  });
  return normalizeCues(cues);
};
