import sumBy from "lodash/sumBy";
import uniqBy from "lodash/uniqBy";

import { listFilmTracks, runFilmTrials } from "@/dev/sync/filmTrials";
import { createTrackReference, syncCues } from "@/src/domain/sync/syncCues";

/** The constants in src/domain/sync were tuned on seeds below 100. */
const HELD_OUT_SEEDS = [101, 102, 103];

const getFraction = (results, field) =>
  sumBy(results, field) / sumBy(results, "lineCount");

describe("shifted, rescaled, cut and thinned translations", () => {
  let results;

  beforeAll(async () => {
    results = await runFilmTrials(HELD_OUT_SEEDS);
  });

  test("95% of lines are within 200 ms of the English track's timing", () => {
    expect(getFraction(results, "accurateCount")).toBeGreaterThanOrEqual(0.95);
  });

  // The published translations of Elephants Dream lag its English track by more than the tolerance.
  test("95% of lines return to their published times where those were in sync", () => {
    const inSyncResults = results.filter(
      ({ film }) => film !== "elephants-dream",
    );
    expect(getFraction(inSyncResults, "restoredCount")).toBeGreaterThanOrEqual(
      0.95,
    );
  });
});

test("no track matches a track of another film", async () => {
  // Sync reads only times, so tracks with identical times are one case.
  const tracks = uniqBy(listFilmTracks(), ({ cues }) =>
    cues.map(({ startMs, endMs }) => [startMs, endMs]).join(),
  );
  // sintel-short is an excerpt of sintel.
  const getTitle = ({ film }) => film.replace(/-short$/, "");
  const matches = [];
  for (const track of tracks) {
    for (const other of tracks.filter(
      (other) => getTitle(other) !== getTitle(track),
    )) {
      if (await syncCues(track.cues, createTrackReference(other.cues)))
        matches.push(
          `${track.film}.${track.language} to ${other.film}.${other.language}`,
        );
    }
  }
  expect(matches).toEqual([]);
}, 900_000);
