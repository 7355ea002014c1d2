import { createHash } from "node:crypto";
import path from "node:path";

import { runAnkiScript } from "@/dev/anki/runAnkiScript";
import { createNodeMediaToolkit } from "@/dev/node/createNodeMediaToolkit";
import { purchasePremium } from "@/src/actions/premium/purchasePremium";
import { saveLine } from "@/src/actions/saved/saveLine";
import { PREMIUM_PRODUCT_ID } from "@/src/data/subscriptionProduct";
import { createSelectedLine } from "@/src/domain/playback/selectedLine";
import { exportPackage } from "@/test/support/ankiExport";
import { seedMediaItem, seedTrack } from "@/test/support/createTestContext";
import {
  createFreeContext,
  createPremiumContext,
} from "@/test/support/premiumContext";
import { buildLoadedTrack } from "@/test/support/records";
import { buildWord, seedSavedLine } from "@/test/support/savedLines";

const FILM_PATH = path.join(__dirname, "../fixtures/film.mp4");

const importPackages = (...packagePaths) =>
  JSON.parse(runAnkiScript("import_packages.py", packagePaths));

const hashFile = async ({ services }, uri) =>
  createHash("sha256")
    .update(await services.files.readFile(uri))
    .digest("hex");

describe("a line saved from a film", () => {
  let context, savedLine, collection;

  beforeAll(async () => {
    context = await createPremiumContext();
    context.services.media = createNodeMediaToolkit(context.services.files);
    const rows = [[1000, 3000, "Mañana hablamos."]];
    const tracks = {
      a: buildLoadedTrack(rows),
      b: buildLoadedTrack([[1000, 3000, "明日話そう。"]]),
    };
    const item = await seedMediaItem(context);
    await context.services.files.copyFile(FILM_PATH, item.uri);
    await seedTrack(context, rows, { id: tracks.a.id });
    const line = createSelectedLine({
      mediaId: item.id,
      tracks,
      slot: "a",
      cue: tracks.a.cues[0],
    });
    await saveLine(context, line, buildWord());
    [savedLine] = context.database.listRecords("savedLines");
    collection = importPackages(await exportPackage(context));
  });

  test("becomes one card that passes Anki's database and media checks", () => {
    expect(collection).toMatchObject({
      cards: [{ deck: "Cuewren" }],
      isIntact: true,
      missingMedia: [],
    });
  });

  test("shows its text only in the answer", () => {
    const [{ question, answer }] = collection.cards;
    expect(question).not.toContain("hablamos");
    expect(answer).toMatch(
      /Mañana <b>hablamos<\/b>\..*明日話そう。.*hablar.*to speak; to talk.*Film · 0:01/s,
    );
  });

  test("plays its audio as the question", async () => {
    const [soundName] = collection.cards[0].questionSounds;
    expect(collection.mediaHashes[soundName]).toBe(
      await hashFile(context, savedLine.audioUri),
    );
  });

  test("shows its frame in the answer", async () => {
    const [, imageName] = collection.cards[0].answer.match(/<img src="(.+?)">/);
    expect(collection.mediaHashes[imageName]).toBe(
      await hashFile(context, savedLine.frameUri),
    );
  });
});

test("a free learner's card has the text as its question", async () => {
  const context = await createFreeContext();
  const { text } = await seedSavedLine(context);
  expect(importPackages(await exportPackage(context)).cards).toMatchObject([
    { question: expect.stringContaining(text), answerSounds: [] },
  ]);
});

test("a second export adds only the new line", async () => {
  const context = await createPremiumContext();
  await seedSavedLine(context, { id: "first", text: "Uno" });
  const firstPackage = await exportPackage(context);
  await seedSavedLine(context, { id: "second", text: "Dos" });
  const { cards } = importPackages(firstPackage, await exportPackage(context));
  expect(cards.map(({ fields }) => fields.Line)).toEqual(["Uno", "Dos"]);
});

test("later exports add a word and then, after subscribing, the audio to the same card", async () => {
  const context = await createFreeContext();
  await seedSavedLine(context);
  const firstPackage = await exportPackage(context);
  await seedSavedLine(context, {
    words: [buildWord()],
    updatedAt: "2026-02-01T00:00:00.000Z",
  });
  const secondPackage = await exportPackage(context);
  await purchasePremium(context, PREMIUM_PRODUCT_ID);
  expect(
    importPackages(firstPackage, secondPackage, await exportPackage(context)),
  ).toMatchObject({
    cards: [
      { fields: { Word: "hablar" }, questionSounds: ["cuewren-line-1.m4a"] },
    ],
    missingMedia: [],
  });
});

test("a line with an unpaired surrogate imports", async () => {
  const context = await createFreeContext();
  await seedSavedLine(context, { text: "a\ud83db 😀" });
  const { cards } = importPackages(await exportPackage(context));
  expect(cards[0].fields.Line).toBe("a b 😀");
});

test("markup, Anki tags and field separators in a line stay text", async () => {
  const context = await createFreeContext();
  const { translation } = await seedSavedLine(context, {
    text: "<img src=x.jpg> & [sound:x.mp3]\n[latex]x[/latex]\u001f'); --",
  });
  expect(importPackages(await exportPackage(context))).toMatchObject({
    cards: [
      {
        fields: {
          Line: "&lt;img src=x.jpg&gt; &amp; &#91;sound:x.mp3]<br>&#91;latex]x&#91;/latex] &#39;); --",
          Translation: translation,
        },
        answerSounds: [],
      },
    ],
    missingMedia: [],
  });
});

test("a card does not refer to a file that was missing", async () => {
  const context = await createPremiumContext();
  const { audioUri, text } = await seedSavedLine(context);
  await context.services.files.deleteFile(audioUri);
  expect(importPackages(await exportPackage(context))).toMatchObject({
    cards: [{ question: expect.stringContaining(text) }],
    missingMedia: [],
  });
});
