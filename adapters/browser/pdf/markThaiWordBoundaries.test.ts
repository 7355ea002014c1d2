import { markThaiWordBoundaries } from "./markThaiWordBoundaries";

test("separates the words of a long run with zero-width spaces", () => {
  const words = ["ทำไม", "เธอ", "ถึง", "ปล่อย", "กล่อง", "ของ", "ฉัน"];

  expect(markThaiWordBoundaries(words.join(""))).toBe(words.join("\u200B"));
});

test("leaves a short run unchanged", () => {
  expect(markThaiWordBoundaries("<p>ผมรู้</p>")).toBe("<p>ผมรู้</p>");
});
