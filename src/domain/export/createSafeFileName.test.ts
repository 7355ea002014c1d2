import fc from "fast-check";

import { createSafeFileName } from "./createSafeFileName";

test.each([
  ["千と千尋の神隠し", "千と千尋の神隠し.srt"],
  ["می\u200Cخواهم", "می\u200Cخواهم.srt"],
  ["Ep 2: Who? What/Where", "Ep 2 Who What Where.srt"],
  ["../../secret", "secret.srt"],
  ["To be continued...", "To be continued.srt"],
  ["photo\u202Egpj", "photogpj.srt"],
  ["CON", "_CON.srt"],
  ["???", "Cuewren.srt"],
])("names the title %j as %j", (title, expectedName) => {
  expect(createSafeFileName(title, "srt")).toBe(expectedName);
});

test("truncates a long title between code points", () => {
  expect(createSafeFileName(`a${"😀".repeat(200)}`, "srt")).toBe(
    `a${"😀".repeat(44)}.srt`,
  );
});

test("returns one visible path segment of at most 255 bytes for any title", () => {
  fc.assert(
    fc.property(
      fc.oneof(
        fc.string({ unit: "binary", maxLength: 400, size: "max" }),
        fc.string({ unit: "binary-ascii" }),
      ),
      (title) => {
        const fileName = createSafeFileName(title, "pt-BR.srt");
        expect(fileName).toMatch(/^(?!\.)[^\p{Cc}<>:"/\\|?*]+\.pt-BR\.srt$/u);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      },
    ),
  );
});
