import { applyEdit, canApplyEdit, type Draft, type Edit } from "./draft";

/** Each step holds one array of references to all cues. */
const MAX_UNDO_COUNT = 100;

type HistoryStep = { before: Draft; after: Draft };

type EditorState = {
  draft: Draft;
  initialCues: Draft["cues"];
  undoSteps: readonly HistoryStep[];
  redoSteps: readonly HistoryStep[];
  /** The field of the last edit when that was typing. Consecutive keystrokes are one undo step. */
  typedField: string | null;
};

export type EditorCommand =
  | Edit
  | { type: "select"; index: number }
  | { type: "undo" }
  | { type: "redo" };

/** Restoring is the first undo step, so undoing it discards `restoredDraft`. */
export const createEditorState = (
  draft: Draft,
  restoredDraft: Draft | null = null,
): EditorState => ({
  draft: restoredDraft ?? draft,
  initialCues: draft.cues,
  undoSteps: restoredDraft ? [{ before: draft, after: restoredDraft }] : [],
  redoSteps: [],
  typedField: null,
});

export const hasChanges = (state: EditorState): boolean =>
  state.draft.cues !== state.initialCues;

const getTypedField = (edit: Edit): string | null => {
  if (edit.type === "typeText") return "text";
  return edit.type === "typeTime" ? edit.field : null;
};

const recordEdit = (state: EditorState, edit: Edit): EditorState => {
  if (!canApplyEdit(state.draft, edit.type)) return state;
  const draft = applyEdit(state.draft, edit);
  const typedField = getTypedField(edit);
  const undoSteps = state.undoSteps.slice();
  const isSameField = typedField !== null && typedField === state.typedField;
  const extendedStep = isSameField ? undoSteps.pop() : undefined;
  undoSteps.push({ before: extendedStep?.before ?? state.draft, after: draft });
  return {
    ...state,
    draft,
    undoSteps: undoSteps.slice(-MAX_UNDO_COUNT),
    redoSteps: [],
    typedField,
  };
};

const undoEdit = (state: EditorState): EditorState => {
  const step = state.undoSteps.at(-1);
  if (!step) return state;
  return {
    ...state,
    draft: step.before,
    undoSteps: state.undoSteps.slice(0, -1),
    redoSteps: [...state.redoSteps, step],
    typedField: null,
  };
};

const redoEdit = (state: EditorState): EditorState => {
  const step = state.redoSteps.at(-1);
  if (!step) return state;
  return {
    ...state,
    draft: step.after,
    undoSteps: [...state.undoSteps, step],
    redoSteps: state.redoSteps.slice(0, -1),
    typedField: null,
  };
};

export const reduceEditorState = (
  state: EditorState,
  command: EditorCommand,
): EditorState => {
  switch (command.type) {
    case "select":
      return {
        ...state,
        draft: { ...state.draft, selectedIndex: command.index },
        typedField: null,
      };
    case "undo":
      return undoEdit(state);
    case "redo":
      return redoEdit(state);
    default:
      return recordEdit(state, command);
  }
};
