import { createSingleInstanceCoordinator } from "@/adapters/phone/createSingleInstanceCoordinator";
import { createFakeSpeechServices } from "@/dev/stand-ins/createFakeSpeechServices";
import { UserFacingError } from "@/src/domain/errors";
import {
  createTestContext,
  seedMediaItem,
} from "@/test/support/createTestContext";

import { cancelGeneration } from "./cancelGeneration";
import { deleteSpeechModel } from "./deleteSpeechModel";
import { failInterruptedJobs } from "./failInterruptedJobs";
import { resumeGeneration, startGeneration } from "./startGeneration";
import { deleteMediaItem } from "../library/deleteMediaItem";

const REQUEST = {
  mediaId: "media-1",
  model: "fast",
  language: "auto",
  audioTrackIndex: 0,
};
const EXPECTED_TEXTS = [
  "First generated line",
  "Second generated line",
  "Third generated line",
];

const createContext = async () => {
  const context = await createTestContext(createFakeSpeechServices(0));
  await seedMediaItem(context);
  await failInterruptedJobs(context);
  return context;
};

const getJob = ({ database }, mediaId = "media-1") =>
  database.listRecords("generationJobs").find((job) => job.mediaId === mediaId);

const loadTexts = async ({ database }, ownerId) =>
  (await database.loadCues(ownerId)).map((cue) => cue.text);

const listCueKeys = async ({ services }) =>
  (await services.keyValueStore.getAllKeys()).filter((key) =>
    key.startsWith("cues/"),
  );

/** Starts a job and suspends it after its first checkpoint, until `finishJob` is called. */
const startSuspendedJob = (context) =>
  new Promise((resolve) => {
    const { run } = context.services.transcriber;
    jest
      .spyOn(context.services.transcriber, "run")
      .mockImplementationOnce((uri, model, language, onProgress, options) =>
        run(uri, model, language, onProgress, {
          ...options,
          onCheckpoint: jest
            .fn(options.onCheckpoint)
            .mockImplementationOnce(async (checkpoint) => {
              await options.onCheckpoint(checkpoint);
              await new Promise((continueJob) => {
                const finishJob = () => {
                  continueJob();
                  return completion;
                };
                resolve({ jobId: getJob(context).id, finishJob });
              });
            }),
        }),
      );
    const completion = startGeneration(context, REQUEST);
  });

const queueSecondJob = async (context) => {
  await seedMediaItem(context, { id: "media-2" });
  const isQueued = new Promise((resolve) => context.tasks.subscribe(resolve));
  const completion = startGeneration(context, {
    ...REQUEST,
    mediaId: "media-2",
  });
  await isQueued;
  return { completion };
};

/** A killed instance keeps its storage and loses its locks. */
const restartApp = async ({ services }) => {
  const context = await createTestContext({
    ...services,
    instanceCoordinator: createSingleInstanceCoordinator(),
  });
  await failInterruptedJobs(context);
  return context;
};

test("a finished job's track becomes track A", async () => {
  const context = await createContext();
  await startGeneration(context, REQUEST);
  const { trackAId } = context.database.getRecord("playerPrefs", "media-1");
  expect(await loadTexts(context, trackAId)).toEqual(EXPECTED_TEXTS);
});

test("the track is marked as generated, in the detected language", async () => {
  const context = await createContext();
  await startGeneration(context, REQUEST);
  expect(context.database.listRecords("tracks")).toMatchObject([
    { origin: "generated", language: "en" },
  ]);
});

test.each([
  ["fast", ["queued", "running", "done"]],
  ["accurate", ["queued", "downloadingModel", "running", "done"]],
])(
  "with only the fast model stored, a job for %s passes through %j",
  async (model, expectedStates) => {
    const context = await createContext();
    const states = new Set();
    context.database.records.subscribe(() => states.add(getJob(context).state));
    await startGeneration(context, { ...REQUEST, model });
    expect([...states]).toEqual(expectedStates);
  },
);

test("generating again keeps the earlier track's cues", async () => {
  const context = await createContext();
  await startGeneration(context, REQUEST);
  const firstTrackId = getJob(context).id;
  await startGeneration(context, REQUEST);
  expect(await loadTexts(context, firstTrackId)).toEqual(EXPECTED_TEXTS);
});

test("a cancelled job keeps nothing", async () => {
  const context = await createContext();
  const { jobId, finishJob } = await startSuspendedJob(context);
  await cancelGeneration(context, jobId);
  await finishJob();
  expect(getJob(context).state).toBe("cancelled");
  expect(context.database.listRecords("tracks")).toEqual([]);
  expect(await listCueKeys(context)).toEqual([]);
});

