import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";

import type { ClipEdge } from "@/src/domain/clips/clipSelection";
import type { ClipDraft, ClipSource } from "@/src/hooks/clips/useClipDraft";

import SubtitleRow from "../subtitle-list/SubtitleRow";
import BottomSheet from "../ui/BottomSheet";

/** The number of rows that are visible above the edge's row when the sheet opens. */
const LEADING_ROW_COUNT = 3;

type Props = {
  title: string;
  edge: ClipEdge;
  source: ClipSource;
  draft: ClipDraft;
  onClose: () => void;
};

/** All lines of the track, with those in the clip highlighted. Pressing one moves `edge` to it. */
const CuePickerSheet = ({
  title,
  edge,
  source,
  draft: { cues, selection, moveEdge },
  onClose,
}: Props): ReactNode => (
  <BottomSheet title={title} layout="list" onClose={onClose}>
    <FlashList
      data={cues}
      keyExtractor={(cue) => cue.id}
      initialScrollIndex={Math.max(0, selection[edge] - LEADING_ROW_COUNT)}
      renderItem={({ item: cue, index }) => (
        <SubtitleRow
          cue={cue}
          pairedCues={undefined}
          offsetMs={source.track.offsetMs}
          isCurrent={selection.start <= index && index <= selection.end}
          isConcealed={false}
          isPairConcealed={false}
          onPress={() => {
            moveEdge(edge, index);
            onClose();
          }}
        />
      )}
    />
  </BottomSheet>
);

export default CuePickerSheet;
