import isEqual from "lodash/isEqual";

import type { TrackSlot } from "@/src/data/subtitleTrack";
import { SILENT_TV_MESSAGE } from "@/src/domain/cast/castStatus";
import { getAudioStyles } from "@/src/domain/subtitle-layout/audioStyles";

import { getElement, setChildren, setText, showScreen } from "./elements";
import { renderInfoBar } from "./renderInfoBar";
import {
  type DisplayedTrack,
  renderSubtitles,
  type SubtitleFrame,
} from "./renderSubtitles";
import type { TvState, TvStore } from "../playback/tvStore";

const isAudioOnly = ({ mediaInfo }: TvState): boolean =>
  mediaInfo?.aspectRatio === null;

const getNotice = (state: TvState): string => {
  if (state.notice) return state.notice;
  // A browser that lacks the video codec plays the sound and reports no error.
  if (state.hasVideo && isAudioOnly(state))
    return "This TV can't show this video's picture";
  return state.isSilent ? SILENT_TV_MESSAGE : "";
};

/** Applies the listen-first modes. */
const getDisplayedTrack = (
  { view, presentation, revealedCue }: TvState,
  slot: TrackSlot,
): DisplayedTrack => {
  const visibility = presentation.settings.trackVisibility[slot];
  const activeCues = slot === "a" ? view.cuesA : view.cuesB;
  return {
    slot,
    cues: visibility === "whilePaused" && view.isPlaying ? [] : activeCues,
    isConcealed: visibility === "blurred" && revealedCue !== view.currentCue,
  };
};

const getSubtitleFrame = (state: TvState): SubtitleFrame => {
  const { tracks, settings } = state.presentation;
  return {
    pictureSize: { width: window.innerWidth, height: window.innerHeight },
    tracks: (["a", "b"] as const)
      .filter((slot) => tracks[slot] && state.mediaInfo)
      .map((slot) => getDisplayedTrack(state, slot)),
    trackStyles: isAudioOnly(state)
      ? getAudioStyles(settings.trackStyles)
      : settings.trackStyles,
  };
};

/** Keeps the player screen in step with `store` until the returned function is called. */
export const showPlayerScreen = (store: TvStore): (() => void) => {
  let renderedFrame: SubtitleFrame | undefined;

  const renderScreen = (): void => {
    const state = store.getState();
    const frame = getSubtitleFrame(state);
    if (!isEqual(frame, renderedFrame)) renderSubtitles(frame);
    renderedFrame = frame;
    renderInfoBar(state);
    setText("notice", getNotice(state));
    getElement("picture").classList.toggle("backdrop", isAudioOnly(state));
    getElement("buffering").hidden = !!state.mediaInfo && !state.isBuffering;
    getElement("autoplay-prompt").hidden = !state.isAutoplayBlocked;
  };

  renderScreen();
  showScreen("player");
  const unsubscribe = store.subscribe(renderScreen);
  window.addEventListener("resize", renderScreen);
  return () => {
    unsubscribe();
    window.removeEventListener("resize", renderScreen);
    setChildren("subtitles", []);
  };
};
