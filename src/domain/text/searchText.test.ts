import { normalizeSearchText } from "./searchText";

const isMatch = (text, query) =>
  normalizeSearchText(text).includes(normalizeSearchText(query));

test.each([
  ["¿CÓMO estás?", "como estas"],
  ["Être à l’heure", "etre a l'heure"],
  ["مَرْحَبًا", "مرحبا"],
  ["İstanbul", "istanbul"],
  ["two\nlines", "two lines"],
])("%s matches the query %s", (text, query) => {
  expect(isMatch(text, query)).toBe(true);
});

test.each([
  ["año", "ano"],
  ["año", "an"],
  ["мой", "мои"],
  ["がき", "かき"],
  ["schön", "schon"],
])("%s does not match the query %s", (text, query) => {
  expect(isMatch(text, query)).toBe(false);
});
