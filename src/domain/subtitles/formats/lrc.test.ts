import { parseCueRows } from "@/test/support/subtitleSamples";

test("a line ends at the next time tag and the last at the media's end", () => {
  expect(parseCueRows("[00:01.00]a\n[00:03.50]b", 60_000)).toEqual([
    [1000, 3500, "a"],
    [3500, 60_000, "b"],
  ]);
});

test.each([0, 500])(
  "the last line lasts 5 s when the media duration is %d ms",
  (mediaDurationMs) => {
    expect(parseCueRows("[00:01.00]a", mediaDurationMs)).toEqual([
      [1000, 6000, "a"],
    ]);
  },
);

test.each([
  ["+500", 500],
  ["-500", 1500],
  ["2000", 0],
])(
  "the offset %s moves the start to %d ms but not the media's end",
  (offset, startMs) => {
    expect(parseCueRows(`[offset:${offset}]\n[00:01.00]a`, 9000)).toEqual([
      [startMs, 9000, "a"],
    ]);
  },
);

test("bilingual lines with one time share their interval", () => {
  expect(parseCueRows("[00:01.00]雨\n[00:01.00]rain\n[00:02.00]")).toEqual([
    [1000, 2000, "雨"],
    [1000, 2000, "rain"],
  ]);
});

test.each([
  ["01:02", 62_000],
  ["01:02.345", 62_345],
  ["01:02:50", 62_500],
  ["1:02:50", 62_500],
  ["120:00.00", 7_200_000],
  ["01:00:02.50", 3_602_500],
])("[%s] is %d ms", (time, startMs) => {
  expect(parseCueRows(`[${time}]a`)[0][0]).toBe(startMs);
});

test("removes word times and keeps other brackets", () => {
  expect(
    parseCueRows("[00:01.00][Chorus] <00:01.20>la [00:01.50]la")[0][2],
  ).toBe("[Chorus] la la");
});
