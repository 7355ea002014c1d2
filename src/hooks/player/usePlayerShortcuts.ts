import clamp from "lodash/clamp";
import round from "lodash/round";

import type { PlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import { updatePlayerPrefs } from "@/src/actions/updatePreferences";
import { SPEED_RANGE } from "@/src/data/playerPrefs";
import { formatPercent } from "@/src/domain/text/formatRatio";

import { usePremiumGate } from "../premium/usePremiumGate";
import { useAction } from "../useAction";
import type { OpenLineHandler } from "./useLineSelection";
import type { PlayerViewState } from "./usePlayerView";
import type { Readout } from "./useReadout";
import { useShortcutListener } from "./useShortcutListener";
import { useStudyMode } from "./useStudyMode";
import { useVolume } from "./useVolume";

export const SEEK_STEP_MS = 5000;
const VOLUME_STEP = 0.1;

type Options = {
  session: PlaybackSession;
  mediaId: string;
  view: PlayerViewState;
  onOpenLine: OpenLineHandler;
  showReadout(readout: Readout): void;
};

export const usePlayerShortcuts = ({
  session,
  mediaId,
  view,
  onOpenLine,
  showReadout,
}: Options): void => {
  const { runIfUnlocked } = usePremiumGate("lineNavigation");
  const autoPause = useStudyMode(mediaId, "autoPause");
  const autoRepeat = useStudyMode(mediaId, "autoRepeat");
  const autoSkip = useStudyMode(mediaId, "autoSkip");
  const { volume, maximumVolume, setVolume } = useVolume(session);
  const updatePrefs = useAction(updatePlayerPrefs);

  const changeVolumeBy = (delta: number): void => {
    const newVolume = clamp(volume + delta, 0, maximumVolume);
    setVolume(newVolume);
    showReadout({
      label: "Volume",
      value: formatPercent(newVolume),
      fraction: newVolume / maximumVolume,
    });
  };

  const changeSpeedBy = (delta: number): unknown =>
    updatePrefs(mediaId, ({ speed }) => ({
      speed: clamp(
        round(speed + delta, 2),
        SPEED_RANGE.minimum,
        SPEED_RANGE.maximum,
      ),
    }));

  const openCurrentLine = (): void => {
    const { currentCue } = session.store.getState();
    if (currentCue) onOpenLine("a", currentCue);
  };

  useShortcutListener(
    {
      togglePlayback: () => session.togglePlayback(),
      previousLine: () => runIfUnlocked(() => session.stepLine("previous")),
      repeatLine: () => runIfUnlocked(() => session.stepLine("repeat")),
      nextLine: () => runIfUnlocked(() => session.stepLine("next")),
      openLine: openCurrentLine,
      seekBackward: () => session.seekBy(-SEEK_STEP_MS),
      seekForward: () => session.seekBy(SEEK_STEP_MS),
      increaseVolume: () => changeVolumeBy(VOLUME_STEP),
      decreaseVolume: () => changeVolumeBy(-VOLUME_STEP),
      increaseSpeed: () => changeSpeedBy(SPEED_RANGE.step),
      decreaseSpeed: () => changeSpeedBy(-SPEED_RANGE.step),
      toggleAutoPause: autoPause.toggleMode,
      toggleAutoRepeat: autoRepeat.toggleMode,
      toggleAutoSkip: autoSkip.toggleMode,
      toggleList: view.toggleList,
      toggleFullScreen: view.toggleFullScreen,
      openSubtitleMenu: () => view.setSheetName("subtitles"),
      openShortcuts: () => view.setSheetName("shortcuts"),
    },
    !view.isLocked,
  );
};
