import { parseCueRows } from "@/test/support/subtitleSamples";

test("each language class has its own timeline", () => {
  const body =
    "<SYNC Start=1000><P Class=KR>비<SYNC Start=4000><P Class=KR>&nbsp<SYNC Start=1500><P Class=EN>rain<SYNC Start=3000><P Class=EN>&nbsp;";
  expect(parseCueRows(`<SAMI>${body}`)).toEqual([
    [1000, 4000, "비"],
    [1500, 3000, "rain"],
  ]);
});

test("reads text that is not in a paragraph", () => {
  expect(
    parseCueRows('<sami><sync start="1000">a<sync start="2000">&nbsp;'),
  ).toEqual([[1000, 2000, "a"]]);
});

test("an empty SYNC ends the cue", () => {
  expect(
    parseCueRows(
      "<SAMI><SYNC Start=1000><P Class=EN>a\n<SYNC Start=2000>\n</BODY>",
    ),
  ).toEqual([[1000, 2000, "a"]]);
});

test("comments are not text", () => {
  expect(
    parseCueRows(
      "<SAMI><SYNC Start=1000 End=2000><P>a<!-- <SYNC Start=1500><P>b -->",
    ),
  ).toEqual([[1000, 2000, "a"]]);
});
