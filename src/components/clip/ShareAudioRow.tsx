import { type ReactNode, useEffect } from "react";
import { ActivityIndicator } from "react-native";

import {
  SHARE_AUDIO_TASK_KEY,
  shareLineAudio,
} from "@/src/actions/clips/shareLineAudio";
import {
  getDurationMs,
  MAXIMUM_AUDIO_EXTRACT_MS,
} from "@/src/domain/clips/clipRange";
import type { SelectedLine } from "@/src/domain/playback/selectedLine";
import { usePremiumGate } from "@/src/hooks/premium/usePremiumGate";
import { useAction } from "@/src/hooks/useAction";
import { useRecord } from "@/src/hooks/useRecords";
import { useTask } from "@/src/hooks/useTask";
import { usePalette } from "@/src/theme/usePalette";

import ListRow from "../ui/ListRow";

type Props = { line: SelectedLine };

const ShareAudioRow = ({ line }: Props): ReactNode => {
  const palette = usePalette();
  const { isLocked, runIfUnlocked } = usePremiumGate("lineSharing");
  const item = useRecord("mediaItems", line.mediaId);
  const task = useTask(SHARE_AUDIO_TASK_KEY);
  const shareAudio = useAction(shareLineAudio);
  const cancelTask = task?.cancelTask;

  // The share sheet must not open after the learner has closed the line sheet.
  useEffect(() => cancelTask, [cancelTask]);

  if (!item) return null;
  if (task) {
    return (
      <ListRow
        title="Cancel"
        detail={task.label}
        trailing={<ActivityIndicator aria-hidden color={palette.brand} />}
        onPress={task.cancelTask}
      />
    );
  }
  return (
    <ListRow
      title="Share audio"
      detail={
        getDurationMs(line) > MAXIMUM_AUDIO_EXTRACT_MS
          ? `The first ${MAXIMUM_AUDIO_EXTRACT_MS / 1000} seconds of this line`
          : undefined
      }
      icon="graphic-eq"
      isLocked={isLocked}
      onPress={() => runIfUnlocked(() => shareAudio(item, line.cue))}
    />
  );
};

export default ShareAudioRow;
