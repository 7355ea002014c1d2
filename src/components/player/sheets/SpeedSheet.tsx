import type { ReactNode } from "react";

import { updatePlayerPrefs } from "@/src/actions/updatePreferences";
import { SPEED_RANGE } from "@/src/data/playerPrefs";
import { formatMultiplier } from "@/src/domain/text/formatRatio";
import { useAction } from "@/src/hooks/useAction";
import { usePlayerPrefs } from "@/src/hooks/usePlayerPrefs";

import BottomSheet from "../../ui/BottomSheet";
import ChipGroup from "../../ui/ChipGroup";
import SliderField from "../../ui/SliderField";

const PRESET_SPEEDS = [0.5, 0.75, 1, 1.5, 2];

type Props = { mediaId: string; onClose: () => void };

const SpeedSheet = ({ mediaId, onClose }: Props): ReactNode => {
  const { speed } = usePlayerPrefs(mediaId);
  const updatePrefs = useAction(updatePlayerPrefs);
  const setSpeed = (newSpeed: number): Promise<void> =>
    updatePrefs(mediaId, { speed: newSpeed });
  return (
    <BottomSheet
      title="Playback speed"
      layout="form"
      isLiveAdjustment
      onClose={onClose}
    >
      <ChipGroup
        label="Common speeds"
        options={PRESET_SPEEDS.map((value) => ({
          value,
          label: formatMultiplier(value),
        }))}
        value={speed}
        onChange={setSpeed}
      />
      <SliderField
        label="Speed"
        value={speed}
        range={SPEED_RANGE}
        formatValue={formatMultiplier}
        onChange={setSpeed}
      />
    </BottomSheet>
  );
};

export default SpeedSheet;
