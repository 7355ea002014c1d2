import type { ReactNode } from "react";
import { useStore } from "zustand";

import type { SleepTimerController } from "@/src/actions/playback/createSleepTimerController";
import {
  describeSleepTimer,
  SLEEP_TIMER_MINUTES,
} from "@/src/domain/playback/sleepTimer";
import { useChapters } from "@/src/hooks/player/useChapters";

import BottomSheet from "../../ui/BottomSheet";
import RadioRow from "../../ui/RadioRow";

type Props = {
  sleepTimer: SleepTimerController;
  mediaId: string;
  onClose: () => void;
};

const SleepTimerSheet = ({
  sleepTimer,
  mediaId,
  onClose,
}: Props): ReactNode => {
  const { timer } = useStore(sleepTimer.store);
  const chapters = useChapters(mediaId);

  const applyChoice = (changeTimer: () => void): void => {
    changeTimer();
    onClose();
  };

  const renderCountdownRow = (minutes: number): ReactNode => {
    const durationMs = minutes * 60_000;
    const isSelected =
      timer?.kind === "countdown" && timer.durationMs === durationMs;
    return (
      <RadioRow
        key={minutes}
        title={`${minutes} minutes`}
        detail={isSelected ? `${describeSleepTimer(timer)} left` : undefined}
        isSelected={isSelected}
        onPress={() => applyChoice(() => sleepTimer.startCountdown(durationMs))}
      />
    );
  };

  return (
    <BottomSheet title="Sleep timer" onClose={onClose}>
      <RadioRow
        title="Off"
        isSelected={timer === null}
        onPress={() => applyChoice(sleepTimer.cancelTimer)}
      />
      {chapters && (
        <RadioRow
          title="End of chapter"
          isSelected={timer?.kind === "chapterEnd"}
          onPress={() => applyChoice(sleepTimer.startChapterTimer)}
        />
      )}
      {SLEEP_TIMER_MINUTES.map(renderCountdownRow)}
    </BottomSheet>
  );
};

export default SleepTimerSheet;
