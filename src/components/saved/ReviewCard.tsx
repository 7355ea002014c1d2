import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { SavedLine } from "@/src/data/savedLine";
import type { ReviewGrade } from "@/src/domain/saved/reviewSchedule";
import { useSavedAudio } from "@/src/hooks/saved/useSavedAudio";
import { CONTENT_COLUMN, SPACING } from "@/src/theme/metrics";

import GradeButtons, { GRADE_BUTTON_HEIGHT } from "./GradeButtons";
import ReviewQuestion from "./ReviewQuestion";
import SavedLineDetails from "./SavedLineDetails";
import Button from "../ui/Button";
import Card from "../ui/Card";

const SLOW_SPEED = 0.7;

type Props = { line: SavedLine; onGrade: (grade: ReviewGrade) => void };

/** One review of `line`. Its audio plays on mount. */
const ReviewCard = ({ line, onGrade }: Props): ReactNode => {
  const { audioUri } = line;
  const { playingUri, playAudio, toggleAudio } = useSavedAudio(audioUri);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <Card
          isPadded
          testID="review-card"
          aria-live="polite"
          style={styles.card}
        >
          {isRevealed ? (
            <SavedLineDetails line={line} />
          ) : (
            <ReviewQuestion
              line={line}
              isPlaying={playingUri !== null}
              onToggleAudio={toggleAudio}
            />
          )}
        </Card>
      </ScrollView>
      <View style={styles.footer}>
        {audioUri && (
          <View style={styles.audioControls}>
            <Button
              label="Replay"
              icon="replay"
              variant="text"
              onPress={() => playAudio(audioUri)}
            />
            <Button
              label="Slower"
              icon="slow-motion-video"
              variant="text"
              onPress={() => playAudio(audioUri, SLOW_SPEED)}
            />
          </View>
        )}
        <View style={styles.answerControls}>
          {isRevealed ? (
            <GradeButtons schedule={line.schedule} onGrade={onGrade} />
          ) : (
            <Button
              label="Show answer"
              onPress={() => setIsRevealed(true)}
              style={styles.revealButton}
            />
          )}
        </View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, paddingVertical: SPACING.sm },
  card: { flexGrow: 1, justifyContent: "center" },
  footer: {
    ...CONTENT_COLUMN,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    alignItems: "center",
  },
  audioControls: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
  },
  answerControls: { flexGrow: 4, flexShrink: 1, flexBasis: 320 },
  revealButton: { minHeight: GRADE_BUTTON_HEIGHT },
});

export default ReviewCard;