test("cancelling after the job is done keeps its track's cues", async () => {
  const context = await createContext();
  await startGeneration(context, REQUEST);
  await cancelGeneration(context, getJob(context).id);
  expect(await loadTexts(context, getJob(context).id)).toEqual(EXPECTED_TEXTS);
});

test("media without speech fails and adds no track", async () => {
  const context = await createContext();
  context.services.transcriber.run = async () => [];
  await expect(startGeneration(context, REQUEST)).rejects.toThrow(
    "No speech found",
  );
  expect(context.database.listRecords("tracks")).toEqual([]);
});

test("a failed download is recorded on the job", async () => {
  const context = await createContext();
  context.services.speechModels.downloadModel = () =>
    Promise.reject(new UserFacingError("Offline"));
  await expect(
    startGeneration(context, { ...REQUEST, model: "accurate" }),
  ).rejects.toThrow("Offline");
  expect(getJob(context)).toMatchObject({ state: "failed", error: "Offline" });
});

test("a killed job is failed at the next start", async () => {
  const context = await createContext();
  await startSuspendedJob(context);
  expect(getJob(await restartApp(context)).state).toBe("failed");
});

test("a resumed job neither loses nor repeats a cue", async () => {
  const killedContext = await createContext();
  const { jobId } = await startSuspendedJob(killedContext);
  const context = await restartApp(killedContext);
  await resumeGeneration(context, jobId);
  expect(await loadTexts(context, jobId)).toEqual(EXPECTED_TEXTS);
});

test("starting again deletes the failed job's cues", async () => {
  const killedContext = await createContext();
  const { jobId } = await startSuspendedJob(killedContext);
  const context = await restartApp(killedContext);
  await startGeneration(context, REQUEST);
  expect(await loadTexts(context, jobId)).toEqual([]);
});

test("a second instance with a stale record does not fail the first one's job", async () => {
  const context = await createContext();
  const { finishJob } = await startSuspendedJob(context);
  const secondContext = await createTestContext(context.services);
  const startupAction = failInterruptedJobs(secondContext);
  await finishJob();
  await startupAction;
  expect(getJob(secondContext).state).toBe("done");
});

test("a second job is queued until the first has ended", async () => {
  const context = await createContext();
  const { finishJob } = await startSuspendedJob(context);
  const { completion } = await queueSecondJob(context);
  const statePairs = new Set();
  context.database.records.subscribe(() =>
    statePairs.add(
      `${getJob(context).state} ${getJob(context, "media-2").state}`,
    ),
  );
  await Promise.all([finishJob(), completion]);
  expect([...statePairs]).toEqual([
    "running queued",
    "done queued",
    "done running",
    "done done",
  ]);
});

test("a job that is cancelled in the queue never runs", async () => {
  const context = await createContext();
  const { finishJob } = await startSuspendedJob(context);
  const { completion } = await queueSecondJob(context);
  await cancelGeneration(context, getJob(context, "media-2").id);
  await completion;
  await finishJob();
  expect(context.services.transcriber.run).toHaveBeenCalledTimes(1);
});

test("a second job for the same item is refused", async () => {
  const context = await createContext();
  await startSuspendedJob(context);
  await expect(startGeneration(context, REQUEST)).rejects.toThrow(
    "already being generated",
  );
});

test("deleting the media stops its job and leaves nothing", async () => {
  const context = await createContext();
  const { finishJob } = await startSuspendedJob(context);
  await deleteMediaItem(context, "media-1");
  expect(context.services.transcriber.run.mock.calls[0][4].signal.aborted).toBe(
    true,
  );
  await finishJob();
  expect(getJob(context)).toBeUndefined();
  expect(await listCueKeys(context)).toEqual([]);
});

test("a model cannot be deleted while a job uses it", async () => {
  const context = await createContext();
  await startSuspendedJob(context);
  await expect(deleteSpeechModel(context, "fast")).rejects.toThrow(
    "is generating subtitles",
  );
});

test("an item over 48 hours is refused before the model download", async () => {
  const context = await createContext();
  await seedMediaItem(context, { durationMs: 49 * 3_600_000 });
  const download = jest.spyOn(context.services.speechModels, "downloadModel");
  await expect(
    startGeneration(context, { ...REQUEST, model: "accurate" }),
  ).rejects.toThrow("up to 48 hours");
  expect(download).not.toHaveBeenCalled();
});
