import fc from "fast-check";

import { splitJsonArray } from "./splitJsonArray";

async function* streamChunks(bytes: Buffer, chunkBytes: number) {
  for (let offset = 0; offset < bytes.length; offset += chunkBytes)
    yield bytes.subarray(offset, offset + chunkBytes);
}

test("the parts hold the array's elements wherever the chunks end", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.oneof(fc.jsonValue(), fc.constantFrom("食べる", '\\",]', "\\")),
      ),
      fc.integer({ min: 1, max: 40 }),
      async (values, chunkBytes) => {
        const json = JSON.stringify(values, null, 1);
        const elements = [];
        for await (const part of splitJsonArray(
          streamChunks(Buffer.from(json), chunkBytes),
        ))
          elements.push(...JSON.parse(part));
        expect(JSON.stringify(elements, null, 1)).toBe(json);
      },
    ),
  ));
