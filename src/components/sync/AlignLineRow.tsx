import formatDuration from "format-duration";
import type { ReactNode } from "react";

import { alignLine } from "@/src/actions/sync/alignLine";
import type { SelectedLine } from "@/src/domain/playback/selectedLine";
import { formatShift, isNoticeableShift } from "@/src/domain/sync/describeSync";
import { useAction } from "@/src/hooks/useAction";
import { useRecord } from "@/src/hooks/useRecords";

import ListRow from "../ui/ListRow";

type Props = { line: SelectedLine; positionMs: number; onAligned: () => void };

const AlignLineRow = ({ line, positionMs, onAligned }: Props): ReactNode => {
  const track = useRecord("tracks", line.cue.trackId);
  const runAlignLine = useAction(alignLine);
  // Lines that are still being generated have no track to revise.
  if (!track) return null;

  const shiftMs = positionMs - line.startMs;
  const canAlign = isNoticeableShift(shiftMs);
  const direction = shiftMs < 0 ? "earlier" : "later";

  // The sheet closes at once, so a second tap cannot save a second revision.
  const startAlignment = (): void => {
    onAligned();
    void runAlignLine(line.cue, positionMs);
  };

  return (
    <ListRow
      title="This line starts now"
      detail={
        canAlign
          ? `Moves every line ${formatShift(shiftMs)} ${direction}`
          : `It already starts here, at ${formatDuration(positionMs)}`
      }
      icon="sync-alt"
      disabled={!canAlign}
      onPress={startAlignment}
    />
  );
};

export default AlignLineRow;
