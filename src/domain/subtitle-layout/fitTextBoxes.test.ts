import { getFitScale } from "./fitTextBoxes";

const AREA = { width: 360, height: 200 };

const getScale = (text, fontSize, area = AREA) =>
  getFitScale([{ cues: [{ text }], fontSize }], area);

test("text that fits keeps its size", () => {
  expect(getScale("Good morning.", 51)).toBe(1);
});

test("text that would overflow shrinks", () => {
  expect(getScale("Good morning. ".repeat(6), 51)).toBeLessThan(1);
});

test("full-width characters need more space than Latin ones", () => {
  expect(getScale("字".repeat(60), 51)).toBeLessThan(
    getScale("a".repeat(60), 51),
  );
});

test("an empty area yields a positive scale", () => {
  expect(getScale("Hello", 17, { width: 0, height: 0 })).toBeGreaterThan(0);
});
