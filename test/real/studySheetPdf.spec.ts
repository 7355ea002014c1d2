import type { Page } from "@playwright/test";
import times from "lodash/times";
import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";

import { addPageNumbers } from "@/adapters/phone/pdf/addPageNumbers";
import { createPrintOptions } from "@/adapters/phone/pdf/createPrintOptions";
import { getSamplePath } from "@/dev/samples";
import { TRANSLATION_LANGUAGE_TAGS } from "@/src/data/translationLanguages";
import {
  buildStudySheet,
  type StudySheet,
} from "@/src/domain/export/studySheet";
import { decodeText } from "@/src/domain/subtitles/decodeText";
import { parseSubtitles } from "@/src/domain/subtitles/parseSubtitles";
import { describeLanguage } from "@/src/domain/text/languages";

import { expect, test } from "../browser/support/fixtures";
import { buildLoadedTrack } from "../support/records";

const loadSampleTrack = (fileName: string) => {
  const [film, language] = fileName.split(".");
  const bytes = readFileSync(getSamplePath(`films/${film}/${fileName}`));
  const { cues } = parseSubtitles(decodeText(new Uint8Array(bytes)));
  return buildLoadedTrack(
    cues.map((cue) => [cue.startMs, cue.endMs, cue.text, cue]),
    { language },
  );
};

const buildSampleSheet = (...fileNames: string[]) =>
  buildStudySheet("Study sheet", fileNames.map(loadSampleTrack));

const buildOneLineSheet = (text: string, otherFields = {}) =>
  buildStudySheet("Film", [
    buildLoadedTrack([[0, 1000, text, otherFields]], { language: "und" }),
  ]);

const renderInBrowser = async (page: Page, sheet: StudySheet) => {
  await page.goto("/");
  return page.evaluate(
    (content) => window.services.pdfRenderer.renderStudySheet(content),
    sheet,
  );
};

/** Android's WebView prints with the same engine as Chromium. */
const renderAsAndroid = async (page: Page, sheet: StudySheet) => {
  await page.setContent(createPrintOptions(sheet, "android").html);
  return addPageNumbers(await page.pdf({ format: "A4" }));
};

/** Returns the text without the bidi controls that pdftotext inserts. */
const extractText = (pdfBytes: Uint8Array, ...options: string[]) => {
  const pdfPath = test.info().outputPath("sheet.pdf");
  writeFileSync(pdfPath, pdfBytes);
  return execFileSync("pdftotext", [...options, pdfPath, "-"], {
    encoding: "utf8",
  }).replace(/[\u202A-\u202E]/g, "");
};

const listWords = (sheet: StudySheet) =>
  sheet.rows
    .flatMap((row) => row.cells.flat())
    .flatMap((cue) => cue.text.match(/[\p{L}\p{M}]+/gu) ?? []);

/** pdftotext moves a vowel mark at the end of a right-to-left line to its start. */
const FINAL_VOWEL_MARKS = /[\u064B-\u065F\u07A6-\u07B0]+$/;

const listMissingWords = (sheet: StudySheet, text: string) =>
  listWords(sheet).filter(
    (word) => !text.includes(word.normalize().replace(FINAL_VOWEL_MARKS, "")),
  );

for (const fileNames of [
  ["elephants-dream.ar.vtt", "elephants-dream.ru.vtt"],
  ["deadline.hi.vtt", "deadline.en.vtt"],
  ["morevna-ep03.ko.srt", "morevna-ep03.pl.srt"],
]) {
  test(`the words of ${fileNames.join(" and ")} copy out in logical order`, async ({
    page,
  }) => {
    const sheet = buildSampleSheet(...fileNames);

    const text = extractText(await renderInBrowser(page, sheet));

    expect(listMissingWords(sheet, text)).toEqual([]);
  });
}

/** Node's ICU data supplies the month names, in the script in which the language is usually written. */
const buildLanguageSample = (tag: string) => {
  const { format } = new Intl.DateTimeFormat(tag, { month: "long" });
  const monthNames = times(12, (month) => format(Date.UTC(2020, month, 15)));
  return [describeLanguage(tag).nativeName, ...monthNames].join("\n");
};

