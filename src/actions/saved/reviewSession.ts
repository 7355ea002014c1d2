import type { SavedLine } from "@/src/data/savedLine";
import { listDueLines } from "@/src/domain/saved/reviewQueue";
import {
  applyGrade,
  type ReviewGrade,
} from "@/src/domain/saved/reviewSchedule";

import type { AppContext } from "../appContext";

/** Holds lines as they were before their grade, so that a double tap applies one grade. */
export type ReviewSession = {
  /** Undefined when no line is due. */
  currentLine: SavedLine | undefined;
  gradedLines: readonly SavedLine[];
};

export const selectNextLine = (
  { database }: AppContext,
  gradedLines: readonly SavedLine[],
): ReviewSession => ({
  currentLine: listDueLines(database.listRecords("savedLines"), Date.now())[0],
  gradedLines,
});

export const gradeCurrentLine = async (
  context: AppContext,
  session: ReviewSession,
  grade: ReviewGrade,
): Promise<ReviewSession> => {
  const line = session.currentLine;
  if (!line) return session;
  const schedule = applyGrade(line.schedule, grade, Date.now());
  await context.database.runTransaction((transaction) =>
    transaction.updateRecord("savedLines", line.id, { schedule }),
  );
  return selectNextLine(context, [...session.gradedLines, line]);
};

export const undoLastGrade = async (
  { database }: AppContext,
  session: ReviewSession,
): Promise<ReviewSession> => {
  const line = session.gradedLines.at(-1);
  if (!line) return session;
  await database.runTransaction((transaction) =>
    transaction.updateRecord("savedLines", line.id, {
      schedule: line.schedule,
    }),
  );
  return { currentLine: line, gradedLines: session.gradedLines.slice(0, -1) };
};
