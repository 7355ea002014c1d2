import clamp from "lodash/clamp";

import type { Cue } from "@/src/data/cue";

import { createDraftCue, type DraftCue, type TimeField } from "./draftCue";
import { canMergeCues, mergeCues } from "./mergeCues";
import { planCueInsertion } from "./planCueInsertion";
import { canSplitCue, splitCue, type SplitPosition } from "./splitCue";
import { replaceText } from "./styledTextEdits";
import { formatTimeInput, parseTimeInput } from "./timeInput";
import { type CueIssues, validateCues } from "./validateCues";
import { countLeading } from "../playback/countLeading";
import { MAX_CUE_COUNT } from "../subtitles/limits";

/** An immutable snapshot of the edited track. */
export type Draft = {
  cues: readonly DraftCue[];
  issues: CueIssues;
  /** The cue to which edits apply. It is 0 when `cues` is empty. */
  selectedIndex: number;
  nextKey: number;
};

export type Edit =
  | { type: "typeText"; text: string }
  | { type: "typeTime"; field: TimeField; input: string }
  | { type: "setTime"; field: TimeField; timeMs: number }
  | ({ type: "split" } & SplitPosition)
  | { type: "mergeWithNext" }
  | { type: "delete" }
  | { type: "add"; playheadMs: number | null };

/** Selects the last cue that has started at `positionMs`, which is in track time. */
export const createDraft = (
  storedCues: readonly Cue[],
  positionMs: number,
): Draft => {
  const cues = storedCues.map(createDraftCue);
  const startedCount = countLeading(cues, (cue) => cue.startMs <= positionMs);
  return {
    cues,
    issues: validateCues(cues),
    selectedIndex: Math.max(0, startedCount - 1),
    nextKey: cues.length,
  };
};

export const canApplyEdit = (
  { cues, selectedIndex }: Draft,
  editType: Edit["type"],
): boolean => {
  const isBelowLimit = cues.length < MAX_CUE_COUNT;
  if (editType === "add") return isBelowLimit;
  if (cues.length === 0) return false;
  if (editType === "split")
    return isBelowLimit && canSplitCue(cues[selectedIndex]);
  if (editType === "mergeWithNext")
    return canMergeCues(cues[selectedIndex], cues[selectedIndex + 1]);
  return true;
};

const setTimeInput = (
  cue: DraftCue,
  field: TimeField,
  input: string,
): DraftCue => {
  const timeMs = parseTimeInput(input);
  return {
    ...cue,
    [field]: timeMs !== null && timeMs >= 0 ? timeMs : cue[field],
    timeInputs: { ...cue.timeInputs, [field]: input },
    isRetimed: true,
  };
};

/** Replaces `deleteCount` cues at `index` with `newCues` and selects that index. */
const spliceCues = (
  draft: Draft,
  index: number,
  deleteCount: number,
  newCues: DraftCue[],
): Draft => {
  const cues = draft.cues.slice();
  cues.splice(index, deleteCount, ...newCues);
  return {
    ...draft,
    cues,
    selectedIndex: clamp(index, 0, Math.max(0, cues.length - 1)),
    nextKey: draft.nextKey + 1,
  };
};

const addCue = (draft: Draft, playheadMs: number | null): Draft => {
  const { cues, selectedIndex, nextKey } = draft;
  const { index, ...range } = planCueInsertion(cues, selectedIndex, playheadMs);
  return spliceCues(draft, index, 0, [
    { ...range, text: "", key: nextKey, sourceCues: [], isRetimed: true },
  ]);
};

const changeCues = (draft: Draft, edit: Edit): Draft => {
  const { cues, selectedIndex, nextKey } = draft;
  const cue = cues[selectedIndex];
  const replaceCue = (...newCues: DraftCue[]): Draft =>
    spliceCues(draft, selectedIndex, 1, newCues);

  switch (edit.type) {
    case "typeText":
      return replaceCue({ ...cue, ...replaceText(cue, edit.text) });
    case "typeTime":
      return replaceCue(setTimeInput(cue, edit.field, edit.input));
    case "setTime":
      return replaceCue(
        setTimeInput(cue, edit.field, formatTimeInput(edit.timeMs)),
      );
    case "split":
      return replaceCue(...splitCue(cue, edit, nextKey));
    case "mergeWithNext":
      return spliceCues(draft, selectedIndex, 2, [
        mergeCues(cue, cues[selectedIndex + 1]),
      ]);
    case "delete":
      return spliceCues(draft, selectedIndex, 1, []);
    case "add":
      return addCue(draft, edit.playheadMs);
  }
};

/** `canApplyEdit` must be true. Typing text cannot change the issues, so it skips validation. */
export const applyEdit = (draft: Draft, edit: Edit): Draft => {
  const changedDraft = changeCues(draft, edit);
  return edit.type === "typeText"
    ? changedDraft
    : { ...changedDraft, issues: validateCues(changedDraft.cues) };
};
