import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { SelectedLine } from "@/src/domain/playback/selectedLine";
import { SPACING } from "@/src/theme/metrics";
import { TYPOGRAPHY } from "@/src/theme/typography";
import { usePalette } from "@/src/theme/usePalette";

import SelectableText from "./SelectableText";
import CueText from "../subtitles/CueText";
import AppText from "../ui/AppText";

type Props = {
  line: SelectedLine;
  isSelectable: boolean;
  onSelectText: (text: string) => void;
};

/** The line and its paired text. A text input cannot show ruby, so readings are listed below it. */
const LineText = ({
  line: { cue, pairedText },
  isSelectable,
  onSelectText,
}: Props): ReactNode => {
  const palette = usePalette();
  const lineStyle = { ...TYPOGRAPHY.heading, color: palette.textPrimary };
  const readings = (cue.rubies ?? []).map(
    ({ start, end, reading }) => `${cue.text.slice(start, end)} (${reading})`,
  );

  return (
    <View style={styles.container}>
      {isSelectable ? (
        <SelectableText
          text={cue.text}
          style={lineStyle}
          onSelectText={onSelectText}
        />
      ) : (
        <CueText cue={cue} textStyle={{ ...lineStyle, userSelect: "none" }} />
      )}
      {isSelectable && readings.length > 0 && (
        <AppText>{readings.join("  ")}</AppText>
      )}
      {pairedText !== "" && (
        <CueText
          cue={{ text: pairedText }}
          textStyle={{ ...TYPOGRAPHY.body, color: palette.textSecondary }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});

export default LineText;
