import clamp from "lodash/clamp";

import type { Size } from "../subtitle-layout/subtitleMetrics";

const WIDESCREEN_ASPECT_RATIO = 16 / 9;
/** The top bar and the control panel together, at the default font scale. */
const DOCKED_CONTROLS_HEIGHT = 220;
/** The transport controls and the study switches side by side. */
const SINGLE_ROW_CONTROLS_WIDTH = 728;
const LIST_WIDTH = { windowFraction: 0.36, minimum: 220, maximum: 420 };
const PICTURE_HEIGHT_FRACTION = { videoMaximum: 0.36, audio: 0.28 };

type LayoutInput = {
  windowSize: Size;
  hasVideo: boolean;
  /** Null until the video's dimensions are known. */
  aspectRatio: number | null;
  isListOpen: boolean;
  isFullScreen: boolean;
};

export type PlayerLayout = {
  isLandscape: boolean;
  /** The width of the list beside the picture; 0 when it is closed or below the picture. */
  listWidth: number;
  /** Null when the picture takes all the height that the controls leave. */
  pictureHeight: number | null;
  /** Docked controls are above and below the picture; otherwise they are drawn over it. */
  areControlsDocked: boolean;
  /** True when one button replaces the study switches, which would need a second row over the picture. */
  areStudyModesCollapsed: boolean;
};

const getHeightAboveList = ({
  windowSize,
  hasVideo,
  aspectRatio,
}: LayoutInput): number => {
  if (!hasVideo) return windowSize.height * PICTURE_HEIGHT_FRACTION.audio;
  // A wider video is letterboxed, which leaves room for two tracks.
  const displayedRatio = Math.min(
    aspectRatio ?? Infinity,
    WIDESCREEN_ASPECT_RATIO,
  );
  return Math.min(
    windowSize.width / displayedRatio,
    windowSize.height * PICTURE_HEIGHT_FRACTION.videoMaximum,
  );
};

export const getPlayerLayout = (input: LayoutInput): PlayerLayout => {
  const { windowSize, hasVideo, isListOpen, isFullScreen } = input;
  const isLandscape = windowSize.width > windowSize.height;
  const listWidth =
    isLandscape && isListOpen
      ? clamp(
          windowSize.width * LIST_WIDTH.windowFraction,
          LIST_WIDTH.minimum,
          LIST_WIDTH.maximum,
        )
      : 0;
  const paneWidth = windowSize.width - listWidth;
  const unusedHeight = windowSize.height - paneWidth / WIDESCREEN_ASPECT_RATIO;
  const areControlsDocked =
    !hasVideo ||
    !isLandscape ||
    (!isFullScreen && unusedHeight >= DOCKED_CONTROLS_HEIGHT);

  return {
    isLandscape,
    listWidth: Math.round(listWidth),
    pictureHeight:
      !isLandscape && isListOpen ? Math.round(getHeightAboveList(input)) : null,
    areControlsDocked,
    areStudyModesCollapsed:
      !areControlsDocked && paneWidth < SINGLE_ROW_CONTROLS_WIDTH,
  };
};
