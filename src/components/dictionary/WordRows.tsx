import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Cue } from "@/src/data/cue";
import {
  layOutWords,
  type WordTile,
} from "@/src/domain/dictionary/words/layOutWords";
import type { Word } from "@/src/domain/dictionary/words/splitWords";
import { SPACING } from "@/src/theme/metrics";

import WordButton from "./WordButton";

type Props = {
  cue: Cue;
  words: Word[];
  selectedIndex: number | undefined;
  onPressWord: (wordIndex: number) => void;
};

const WordRows = ({
  cue,
  words,
  selectedIndex,
  onPressWord,
}: Props): ReactNode => {
  const rows = layOutWords(cue, words);
  return (
    <View testID="line-words" style={styles.rows}>
      {rows.map(({ direction, runs }, rowIndex) => {
        const renderTile = (tile: WordTile): ReactNode => (
          <WordButton
            key={tile.wordIndex}
            tile={tile}
            direction={direction}
            isSelected={tile.wordIndex === selectedIndex}
            onPress={() => onPressWord(tile.wordIndex)}
          />
        );
        return (
          <View key={rowIndex} style={[styles.row, styles[direction]]}>
            {runs.map((run, runIndex) =>
              run.direction === direction ? (
                run.tiles.map(renderTile)
              ) : (
                <View
                  key={runIndex}
                  style={[styles.row, styles[run.direction]]}
                >
                  {run.tiles.map(renderTile)}
                </View>
              ),
            )}
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  rows: { gap: SPACING.xs },
  row: { flexWrap: "wrap", gap: SPACING.xs, maxWidth: "100%" },
  ltr: { flexDirection: "row" },
  rtl: { flexDirection: "row-reverse" },
});

export default WordRows;
