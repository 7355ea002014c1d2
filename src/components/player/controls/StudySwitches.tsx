import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { STUDY_MODES } from "@/src/hooks/player/useStudyMode";
import { usePremiumGate } from "@/src/hooks/premium/usePremiumGate";
import { usePlayerPrefs } from "@/src/hooks/usePlayerPrefs";

import StudySwitch from "./StudySwitch";
import AppIcon from "../../ui/AppIcon";
import AppText from "../../ui/AppText";
import Touchable from "../../ui/Touchable";

type Props = {
  mediaId: string;
  onOpenRepeatOptions: () => void;
  disabled?: boolean;
};

const StudySwitches = ({
  mediaId,
  onOpenRepeatOptions,
  disabled,
}: Props): ReactNode => {
  const { repeatCount } = usePlayerPrefs(mediaId);
  const { isLocked } = usePremiumGate("autoRepeat");
  return (
    <View style={styles.row}>
      {STUDY_MODES.map(({ mode, label }) => (
        <StudySwitch
          key={mode}
          mediaId={mediaId}
          mode={mode}
          label={label}
          disabled={disabled}
        />
      ))}
      {!isLocked && (
        <Touchable
          aria-label="Repeat options"
          disabled={disabled}
          onPress={onOpenRepeatOptions}
          style={styles.repeatOptions}
        >
          <AppText variant="label" maxFontSizeMultiplier={1.2}>
            ×{repeatCount}
          </AppText>
          <AppIcon name="expand-more" size={18} />
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
  repeatOptions: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
  },
});

export default StudySwitches;
