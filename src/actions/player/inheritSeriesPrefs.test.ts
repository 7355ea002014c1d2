import { getPlayerPrefs } from "@/src/storage/preferences";
import {
  createTestContext,
  seedMediaItem,
} from "@/test/support/createTestContext";

import { inheritSeriesPrefs } from "./inheritSeriesPrefs";
import { updatePlayerPrefs } from "../updatePreferences";

const STUDY_PREFS = {
  speed: 0.75,
  autoPause: true,
  autoRepeat: true,
  autoSkip: true,
  repeatCount: 4,
};

const getPrefsAfterInheriting = async (itemFields) => {
  const context = await createTestContext();
  await seedMediaItem(context, {
    id: "source",
    title: "Dark 1",
    lastPlayedAt: "2027-01-02T00:00:00.000Z",
  });
  await updatePlayerPrefs(context, "source", STUDY_PREFS);
  const item = await seedMediaItem(context, itemFields);
  await inheritSeriesPrefs(context, item);
  return getPlayerPrefs(context.database, item.id);
};

test("an unplayed episode inherits the speed and the auto modes", async () => {
  expect(await getPrefsAfterInheriting({ title: "Dark 2" })).toMatchObject(
    STUDY_PREFS,
  );
});

test("a played episode keeps its preferences", async () => {
  const prefs = await getPrefsAfterInheriting({
    title: "Dark 2",
    lastPlayedAt: "2027-01-01T00:00:00.000Z",
  });
  expect(prefs.speed).toBe(1);
});

test("an episode of another series inherits nothing", async () => {
  const prefs = await getPrefsAfterInheriting({ title: "Lupin 2" });
  expect(prefs.speed).toBe(1);
});
