/** Inclusive indexes into a list of cues. */
export type ClipSelection = { start: number; end: number };

export type ClipEdge = keyof ClipSelection;

/** Moves `edge` to `index`. The other edge follows when the two would cross. */
export const moveClipEdge = (
  { start, end }: ClipSelection,
  edge: ClipEdge,
  index: number,
): ClipSelection =>
  edge === "start"
    ? { start: index, end: Math.max(end, index) }
    : { start: Math.min(start, index), end: index };
