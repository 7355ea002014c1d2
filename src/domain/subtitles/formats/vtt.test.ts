import { parseCueRows } from "@/test/support/subtitleSamples";

const parseFirstText = (body) =>
  parseCueRows(
    `WEBVTT\n\n00:01.000 --> 00:02.000\n${body}\n00:03.000 --> 00:04.000\nlast`,
  )[0][2];

test("a comment after a cue is not text", () => {
  expect(parseFirstText("text\n\nNOTE comment\n")).toBe("text");
});

test("text may start with NOTE", () => {
  expect(parseFirstText("NOTE this down\n")).toBe("NOTE this down");
});

test("the next identifier is not the text of an empty cue", () => {
  expect(parseFirstText("\nidentifier")).toBe("");
});

test("a line of spaces does not end a cue", () => {
  expect(parseFirstText("one\n \ntwo\n")).toBe("one\ntwo");
});
