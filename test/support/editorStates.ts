import { createDraft } from "@/src/domain/editor/draft";
import {
  createEditorState,
  reduceEditorState,
} from "@/src/domain/editor/editorState";

import { buildLoadedTrack } from "./records";

/** Opens `rows` in the editor with the first row selected, and applies `commands`. */
export const runEditorCommands = (rows, ...commands) =>
  [{ type: "select", index: 0 }, ...commands].reduce(
    reduceEditorState,
    createEditorState(createDraft(buildLoadedTrack(rows).cues, 0)),
  );

export const typeText = (text) => ({ type: "typeText", text });

export const typeStart = (input) => ({
  type: "typeTime",
  field: "startMs",
  input,
});

export const typeEnd = (input) => ({ type: "typeTime", field: "endMs", input });
