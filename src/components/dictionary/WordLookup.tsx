import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { ChosenWord } from "@/src/data/chosenWord";
import type { SelectedLine } from "@/src/domain/playback/selectedLine";
import { usePreparedLine } from "@/src/hooks/dictionary/usePreparedLine";
import { SPACING } from "@/src/theme/metrics";

import CaptionRow from "./CaptionRow";
import LookupNotice from "./LookupNotice";
import TappableLine from "./TappableLine";
import LineText from "../line-sheet/LineText";

type Props = {
  line: SelectedLine;
  isSelectable: boolean;
  onSelectText: (text: string) => void;
  onChooseWord: (word: ChosenWord | null) => void;
};

/** Shows the line once: as words to look up where a dictionary applies, and otherwise as text. */
const WordLookup = ({
  line,
  isSelectable,
  onSelectText,
  onChooseWord,
}: Props): ReactNode => {
  const preparation = usePreparedLine(line.cue.text, line.language);
  const [isSelectingText, setIsSelectingText] = useState(false);

  const stopSelectingText = (): void => {
    onSelectText("");
    setIsSelectingText(false);
  };

  if (preparation.status === "ready" && !isSelectingText) {
    return (
      <TappableLine
        line={line}
        preparedLine={preparation.preparedLine}
        onChooseWord={onChooseWord}
        hint={
          <CaptionRow
            message="Tap a word to look it up"
            action={
              isSelectable
                ? {
                    label: "Select text",
                    onPress: () => setIsSelectingText(true),
                  }
                : null
            }
          />
        }
      />
    );
  }
  return (
    <>
      <LineText
        line={line}
        isSelectable={isSelectable}
        onSelectText={onSelectText}
      />
      <View style={styles.footer}>
        {isSelectingText ? (
          <CaptionRow
            message="Select part of the line"
            action={{ label: "Look up words", onPress: stopSelectingText }}
          />
        ) : (
          <LookupNotice preparation={preparation} language={line.language} />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});

export default WordLookup;
