import type { ReactNode } from "react";

import {
  copyLineText,
  shareLineText,
} from "@/src/actions/player/shareLineText";
import type { SelectedLine } from "@/src/domain/playback/selectedLine";
import { usePremiumGate } from "@/src/hooks/premium/usePremiumGate";
import { useAction } from "@/src/hooks/useAction";

import TranslateLineRow from "../translate/TranslateLineRow";
import ListRow from "../ui/ListRow";

type Props = { line: SelectedLine; selectedText: string };

/** The actions on `selectedText`, or on the whole line when it is empty. */
const LineTextRows = ({ line, selectedText }: Props): ReactNode => {
  const selectionGate = usePremiumGate("textSelection");
  const sharingGate = usePremiumGate("lineSharing");
  const copyText = useAction(copyLineText);
  const shareText = useAction(shareLineText);
  const targetText = selectedText || line.cue.text;

  return (
    <>
      {" "}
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
    </>
  );
};

export default LineTextRows;
