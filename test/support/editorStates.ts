import { createDraft } from "@/src/domain/editor/draft";
import {
  createEditorState,
  reduceEditorState,
} from "@/src/domain/editor/editorState";

import { buildLoadedTrack } from "./records";

/** Opens `cues` in the editor with the first cue selected, and applies `commands`. */
export const editStoredCues = (cues, ...commands) =>
  [{ type: "select", index: 0 }, ...commands].reduce(
    reduceEditorState,
    createEditorState(createDraft(cues, 0)),
  );

export const runEditorCommands = (rows, ...commands) =>
  editStoredCues(buildLoadedTrack(rows).cues, ...commands);

export const typeText = (text) => ({ type: "typeText", text });

export const typeStart = (input) => ({
  type: "typeTime",
  field: "startMs",
  input,
});

export const typeEnd = (input) => ({ type: "typeTime", field: "endMs", input });
