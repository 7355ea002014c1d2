import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import { openLesson } from "@/src/actions/practice/openLesson";
import type { PracticeVideo } from "@/src/data/apiContract";
import {
  EMPTY_LESSON_FILTER,
  filterLessons,
  type LessonFilter,
} from "@/src/domain/practice/lessons";
import { useAppContext } from "@/src/hooks/useAppContext";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { SPACING } from "@/src/theme/metrics";

import LessonFilters from "./LessonFilters";
import LessonTile from "./LessonTile";
import Button from "../ui/Button";
import RequestErrorBanner from "../ui/RequestErrorBanner";
import StatusView from "../ui/StatusView";

const MAX_GRID_WIDTH = 1120;
const PREFERRED_COLUMN_WIDTH = 230;
const CELL_PADDING = SPACING.md / 2;

type Props = {
  lessons: PracticeVideo[];
  filter: LessonFilter;
  onChangeFilter: (filter: LessonFilter) => void;
};

const LessonGrid = ({ lessons, filter, onChangeFilter }: Props): ReactNode => {
  const context = useAppContext();
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    1,
    Math.round(
      Math.min(width, MAX_GRID_WIDTH) / (PREFERRED_COLUMN_WIDTH * fontScale),
    ),
  );
  const opening = useMutation({
    mutationFn: (lesson: PracticeVideo) => openLesson(context, lesson),
  });

  // A callback passed to `mutate` runs only for the latest call, so quick taps open one Player.
  const playLesson = (lesson: PracticeVideo): void =>
    opening.mutate(lesson, {
      onSuccess(mediaId) {
        if (navigation.isFocused()) navigation.navigate("Player", { mediaId });
      },
    });
  const openingLessonId = opening.isPending ? opening.variables.id : null;

  return (
    <>
      {opening.isError && (
        <View style={[styles.column, styles.banner]}>
          <RequestErrorBanner
            error={opening.error}
            offlineMessage="Practice needs a connection"
            onRetry={() => playLesson(opening.variables)}
          />
        </View>
      )}
      <FlatList
        // FlatList cannot change `numColumns` while mounted.
        key={columnCount}
        numColumns={columnCount}
        data={filterLessons(lessons, filter)}
        keyExtractor={(lesson) => lesson.id}
        contentContainerStyle={[styles.column, styles.content]}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <LessonFilters
            lessons={lessons}
            filter={filter}
            onChange={onChangeFilter}
          />
        }
        ListEmptyComponent={
          <StatusView
            icon="search-off"
            title="No lessons match"
            message="Try another level, topic or language."
          >
            <Button
              label="Show all lessons"
              variant="secondary"
              onPress={() => onChangeFilter(EMPTY_LESSON_FILTER)}
            />
          </StatusView>
        }
        renderItem={({ item: lesson }) => (
          <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <LessonTile
              lesson={lesson}
              isOpening={lesson.id === openingLessonId}
              onPress={() => playLesson(lesson)}
            />
          </View>
        )}
      />
    </>
  );
};

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: MAX_GRID_WIDTH, alignSelf: "center" },
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  content: { padding: SPACING.lg - CELL_PADDING },
  // The chip rows scroll to the edges of the screen.
  header: { marginHorizontal: CELL_PADDING - SPACING.lg },
  cell: { padding: CELL_PADDING },
});

export default LessonGrid;
