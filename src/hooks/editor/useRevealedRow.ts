import type { FlashListRef } from "@shopify/flash-list";
import clamp from "lodash/clamp";
import { type RefObject, useEffect } from "react";

import type { Draft } from "@/src/domain/editor/draft";
import type { DraftCue } from "@/src/domain/editor/draftCue";

type CueListRef = FlashListRef<DraftCue>;

const revealRow = (list: CueListRef, index: number, fieldTop: number): void => {
  const layout = list.getLayout(index);
  if (!layout) return;
  const viewportHeight = list.getWindowSize().height;
  const currentOffset = list.getAbsoluteLastScrollOffset();
  const rowTop = list.getFirstItemOffset() + layout.y;
  const bottomAlignedOffset = rowTop + layout.height - viewportHeight;
  const isRowTaller = layout.height > viewportHeight;
  const offset = isRowTaller
    ? Math.min(rowTop + fieldTop, bottomAlignedOffset)
    : clamp(currentOffset, bottomAlignedOffset, rowTop);

  // The layout of a distant row is an estimate, which only scrollToIndex corrects.
  if (Math.abs(offset - currentOffset) > viewportHeight + layout.height)
    void list.scrollToIndex({ index, viewPosition: isRowTaller ? 0 : 0.3 });
  else if (offset !== currentOffset) list.scrollToOffset({ offset });
};

/**
 * Scrolls the selected row into view after each command and each change of `viewportHeight`, which
 * the keyboard causes. A row taller than the viewport is shown from `fieldTop`, its focused field.
 */
export const useRevealedRow = (
  listRef: RefObject<CueListRef | null>,
  draft: Draft,
  viewportHeight: number,
  fieldTop: number,
): void => {
  useEffect(() => {
    if (viewportHeight === 0) return;
    const frameId = requestAnimationFrame(() => {
      if (listRef.current)
        revealRow(listRef.current, draft.selectedIndex, fieldTop);
    });
    return () => cancelAnimationFrame(frameId);
  }, [listRef, draft, viewportHeight, fieldTop]);
};
