import formatDuration from "format-duration";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Cue } from "@/src/data/cue";
import { joinWrappedLines } from "@/src/domain/subtitle-list/joinWrappedLines";
import { useIsStackedLayout } from "@/src/hooks/useScaledWindowSize";
import { RADII, SPACING } from "@/src/theme/metrics";
import { TYPOGRAPHY } from "@/src/theme/typography";
import { usePalette } from "@/src/theme/usePalette";

import CueText from "../subtitles/CueText";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";
import Touchable from "../ui/Touchable";

const reflowCue = (cue: Cue): Cue => ({
  ...cue,
  text: joinWrappedLines(cue.text),
});

type Props = {
  cue: Cue;
  pairedCues: readonly Cue[] | undefined;
  offsetMs: number;
  isCurrent: boolean;
  isConcealed: boolean;
  isPairConcealed: boolean;
  onPress: (cue: Cue) => void;
  onOpenLine?: (cue: Cue) => void;
};

const SubtitleRow = ({
  cue,
  pairedCues,
  offsetMs,
  isCurrent,
  isConcealed,
  isPairConcealed,
  onPress,
  onOpenLine,
}: Props): ReactNode => {
  const palette = usePalette();
  const isStacked = useIsStackedLayout();
  const startTime = formatDuration(Math.max(0, cue.startMs + offsetMs));
  return (
    <View
      style={[styles.row, isCurrent && { backgroundColor: palette.brandMuted }]}
    >
      <Touchable
        testID="subtitle-row"
        aria-current={isCurrent}
        accessibilityState={{ selected: isCurrent }}
        onPress={() => onPress(cue)}
        onLongPress={onOpenLine && (() => onOpenLine(cue))}
        style={[styles.line, !isStacked && styles.columns]}
      >
        <AppText
          variant="time"
          maxFontSizeMultiplier={1.4}
          color={isCurrent ? "brand" : "textSecondary"}
          style={styles.time}
        >
          {startTime}
        </AppText>
        <View style={[styles.text, !isStacked && styles.fill]}>
          <CueText
            cue={reflowCue(cue)}
            isConcealed={isConcealed}
            textStyle={
              cue.isSign
                ? { ...TYPOGRAPHY.body, color: palette.textSecondary }
                : {
                    ...TYPOGRAPHY.title,
                    fontWeight: "500",
                    color: palette.textPrimary,
                  }
            }
          />
          {pairedCues?.map((pairedCue, index) => (
            <CueText
              key={index}
              cue={reflowCue(pairedCue)}
              isConcealed={isPairConcealed}
              textStyle={{
                ...TYPOGRAPHY.secondary,
                color: palette.textSecondary,
              }}
            />
          ))}
        </View>
      </Touchable>
      {onOpenLine && (
        <IconButton
          icon="more-horiz"
          label={`Line actions at ${startTime}`}
          color="textSecondary"
          onPress={() => onOpenLine(cue)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    marginHorizontal: SPACING.sm,
    borderRadius: RADII.card,
  },
  line: {
    flex: 1,
    paddingLeft: SPACING.md,
    paddingVertical: 10,
  },
  time: { minWidth: 40, paddingTop: 3 },
  text: { gap: 2 },
  columns: { flexDirection: "row", gap: SPACING.sm },
  fill: { flex: 1 },
});

// FlashList calls `renderItem` for every visible row when the current cue changes.
export default memo(SubtitleRow);
