import type { Clip } from "@/src/data/clip";
import { throwIfCancelled } from "@/src/domain/cancellation";
import { isEmptyCaption } from "@/src/domain/captions/captionTimeline";
import type { ClipPlan } from "@/src/domain/clips/clipPlan";
import { findClipProblem } from "@/src/domain/clips/clipProblem";
import { UserFacingError } from "@/src/domain/errors";
import { createAppUri } from "@/src/domain/files/appUri";

import type { AppContext } from "../appContext";
import { deletePrivateFiles } from "../library/mediaFiles";
import { runTask, type TaskControls } from "../runTask";

/** One key for all items, because a phone has few hardware encoders. */
export const CLIP_TASK_KEY = "render-clip";

const THUMBNAIL_WIDTH = 320;

type ClipInput = {
  mediaId: string;
  sourceUri: string;
  plan: ClipPlan;
  excerpt: string;
};

/** Returns the middle of the first caption that has text. */
const getThumbnailPositionMs = ({ captions }: ClipPlan): number => {
  const caption = captions.find((candidate) => !isEmptyCaption(candidate));
  return caption ? (caption.startMs + caption.endMs) / 2 : 0;
};

const writeClipFiles = async (
  { services: { media } }: AppContext,
  { sourceUri, plan }: ClipInput,
  { fileUri, thumbnailUri }: { fileUri: string; thumbnailUri: string },
  controls: TaskControls,
): Promise<void> => {
  try {
    await media.renderClip({ sourceUri, plan, outputUri: fileUri }, controls);
    // Decoding the thumbnail also proves that the clip has a picture.
    await media.captureFrame(
      {
        sourceUri: fileUri,
        positionMs: getThumbnailPositionMs(plan),
        maximumWidth: THUMBNAIL_WIDTH,
        outputUri: thumbnailUri,
      },
      controls.signal,
    );
  } catch (cause) {
    throw cause instanceof UserFacingError
      ? cause
      : new UserFacingError("This device couldn't render the clip.", { cause });
  }
};

/** Renders and saves a clip. A failure or cancellation leaves no file and no record. */
export const createClip = (
  context: AppContext,
  input: ClipInput,
): Promise<Clip> =>
  runTask(
    context,
    { key: CLIP_TASK_KEY, label: "Rendering clip", mediaId: input.mediaId },
    async (controls) => {
      const { database, services } = context;
      const { mediaId, plan, excerpt } = input;
      const problem = findClipProblem(
        plan,
        await services.files.getFreeBytes(),
      );
      if (problem) throw problem;

      const id = services.system.createId();
      const clip = {
        id,
        mediaId,
        ...plan.range,
        excerpt,
        fileUri: createAppUri("clips", `${id}.mp4`),
        thumbnailUri: createAppUri("thumbnails", `${id}.jpg`),
        createdAt: new Date().toISOString(),
      };
      try {
        await writeClipFiles(context, input, clip, controls);
        await database.runTransaction((transaction) => {
          throwIfCancelled(controls.signal);
          if (!database.getRecord("mediaItems", mediaId))
            throw new UserFacingError(
              "The clip wasn't saved, because its item was deleted.",
            );
          transaction.putRecord("clips", id, clip);
        });
      } catch (error) {
        await deletePrivateFiles(context, [clip.fileUri, clip.thumbnailUri]);
        throw error;
      }
      return clip;
    },
  );
