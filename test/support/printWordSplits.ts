import {
  buildHashIndex,
  packKeyLocations,
} from "@/src/domain/dictionary/store/hashIndex";
import { normalizeSpelling } from "@/src/domain/dictionary/store/termKeys";
import { splitLine } from "@/src/domain/dictionary/words/splitLine";

// An entry for runOnHermes. It prints each line with "|" between its words.

const HEADWORDS =
  "私 寿司 食べる 今日 はい いい 天気 研究 研究生 生命 起源 ฉัน ชอบ ดื่ม น้ำ มา มาก";
const LINES = [
  "私は寿司を食べませんでした。",
  "今日はいい天気",
  "研究生命起源𠮷",
  "ฉันชอบดื่มน้ำมาก",
  "¿Qué tal, l’été?",
];

const keyLocations = HEADWORDS.split(" ").map((headword) => ({
  key: normalizeSpelling(headword),
  offset: 0,
  length: 0,
}));
const dictionary = {
  language: "und",
  hasWordClasses: false,
  keyTable: new DataView(
    buildHashIndex([packKeyLocations(keyLocations)]).buffer,
  ),
};

for (const line of LINES)
  console.log(
    splitLine(line, [dictionary])
      .map(({ text }) => text)
      .join("|"),
  );
