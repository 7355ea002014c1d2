import type { WordClass } from "./lemmaCandidate";

/** What a word conjugates as, or the stem that it is. Nothing attaches to a "final" form. */
export type JapaneseForm =
  WordClass | "irrealis" | "continuative" | "te" | "past" | "final";

/** A `baseForm` word that ends in `baseEnding` becomes a `form` word that ends in `ending`. */
export type JapaneseRule = {
  baseForm: JapaneseForm;
  baseEnding: string;
  form: JapaneseForm;
  ending: string;
  label: string;
};

/** `endings` is a space-separated list of alternatives. */
type Derivation = [endings: string, form: JapaneseForm, label: string];

type VerbParadigm = Record<
  | "irrealis"
  | "continuative"
  | "te"
  | "past"
  | "conditional"
  | "imperative"
  | "volitional"
  | "potential"
  | "passive"
  | "causative",
  string
>;

/** Each row's kana in a, i, u, e, o order, and its te and past endings. */
const GODAN_ROWS = [
  ["わいうえお", "って", "った"],
  ["かきくけこ", "いて", "いた"],
  ["がぎぐげご", "いで", "いだ"],
  ["さしすせそ", "して", "した"],
  ["たちつてと", "って", "った"],
  ["なにぬねの", "んで", "んだ"],
  ["ばびぶべぼ", "んで", "んだ"],
  ["まみむめも", "んで", "んだ"],
  ["らりるれろ", "って", "った"],
];

const createRules = (
  baseForm: JapaneseForm,
  baseEnding: string,
  derivations: Derivation[],
): JapaneseRule[] =>
  derivations.flatMap(([endings, form, label]) =>
    endings
      .split(" ")
      .map((ending) => ({ baseForm, baseEnding, form, ending, label })),
  );

const createVerbRules = (
  wordClass: WordClass,
  baseEnding: string,
  paradigm: VerbParadigm,
): JapaneseRule[] =>
  createRules(wordClass, baseEnding, [
    [paradigm.irrealis, "irrealis", ""],
    [paradigm.continuative, "continuative", ""],
    [paradigm.te, "te", ""],
    [paradigm.past, "past", ""],
    [paradigm.conditional, "final", "conditional"],
    [paradigm.imperative, "final", "imperative"],
    [paradigm.volitional, "final", "volitional"],
    [paradigm.potential, "v1", "potential"],
    [
      paradigm.passive,
      "v1",
      ["v1", "vk"].includes(wordClass) ? "passive or potential" : "passive",
    ],
    [paradigm.causative, "v1", "causative"],
  ]);

const createGodanRules = (): JapaneseRule[] => [
  ...GODAN_ROWS.flatMap(([[a, i, u, e, o], te, past]) => [
    ...createVerbRules("v5", u, {
      irrealis: a,
      continuative: i,
      te,
      past,
      conditional: `${e}ば`,
      imperative: e,
      volitional: `${o}う`,
      potential: `${e}る`,
      passive: `${a}れる`,
      causative: `${a}せる`,
    }),
    ...createRules("v5", u, [[`${a}される`, "v1", "causative passive"]]),
  ]),
  ...["行", "い", "逝"].flatMap((stem) =>
    createRules("v5", `${stem}く`, [
      [`${stem}って`, "te", ""],
      [`${stem}った`, "past", ""],
    ]),
  ),
  ...["なさ", "くださ", "下さ", "っしゃ", "ござ"].flatMap((stem) =>
    createRules("v5", `${stem}る`, [[`${stem}い`, "continuative", ""]]),
  ),
];

const createKuruRules = ([ko, ki, ku]: string): JapaneseRule[] =>
  createVerbRules("vk", `${ku}る`, {
    irrealis: ko,
    continuative: ki,
    te: `${ki}て`,
    past: `${ki}た`,
    conditional: `${ku}れば`,
    imperative: `${ko}い`,
    volitional: `${ko}よう`,
    potential: `${ko}れる`,
    passive: `${ko}られる`,
    causative: `${ko}させる`,
  });

const createAuxiliaryRules = (): JapaneseRule[] => [
  ...createRules("irrealis", "", [
    ["ない", "adj-i", "negative"],
    ["ず ぬ", "final", "negative"],
    ["ないで ずに", "final", "without doing"],
  ]),
  ...createRules("continuative", "", [
    ["ます まして", "final", "polite"],
    ["ました", "past", "polite"],
    ["ません", "final", "polite, negative"],
    ["ませんでした", "past", "polite, negative"],
    ["ましょう", "final", "polite, volitional"],
    ["なさい ませ", "final", "polite, imperative"],
    ["たい", "adj-i", "want to"],
    ["たがる", "v5", "want to"],
    ["ながら", "final", "while"],
    ["そう", "final", "seems"],
    ["すぎる 過ぎる", "v1", "too much"],
  ]),
  ...["て", "で"].flatMap((te) =>
    createRules("te", te, [
      [`${te}いる ${te}る`, "v1", "continuous"],
      [`${te}おく ${te === "て" ? "とく" : "どく"}`, "v5", "in advance"],
      [`${te}しまう ${te === "て" ? "ちゃう" : "じゃう"}`, "v5", "completed"],
    ]),
  ),
  ...createRules("past", "", [
    ["ら", "final", "conditional"],
    ["り", "final", "among other things"],
  ]),
];

export const createJapaneseRules = (): JapaneseRule[] => [
  ...createVerbRules("vs", "する", {
    irrealis: "し せ",
    continuative: "し",
    te: "して",
    past: "した",
    conditional: "すれば",
    imperative: "しろ せよ",
    volitional: "しよう",
    potential: "できる",
    passive: "される",
    causative: "させる",
  }),
  ...["こきく", "来来来"].flatMap(createKuruRules),
  ...createVerbRules("v1", "る", {
    irrealis: "",
    continuative: "",
    te: "て",
    past: "た",
    conditional: "れば",
    imperative: "ろ",
    volitional: "よう",
    potential: "れる",
    passive: "られる",
    causative: "させる",
  }),
  ...createGodanRules(),
  ...createRules("adj-i", "い", [
    ["く", "final", "adverb"],
    ["くて", "final", "te-form"],
    ["くない", "adj-i", "negative"],
    ["くありません", "final", "polite, negative"],
    ["かった", "past", ""],
    ["ければ きゃ くちゃ", "final", "conditional"],
    ["さ", "final", "noun"],
    ["そう", "final", "seems"],
    ["すぎる 過ぎる", "v1", "too much"],
  ]),
  ...createAuxiliaryRules(),
];
