import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { formatMultiplier } from "@/src/domain/text/formatRatio";
import { usePlayerPrefs } from "@/src/hooks/usePlayerPrefs";

import AppText from "../../ui/AppText";
import Touchable from "../../ui/Touchable";
import SpeedSheet from "../sheets/SpeedSheet";

type Props = { mediaId: string; disabled?: boolean };

const SpeedButton = ({ mediaId, disabled }: Props): ReactNode => {
  const speedText = formatMultiplier(usePlayerPrefs(mediaId).speed);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label="Speed"
        disabled={disabled}
        accessibilityHint={speedText}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <AppText variant="label" maxFontSizeMultiplier={1.2}>
          {speedText}
        </AppText>
      </Touchable>
      {isSheetOpen && (
        <SpeedSheet mediaId={mediaId} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});

export default SpeedButton;
