import { DEFAULT_TRACK_STYLES } from "@/src/data/subtitleStyle";
import {
  createTestContext,
  seedMediaItem,
  seedTrack,
} from "@/test/support/createTestContext";

import { assignTrackSlot } from "./assignTrackSlot";
import { removeTrack } from "./removeTrack";
import { updateTrackStyle } from "./updateTrackStyle";

const seedTwoTracks = async () => {
  const context = await createTestContext();
  const { id: mediaId } = await seedMediaItem(context);
  const first = await seedTrack(context, [[0, 1000]]);
  const second = await seedTrack(context, [[0, 1000]]);
  const getPrefs = () => context.database.getRecord("playerPrefs", mediaId);
  return { context, mediaId, first, second, getPrefs };
};

test("assigning track B to slot A swaps the tracks", async () => {
  const { context, mediaId, first, second, getPrefs } = await seedTwoTracks();
  await assignTrackSlot(context, mediaId, "a", second.id);
  expect(getPrefs()).toMatchObject({ trackAId: second.id, trackBId: first.id });
});

test("both slots can be emptied", async () => {
  const { context, mediaId, getPrefs } = await seedTwoTracks();
  await assignTrackSlot(context, mediaId, "b", null);
  await assignTrackSlot(context, mediaId, "a", null);
  expect(getPrefs()).toMatchObject({ trackAId: null, trackBId: null });
});

test("removing a track empties only its slot", async () => {
  const { context, first, second, getPrefs } = await seedTwoTracks();
  await removeTrack(context, second);
  expect(getPrefs()).toMatchObject({ trackAId: first.id, trackBId: null });
});

test("removing a track deletes its record and cues", async () => {
  const { context, first } = await seedTwoTracks();
  await removeTrack(context, first);
  expect(context.database.getRecord("tracks", first.id)).toBeUndefined();
  expect(await context.database.loadCues(first.id)).toEqual([]);
});

test("a style change keeps the other fields and the other slot", async () => {
  const { context, mediaId, getPrefs } = await seedTwoTracks();
  await updateTrackStyle(context, mediaId, "b", { sizePct: 150 });
  expect(getPrefs().trackStyles).toEqual({
    a: DEFAULT_TRACK_STYLES.a,
    b: { ...DEFAULT_TRACK_STYLES.b, sizePct: 150 },
  });
});
