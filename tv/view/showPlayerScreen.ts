import isEqual from "lodash/isEqual";

import type { Cue } from "@/src/data/cue";
import type { TrackSlot } from "@/src/data/subtitleTrack";
import { SILENT_TV_MESSAGE } from "@/src/domain/cast/castStatus";
import { getAudioStyles } from "@/src/domain/subtitle-layout/audioStyles";
import { listTextBoxes } from "@/src/domain/subtitle-layout/textBoxes";

import { getElement, setChildren, setText, showScreen } from "./elements";
import { renderInfoBar } from "./renderInfoBar";
import { renderSubtitles, type SubtitleFrame } from "./renderSubtitles";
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

const getDisplayedCues = (
  { view, presentation, mediaInfo }: TvState,
  slot: TrackSlot,
): readonly Cue[] | null => {
  if (!presentation.tracks[slot] || !mediaInfo) return null;
  const visibility = presentation.settings.trackVisibility[slot];
  if (visibility === "whilePaused" && view.isPlaying) return [];
  return slot === "a" ? view.cuesA : view.cuesB;
};

const getSubtitleFrame = (state: TvState): SubtitleFrame => {
  const { trackStyles, trackVisibility } = state.presentation.settings;
  const isRevealed = state.revealedCue === state.view.currentCue;
  const trackBoxes = listTextBoxes(
    { a: getDisplayedCues(state, "a"), b: getDisplayedCues(state, "b") },
    isAudioOnly(state) ? getAudioStyles(trackStyles) : trackStyles,
  );
  return {
    pictureSize: { width: window.innerWidth, height: window.innerHeight },
    boxes: trackBoxes.map((box) => ({
      ...box,
      isConcealed: trackVisibility[box.slot] === "blurred" && !isRevealed,
    })),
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
