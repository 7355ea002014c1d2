import range from "lodash/range";
import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";

import { lookUpWord, prepareLine } from "@/src/actions/dictionary/lookUpWord";
import { languageTagSchema } from "@/src/data/primitives";
import { MIGRATIONS } from "@/src/storage/migrations";
import { TABLE_SCHEMAS } from "@/src/storage/tables";
import { loadCachedTranslations } from "@/src/storage/translate/translationCache";

import { createDisk } from "./support/createFaultyStorage";
import {
  findIntegrityProblems,
  listStoredRecords,
  readStoredCues,
} from "./support/inspectDisk";
import { disableIntervals, launchApp, openApp } from "./support/launchApp";
import { getTrack } from "./support/learnerActions";

const LATEST_VERSION = MIGRATIONS.length + 1;

const readSnapshot = (version) => {
  const { entries, gzippedFiles } = JSON.parse(
    readFileSync(`test/fixtures/storage/format-${version}.json`, "utf8"),
  );
  return createDisk({
    entries: Object.entries(entries),
    files: Object.entries(gzippedFiles).map(([uri, base64]) => [
      uri,
      gunzipSync(Buffer.from(base64, "base64")),
    ]),
  });
};

describe.each(range(1, LATEST_VERSION + 1))(
  "stored data of format %i",
  (version) => {
    const snapshot = readSnapshot(version);
    const disk = createDisk(snapshot);
    let context;

    beforeAll(async () => {
      disableIntervals();
      ({ context } = await launchApp(disk));
    });

    test("keeps every record", () => {
      const missingRecords = listStoredRecords(snapshot).filter(
        ({ table, id }) => !context.database.getRecord(table, id),
      );
      expect(missingRecords).toEqual([]);
    });

    test("keeps every file", () => {
      expect([...disk.files.keys()]).toEqual([...snapshot.files.keys()]);
    });

    test("has no orphan and no dangling reference", () => {
      expect(findIntegrityProblems(disk)).toEqual([]);
    });

    test("keeps the cues of every track", async () => {
      const trackIds = context.database
        .listRecords("tracks")
        .map(({ id }) => id);
      expect(
        await Promise.all(trackIds.map(context.database.loadCues)),
      ).toMatchObject(trackIds.map((id) => readStoredCues(snapshot, id)));
    });

    test("keeps the translation cache", async () => {
      const [{ text }] = await context.database.loadCues(
        getTrack(context, "file").id,
      );
      const translations = await loadCachedTranslations(
        context.database,
        { source: "es", target: "en" },
        [text],
      );
      expect(translations.get(text)).toBe(`[en] ${text}`);
    });

    test("keeps a lesson's translation language", async () => {
      const [name] = context.database.listDocumentNames("lesson-language/");
      expect(await context.database.loadDocument(name, languageTagSchema)).toBe(
        "en",
      );
    });

    test("keeps a dictionary readable", async () => {
      const line = await prepareLine(
        context,
        "mañana",
        context.database.listRecords("dictionaries"),
      );
      expect(JSON.stringify(await lookUpWord(context, line, 0))).toContain(
        "tomorrow",
      );
    });
  },
);

describe("the snapshot of the latest format", () => {
  const storedRecords = listStoredRecords(readSnapshot(LATEST_VERSION));

  test("covers every table", () => {
    expect(new Set(storedRecords.map(({ table }) => table))).toEqual(
      new Set(Object.keys(TABLE_SCHEMAS)),
    );
  });

  test("loses no field to the current schemas", async () => {
    const { database } = (await openApp(readSnapshot(LATEST_VERSION))).context;
    expect(
      storedRecords.map(({ table, id }) => database.getRecord(table, id)),
    ).toMatchObject(storedRecords.map(({ record }) => record));
  });
});
