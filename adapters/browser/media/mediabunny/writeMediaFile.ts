import {
  Output,
  type OutputFormat,
  StreamTarget,
  type StreamTargetChunk,
} from "mediabunny";

import { openOutputFile } from "../../files/outputFile";

const WRITE_CHUNK_BYTES = 4 * 1024 * 1024;

/** Passes `writeOutput` an Output that streams to `outputUri`, and closes the file afterwards. */
export const writeMediaFile = async (
  outputUri: string,
  format: OutputFormat,
  writeOutput: (output: Output) => Promise<void>,
): Promise<void> => {
  const file = await openOutputFile(outputUri);
  try {
    const target = new StreamTarget(
      new WritableStream<StreamTargetChunk>({
        write: ({ data, position }) => file.writeBytes(data, position),
      }),
      { chunked: true, chunkSize: WRITE_CHUNK_BYTES },
    );
    await writeOutput(new Output({ format, target }));
  } finally {
    file.closeFile();
  }
};
