import fc from "fast-check";

import {
  buildTermRow,
  buildYomitanZip,
  buildZip,
} from "@/dev/dictionary/buildYomitanZip";
import { CancellationError } from "@/src/domain/cancellation";
import { MAX_JSON_VALUE_BYTES } from "@/src/domain/dictionary/limits";
import { UserFacingError } from "@/src/domain/errors";
import { createTestContext } from "@/test/support/createTestContext";
import {
  importArchive,
  lookUpEntries,
  lookUpHeadwords,
} from "@/test/support/dictionaries";

import { DICTIONARY_IMPORT_TASK_KEY } from "./importDictionary";
import { deleteOrphanFiles } from "../startup/deleteOrphanFiles";

const INDEX = { title: "Test dictionary", format: 3 };
const CASA_ROW = buildTermRow("casa", ["house"]);
const CENTRAL_HEADER_SIGNATURE = "PK\x01\x02";
const UNPACKED_SIZE_FIELD_OFFSET = 24;

const buildBankZip = (bank: unknown, level: 0 | 6 = 6) =>
  buildZip({ "term_bank_1.json": bank, "index.json": INDEX }, level);

const buildLargeZip = () =>
  buildYomitanZip(
    Array.from({ length: 12_000 }, (_, index) =>
      buildTermRow(`word${index}`, [`meaning ${index}`]),
    ),
  );

const listStoredState = async ({ database, services }) => ({
  records: database.listRecords("dictionaries"),
  uris: await services.files.listFiles("dictionaries"),
});

const EMPTY_STATE = { records: [], uris: [] };

test("a term of the last bank is found after a restart", async () => {
  const context = await createTestContext();
  await importArchive(context, buildLargeZip());
  const restartedContext = await createTestContext(context.services);
  expect(await lookUpHeadwords(restartedContext, "word11999")).toEqual([
    "word11999",
  ]);
});

test("progress rises in steps to 1", async () => {
  const context = await createTestContext();
  const fractions = [];
  context.tasks.subscribe((tasks) =>
    fractions.push(tasks[DICTIONARY_IMPORT_TASK_KEY]?.progress),
  );
  await importArchive(context, buildLargeZip());
  const reportedFractions = fractions.filter(Boolean);
  expect(reportedFractions[0]).toBeLessThan(0.5);
  expect(reportedFractions.at(-1)).toBe(1);
});

test("a cancelled import leaves nothing", async () => {
  const context = await createTestContext();
  context.tasks.subscribe((tasks) => {
    const task = tasks[DICTIONARY_IMPORT_TASK_KEY];
    if (task?.progress) task.cancelTask();
  });
  await expect(importArchive(context, buildLargeZip())).rejects.toThrow(
    CancellationError,
  );
  expect(await listStoredState(context)).toEqual(EMPTY_STATE);
});

test("the start-up sweep deletes only the file of a killed import", async () => {
  const context = await createTestContext();
  await importArchive(context, buildYomitanZip([CASA_ROW]));
  const expectedState = await listStoredState(context);
  await context.services.files.writeFile(
    "app://dictionaries/partial.bin",
    new Uint8Array(1),
  );
  await deleteOrphanFiles(context);
  expect(await listStoredState(context)).toEqual(expectedState);
});

test("a dictionary with the same title replaces the earlier one", async () => {
  const context = await createTestContext();
  await importArchive(context, buildYomitanZip([CASA_ROW]));
  await importArchive(
    context,
    buildYomitanZip([CASA_ROW, buildTermRow("sol", ["sun"])]),
  );
  const { records, uris } = await listStoredState(context);
  expect(records).toMatchObject([{ termCount: 2 }]);
  expect(uris).toEqual([records[0].uri]);
});

test("a failed update keeps the earlier dictionary", async () => {
  const context = await createTestContext();
  await importArchive(context, buildYomitanZip([CASA_ROW]));
  await expect(importArchive(context, buildBankZip("[["))).rejects.toThrow(
    "damaged",
  );
  expect(await lookUpHeadwords(context, "casa")).toEqual(["casa"]);
});

