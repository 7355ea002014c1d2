import {
  Conversion,
  type ConversionOptions,
  Output,
  type OutputFormat,
  StreamTarget,
  type StreamTargetChunk,
} from "mediabunny";

import { openOutputFile } from "../outputFile";
import { type ProgressCallback, throttleProgress } from "../throttleProgress";

const WRITE_CHUNK_BYTES = 4 * 1024 * 1024;

export type TrackWriter = (onProgress: ProgressCallback) => Promise<void>;

type FileConversionOptions = Omit<ConversionOptions, "output"> & {
  format: OutputFormat;
  outputUri: string;
  onProgress: ProgressCallback;
  /** Adds a track that the input lacks. Its writer then reports the progress. */
  addTrack?(output: Output): TrackWriter;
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
  addTrack,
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
      composable: addTrack !== undefined,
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

    const reportProgress = throttleProgress(onProgress);
    if (addTrack) {
      const writeTrack = addTrack(conversion.output);
      await conversion.output.start();
      await Promise.all([conversion.execute(), writeTrack(reportProgress)]);
      await conversion.output.finalize();
    } else {
      conversion.onProgress = reportProgress;
      await conversion.execute();
    }
  } finally {
    file.closeFile();
  }
};
