import type { PlaybackView } from "./playbackView";

export const SLEEP_TIMER_MINUTES = [5, 15, 30, 45, 60, 90];

/** How long an expired countdown waits for the current line to end. */
const LINE_END_TIMEOUT_MS = 15_000;

export type SleepTimer =
  /** `remainingMs` is negative while the last line finishes. */
  | { kind: "countdown"; durationMs: number; remainingMs: number }
  | { kind: "chapterEnd"; endMs: number };

type PlaybackStep = {
  view: PlaybackView;
  previousView: PlaybackView;
  /** The wall-clock time between the two views. */
  elapsedMs: number;
};

const isInsideLine = ({ view, previousView }: PlaybackStep): boolean =>
  view.isPlaying && view.cuesA.length > 0 && view.cuesA === previousView.cuesA;

/** Returns null when playback must pause. A countdown runs only during playback. */
export const advanceSleepTimer = (
  timer: SleepTimer,
  step: PlaybackStep,
): SleepTimer | null => {
  const { view, previousView, elapsedMs } = step;
  if (view.hasEnded && !previousView.hasEnded) return null;
  if (timer.kind === "chapterEnd")
    return view.positionMs < timer.endMs ? timer : null;
  if (!previousView.isPlaying) return timer;

  const remainingMs = timer.remainingMs - elapsedMs;
  const extensionMs = isInsideLine(step) ? LINE_END_TIMEOUT_MS : 0;
  return remainingMs + extensionMs > 0 ? { ...timer, remainingMs } : null;
};

export const describeSleepTimer = (timer: SleepTimer): string =>
  timer.kind === "chapterEnd"
    ? "Chapter"
    : `${Math.max(1, Math.ceil(timer.remainingMs / 60_000))} min`;
