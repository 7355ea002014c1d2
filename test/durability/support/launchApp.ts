import { randomUUID } from "node:crypto";

import { createSingleInstanceCoordinator } from "@/adapters/phone/createSingleInstanceCoordinator";
import { IOS_CAPABILITIES } from "@/adapters/phone/media/playbackCapabilities";
import { createFakeApi } from "@/dev/stand-ins/createFakeApi";
import { createFakeBilling } from "@/dev/stand-ins/createFakeBilling";
import { createFakeSpeechServices } from "@/dev/stand-ins/createFakeSpeechServices";
import { createAppContext } from "@/src/actions/appContext";
import { runStartupActions } from "@/src/actions/startup/runStartupActions";
import { createMemoryKeyValueStore } from "@/test/support/createMemoryKeyValueStore";
import { buildProbe } from "@/test/support/mediaProbes";

import { createFaultyStorage } from "./createFaultyStorage";

/** Writes placeholder bytes. A Matroska source needs a conversion, as on iOS. */
const createFakeMediaToolkit = (files) => {
  const createOutputWriter =
    (content) =>
    ({ outputUri }) =>
      files.writeFile(outputUri, Buffer.from(content));
  return {
    getPlaybackCapabilities: async () => IOS_CAPABILITIES,
    probeMedia: async (uri) =>
      buildProbe(uri.endsWith(".mkv") ? "matroska" : "mp4", "h264", [
        "aac",
        "aac",
      ]),
    readChapters: async () => [],
    decodeAudio: () => [new Float32Array(1)],
    convertMedia: createOutputWriter("converted video"),
    captureFrame: createOutputWriter("captured frame"),
    extractAudio: createOutputWriter("extracted audio"),
    renderClip: createOutputWriter("rendered clip"),
  };
};

/** Opens `disk` as a new process would, without the start-up actions. */
export const openApp = async (
  disk,
  { chunkCount = 1, ...serviceOverrides } = {},
) => {
  const { faults, files, keyValueStore } = createFaultyStorage(
    disk,
    chunkCount,
  );
  const system = {
    createId: randomUUID,
    getDeviceLanguage: () => "en-US",
    addForegroundListener: () => () => {},
  };
  const context = await createAppContext({
    ...createFakeSpeechServices(0),
    api: createFakeApi(),
    billing: createFakeBilling({
      keyValueStore: createMemoryKeyValueStore(),
      system,
    }),
    display: { keepScreenAwake: () => () => {} },
    filePicker: { releaseFile: async () => {} },
    files,
    instanceCoordinator: createSingleInstanceCoordinator(),
    keyValueStore,
    media: createFakeMediaToolkit(files),
    system,
    ...serviceOverrides,
  });
  return { context, faults };
};

export const launchApp = async (disk, options?) => {
  const app = await openApp(disk, options);
  await runStartupActions(app.context);
  return app;
};

/** The start-up actions set intervals for the lifetime of the process, which would keep Jest running. */
export const disableIntervals = () =>
  jest.spyOn(global, "setInterval").mockImplementation(() => 0);
