import uniq from "lodash/uniq";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { updateSettings } from "@/src/actions/updatePreferences";
import { PRACTICE_LEVELS, type PracticeVideo } from "@/src/data/apiContract";
import type { LessonFilter } from "@/src/domain/practice/lessons";
import { useTargetLanguage } from "@/src/hooks/translate/useTargetLanguage";
import { useAction } from "@/src/hooks/useAction";
import { SPACING } from "@/src/theme/metrics";

import LanguageSelect from "./LanguageSelect";
import LevelChip from "./LevelChip";
import Chip from "../ui/Chip";

const ANY_LANGUAGE = { tag: "", name: "Any language", nativeName: "" };

type Props = {
  lessons: PracticeVideo[];
  filter: LessonFilter;
  onChange: (filter: LessonFilter) => void;
};

const LessonFilters = ({ lessons, filter, onChange }: Props): ReactNode => {
  const targetLanguage = useTargetLanguage();
  const saveSettings = useAction(updateSettings);
  const topics = uniq(lessons.map((lesson) => lesson.topic)).sort();
  const spokenTags = uniq(lessons.map((lesson) => lesson.sourceLang));
  const translationTags = uniq(
    lessons.flatMap((lesson) => lesson.translationLangs),
  );

  return (
    <View style={styles.filters}>
      <View style={styles.wrappingRow}>
        <View style={styles.languages}>
          {spokenTags.length > 1 && (
            <LanguageSelect
              label="Spoken in"
              tags={spokenTags}
              firstOption={ANY_LANGUAGE}
              selectedTag={filter.sourceLang}
              onSelect={(sourceLang) => onChange({ ...filter, sourceLang })}
            />
          )}
          {translationTags.length > 1 && (
            <LanguageSelect
              label="My language"
              tags={translationTags}
              selectedTag={targetLanguage}
              onSelect={(tag) => saveSettings({ translationLanguage: tag })}
            />
          )}
        </View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.levelScroller}
        >
          <View role="radiogroup" aria-label="Level" style={styles.levels}>
            {["", ...PRACTICE_LEVELS].map((level) => (
              <LevelChip
                key={level}
                level={level}
                isSelected={level === filter.level}
                onPress={() => onChange({ ...filter, level })}
              />
            ))}
          </View>
        </ScrollView>
      </View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" aria-label="Topic" style={styles.topics}>
          {["", ...topics].map((topic) => (
            <Chip
              key={topic}
              label={topic || "All topics"}
              isSelected={topic === filter.topic}
              onPress={() => onChange({ ...filter, topic })}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  filters: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  wrappingRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    rowGap: SPACING.sm,
  },
  languages: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    paddingLeft: SPACING.lg,
  },
  levelScroller: { flexGrow: 0, maxWidth: "100%" },
  levels: { flexDirection: "row", gap: 7, paddingHorizontal: SPACING.lg },
  topics: {
    flexDirection: "row",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});

export default LessonFilters;
