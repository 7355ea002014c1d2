import {
  Conversion,
  type ConversionOptions,
  Output,
  type OutputFormat,
  StreamTarget,
  type StreamTargetChunk,
} from "mediabunny";

import { openOutputFile } from "../outputFile";

const WRITE_CHUNK_BYTES = 4 * 1024 * 1024;
/** Mediabunny reports progress for every packet; each report is a message to the main thread. */
const PROGRESS_STEP = 0.005;

type FileConversionOptions = Omit<ConversionOptions, "output"> & {
  format: OutputFormat;
  outputUri: string;
  onProgress(fraction: number): void;
};

/** A conversion copies each track's disposition, and an MP4 track that is not the default is disabled. */
const setFirstAudioTrackAsDefault = (output: Output): void => {
  const audioTracks = output.tracks.filter(({ type }) => type === "audio");
  audioTracks.forEach(({ metadata }, index) => {
    metadata.disposition = { ...metadata.disposition, default: index === 0 };
  });
};

/** Streams a conversion to `outputUri`. */
export const executeConversion = async ({
  format,
  outputUri,
  onProgress,
  ...options
}: FileConversionOptions): Promise<void> => {
  const file = await openOutputFile(outputUri);
  try {
    const target = new StreamTarget(
      new WritableStream<StreamTargetChunk>({
        write: ({ data, position }) => file.writeBytes(data, position),
      }),
      { chunked: true, chunkSize: WRITE_CHUNK_BYTES },
    );
    const conversion = await Conversion.init({
      ...options,
      output: new Output({ format, target }),
      tracks: "all",
      showWarnings: false,
    });
    // Mediabunny drops a track that it cannot convert, and still succeeds.
    const lostTrack = conversion.discardedTracks.find(
      ({ reason }) => reason !== "discarded_by_user",
    );
    if (lostTrack)
      throw new Error(
        `${lostTrack.track.type} track ${lostTrack.track.number} was discarded: ${lostTrack.reason}`,
      );

    setFirstAudioTrackAsDefault(conversion.output);

    let reportedFraction = 0;
    conversion.onProgress = (fraction) => {
      if (fraction < reportedFraction + PROGRESS_STEP) return;
      reportedFraction = fraction;
      onProgress(fraction);
    };
    await conversion.execute();
  } finally {
    file.closeFile();
  }
};
