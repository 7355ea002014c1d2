import {
  Conversion,
  type ConversionOptions,
  type Output,
  type OutputFormat,
} from "mediabunny";

import { writeMediaFile } from "./writeMediaFile";
import {
  type ProgressCallback,
  throttleProgress,
} from "../../workers/throttleProgress";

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

/** Adds the input's tracks to `options.output`. Rejects when one of them cannot be converted. */
export const initializeConversion = async (
  options: ConversionOptions,
): Promise<Conversion> => {
  const conversion = await Conversion.init({
    ...options,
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
  return conversion;
};

/** Streams a conversion to `outputUri`. */
export const executeConversion = ({
  format,
  outputUri,
  onProgress,
  addTrack,
  ...options
}: FileConversionOptions): Promise<void> =>
  writeMediaFile(outputUri, format, async (output) => {
    const conversion = await initializeConversion({
      ...options,
      output,
      composable: addTrack !== undefined,
    });
    const reportProgress = throttleProgress(onProgress);
    if (addTrack) {
      const writeTrack = addTrack(output);
      await output.start();
      await Promise.all([conversion.execute(), writeTrack(reportProgress)]);
      await output.finalize();
    } else {
      conversion.onProgress = reportProgress;
      await conversion.execute();
    }
  });
