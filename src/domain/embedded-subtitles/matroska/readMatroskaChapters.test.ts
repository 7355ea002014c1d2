import fc from "fast-check";

import { chapterSchema } from "@/src/data/chapter";
import {
  buildElement,
  createMemoryReader,
  encodeUnsigned,
} from "@/test/support/containerBuilders";

import { readMatroskaChapters } from "./readMatroskaChapters";
import { normalizeChapters } from "../../media/chapters";

const buildAtom = (startMs, title) =>
  buildElement(
    "b6",
    buildElement("91", encodeUnsigned(startMs * 1_000_000, 8)),
    buildElement("80", buildElement("85", title)),
  );

const buildEdition = (...children) => buildElement("45b9", children);

const buildFile = (...editions) =>
  Buffer.concat([
    buildElement("1a45dfa3", buildElement("4282", "matroska")),
    buildElement("18538067", buildElement("1043a770", editions)),
  ]);

const readChapters = (bytes) => readMatroskaChapters(createMemoryReader(bytes));

test("a start beyond 32 bits of nanoseconds is exact", async () => {
  const bytes = buildFile(buildEdition(buildAtom(36_000_001, "Ende")));
  expect(await readChapters(bytes)).toEqual([
    { startMs: 36_000_001, title: "Ende" },
  ]);
});

test("the default edition is preferred to the first", async () => {
  const bytes = buildFile(
    buildEdition(buildAtom(0, "First")),
    buildEdition(buildElement("45db", 1), buildAtom(0, "Default")),
  );
  expect(await readChapters(bytes)).toEqual([{ startMs: 0, title: "Default" }]);
});

test("corrupted bytes yield only valid chapters", async () => {
  const bytes = buildFile(
    buildEdition(buildAtom(0, "a"), buildAtom(1000, "b"), buildAtom(2000, "c")),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.nat(bytes.length - 1),
      fc.nat(255),
      async (index, value) => {
        const markers = await readChapters(bytes.with(index, value));
        for (const chapter of normalizeChapters(markers, 60_000))
          expect(chapterSchema.parse(chapter)).toEqual(chapter);
      },
    ),
    { numRuns: 1000 },
  );
});
