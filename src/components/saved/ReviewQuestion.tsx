import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { SavedLine } from "@/src/data/savedLine";
import { RADII, SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import SavedText from "./SavedText";
import AppIcon from "../ui/AppIcon";
import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";

type Props = {
  line: SavedLine;
  isPlaying: boolean;
  onToggleAudio: (uri: string) => void;
};

/** The question is the audio alone, or the text when the line has no audio. */
const ReviewQuestion = ({
  line,
  isPlaying,
  onToggleAudio,
}: Props): ReactNode => {
  const palette = usePalette();
  const { audioUri } = line;
  if (!audioUri) {
    return (
      <View style={styles.question}>
        <SavedText
          text={line.text}
          words={line.words}
          variant="heading"
          accessibilityLanguage={line.language}
        />
        <AppText color="textSecondary" style={styles.prompt}>
          This line has no sound. What does it mean?
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.question}>
      <Touchable
        aria-label={isPlaying ? "Stop" : "Play"}
        onPress={() => onToggleAudio(audioUri)}
        style={[
          styles.playButton,
          { backgroundColor: palette.brand, borderColor: palette.brandMuted },
        ]}
      >
        <AppIcon
          name={isPlaying ? "graphic-eq" : "play-arrow"}
          size={48}
          color="onBrand"
        />
      </Touchable>
      <AppText role="heading" variant="heading" style={styles.prompt}>
        What do you hear?
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  question: { alignItems: "center", gap: SPACING.md },
  prompt: { textAlign: "center" },
  playButton: {
    padding: SPACING.lg,
    borderWidth: SPACING.sm,
    borderRadius: RADII.pill,
  },
});

export default ReviewQuestion;
