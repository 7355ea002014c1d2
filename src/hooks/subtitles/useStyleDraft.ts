import { useState } from "react";

import type { SubtitleStyle, TrackStyles } from "@/src/data/subtitleStyle";
import type { TrackSlot } from "@/src/data/subtitleTrack";

export type StyleChangeHandler = (
  slot: TrackSlot,
  changes: Partial<SubtitleStyle>,
) => unknown;

type Draft = { slot: TrackSlot; changes: Partial<SubtitleStyle> };

export type StyleDraft = {
  displayedStyles: TrackStyles;
  previewStyle: StyleChangeHandler;
  commitStyle: StyleChangeHandler;
};

/** Displays a style change during a drag, and until `saveStyle` has stored it. */
export const useStyleDraft = (
  storedStyles: TrackStyles,
  saveStyle: StyleChangeHandler,
): StyleDraft => {
  const [draft, setDraft] = useState<Draft | null>(null);
  return {
    displayedStyles: draft
      ? {
          ...storedStyles,
          [draft.slot]: { ...storedStyles[draft.slot], ...draft.changes },
        }
      : storedStyles,
    previewStyle: (slot, changes) => setDraft({ slot, changes }),
    commitStyle: async (slot, changes) => {
      const committedDraft = { slot, changes };
      setDraft(committedDraft);
      await saveStyle(slot, changes);
      setDraft((current) => (current === committedDraft ? null : current));
    },
  };
};
