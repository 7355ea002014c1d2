import { computeWordErrorRate } from "./wordErrorRate";

test("ignores case and punctuation", () => {
  expect(
    computeWordErrorRate([
      { reference: "dónde está", hypothesis: "¿Dónde\nestá?" },
    ]),
  ).toBe(0);
});

test("pools the errors of all pairs", () => {
  const pairs = [
    { reference: "one two three", hypothesis: "one three" },
    { reference: "four", hypothesis: "five" },
  ];
  expect(computeWordErrorRate(pairs)).toBe(50);
});
