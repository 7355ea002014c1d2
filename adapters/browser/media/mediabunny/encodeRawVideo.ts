import {
  canEncodeVideo,
  EncodedPacketSink,
  Input,
  type InputVideoTrack,
  MATROSKA,
  Mp4OutputFormat,
  ReadableStreamSource,
  VideoSample,
  VideoSampleSource,
} from "mediabunny";

import {
  getEncodedFrameSize,
  getVideoBitrate,
} from "@/src/domain/media/encodingSettings";
import type { VideoTrackProbe } from "@/src/domain/media/mediaProbe";

import { initializeConversion } from "./executeConversion";
import { getH264Settings } from "./h264Encoding";
import { openInput, registerInput } from "./openInput";
import { writeMediaFile } from "./writeMediaFile";
import { openPipeReader, type SharedPipe } from "../../workers/sharedPipe";

/** Players assume BT.601 for untagged video below this height, and BT.709 from it. */
const HD_MINIMUM_HEIGHT = 720;

export const canEncodeRawVideo = (track: VideoTrackProbe): Promise<boolean> => {
  const { codec, quality } = getH264Settings(getVideoBitrate(track));
  return canEncodeVideo(codec, { ...getEncodedFrameSize(track), quality });
};

const openRawTrack = async (pipe: SharedPipe): Promise<InputVideoTrack> => {
  const input = registerInput(
    new Input({
      formats: [MATROSKA],
      source: new ReadableStreamSource(openPipeReader(pipe)),
    }),
  );
  return (await input.getVideoTracks())[0];
};

async function* readRawSamples(
  track: InputVideoTrack,
): AsyncGenerator<VideoSample> {
  const codedHeight = await track.getCodedHeight();
  const defaultStandard =
    codedHeight < HD_MINIMUM_HEIGHT ? "smpte170m" : "bt709";
  const { matrix, primaries, transfer, fullRange } =
    await track.getColorSpace();
  const frameProperties = {
    format: "I420",
    codedWidth: await track.getCodedWidth(),
    codedHeight,
    displayWidth: await track.getDisplayWidth(),
    displayHeight: await track.getDisplayHeight(),
    colorSpace: {
      matrix: matrix ?? defaultStandard,
      primaries: primaries ?? defaultStandard,
      transfer: transfer ?? defaultStandard,
      fullRange: fullRange ?? false,
    },
  } as const;
  for await (const packet of new EncodedPacketSink(track).packets()) {
    const { data, timestamp, duration } = packet;
    yield new VideoSample(data, { ...frameProperties, timestamp, duration });
  }
}

/** Encodes the Matroska stream of I420 frames in `pipe` as H.264, in an MP4 with the tracks of `audioFile`. */
export const encodeRawVideo = (
  pipe: SharedPipe,
  audioFile: Blob | null,
  outputUri: string,
): Promise<void> =>
  writeMediaFile(
    outputUri,
    new Mp4OutputFormat({ fastStart: false }),
    async (output) => {
      const track = await openRawTrack(pipe);
      const bitrate = getVideoBitrate({
        width: await track.getCodedWidth(),
        height: await track.getCodedHeight(),
      });
      const videoSource = new VideoSampleSource(getH264Settings(bitrate));
      output.addVideoTrack(videoSource);
      const audioCopy =
        audioFile &&
        (await initializeConversion({
          input: openInput(audioFile),
          output,
          composable: true,
          // By default, audio that starts after the video would be shifted to 0.
          trim: { start: 0 },
        }));

      await output.start();
      for await (const sample of readRawSamples(track)) {
        await videoSource.add(sample);
        sample.close();
        await audioCopy?.execute({ until: sample.timestamp });
      }
      await audioCopy?.execute();
      await output.finalize();
    },
  );
