import { execFileSync } from "node:child_process";

import { buildYomitanZip } from "@/dev/dictionary/buildYomitanZip";
import { runOnHermes } from "@/dev/hermes/runOnHermes";

import { readFreeDictRows } from "./support/freeDict";
import { createTestContext } from "../support/createTestContext";
import {
  importArchive,
  lookUpEntries,
  lookUpHeadwords,
  prepareTestLine,
} from "../support/dictionaries";

const importFreeDict = async (languagePair: string, sourceLanguage: string) => {
  const context = await createTestContext();
  await importArchive(
    context,
    buildYomitanZip(readFreeDictRows(languagePair), { sourceLanguage }),
  );
  return context;
};

test("Hermes splits Japanese, Chinese, Thai and Latin lines", async () => {
  const output = await runOnHermes("test/support/printWordSplits.ts");
  expect(output.trim().split("\n")).toEqual([
    "私|は|寿司|を|食べませんでした",
    "今日|は|いい|天気",
    "研究|生命|起源|𠮷",
    "ฉัน|ชอบ|ดื่ม|น้ำ|มาก",
    "Qué|tal|l’été",
  ]);
});

test("banks with very many invalid values are handled within a 128 MB heap", () => {
  const output = execFileSync(
    process.execPath,
    [
      "--max-old-space-size=128",
      "--import=tsx",
      "test/support/printMalformedImports.ts",
    ],
    { encoding: "utf8" },
  );
  expect(output.trim().split("\n")).toEqual([
    "inflections: imported",
    "definitions: imported",
    "rows: CorruptDictionaryError",
  ]);
});

describe("FreeDict Spanish-English", () => {
  let context;
  beforeAll(async () => {
    context = await importFreeDict("spa-eng", "es");
  });

  test("hablamos has the meaning of hablar", async () => {
    const [entry] = await lookUpEntries(context, "hablamos");
    expect(entry).toMatchObject({
      headword: "hablar",
      senses: [{ meaning: "speak, talk" }],
    });
  });

  test.each([
    ["quieres", "querer"],
    ["hicieron", "hacer"],
    ["ciudades", "ciudad"],
    ["ayudarme", "ayudar"],
  ])("%s finds %s first", async (form, expected) => {
    expect((await lookUpHeadwords(context, form))[0]).toBe(expected);
  });
});

describe("FreeDict Japanese-English", () => {
  let context;
  beforeAll(async () => {
    context = await importFreeDict("jpn-eng", "ja");
  });

  test.each([
    ["食べた", "食べる"],
    ["飲みませんでした", "飲む"],
    ["美しかった", "美しい"],
  ])("%s finds %s first", async (form, expected) => {
    expect((await lookUpHeadwords(context, form))[0]).toBe(expected);
  });

  test("a sentence is split into its words", async () => {
    const { words, close } = await prepareTestLine(
      context,
      "昨日友達と映画を見に行きました。",
    );
    close();
    expect(words.map(({ text }) => text).slice(0, 5)).toEqual([
      "昨日",
      "友達",
      "と",
      "映画",
      "を",
    ]);
  });
});
