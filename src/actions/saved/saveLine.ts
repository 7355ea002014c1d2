import difference from "lodash/difference";

import type { ChosenWord } from "@/src/data/chosenWord";
import {
  MAX_SAVED_LINE_COUNT,
  MAX_SAVED_TEXT_LENGTH,
  type SavedLine,
} from "@/src/data/savedLine";
import { UserFacingError } from "@/src/domain/errors";
import type { SelectedLine } from "@/src/domain/playback/selectedLine";
import { mergeSavedLines } from "@/src/domain/saved/mergeSavedLines";
import { createReviewSchedule } from "@/src/domain/saved/reviewSchedule";
import {
  appendWord,
  createSavedLineId,
  hasAudioOfRange,
  limitTextLength,
  listSavedFileUris,
} from "@/src/domain/saved/savedLineContent";
import { requireMediaItem } from "@/src/storage/mediaItems";

import type { AppContext } from "../appContext";
import { deletePrivateFiles } from "../library/mediaFiles";
import { runTask } from "../runTask";
import { showToast } from "../toasts";
import { type CapturedMedia, captureLineMedia } from "./captureLineMedia";
import { loadLineTranslation } from "./loadLineTranslation";

const NO_NEW_MEDIA: CapturedMedia = {
  audioUri: null,
  frameUri: null,
  audioProblem: null,
};

export const getSaveLineTaskKey = (id: string): string => `save-line/${id}`;

const assertWithinLimits = (
  { database }: AppContext,
  id: string,
  text: string,
): void => {
  const { savedLines } = database.records.getState();
  if (text.trim() === "")
    throw new UserFacingError("This line has no text to save.");
  if (text.length > MAX_SAVED_TEXT_LENGTH)
    throw new UserFacingError(
      "This line is too long to save. The limit is 1,000 characters.",
    );
  if (!savedLines.has(id) && savedLines.size >= MAX_SAVED_LINE_COUNT)
    throw new UserFacingError(
      "You have 10,000 saved lines. Delete some to save more.",
    );
};

/** Commits `newLine`, then deletes the files that it replaced, or its own files if the commit fails. */
const commitLine = async (
  context: AppContext,
  newLine: SavedLine,
): Promise<void> => {
  let unusedUris = listSavedFileUris(newLine);
  try {
    unusedUris = await context.database.runTransaction((transaction) => {
      const storedLine = transaction.getRecord("savedLines", newLine.id);
      const line = storedLine ? mergeSavedLines(storedLine, newLine) : newLine;
      transaction.putRecord("savedLines", line.id, line);
      return storedLine
        ? difference(listSavedFileUris(storedLine), listSavedFileUris(line))
        : [];
    });
  } finally {
    await deletePrivateFiles(context, unusedUris);
  }
};

/** Saves `line`, or updates its earlier save. The text is saved even when no audio can be extracted. */
export const saveLine = async (
  context: AppContext,
  line: SelectedLine,
  word: ChosenWord | null,
): Promise<void> => {
  const item = requireMediaItem(context.database, line.mediaId);
  const id = createSavedLineId(item, line.cue.text);
  assertWithinLimits(context, id, line.cue.text);

  const task = { key: getSaveLineTaskKey(id), label: "Saving line" };
  await runTask(context, task, async () => {
    const translation = await loadLineTranslation(context, line);
    const storedLine = context.database.getRecord("savedLines", id);
    const { audioProblem, ...files } =
      storedLine && hasAudioOfRange(storedLine, line)
        ? NO_NEW_MEDIA
        : await captureLineMedia(context, item, line);
    const now = new Date();
    await commitLine(context, {
      id,
      text: line.cue.text,
      language: line.language,
      translation: limitTextLength(translation),
      words: appendWord([], word),
      mediaTitle: item.title,
      startMs: line.startMs,
      endMs: line.endMs,
      ...files,
      createdAt: now.toISOString(),
      updatedAt: now.toISOString(),
      schedule: createReviewSchedule(now.getTime()),
    });
    showToast(
      context,
      audioProblem
        ? `The text is saved, but not the sound. ${audioProblem}`
        : "Line saved",
    );
  });
};
