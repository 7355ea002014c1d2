import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import type { SleepTimerController } from "@/src/actions/playback/createSleepTimerController";
import { describeSleepTimer } from "@/src/domain/playback/sleepTimer";
import { SPACING } from "@/src/theme/metrics";

import AppIcon from "../../ui/AppIcon";
import AppText from "../../ui/AppText";
import Touchable from "../../ui/Touchable";

type Props = {
  sleepTimer: SleepTimerController;
  isVisibleWhenOff: boolean;
  onPress: () => void;
};

const SleepTimerButton = ({
  sleepTimer,
  isVisibleWhenOff,
  onPress,
}: Props): ReactNode => {
  const statusText = useStore(
    sleepTimer.store,
    ({ timer }) => timer && describeSleepTimer(timer),
  );
  if (!statusText && !isVisibleWhenOff) return null;
  return (
    <Touchable
      aria-label="Sleep timer"
      accessibilityHint={statusText ?? "Off"}
      onPress={onPress}
      style={styles.button}
    >
      <AppIcon name="bedtime" size={statusText ? 18 : 24} />
      {statusText && (
        <AppText variant="caption" maxFontSizeMultiplier={1.2}>
          {statusText}
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    marginLeft: SPACING.xs,
  },
});

export default SleepTimerButton;
