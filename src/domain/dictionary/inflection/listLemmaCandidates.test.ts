import { listLemmaCandidates } from "./listLemmaCandidates";
import { normalizeSpelling } from "../store/termKeys";

const LEMMAS_BY_FORM = {
  es: {
    hablamos: "hablar",
    comieron: "comer",
    piensas: "pensar",
    duerme: "dormir",
    busqué: "buscar",
    luces: "luz",
    canciones: "canción",
    diciéndole: "decir",
    dímelo: "decir",
    fui: "ir",
  },
  pt: {
    falamos: "falar",
    corações: "coração",
    homens: "homem",
    fiquei: "ficar",
  },
  it: {
    parliamo: "parlare",
    capisco: "capire",
    amiche: "amica",
    vederlo: "vedere",
  },
  fr: {
    parlé: "parler",
    finissons: "finir",
    mangeons: "manger",
    chevaux: "cheval",
    étaient: "être",
  },
  de: {
    gemacht: "machen",
    Häuser: "Haus",
    spricht: "sprechen",
    aufgemacht: "aufmachen",
    fährt: "fahren",
  },
  nl: { gemaakt: "maken", huizen: "huis", zit: "zitten", bomen: "boom" },
  en: { running: "run", tried: "try", wolves: "wolf", "didn't": "do" },
  ru: {
    читает: "читать",
    люблю: "любить",
    книгами: "книга",
    красного: "красный",
  },
};

describe.each(Object.entries(LEMMAS_BY_FORM))(
  "%s",
  (language, lemmasByForm) => {
    test.each(Object.entries(lemmasByForm))(
      "%s may be a form of %s",
      (form, lemma) => {
        const candidates = listLemmaCandidates(
          normalizeSpelling(form),
          language,
        );
        expect(candidates.map(({ spelling }) => spelling)).toContain(
          normalizeSpelling(lemma),
        );
      },
    );
  },
);

test.each([
  ["食べた", "食べる", "v1", "past"],
  ["飲んで", "飲む", "v5", "te-form"],
  ["行った", "行く", "v5", "past"],
  ["書きませんでした", "書く", "v5", "polite, negative, past"],
  ["買わなければ", "買う", "v5", "negative, conditional"],
  ["読んでいます", "読む", "v5", "continuous, polite"],
  ["待ったら", "待つ", "v5", "conditional"],
  ["死んじゃった", "死ぬ", "v5", "completed, past"],
  ["こない", "くる", "vk", "negative"],
  ["しよう", "する", "vs", "volitional"],
  ["高くなかった", "高い", "adj-i", "negative, past"],
  [
    "食べさせられたくない",
    "食べる",
    "v1",
    "causative, passive or potential, want to, negative",
  ],
])("%s is a form of %s", (form, spelling, wordClass, inflection) => {
  expect(listLemmaCandidates(form, "ja")).toContainEqual({
    spelling,
    wordClass,
    inflection,
  });
});
