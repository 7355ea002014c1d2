import { Image } from "expo-image";
import formatDuration from "format-duration";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import type { PracticeVideo } from "@/src/data/apiContract";
import { getLessonMediaId } from "@/src/domain/practice/lessons";
import { useLevelColors } from "@/src/hooks/practice/useLevelColors";
import { useRecord } from "@/src/hooks/useRecords";
import { MEDIA_COLORS } from "@/src/theme/colors";
import { RADII, SPACING } from "@/src/theme/metrics";

import AppIcon from "../ui/AppIcon";
import AppText from "../ui/AppText";

type Props = { lesson: PracticeVideo; isOpening: boolean };

/** A lesson's thumbnail with its level, its duration and the fraction that was watched. */
const LessonPicture = ({ lesson, isOpening }: Props): ReactNode => {
  const colors = useLevelColors(lesson.level);
  const item = useRecord("mediaItems", getLessonMediaId(lesson.id));
  const watchedPercent = item?.durationMs
    ? Math.min(100, (100 * item.lastPositionMs) / item.durationMs)
    : 0;

  return (
    <View style={styles.frame}>
      <AppIcon name="forum" size={36} color="outline" />
      {lesson.thumbnailRef && (
        <Image
          accessibilityLabel=""
          source={{ uri: lesson.thumbnailRef }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.badges}>
        <AppText
          variant="caption"
          style={[
            styles.badge,
            { backgroundColor: colors.accent, color: colors.onAccent },
          ]}
        >
          {lesson.level}
        </AppText>
        <AppText variant="caption" style={[styles.badge, styles.duration]}>
          {formatDuration(lesson.durationMs)}
        </AppText>
      </View>
      <View
        style={[
          styles.watched,
          { width: `${watchedPercent}%`, backgroundColor: colors.accent },
        ]}
      />
      {isOpening && (
        <ActivityIndicator
          aria-hidden
          color={MEDIA_COLORS.foreground}
          style={[StyleSheet.absoluteFill, styles.spinner]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    alignItems: "center",
    justifyContent: "center",
  },
  badges: {
    position: "absolute",
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.sm,
    flexDirection: "row",
    justifyContent: "space-between",
  },
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADII.small,
    overflow: "hidden",
    fontWeight: "700",
  },
  duration: {
    backgroundColor: MEDIA_COLORS.scrim,
    color: MEDIA_COLORS.foreground,
    fontVariant: ["tabular-nums"],
  },
  watched: { position: "absolute", left: 0, bottom: 0, height: 4 },
  spinner: { backgroundColor: MEDIA_COLORS.scrim },
});

export default LessonPicture;
