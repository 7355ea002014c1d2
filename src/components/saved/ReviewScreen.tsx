import uniqBy from "lodash/uniqBy";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { listDueLines } from "@/src/domain/saved/reviewQueue";
import { useNowMs } from "@/src/hooks/saved/useNowMs";
import { useReviewSession } from "@/src/hooks/saved/useReviewSession";
import { useRecords } from "@/src/hooks/useRecords";
import { CONTENT_COLUMN, SPACING } from "@/src/theme/metrics";

import NoSavedLines from "./NoSavedLines";
import ReviewCard from "./ReviewCard";
import ReviewFinished from "./ReviewFinished";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";
import ProgressBar from "../ui/ProgressBar";
import ScreenLayout from "../ui/ScreenLayout";

const ReviewScreen = (): ReactNode => {
  const lines = useRecords("savedLines");
  const { currentLine, gradedLines, gradeLine, undoGrade, resumeSession } =
    useReviewSession();
  const nowMs = useNowMs();
  const otherDueLines = listDueLines(lines, nowMs).filter(
    (line) => line.id !== currentLine?.id,
  );
  const remainingCount = otherDueLines.length + 1;
  const gradedCount = gradedLines.length;

  if (lines.length === 0) {
    return (
      <ScreenLayout title="Review">
        <NoSavedLines />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title="Review"
      headerActions={
        <>
          {gradedCount > 0 && (
            <IconButton
              icon="undo"
              label="Undo last answer"
              onPress={undoGrade}
            />
          )}
          {currentLine && (
            <AppText
              variant="time"
              color="textSecondary"
              style={styles.remainingCount}
            >
              {remainingCount} left
            </AppText>
          )}
        </>
      }
    >
      {currentLine ? (
        <>
          <View style={styles.progress}>
            <ProgressBar
              label="Review progress"
              progress={gradedCount / (gradedCount + remainingCount)}
            />
          </View>
          <ReviewCard
            key={`${gradedCount}/${currentLine.id}`}
            line={currentLine}
            onGrade={gradeLine}
          />
        </>
      ) : (
        <ReviewFinished
          lines={lines}
          nowMs={nowMs}
          reviewedCount={uniqBy(gradedLines, "id").length}
          onResume={resumeSession}
        />
      )}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  progress: {
    ...CONTENT_COLUMN,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  remainingCount: { paddingRight: SPACING.md },
});

export default ReviewScreen;
