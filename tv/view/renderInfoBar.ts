import formatDuration from "format-duration";

import type { CastSettings } from "@/src/domain/cast/castPresentation";
import { TV_SEEK_STEP_MS } from "@/src/domain/cast/tvKeys";
import { formatMultiplier } from "@/src/domain/text/formatRatio";

import { createElement, getElement, setChildren, setText } from "./elements";
import { getLineStepAvailability, type TvState } from "../playback/tvStore";

type KeyHint = [key: string, action: string];

const listActiveModes = (settings: CastSettings): string[] =>
  [
    settings.speed !== 1 && formatMultiplier(settings.speed),
    settings.autoPause && "Auto pause",
    settings.autoSkip && "Auto skip",
    settings.autoRepeat && `Auto repeat ×${settings.repeatCount}`,
  ].filter((label) => label !== false);

const listKeyHints = (state: TvState): KeyHint[] => {
  const { trackVisibility } = state.presentation.settings;
  const hints: KeyHint[] = [["OK", state.view.isPlaying ? "Pause" : "Play"]];
  if (getLineStepAvailability(state) === "available")
    hints.push(["← →", "Previous or next line"], ["↓", "Repeat line"]);
  else hints.push(["← →", `${TV_SEEK_STEP_MS / 1000} seconds`]);
  if (Object.values(trackVisibility).includes("blurred"))
    hints.push(["↑", "Reveal"]);
  return [...hints, ["Back", "Stop casting"]];
};

const createKeyHint = ([key, action]: KeyHint): HTMLElement =>
  createElement("li", [createElement("kbd", [key]), action]);

export const renderInfoBar = (state: TvState): void => {
  const { view, mediaInfo, presentation } = state;
  // With auto pause, the bar would otherwise appear at the end of every line.
  const isPausedByLearner = !view.isPlaying && !presentation.settings.autoPause;
  const isVisible = state.isInfoRequested || isPausedByLearner || view.hasEnded;
  getElement("info-bar").classList.toggle("dismissed", !isVisible);
  getElement("subtitles").classList.toggle("below-info-bar", isVisible);
  if (!isVisible) return;

  const icon = getElement("playback-icon");
  icon.classList.toggle("playing", view.isPlaying);
  icon.setAttribute("aria-label", view.isPlaying ? "Playing" : "Paused");

  const durationMs = mediaInfo?.durationMs ?? 0;
  const durationText = durationMs > 0 ? formatDuration(durationMs) : "Live";
  const timeText = `${formatDuration(view.positionMs)} / ${durationText}`;
  const fraction = durationMs > 0 ? view.positionMs / durationMs : 0;
  getElement("progress").style.width = `${fraction * 100}%`;
  setText("title", state.title);
  setText("time", mediaInfo ? timeText : "");
  setChildren(
    "modes",
    listActiveModes(presentation.settings).map((label) =>
      createElement("li", [label]),
    ),
  );
  setChildren("key-hints", listKeyHints(state).map(createKeyHint));
};
