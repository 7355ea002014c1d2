import type { LineStep } from "../playback/machineState";

export const TV_SEEK_STEP_MS = 10_000;

export type TvAction =
  | { type: "play" | "pause" | "togglePlayback" }
  | { type: "seekBy"; deltaMs: number }
  | { type: "step"; step: LineStep }
  | { type: "showInfo" | "requestStop" | "stop" }
  | { type: "showNotice"; message: string };

export type LineStepAvailability = "available" | "locked" | "noLines";

/** Samsung and LG remotes identify these keys only by `keyCode`. */
const KEYS_BY_CODE: Partial<Record<number, string>> = {
  19: "MediaPause",
  412: "MediaRewind",
  413: "MediaStop",
  415: "MediaPlay",
  417: "MediaFastForward",
  461: "GoBack",
  10009: "GoBack",
  10252: "MediaPlayPause",
};

const SEEK_BACKWARD: TvAction = { type: "seekBy", deltaMs: -TV_SEEK_STEP_MS };
const SEEK_FORWARD: TvAction = { type: "seekBy", deltaMs: TV_SEEK_STEP_MS };

const ACTIONS_BY_KEY: Partial<Record<string, TvAction>> = {
  Enter: { type: "togglePlayback" },
  " ": { type: "togglePlayback" },
  MediaPlayPause: { type: "togglePlayback" },
  MediaPlay: { type: "play" },
  MediaPause: { type: "pause" },
  MediaRewind: SEEK_BACKWARD,
  MediaFastForward: SEEK_FORWARD,
  ArrowLeft: { type: "step", step: "previous" },
  MediaTrackPrevious: { type: "step", step: "previous" },
  ArrowRight: { type: "step", step: "next" },
  MediaTrackNext: { type: "step", step: "next" },
  ArrowDown: { type: "step", step: "repeat" },
  ArrowUp: { type: "showInfo" },
  Escape: { type: "requestStop" },
  GoBack: { type: "requestStop" },
  BrowserBack: { type: "requestStop" },
  MediaStop: { type: "stop" },
};

const REPEAT_NOTICES = {
  locked: "Repeat line is part of Cuewren Premium",
  noLines: "Choose subtitles on your phone to repeat a line",
};

/** Where line steps are unavailable, the keys for the previous and next line seek instead. */
export const getTvAction = (
  { key, keyCode }: { key: string; keyCode: number },
  lineSteps: LineStepAvailability,
): TvAction | undefined => {
  const action = ACTIONS_BY_KEY[KEYS_BY_CODE[keyCode] ?? key];
  if (action?.type !== "step" || lineSteps === "available") return action;
  if (action.step === "repeat")
    return { type: "showNotice", message: REPEAT_NOTICES[lineSteps] };
  return action.step === "previous" ? SEEK_BACKWARD : SEEK_FORWARD;
};
