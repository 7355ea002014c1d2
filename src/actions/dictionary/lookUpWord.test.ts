import {
  buildTermRow,
  buildYomitanZip,
} from "@/dev/dictionary/buildYomitanZip";
import { createTestContext } from "@/test/support/createTestContext";
import {
  importArchive,
  lookUpEntries,
  lookUpHeadwords,
} from "@/test/support/dictionaries";

const createDictionaryContext = async (rows, sourceLanguage = "es") => {
  const context = await createTestContext();
  await importArchive(context, buildYomitanZip(rows, { sourceLanguage }));
  return context;
};

const buildRows = (...headwords: string[]) =>
  headwords.map((headword) => buildTermRow(headword, ["meaning"]));

test("a form-of term leads to its lemma", async () => {
  const context = await createDictionaryContext([
    buildTermRow("hablar", ["to speak"]),
    buildTermRow("hablamos", [["hablar", ["first-person plural", "present"]]]),
  ]);
  expect(await lookUpEntries(context, "Hablamos")).toMatchObject([
    {
      surfaceForm: "Hablamos",
      headword: "hablar",
      inflection: "first-person plural present",
      senses: [{ meaning: "to speak" }],
    },
  ]);
});

test("forms that differ by an accent keep their own inflection", async () => {
  const context = await createDictionaryContext([
    ...buildRows("hablar"),
    buildTermRow("hablo", [["hablar", ["present"]]]),
    buildTermRow("habló", [["hablar", ["preterite"]]]),
  ]);
  expect(await lookUpEntries(context, "habló")).toMatchObject([
    { inflection: "preterite" },
  ]);
});

test("a cycle of form-of terms finds nothing", async () => {
  const context = await createDictionaryContext([
    buildTermRow("x", [["y", []]]),
    buildTermRow("y", [["x", []]]),
  ]);
  expect(await lookUpEntries(context, "x")).toEqual([]);
});

test("grammar rules find the lemma in a dictionary of headwords", async () => {
  const context = await createDictionaryContext(buildRows("hablar"));
  expect(await lookUpHeadwords(context, "hablamos")).toEqual(["hablar"]);
});

test("the exact spelling precedes one with other accents", async () => {
  const context = await createDictionaryContext(buildRows("el", "él"));
  expect(await lookUpHeadwords(context, "Él")).toEqual(["él", "el"]);
});

test("a phrase around the word follows the word", async () => {
  const context = await createDictionaryContext(
    buildRows("sin embargo", "embargo"),
  );
  expect(await lookUpHeadwords(context, "Sin embargo, no", 1)).toEqual([
    "embargo",
    "sin embargo",
  ]);
});

test("a word with an elided article finds both parts", async () => {
  const context = await createDictionaryContext(buildRows("l'", "homme"), "fr");
  expect(await lookUpHeadwords(context, "L’homme")).toEqual(["homme", "l'"]);
});

test("a Russian headword is found without its stress mark", async () => {
  const context = await createDictionaryContext(buildRows("кни́га"), "ru");
  expect(await lookUpHeadwords(context, "книгу")).toEqual(["кни́га"]);
});

test("a Japanese conjugation matches only a verb of its class", async () => {
  const context = await createDictionaryContext(
    [
      buildTermRow("切る", ["to cut"], { reading: "きる", wordClasses: "v5" }),
      buildTermRow("着る", ["to wear"], { reading: "きる", wordClasses: "v1" }),
    ],
    "ja",
  );
  expect(await lookUpHeadwords(context, "きった")).toEqual(["切る"]);
});

test("a Japanese dictionary without word classes matches conjugations", async () => {
  const context = await createDictionaryContext(buildRows("食べる"), "ja");
  expect(await lookUpHeadwords(context, "食べた")).toEqual(["食べる"]);
});

test("a compound is followed by the words inside it", async () => {
  const context = await createDictionaryContext(
    buildRows("空中庭園", "空中", "庭園"),
    "ja",
  );
  expect(await lookUpHeadwords(context, "空中庭園")).toEqual([
    "空中庭園",
    "空中",
    "庭園",
  ]);
});

test("two dictionaries contribute to one entry", async () => {
  const context = await createDictionaryContext([
    buildTermRow("casa", ["house"]),
  ]);
  await importArchive(
    context,
    buildYomitanZip([buildTermRow("casa", ["Haus"])], { title: "Second" }),
  );
  expect(await lookUpEntries(context, "casa")).toMatchObject([
    {
      senses: [
        { meaning: "house" },
        { meaning: "Haus", dictionaryTitle: "Second" },
      ],
    },
  ]);
});

test("a word with the same hash as a headword is not found", async () => {
  // These two words collide in 32-bit FNV-1a.
  const context = await createDictionaryContext(buildRows("liquid"));
  expect(await lookUpEntries(context, "costarring")).toEqual([]);
});

test("a missing dictionary file is reported by its title", async () => {
  const context = await createDictionaryContext(buildRows("casa"));
  await context.services.files.deleteFile(
    context.database.listRecords("dictionaries")[0].uri,
  );
  await expect(lookUpEntries(context, "casa")).rejects.toThrow(
    "Couldn't read Test dictionary",
  );
});
