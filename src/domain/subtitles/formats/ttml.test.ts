import { parseSubtitles } from "../parseSubtitles";

const parseBody = (body, { rootAttributes = "", styles = "" } = {}) =>
  parseSubtitles(
    `<tt ${rootAttributes}><head><styling>${styles}</styling></head><body>${body}</body></tt>`,
  ).cues;

test.each([
  ["1500ms", "", 1500],
  ["0.5m", "", 30_000],
  ["15000000t", 'ttp:tickRate="10000000"', 1500],
  ["00:00:01:12", 'ttp:frameRate="24"', 1500],
  ["24f", 'ttp:frameRate="24" ttp:frameRateMultiplier="1000 1001"', 1001],
])("the time %s with %j is %d ms", (time, rootAttributes, startMs) => {
  expect(
    parseBody(`<p begin="${time}" dur="1s">a</p>`, { rootAttributes }),
  ).toEqual([{ startMs, endMs: startMs + 1000, text: "a" }]);
});

test("times are relative to the parent", () => {
  expect(
    parseBody('<div begin="10s"><p begin="1s" end="2s">a</p></div>'),
  ).toMatchObject([{ startMs: 11_000, endMs: 12_000 }]);
});

test("timed spans give an untimed paragraph its interval", () => {
  expect(
    parseBody(
      '<p><span begin="1s" end="2s">a </span> <span begin="2s" end="3s">b</span></p>',
    ),
  ).toEqual([{ startMs: 1000, endMs: 3000, text: "a b" }]);
});

test("italics are inherited through style references", () => {
  const styles =
    '<style xml:id="base" tts:fontStyle="italic"/><style xml:id="derived" style="base"/>';
  expect(
    parseBody('<p begin="1s" end="2s">a <span style="derived">b</span></p>', {
      styles,
    })[0].italics,
  ).toEqual([{ start: 2, end: 3 }]);
});

test("ruby readings are kept beside the text", () => {
  const ruby =
    '<span tts:ruby="container"><span tts:ruby="base">雨</span><span tts:ruby="text">あめ</span></span>';
  expect(parseBody(`<p begin="1s" end="2s">大${ruby}</p>`)).toMatchObject([
    { text: "大雨", rubies: [{ start: 1, end: 2, reading: "あめ" }] },
  ]);
});

test("namespace prefixes are ignored", () => {
  expect(
    parseSubtitles('<tt:tt><tt:p begin="1s" end="2s">a &amp; b</tt:p></tt:tt>')
      .cues[0].text,
  ).toBe("a & b");
});
