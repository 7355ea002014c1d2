import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { PracticeVideo } from "@/src/data/apiContract";
import { describeLanguage } from "@/src/domain/text/languages";
import { useLevelColors } from "@/src/hooks/practice/useLevelColors";
import { SPACING } from "@/src/theme/metrics";

import LessonDetailsSheet from "./LessonDetailsSheet";
import LessonPicture from "./LessonPicture";
import AppIcon from "../ui/AppIcon";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Touchable from "../ui/Touchable";

type Props = { lesson: PracticeVideo; isOpening: boolean; onPress: () => void };

const LessonTile = ({ lesson, isOpening, onPress }: Props): ReactNode => {
  const colors = useLevelColors(lesson.level);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const textStyle = { color: colors.text };
  const summary = `${describeLanguage(lesson.sourceLang).name} · ${lesson.topic}`;

  return (
    <Card style={[styles.tile, { backgroundColor: colors.background }]}>
      <Touchable
        aria-label={lesson.title}
        accessibilityHint={`${lesson.level} · ${summary}`}
        aria-busy={isOpening}
        onPress={onPress}
        style={styles.playButton}
      >
        <LessonPicture lesson={lesson} isOpening={isOpening} />
        <View style={styles.text}>
          <AppText variant="label" style={[styles.title, textStyle]}>
            {lesson.title}
          </AppText>
          <AppText variant="secondary" style={textStyle}>
            {summary}
          </AppText>
        </View>
      </Touchable>
      <Touchable
        aria-label={`Credit and licence of ${lesson.title}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.creditButton}
      >
        <AppText
          variant="caption"
          numberOfLines={2}
          style={[styles.credit, textStyle]}
        >
          {lesson.credit}
        </AppText>
        <AppIcon name="info-outline" size={16} color="textSecondary" />
      </Touchable>
      {isSheetOpen && (
        <LessonDetailsSheet
          lesson={lesson}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, overflow: "hidden" },
  playButton: { flexGrow: 1 },
  text: { gap: 2, padding: SPACING.md, paddingBottom: 0 },
  title: { fontWeight: "700" },
  creditButton: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  credit: { flex: 1 },
});

export default LessonTile;
