import { randomUUID } from "node:crypto";

import { createSingleInstanceCoordinator } from "@/adapters/phone/createSingleInstanceCoordinator";
import { createNodeFileStore } from "@/dev/node/createNodeFileStore";
import { createAppContext } from "@/src/actions/appContext";
import { insertTrack } from "@/src/actions/tracks/insertTrack";

import { createMemoryKeyValueStore } from "./createMemoryKeyValueStore";
import { buildCues, buildMediaItem } from "./records";
import { createTemporaryDirectory } from "./temporaryDirectory";

/** Storage services for Jest. A test supplies any other service that it uses in `overrides`. */
export const createTestServices = (overrides = {}) => ({
  backgroundExecution: { requiresForeground: true, setWork: () => {} },
  files: createNodeFileStore(createTemporaryDirectory()),
  instanceCoordinator: createSingleInstanceCoordinator(),
  keyValueStore: createMemoryKeyValueStore(),
  system: {
    appVersion: "1.0.0",
    createId: randomUUID,
    getDeviceLanguage: () => "en-US",
    isInForeground: () => true,
    addForegroundListener: () => () => {},
  },
  ...overrides,
});

/** Pass an earlier context's `services` to simulate a restart. */
export const createTestContext = (serviceOverrides = {}) =>
  createAppContext(createTestServices(serviceOverrides));

export const seedMediaItem = async ({ database }, overrides = {}) => {
  const item = buildMediaItem(overrides);
  await database.runTransaction((transaction) =>
    transaction.putRecord("mediaItems", item.id, item),
  );
  return item;
};

export const seedTrack = ({ database }, rows, overrides = {}) =>
  database.runTransaction((transaction) =>
    insertTrack(transaction, {
      id: randomUUID(),
      mediaId: "media-1",
      origin: "file",
      language: "en",
      slot: "firstEmpty",
      cues: buildCues(rows),
      ...overrides,
    }),
  );
