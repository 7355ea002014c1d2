import formatDuration from "format-duration";
import { type ReactNode, useState } from "react";

import {
  copyLineText,
  shareLineText,
} from "@/src/actions/player/shareLineText";
import type { ChosenWord } from "@/src/data/chosenWord";
import type { LineSelection } from "@/src/hooks/player/useLineSelection";
import { usePremiumGate } from "@/src/hooks/premium/usePremiumGate";
import { useAction } from "@/src/hooks/useAction";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";

import ShareAudioRow from "../clip/ShareAudioRow";
import WordLookup from "../dictionary/WordLookup";
import SaveLineRow from "../saved/SaveLineRow";
import AlignLineRow from "../sync/AlignLineRow";
import TranslateLineRow from "../translate/TranslateLineRow";
import BottomSheet from "../ui/BottomSheet";
import ListRow from "../ui/ListRow";

const LineSheet = ({
  line,
  positionMs,
  onClose,
  onNavigate,
}: LineSelection): ReactNode => {
  const navigation = useAppNavigation();
  const selectionGate = usePremiumGate("textSelection");
  const sharingGate = usePremiumGate("lineSharing");
  const copyText = useAction(copyLineText);
  const shareText = useAction(shareLineText);
  const [selectedText, setSelectedText] = useState("");
  const [chosenWord, setChosenWord] = useState<ChosenWord | null>(null);
  const targetText = selectedText || line.cue.text;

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
      <WordLookup
        line={line}
        isSelectable={!selectionGate.isLocked}
        onSelectText={setSelectedText}
        onChooseWord={setChosenWord}
      />
      <SaveLineRow line={line} word={chosenWord} />
      <ListRow
        title="Copy"
        icon="content-copy"
        isLocked={selectionGate.isLocked}
        onPress={() => selectionGate.runIfUnlocked(() => copyText(targetText))}
      />
      <TranslateLineRow line={line} selectedText={selectedText} />
      <ListRow
        title="Share text"
        icon="share"
        isLocked={sharingGate.isLocked}
        onPress={() => sharingGate.runIfUnlocked(() => shareText(targetText))}
      />
      <ShareAudioRow line={line} />
      <ListRow title="Make clip" icon="content-cut" onPress={openClipScreen} />
      <AlignLineRow line={line} positionMs={positionMs} onAligned={onClose} />
    </BottomSheet>
  );
};

export default LineSheet;
