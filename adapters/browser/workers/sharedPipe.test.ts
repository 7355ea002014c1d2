import fc from "fast-check";

import { createSharedPipe, openPipeReader, openPipeWriter } from "./sharedPipe";

const CAPACITY_BYTES = 16;

const openPipe = () => {
  const pipe = createSharedPipe(CAPACITY_BYTES);
  return {
    writer: openPipeWriter(pipe),
    reader: openPipeReader(pipe).getReader(),
  };
};

const readBytes = async (reader, byteCount) => {
  const bytes = [];
  while (bytes.length < byteCount) bytes.push(...(await reader.read()).value);
  return Uint8Array.from(bytes);
};

test("bytes arrive in order when they wrap around the ring", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.uint8Array({ maxLength: CAPACITY_BYTES })),
      async (chunks) => {
        const { writer, reader } = openPipe();
        for (const chunk of chunks) {
          writer.writeBytes(chunk);
          expect(await readBytes(reader, chunk.length)).toEqual(chunk);
        }
      },
    ),
  ));

test("closing the writer ends a pending read", async () => {
  const { writer, reader } = openPipe();
  const pendingRead = reader.read();
  await new Promise(setImmediate);
  writer.closeFile();
  expect((await pendingRead).done).toBe(true);
});
