import type { GenerationJob } from "@/src/data/generationJob";
import { UNDETERMINED_LANGUAGE } from "@/src/data/primitives";
import { UserFacingError } from "@/src/domain/errors";
import { getPlayableUri } from "@/src/domain/media/playableUri";
import { assertTranscribable } from "@/src/domain/speech/generationLimits";
import { NO_SPEECH_MESSAGE } from "@/src/domain/speech/jobState";
import type { ModelDownloadStage } from "@/src/services/speechModels";
import type { TranscriptionCheckpoint } from "@/src/services/transcriber";
import { requireMediaItem } from "@/src/storage/mediaItems";

import type { AppContext } from "../appContext";
import type { TaskControls } from "../runTask";
import { updateActiveJob } from "./jobRecords";
import { isModelStored } from "./modelAvailability";
import { insertTrack } from "../tracks/insertTrack";

const DOWNLOAD_LABELS: Record<ModelDownloadStage, string> = {
  preparing: "The server is preparing the model",
  downloading: "Downloading the model",
};

const downloadMissingModel = async (
  context: AppContext,
  job: GenerationJob,
  { signal, onProgress, setLabel }: TaskControls,
): Promise<void> => {
  if (await isModelStored(context, job.model)) return;
  await context.database.runTransaction((transaction) =>
    updateActiveJob(transaction, job.id, { state: "downloadingModel" }),
  );
  setLabel(DOWNLOAD_LABELS.downloading);
  await context.services.speechModels.downloadModel(job.model, {
    signal,
    onProgress,
    onStage: (stage) => setLabel(DOWNLOAD_LABELS[stage]),
  });
};

/** The cues and the position commit together, so a resumed job neither loses nor repeats a cue. */
const saveCheckpoint = (
  { database }: AppContext,
  jobId: string,
  { cues, positionMs, language, progress }: TranscriptionCheckpoint,
): Promise<void> =>
  database.runTransaction((transaction) => {
    updateActiveJob(transaction, jobId, {
      progress,
      checkpointMs: positionMs,
      recognizedLanguage: language === "auto" ? null : language,
    });
    transaction.appendCues(jobId, cues);
  });

const transcribeMedia = async (
  context: AppContext,
  job: GenerationJob,
  { signal, onProgress, setLabel }: TaskControls,
): Promise<void> => {
  await context.database.runTransaction((transaction) =>
    updateActiveJob(transaction, job.id, { state: "running" }),
  );
  const item = requireMediaItem(context.database, job.mediaId);
  setLabel("Generating subtitles");
  onProgress(job.progress);
  await context.services.transcriber.run(
    getPlayableUri(item),
    job.model,
    job.recognizedLanguage ?? job.language,
    onProgress,
    {
      audioTrackIndex: job.audioTrackIndex,
      startMs: job.checkpointMs,
      signal,
      onCheckpoint: (checkpoint) => saveCheckpoint(context, job.id, checkpoint),
    },
  );
};

const saveTrack = async (
  { database }: AppContext,
  jobId: string,
): Promise<void> => {
  const cues = await database.loadCues(jobId);
  if (cues.length === 0) throw new UserFacingError(NO_SPEECH_MESSAGE);
  await database.runTransaction((transaction) => {
    const job = updateActiveJob(transaction, jobId, {
      state: "done",
      progress: 1,
    });
    // The track keeps the job's id, so a Player that shows the job's cues sees no change of track.
    transaction.deleteCues(jobId);
    insertTrack(transaction, {
      id: jobId,
      mediaId: job.mediaId,
      origin: "generated",
      language: job.recognizedLanguage ?? UNDETERMINED_LANGUAGE,
      cues,
      slot: "a",
    });
  });
};

/** Takes a queued job from its checkpoint to a saved track. */
export const executeJob = async (
  context: AppContext,
  job: GenerationJob,
  controls: TaskControls,
): Promise<void> => {
  // A local file was probed on import, so it can be refused before the model download.
  const item = context.database.getRecord("mediaItems", job.mediaId);
  if (item?.source === "local") assertTranscribable(item.uri, item);
  await downloadMissingModel(context, job, controls);
  await transcribeMedia(context, job, controls);
  await saveTrack(context, job.id);
};
