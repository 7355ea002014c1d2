import { getPlayerPrefs } from "@/src/storage/preferences";
import {
  createTestContext,
  seedMediaItem,
  seedTrack,
} from "@/test/support/createTestContext";
import { buildCues } from "@/test/support/records";

import { saveTrackRevision } from "./saveTrackRevision";

const EDITED_CUES = buildCues([[0, 1000, "edited"]]);

let context, trackA, trackB;

beforeEach(async () => {
  context = await createTestContext();
  await seedMediaItem(context);
  trackA = await seedTrack(context, [[0, 1000, "original"]]);
  trackB = await seedTrack(context, [[0, 1000, "translation"]]);
});

test("the revision replaces its parent in the same slot", async () => {
  const revision = await saveTrackRevision(context, trackB, {
    cues: EDITED_CUES,
  });
  expect(getPlayerPrefs(context.database, "media-1")).toMatchObject({
    trackAId: trackA.id,
    trackBId: revision.id,
  });
});

test("the parent keeps its cues", async () => {
  await saveTrackRevision(context, trackA, { cues: EDITED_CUES });
  expect(await context.database.loadCues(trackA.id)).toMatchObject([
    { text: "original" },
  ]);
});

test("editing an earlier revision does not reuse a revision number", async () => {
  await saveTrackRevision(context, trackA, { cues: EDITED_CUES });
  expect(
    (await saveTrackRevision(context, trackA, { cues: EDITED_CUES })).revision,
  ).toBe(3);
});