test("text in every translation language copies out", async ({ page }) => {
  const sheet = buildOneLineSheet(
    TRANSLATION_LANGUAGE_TAGS.map(buildLanguageSample).join("\n"),
  );

  const text = extractText(await renderInBrowser(page, sheet));

  expect(listMissingWords(sheet, text)).toEqual([]);
});

for (const fileNames of [
  ["pepper-and-carrot-ep06.ja.srt", "pepper-and-carrot-ep06.zh-Hant.srt"],
  ["morevna-ep03.th.srt", "morevna-ep03.en.srt"],
]) {
  test(`the wrapped phrases of ${fileNames.join(" and ")} copy out intact`, async ({
    page,
  }) => {
    const sheet = buildSampleSheet(...fileNames);

    const pdfBytes = await renderInBrowser(page, sheet);

    const text = extractText(pdfBytes, "-raw").replace(/\s/g, "");
    expect(listWords(sheet).filter((word) => !text.includes(word))).toEqual([]);
  });
}

test("Hebrew, Greek, symbols, ruby readings and markup characters copy out as text", async ({
  page,
}) => {
  const lines = [
    "漢字を読む",
    "שלום עולם",
    "Γειά σου κόσμε",
    "Tiếng Việt rất đẹp",
    "♪―※→😀",
    '<b>R&amp;D</b> --> "x"',
  ];
  const sheet = buildOneLineSheet(lines.join("\n"), {
    rubies: [{ start: 0, end: 2, reading: "かんじ" }],
  });

  const text = extractText(await renderInBrowser(page, sheet));

  expect(text.split("\n")).toEqual(
    expect.arrayContaining([...lines, "かんじ"]),
  );
});

test("a Japanese sheet downloads no font of another script", async ({
  page,
}) => {
  const fileNames: string[] = [];
  page.context().on("request", (request) => {
    if (request.url().endsWith(".woff2")) fileNames.push(request.url());
  });

  await renderInBrowser(page, buildOneLineSheet("“漢字”を読む…♪"));

  expect(fileNames.join()).toContain("noto-sans-jp");
  expect(
    fileNames.filter((name) => !/noto-sans-(jp|latin)/.test(name)),
  ).toEqual([]);
});

for (const [platform, renderSheet] of Object.entries({
  browser: renderInBrowser,
  Android: renderAsAndroid,
})) {
  const buildLongSheet = () =>
    buildSampleSheet("elephants-dream.en.vtt", "elephants-dream.sv.vtt");

  test(`the ${platform} layout puts the time and both tracks on one line`, async ({
    page,
  }) => {
    const pdfBytes = await renderSheet(page, buildLongSheet());

    expect(extractText(pdfBytes, "-layout")).toMatch(
      /0:15 +At the left.* {2,}Till vänster/,
    );
  });

  test(`the ${platform} layout numbers every page`, async ({ page }) => {
    const pdfBytes = await renderSheet(page, buildLongSheet());

    const pages = extractText(pdfBytes, "-layout").split("\f").slice(0, -1);
    expect(pages.length).toBeGreaterThan(1);
    expect(
      pages.map((text) => text.trim().split("\n").at(-1).replaceAll(" ", "")),
    ).toEqual(pages.map((_text, index) => `${index + 1}/${pages.length}`));
  });
}

test("a browser tags the sheet as a title and a table for screen readers", async ({
  page,
}, testInfo) => {
  const pdfPath = testInfo.outputPath("sheet.pdf");
  writeFileSync(
    pdfPath,
    await renderInBrowser(page, buildOneLineSheet("Hola")),
  );
  const structure = execFileSync("pdfinfo", ["-struct-text", pdfPath], {
    encoding: "utf8",
  });
  expect(structure.replaceAll(" (block)", "").replace(/\s+/g, " ")).toMatch(
    /^Document H1 "Film" Table TR TH "Time" TH "[^"]+" TR TD "0:00" TD "Hola" $/,
  );
});
