import { isSubtitleFileName, parseSubtitleFileName } from "./subtitleFileName";

test.each([
  ["Ep 2.es.srt", "Ep 2", "es"],
  ["Film.spa.forced.srt", "Film", "es"],
  ["Film.Spanish.srt", "Film", "es"],
  ["Film.Español.srt", "Film", "es"],
  ["x.pt-BR.vtt", "x", "pt-BR"],
  ["x.pt_br.vtt", "x", "pt-BR"],
  ["x.zh-Hant.srt", "x", "zh-Hant"],
  ["x.chs.ass", "x", "zh-Hans"],
  ["Film.Eng.SRT", "Film", "en"],
  ["Film.en.hi.srt", "Film", "en"],
  ["Film.hi.srt", "Film", "hi"],
  ["Film [German] (SDH).srt", "Film", "de"],
  ["My_Film_es.srt", "My_Film", "es"],
  ["Film-fr.srt", "Film", "fr"],
  ["Film.forced.srt", "Film", "und"],
  ["Dr.No.srt", "Dr.No", "und"],
  ["iron.man.srt", "iron.man", "und"],
  ["Film.2019.1080p.srt", "Film.2019.1080p", "und"],
  ["it.srt", "it", "und"],
])(
  "%s has the base name %s and the language %s",
  (fileName, baseName, language) => {
    expect(parseSubtitleFileName(fileName)).toEqual({ baseName, language });
  },
);

test.each([
  ["a.SRT", true],
  ["a.dfxp", true],
  ["a.srt.mkv", false],
  ["srt", false],
])("isSubtitleFileName(%s) is %s", (fileName, expected) => {
  expect(isSubtitleFileName(fileName)).toBe(expected);
});
