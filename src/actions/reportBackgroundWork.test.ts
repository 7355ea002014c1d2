import { createFakeCaster } from "@/dev/stand-ins/createFakeCaster";
import {
  createTestContext,
  seedMediaItem,
} from "@/test/support/createTestContext";

import { replaceCastMedia, startCasting } from "./cast/startCasting";
import { stopCasting } from "./cast/stopCasting";
import { reportBackgroundWork } from "./reportBackgroundWork";
import { runTask } from "./runTask";

const CLIP_TASK = { key: "clip", label: "Rendering clip" };
const IMPORT_TASK = { key: "import", label: "Importing" };

let context;
let setWork;
let enterForeground;

const startCast = () =>
  startCasting(context, "media-1", { kind: "dlna", deviceId: "dlna-1" });

const startEndlessTask = (task, progress = 0) =>
  void runTask(
    context,
    task,
    ({ onProgress }) => new Promise(() => onProgress(progress)),
  );

beforeEach(async () => {
  setWork = jest.fn();
  context = await createTestContext({
    backgroundExecution: { setWork },
    caster: createFakeCaster(),
  });
  context.services.system.addForegroundListener = (listener) => {
    enterForeground = listener;
  };
  await seedMediaItem(context);
  reportBackgroundWork(context);
});

test("reports a task's label and progress", () => {
  startEndlessTask(CLIP_TASK, 0.25);
  expect(setWork).toHaveBeenLastCalledWith({
    title: "Rendering clip",
    detail: "",
    progress: 0.25,
    hasCast: false,
    hasTasks: true,
  });
});

test("reports no work after a task fails", async () => {
  await expect(
    runTask(context, CLIP_TASK, () => Promise.reject(new Error("failed"))),
  ).rejects.toThrow("failed");
  expect(setWork).toHaveBeenLastCalledWith(null);
});

test("keeps reporting a task when another one ends", async () => {
  startEndlessTask(CLIP_TASK);
  await runTask(context, IMPORT_TASK, async () => {});
  expect(setWork.mock.lastCall[0].title).toBe("Rendering clip");
});

test("reports a cast", async () => {
  await startCast();
  expect(setWork.mock.lastCall[0]).toMatchObject({
    title: "Casting to Bedroom TV",
    hasCast: true,
    hasTasks: false,
  });
});

test("reports a task and a cast together", async () => {
  await startCast();
  startEndlessTask(CLIP_TASK);
  expect(setWork.mock.lastCall[0]).toMatchObject({
    title: "Rendering clip",
    detail: "Casting to Bedroom TV",
  });
});

test("reports work without a gap while a cast starts and reloads", async () => {
  await startCast();
  await replaceCastMedia(context, { mediaId: "media-1" });
  expect(setWork).not.toHaveBeenCalledWith(null);
});

test("reports no work after a cast", async () => {
  await startCast();
  await stopCasting(context);
  expect(setWork).toHaveBeenLastCalledWith(null);
});

test("repeats the report when the app returns to the foreground", () => {
  startEndlessTask(CLIP_TASK);
  setWork.mockClear();
  enterForeground();
  expect(setWork.mock.lastCall[0].title).toBe("Rendering clip");
});
