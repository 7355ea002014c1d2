import type { Draft } from "@/src/domain/editor/draft";
import type { EditorCommand } from "@/src/domain/editor/editorState";
import type { Playhead } from "@/src/hooks/editor/usePlayhead";

export type EditorPartProps = {
  draft: Draft;
  playhead: Playhead;
  onCommand: (command: EditorCommand) => void;
};
