import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { DictionaryEntry } from "@/src/domain/dictionary/findEntries";
import { RADII, SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import SenseList from "./SenseList";
import AppText from "../ui/AppText";
import Chip from "../ui/Chip";

type Props = {
  entries: DictionaryEntry[];
  selectedIndex: number;
  onSelectEntry: (entryIndex: number) => void;
};

const formatEntryLabel = (
  { headword, reading }: DictionaryEntry,
  entries: DictionaryEntry[],
): string => {
  const hasHomograph =
    entries.filter((entry) => entry.headword === headword).length > 1;
  return hasHomograph ? `${headword} ${reading}`.trim() : headword;
};

/** The entries that match a word, with the selected one in full. */
const EntryCard = ({
  entries,
  selectedIndex,
  onSelectEntry,
}: Props): ReactNode => {
  const palette = usePalette();
  const { surfaceForm, headword, reading, inflection, senses } =
    entries[selectedIndex];
  return (
    <View style={[styles.card, { borderColor: palette.divider }]}>
      {entries.length > 1 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Matches"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.matches}
        >
          {entries.map((entry, entryIndex) => (
            <Chip
              key={entryIndex}
              label={formatEntryLabel(entry, entries)}
              isSelected={entryIndex === selectedIndex}
              onPress={() => onSelectEntry(entryIndex)}
            />
          ))}
        </ScrollView>
      )}
      <View testID="dictionary-entry" style={styles.entry}>
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.headerText}>
            {headword}
          </AppText>
          {reading !== "" && (
            <AppText variant="title" color="brand" style={styles.headerText}>
              {reading}
            </AppText>
          )}
        </View>
        {inflection !== "" && (
          <AppText variant="secondary" color="textSecondary">
            {surfaceForm}: {inflection}
          </AppText>
        )}
        <SenseList key={selectedIndex} senses={senses} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    marginTop: SPACING.xs,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  matches: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  entry: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.md,
  },
  headerText: { flexShrink: 1 },
});

export default EntryCard;
