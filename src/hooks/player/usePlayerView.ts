import { useState } from "react";

import { useDisplay } from "../playback/useDisplay";

export type PlayerSheetName =
  | "subtitles"
  | "studyModes"
  | "repeat"
  | "options"
  | "sleepTimer"
  | "shortcuts";

export type PlayerViewState = ReturnType<typeof useDisplay> & {
  zoom: number;
  setZoom(zoom: number): void;
  isLocked: boolean;
  setIsLocked(isLocked: boolean): void;
  isListOpen: boolean;
  toggleList(): void;
  sheetName: PlayerSheetName | null;
  setSheetName(sheetName: PlayerSheetName | null): void;
};

/** The Player's presentation state, which lasts until the screen is closed. */
export const usePlayerView = (): PlayerViewState => {
  const display = useDisplay();
  const [zoom, setZoom] = useState(1);
  const [isLocked, setIsLocked] = useState(false);
  const [isListOpen, setIsListOpen] = useState(true);
  const [sheetName, setSheetName] = useState<PlayerSheetName | null>(null);
  return {
    ...display,
    zoom,
    setZoom,
    isLocked,
    setIsLocked,
    isListOpen,
    toggleList: () => setIsListOpen((isOpen) => !isOpen),
    sheetName,
    setSheetName,
  };
};
