import { getPlayerPrefs } from "@/src/storage/preferences";
import {
  createTestContext,
  seedMediaItem,
  seedTrack,
} from "@/test/support/createTestContext";

import { updatePlayerPrefs } from "../updatePreferences";
import { setDefaultSpeed } from "./setDefaultSpeed";

test("applies to an item that was imported with subtitles earlier", async () => {
  const context = await createTestContext();
  const item = await seedMediaItem(context);
  await seedTrack(context, [[0, 1000]]);
  await setDefaultSpeed(context, 0.8);
  expect(getPlayerPrefs(context.database, item.id).speed).toBe(0.8);
});

test("keeps a speed that the learner chose for an item", async () => {
  const context = await createTestContext();
  const item = await seedMediaItem(context);
  await updatePlayerPrefs(context, item.id, { speed: 1.5 });
  await setDefaultSpeed(context, 0.8);
  expect(getPlayerPrefs(context.database, item.id).speed).toBe(1.5);
});
