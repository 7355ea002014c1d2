import {
  ALL_FORMATS,
  BlobSource,
  HLS,
  Input,
  type InputAudioTrack,
  UrlSource,
} from "mediabunny";

/** A local file or an http(s) URL. */
export type MediaSource = Blob | string;

const RETRY_DELAYS_SECONDS = [0.5, 1, 3];

const openInputs: Input[] = [];

const createInput = (source: MediaSource): Input =>
  typeof source === "string"
    ? new Input({
        formats: ALL_FORMATS,
        // By default a failed request is retried forever.
        source: new UrlSource(source, {
          getRetryDelay: (attemptCount) =>
            RETRY_DELAYS_SECONDS[attemptCount - 1] ?? null,
          // A failed prefetch fails again, and is reported, when its bytes are read.
          handleUnhandledError: () => undefined,
        }),
      })
    : new Input({
        // A local playlist must not cause network requests.
        formats: ALL_FORMATS.filter((format) => format !== HLS),
        source: new BlobSource(source),
      });

/** Keeps `input` open until `disposeInputs`. */
export const registerInput = (input: Input): Input => {
  openInputs.push(input);
  return input;
};

export const openInput = (source: MediaSource): Input =>
  registerInput(createInput(source));

/** Stops the reads and decoders of this worker's finished operation. */
export const disposeInputs = (): void =>
  openInputs.splice(0).forEach((input) => input.dispose());

/** Downloads the WebAssembly decoder for `track` when its codec is one that browsers lack. */
export const loadAudioDecoder = async (
  track: InputAudioTrack,
): Promise<void> => {
  const codec = await track.getCodec();
  if (codec === "ac3" || codec === "eac3")
    (await import("@mediabunny/ac3")).registerAc3Decoder();
  if (codec === "dts") (await import("@mediabunny/dts")).registerDtsDecoder();
};

/** Returns the audio track at `audioTrackIndex` with its decoder loaded. */
export const openAudioTrack = async (
  input: Input,
  audioTrackIndex: number,
): Promise<InputAudioTrack> => {
  const tracks = await input.getAudioTracks();
  const track = tracks[audioTrackIndex];
  if (!track)
    throw new RangeError(
      `audioTrackIndex must be less than ${tracks.length}, received ${audioTrackIndex}`,
    );
  await loadAudioDecoder(track);
  return track;
};

/** Converts a player position to a timestamp in seconds. Timestamps in MPEG-TS and HLS do not start at 0. */
export const getTimestampSeconds = async (
  input: Input,
  positionMs: number,
): Promise<number> =>
  Math.max(0, await input.getFirstTimestamp()) + positionMs / 1000;
