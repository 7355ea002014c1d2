import { buildRegion, collectItems } from "@/test/support/speechSignals";

import { packWindows } from "./packWindows";

const countRegionsPerWindow = async (pairs) => {
  const batch = { regions: pairs.map(buildRegion), endMs: pairs.at(-1)[1] };
  return (await collectItems(packWindows([batch]))).map(
    ({ regions }) => regions.length,
  );
};

test("speech that is minutes apart shares a window", async () => {
  expect(
    await countRegionsPerWindow([
      [0, 9000],
      [60_000, 69_000],
      [200_000, 209_000],
      [300_000, 309_000],
    ]),
  ).toEqual([3, 1]);
});

test("an almost full window closes at a long pause instead of a later short one", async () => {
  expect(
    await countRegionsPerWindow([
      [0, 12_000],
      [12_100, 24_000],
      [24_100, 27_000],
      [28_000, 29_000],
      [29_100, 35_000],
    ]),
  ).toEqual([3, 2]);
});

test("audio without speech yields empty batches that report its position", async () => {
  const batches = [{ regions: [], endMs: 39_000 }];
  expect(await collectItems(packWindows(batches))).toEqual(batches);
});
