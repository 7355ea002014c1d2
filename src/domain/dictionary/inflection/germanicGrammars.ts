import type { SuffixGrammar } from "./suffixGrammar";

const DOUBLED_FINAL_CONSONANT = /([^aeiou])\1$/;

export const ENGLISH: SuffixGrammar = {
  endings: {
    y: "ies ied ier iest ily",
    e: "es ed ing er est",
    "-": "s es ed ing er est ly",
    "f fe": "ves",
  },
  stemChanges: [[DOUBLED_FINAL_CONSONANT, "$1"]],
  enclitic: /(n't|'(s|d|m|ll|re|ve))$/,
  irregularForms: {
    be: "am is are was were been being",
    have: "has had",
    do: "does did done doing",
    go: "went gone",
    can: "can't could",
    will: "won't would",
    say: "said",
    make: "made",
    get: "got gotten",
    know: "knew known",
    think: "thought",
    take: "took taken",
    see: "saw seen",
    come: "came",
    give: "gave given",
    find: "found",
    tell: "told",
    feel: "felt",
    leave: "left",
    bring: "brought",
    buy: "bought",
    eat: "ate eaten",
    speak: "spoke spoken",
    write: "wrote written",
    run: "ran",
    child: "children",
    man: "men",
    woman: "women",
  },
};

const GERMAN_PARTICLE = "(ab|an|auf|aus|bei|ein|mit|nach|um|vor|weg|zu|zurück)";

export const GERMAN: SuffixGrammar = {
  endings: {
    "-": "e en n er ern es s em ere eren ste sten nen",
    "en n": "e st est t et te test ten tet ete eten end ende en -",
  },
  stemChanges: [
    [/^ge/, ""],
    [new RegExp(`^${GERMAN_PARTICLE}(ge|zu)`), "$1"],
    [/ä/, "a"],
    [/ö/, "o"],
    [/ü/, "u"],
    [/ie?([^aeiou]+)$/, "e$1"],
  ],
  irregularForms: {
    sein: "bin bist ist sind seid war warst waren wäre sei gewesen",
    haben: "hast hat hatte hatten hätte hätten",
    werden: "wirst wird wurde wurden würde würden geworden",
    können: "kann kannst konnte konnten",
    müssen: "muss musst musste mussten",
    wollen: "will willst",
    dürfen: "darf darfst durfte",
    mögen: "mag magst mochte möchte möchten",
    wissen: "weiß weißt wusste gewusst",
    gehen: "ging gingen gegangen",
    kommen: "kam kamen",
    sehen: "sah sahen",
    geben: "gab gaben",
    nehmen: "nimm nimmst nimmt nahm genommen",
    denken: "dachte gedacht",
    bringen: "brachte gebracht",
    finden: "fand gefunden",
    sprechen: "sprach gesprochen",
    essen: "aß gegessen",
    tun: "tat getan",
  },
};

export const DUTCH: SuffixGrammar = {
  endings: {
    "-": "en s 's e er ste je tje",
    en: "t d te ten de den end en -",
  },
  stemChanges: [
    [/^ge/, ""],
    [DOUBLED_FINAL_CONSONANT, "$1"],
    [/^(?:ge)?(.*)([aeou])\2([^aeiou])$/, "$1$2$3"],
    [/([aeou])([^aeiou])$/, "$1$1$2"],
    [/([^aeiou])$/, "$1$1"],
    [/([aeou])\1f$/, "$1v"],
    [/f$/, "v"],
    [/z$/, "s"],
    [/v$/, "f"],
  ],
  irregularForms: {
    zijn: "ben bent is was waren geweest",
    hebben: "heeft had hadden gehad",
    gaan: "ga gaat ging gingen gegaan",
    doen: "doe doet deed gedaan",
    zien: "zie ziet zag gezien",
    kunnen: "kan kon konden",
    zullen: "zal zou zouden",
    komen: "kwam kwamen",
  },
};
