import { z } from "zod";

import { createMemoryKeyValueStore } from "@/test/support/createMemoryKeyValueStore";
import {
  createTestContext,
  seedMediaItem,
  seedTrack,
} from "@/test/support/createTestContext";
import { buildCues, buildMediaItem } from "@/test/support/records";

const createSeededContext = async () => {
  const context = await createTestContext();
  await seedMediaItem(context);
  return context;
};

describe("records", () => {
  test("survive a restart", async () => {
    const { services } = await createSeededContext();
    const { database } = await createTestContext(services);
    expect(database.listRecords("mediaItems")).toEqual([buildMediaItem()]);
  });

  test("load when there are more than Android 11 reads in one call", async () => {
    const items = Array.from({ length: 1500 }, (_, index) =>
      buildMediaItem({ id: `media-${index}` }),
    );
    const store = createMemoryKeyValueStore(
      Object.fromEntries(
        items.map((item) => [
          `record/mediaItems/${item.id}`,
          JSON.stringify(item),
        ]),
      ),
    );
    const getMany = async (keys) => {
      if (keys.length > 999) throw new Error("too many SQL variables");
      return store.getMany(keys);
    };
    const { database } = await createTestContext({
      keyValueStore: { ...store, getMany },
    });
    expect(database.listRecords("mediaItems")).toHaveLength(1500);
  });

  test("keep their earlier state when the write fails", async () => {
    const { database, services } = await createSeededContext();
    jest
      .spyOn(services.keyValueStore, "setMany")
      .mockRejectedValue(new Error("SQLITE_FULL"));
    const update = database.runTransaction((transaction) =>
      transaction.updateRecord("mediaItems", "media-1", { title: "New" }),
    );
    await expect(update).rejects.toThrow("Couldn't save that change");
    expect(database.getRecord("mediaItems", "media-1").title).toBe("Film");
  });

  test("can be deleted on a full disk", async () => {
    const { database, services } = await createSeededContext();
    jest
      .spyOn(services.keyValueStore, "setMany")
      .mockRejectedValue(new Error("SQLITE_FULL"));
    await database.runTransaction((transaction) =>
      transaction.deleteRecord("mediaItems", "media-1"),
    );
    expect(database.listRecords("mediaItems")).toEqual([]);
  });

  test("are not lost between concurrent read-modify-write transactions", async () => {
    const { database } = await createSeededContext();
    const incrementPosition = () =>
      database.runTransaction((transaction) => {
        const { lastPositionMs } = transaction.getRecord(
          "mediaItems",
          "media-1",
        );
        transaction.updateRecord("mediaItems", "media-1", {
          lastPositionMs: lastPositionMs + 1,
        });
      });
    await Promise.all([
      incrementPosition(),
      incrementPosition(),
      incrementPosition(),
    ]);
    expect(database.getRecord("mediaItems", "media-1").lastPositionMs).toBe(3);
  });

  test("read as deleted when only their tombstone was written", async () => {
    const { database } = await createTestContext({
      keyValueStore: createMemoryKeyValueStore({
        "record/mediaItems/media-1": "",
      }),
    });
    expect([
      database.listRecords("mediaItems"),
      database.listInvalidValues(),
    ]).toEqual([[], []]);
  });

  test("that fail their schema are preserved when their key is written again", async () => {
    const keyValueStore = createMemoryKeyValueStore({
      "record/mediaItems/media-1": '{"title":7}',
    });
    await seedMediaItem(await createTestContext({ keyValueStore }));
    const { database } = await createTestContext({ keyValueStore });
    expect(await database.loadQuarantinedValues()).toMatchObject([
      { json: '{"title":7}' },
    ]);
  });
});

describe("cues", () => {
  const LONG_TRACK_ROWS = Array.from({ length: 20_000 }, (_, index) => [
    index * 10,
    index * 10 + 5,
    "字".repeat(40),
  ]);

  test("are stored in pages under 1 MB", async () => {
    const context = await createSeededContext();
    await seedTrack(context, LONG_TRACK_ROWS);
    const valueSizes = [...context.services.keyValueStore.entries.values()].map(
      (value) => Buffer.byteLength(value),
    );
    expect(Math.max(...valueSizes)).toBeLessThan(1_000_000);
  });

  test("are indexed continuously across pages", async () => {
    const context = await createSeededContext();
    const track = await seedTrack(context, LONG_TRACK_ROWS);
    expect((await context.database.loadCues(track.id)).at(-1)).toMatchObject({
      index: 19_999,
      startMs: 199_990,
      trackId: track.id,
    });
  });

  test("include an append that follows a load", async () => {
    const { database } = await createTestContext();
    await database.runTransaction((transaction) =>
      transaction.appendCues("job", buildCues([[0, 1, "first"]])),
    );
    await database.loadCues("job");
    await database.runTransaction((transaction) =>
      transaction.appendCues("job", buildCues([[1, 2, "second"]])),
    );
    expect((await database.loadCues("job")).map((cue) => cue.text)).toEqual([
      "first",
      "second",
    ]);
  });

  test("on a damaged page are reported", async () => {
    const { database } = await createTestContext({
      keyValueStore: createMemoryKeyValueStore({ "cues/track/0": "[{" }),
    });
    await expect(database.loadCues("track")).rejects.toThrow(
      "These subtitles are damaged",
    );
  });
});

test("a document is listed and read back", async () => {
  const { database } = await createTestContext();
  await database.runTransaction((transaction) =>
    transaction.putDocument("cache/1", [1, 2]),
  );
  const [name] = database.listDocumentNames("cache/");
  expect(await database.loadDocument(name, z.array(z.number()))).toEqual([
    1, 2,
  ]);
});
