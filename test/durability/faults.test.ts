import fc from "fast-check";
import sum from "lodash/sum";

import { disableIntervals } from "./support/launchApp";
import {
  createPopulatedDisk,
  getFilm,
  getTrack,
} from "./support/learnerActions";
import { countWrites, runWithFaults } from "./support/runWithFaults";
import { CORE_SCENARIOS, SCENARIOS } from "./support/scenarios";

// The seed selects the number of translation batches and the offsets at which a file write can stop.
const INPUTS = fc.sample(
  fc.noBias(
    fc.record({
      cueCount: fc.integer({ min: 3, max: 10 }),
      chunkCount: fc.integer({ min: 2, max: 7 }),
    }),
  ),
  { seed: 1, numRuns: 5 },
);

const setTimeoutSpy = jest.spyOn(global, "setTimeout");
let setups;

beforeAll(async () => {
  disableIntervals();
  setups = await Promise.all(
    INPUTS.map(async ({ cueCount, chunkCount }) => ({
      initialDisk: await createPopulatedDisk(cueCount),
      chunkCount,
    })),
  );
  // Translation saves at a time interval, so a running clock would vary its number of writes.
  jest.spyOn(Date, "now").mockReturnValue(Date.now());
});

// A killed action never reaches its own clearTimeout call.
afterAll(() =>
  setTimeoutSpy.mock.results.forEach(({ value }) => clearTimeout(value)),
);

describe.each([
  ["a kill", "kill"],
  ["a full disk", "diskFull"],
])("%s at any write loses nothing", (_description, type) => {
  test.each(SCENARIOS)("while $name", async (scenario) => {
    const problems = await Promise.all(
      setups.map((setup) => runWithFaults(scenario, setup, type)),
    );
    expect(problems.flat()).toEqual([]);
  });
});

describe("the harness", () => {
  const findProblems = async (runAction, type) =>
    (await runWithFaults({ runAction }, setups[0], type)).join("\n");

  test("kills import, edit, translate, generate and delete at 200 points or more", async () => {
    const writeCounts = await Promise.all(
      CORE_SCENARIOS.flatMap((scenario) =>
        setups.map((setup) => countWrites(scenario, setup)),
      ),
    );
    expect(sum(writeCounts)).toBeGreaterThanOrEqual(200);
  });

  test("detects a deletion that takes two transactions", async () => {
    const deleteNonAtomically = async (context) => {
      const { id } = getTrack(context, "edited");
      await context.database.runTransaction((transaction) =>
        transaction.deleteRecord("tracks", id),
      );
      await context.database.runTransaction((transaction) =>
        transaction.deleteCues(id),
      );
    };
    expect(await findProblems(deleteNonAtomically, "kill")).toMatch(
      "Write 1: Orphan page cues/",
    );
  });

  test("detects a file that is overwritten in place", async () => {
    const overwriteThumbnail = (context) =>
      context.services.files.writeFile(
        getFilm(context).thumbnailUri,
        Buffer.from("another frame"),
      );
    expect(await findProblems(overwriteThumbnail, "kill")).toMatch(
      "neither the one before nor the one after",
    );
  });

  test("detects a suppressed write error", async () => {
    const renameSilently = (context) =>
      context.database
        .runTransaction((transaction) =>
          transaction.updateRecord("mediaItems", getFilm(context).id, {
            title: "New",
          }),
        )
        .catch(() => {});
    expect(await findProblems(renameSilently, "diskFull")).toMatch(
      "was not told",
    );
  });
});
