import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { PreparedLine } from "@/src/actions/dictionary/lookUpWord";
import type { ChosenWord } from "@/src/data/chosenWord";
import type { SelectedLine } from "@/src/domain/playback/selectedLine";
import { useWordLookup } from "@/src/hooks/dictionary/useWordLookup";
import { SPACING } from "@/src/theme/metrics";
import { TYPOGRAPHY } from "@/src/theme/typography";
import { usePalette } from "@/src/theme/usePalette";

import EntryCard from "./EntryCard";
import WordRows from "./WordRows";
import CueText from "../subtitles/CueText";
import Banner from "../ui/Banner";

type Props = {
  line: SelectedLine;
  preparedLine: PreparedLine;
  /** Shown while no word is selected. */
  hint: ReactNode;
  onChooseWord: (word: ChosenWord | null) => void;
};

const TappableLine = ({
  line,
  preparedLine,
  hint,
  onChooseWord,
}: Props): ReactNode => {
  const palette = usePalette();
  const { result, toggleWord, selectEntry } = useWordLookup(
    preparedLine,
    onChooseWord,
  );
  const { words } = preparedLine;

  return (
    <View style={styles.container}>
      <WordRows
        cue={line.cue}
        words={words}
        selectedIndex={result?.wordIndex}
        onPressWord={toggleWord}
      />
      {line.pairedText !== "" && (
        <CueText
          cue={{ text: line.pairedText }}
          textStyle={{ ...TYPOGRAPHY.body, color: palette.textSecondary }}
        />
      )}
      <View aria-live="polite">
        {result === null && hint}
        {result?.entries.length === 0 && (
          <Banner
            severity="info"
            icon="search-off"
            message={`“${words[result.wordIndex].text}” isn't in your dictionaries.`}
          />
        )}
        {result !== null && result.entries.length > 0 && (
          <EntryCard
            key={result.wordIndex}
            entries={result.entries}
            selectedIndex={result.entryIndex}
            onSelectEntry={selectEntry}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});

export default TappableLine;
