import type { ReactNode } from "react";

import { updatePlayerPrefs } from "@/src/actions/updatePreferences";
import {
  REPEAT_COUNT_RANGE,
  REPEAT_DELAY_RANGE_MS,
} from "@/src/data/playerPrefs";
import { useAction } from "@/src/hooks/useAction";
import { usePlayerPrefs } from "@/src/hooks/usePlayerPrefs";

import AppText from "../../ui/AppText";
import BottomSheet from "../../ui/BottomSheet";
import SliderField from "../../ui/SliderField";

type Props = { mediaId: string; onClose: () => void };

const RepeatSheet = ({ mediaId, onClose }: Props): ReactNode => {
  const { repeatCount, repeatDelayMs } = usePlayerPrefs(mediaId);
  const updatePrefs = useAction(updatePlayerPrefs);
  return (
    <BottomSheet
      title="Repeat options"
      layout="form"
      isLiveAdjustment
      onClose={onClose}
    >
      <AppText color="textSecondary">
        With Auto repeat on, you hear each line {repeatCount + 1} times in all.
      </AppText>
      <SliderField
        label="Repeat count"
        value={repeatCount}
        range={REPEAT_COUNT_RANGE}
        formatValue={String}
        onChange={(count) => updatePrefs(mediaId, { repeatCount: count })}
      />
      <SliderField
        label="Repeat delay"
        value={repeatDelayMs}
        range={REPEAT_DELAY_RANGE_MS}
        formatValue={(delayMs) => `${delayMs / 1000} s`}
        onChange={(delayMs) => updatePrefs(mediaId, { repeatDelayMs: delayMs })}
      />
    </BottomSheet>
  );
};

export default RepeatSheet;
