import { useState } from "react";

import {
  gradeCurrentLine,
  type ReviewSession,
  selectNextLine,
  undoLastGrade,
} from "@/src/actions/saved/reviewSession";
import type { ReviewGrade } from "@/src/domain/saved/reviewSchedule";

import { useAction } from "../useAction";
import { useAppContext } from "../useAppContext";

type ReviewControls = {
  gradeLine(grade: ReviewGrade): Promise<void>;
  undoGrade(): Promise<void>;
  /** Continues a finished session with the lines that have become due. */
  resumeSession(): void;
};

/** The session stays on its line when a write fails. */
export const useReviewSession = (): ReviewSession & ReviewControls => {
  const context = useAppContext();
  const runGrade = useAction(gradeCurrentLine);
  const runUndo = useAction(undoLastGrade);
  const [session, setSession] = useState(() => selectNextLine(context, []));
  return {
    ...session,
    gradeLine: async (grade) =>
      setSession((await runGrade(session, grade)) ?? session),
    undoGrade: async () => setSession((await runUndo(session)) ?? session),
    resumeSession: () =>
      setSession(selectNextLine(context, session.gradedLines)),
  };
};
