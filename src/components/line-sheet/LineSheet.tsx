import formatDuration from "format-duration";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { ChosenWord } from "@/src/data/chosenWord";
import type { LineSelection } from "@/src/hooks/player/useLineSelection";
import { usePremiumGate } from "@/src/hooks/premium/usePremiumGate";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { SPACING } from "@/src/theme/metrics";

import LineTextRows from "./LineTextRows";
import ShareAudioRow from "../clip/ShareAudioRow";
import WordLookup from "../dictionary/WordLookup";
import SaveLineRow from "../saved/SaveLineRow";
import AlignLineRow from "../sync/AlignLineRow";
import BottomSheet from "../ui/BottomSheet";
import ListRow from "../ui/ListRow";
import SheetColumns from "../ui/SheetColumns";

const LineSheet = ({
  line,
  positionMs,
  onClose,
  onNavigate,
}: LineSelection): ReactNode => {
  const navigation = useAppNavigation();
  const selectionGate = usePremiumGate("textSelection");
  const [selectedText, setSelectedText] = useState("");
  const [chosenWord, setChosenWord] = useState<ChosenWord | null>(null);

  const openClipScreen = (): void => {
    onNavigate();
    navigation.navigate("Clip", {
      mediaId: line.mediaId,
      slot: line.slot,
      cueIndex: line.cue.index,
    });
  };

  return (
    <BottomSheet
      title={`Line at ${formatDuration(Math.max(0, line.startMs))}`}
      onClose={onClose}
    >
      <SheetColumns
        leading={
          <View style={styles.words}>
            <WordLookup
              line={line}
              isSelectable={!selectionGate.isLocked}
              onSelectText={setSelectedText}
              onChooseWord={setChosenWord}
            />
          </View>
        }
        trailing={
          <>
            <SaveLineRow line={line} word={chosenWord} />
            <LineTextRows line={line} selectedText={selectedText} />
            <ShareAudioRow line={line} />
            <ListRow
              title="Make clip"
              icon="content-cut"
              onPress={openClipScreen}
            />
            <AlignLineRow
              line={line}
              positionMs={positionMs}
              onAligned={onClose}
            />
          </>
        }
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  words: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});

export default LineSheet;
