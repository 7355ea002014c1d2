import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { ReviewSchedule } from "@/src/data/savedLine";
import { formatInterval } from "@/src/domain/saved/describeSavedLine";
import {
  getGradeIntervalMs,
  REVIEW_GRADES,
  type ReviewGrade,
} from "@/src/domain/saved/reviewSchedule";
import { useNowMs } from "@/src/hooks/saved/useNowMs";
import type { ColorName } from "@/src/theme/colors";
import { RADII, SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";

export const GRADE_BUTTON_HEIGHT = 56;
const MIN_BUTTON_WIDTH = 60;

const GRADE_COLORS: Record<
  ReviewGrade,
  { fill: ColorName; content: ColorName }
> = {
  Again: { fill: "dangerMuted", content: "danger" },
  Hard: { fill: "surface", content: "textPrimary" },
  Good: { fill: "brand", content: "onBrand" },
  Easy: { fill: "surface", content: "textPrimary" },
};

type Props = {
  schedule: ReviewSchedule;
  onGrade: (grade: ReviewGrade) => void;
};

const GradeButtons = ({ schedule, onGrade }: Props): ReactNode => {
  const palette = usePalette();
  const nowMs = useNowMs();
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {REVIEW_GRADES.map((grade) => {
        const { fill, content } = GRADE_COLORS[grade];
        const interval = formatInterval(
          getGradeIntervalMs(schedule, grade, nowMs),
        );
        return (
          <Touchable
            key={grade}
            aria-label={`${grade}, ${interval}`}
            onPress={() => onGrade(grade)}
            style={[
              styles.button,
              { flexBasis, backgroundColor: palette[fill] },
            ]}
          >
            <AppText variant="label" color={content}>
              {grade}
            </AppText>
            <AppText variant="caption" color={content}>
              {interval}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: {
    flexGrow: 1,
    minHeight: GRADE_BUTTON_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.xs,
    borderRadius: RADII.card,
  },
});

export default GradeButtons;