test.each([
  [
    "format 1",
    () =>
      buildYomitanZip([["casa", "", "", "", 0, "house"]], {
        format: undefined,
        version: 1,
      }),
  ],
  [
    "files in a directory",
    () =>
      buildZip({ "es/index.json": INDEX, "es/term_bank_1.json": [CASA_ROW] }),
  ],
  ["uncompressed files", () => buildBankZip([CASA_ROW], 0)],
  [
    "a byte order mark",
    () => buildBankZip(`\uFEFF${JSON.stringify([CASA_ROW])}`),
  ],
])("imports an archive with %s", async (_name, buildArchive) => {
  const context = await createTestContext();
  await importArchive(context, buildArchive());
  expect(await lookUpEntries(context, "casa")).toMatchObject([
    { senses: [{ meaning: "house" }] },
  ]);
});

test("part-of-speech tags are spelled out from the tag bank", async () => {
  const context = await createTestContext();
  const archive = buildZip({
    "index.json": INDEX,
    "tag_bank_1.json": [["n", "partOfSpeech", 0, "noun", 0]],
    "term_bank_1.json": [buildTermRow("casa", ["house"], { tags: "1 n fem" })],
  });
  await importArchive(context, archive);
  expect(await lookUpEntries(context, "casa")).toMatchObject([
    { senses: [{ tags: "noun, fem" }] },
  ]);
});

const buildZipBomb = () => buildBankZip(`[${" ".repeat(1_000_000)}]`);

const buildZipBombWithFalseSize = () => {
  const archive = buildZipBomb();
  archive.writeUInt32LE(
    100,
    archive.indexOf(CENTRAL_HEADER_SIGNATURE) + UNPACKED_SIZE_FIELD_OFFSET,
  );
  return archive;
};

const buildZipWithWrongChecksum = () => {
  const archive = buildBankZip([CASA_ROW], 0);
  archive.write("m", archive.indexOf("house"));
  return archive;
};

test.each([
  ["an empty file", () => Buffer.alloc(0), "isn't a Yomitan dictionary"],
  [
    "a zip without index.json",
    () => buildZip({ "a.txt": "a" }),
    "isn't a Yomitan dictionary",
  ],
  [
    "a later format",
    () => buildYomitanZip([CASA_ROW], { format: 9 }),
    "this version",
  ],
  ["a dictionary without terms", () => buildYomitanZip([]), "no word meanings"],
  ["a row of the wrong type", () => buildYomitanZip([CASA_ROW, 7]), "damaged"],
  ["a wrong checksum", buildZipWithWrongChecksum, "damaged"],
  ["a zip bomb", buildZipBomb, "too large"],
  [
    "a zip bomb that understates its size",
    buildZipBombWithFalseSize,
    "damaged",
  ],
  [
    "an oversized row",
    () =>
      buildBankZip(
        [buildTermRow("a", ["a".repeat(2 * MAX_JSON_VALUE_BYTES)])],
        0,
      ),
    "too large",
  ],
])(
  "refuses %s and stores nothing",
  async (_name, buildArchive, expectedMessage) => {
    const context = await createTestContext();
    await expect(importArchive(context, buildArchive())).rejects.toThrow(
      expectedMessage,
    );
    expect(await listStoredState(context)).toEqual(EMPTY_STATE);
  },
);

test("an archive with one changed byte is refused with a message or imported intact", async () => {
  const context = await createTestContext();
  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.nat(255), async (offset, byte) => {
      const archive = buildYomitanZip([CASA_ROW]);
      archive[offset % archive.length] = byte;
      await importArchive(context, archive).then(
        async () =>
          expect(await lookUpHeadwords(context, "casa")).toEqual(["casa"]),
        (error) => expect(error).toBeInstanceOf(UserFacingError),
      );
    }),
  );
});
