import type { ReactNode } from "react";

import { updatePlayerPrefs } from "@/src/actions/updatePreferences";
import { TRACK_SLOTS } from "@/src/data/subtitleTrack";
import { SLOT_LABELS } from "@/src/domain/tracks/describeTrack";
import { useAction } from "@/src/hooks/useAction";
import { usePlayerPrefs } from "@/src/hooks/usePlayerPrefs";

import AppText from "../ui/AppText";
import BottomSheet from "../ui/BottomSheet";
import ChipGroup from "../ui/ChipGroup";
import TitledGroup from "../ui/TitledGroup";

const VISIBILITY_OPTIONS = [
  { value: "shown", label: "Shown" },
  { value: "blurred", label: "Blurred" },
  { value: "whilePaused", label: "While paused" },
] as const;

type Props = { mediaId: string; onClose: () => void };

const ListenFirstSheet = ({ mediaId, onClose }: Props): ReactNode => {
  const { trackVisibility } = usePlayerPrefs(mediaId);
  const updatePrefs = useAction(updatePlayerPrefs);
  return (
    <BottomSheet
      title="Listen first"
      layout="form"
      isLiveAdjustment
      onClose={onClose}
    >
      <AppText color="textSecondary">
        Try to catch each line by ear. Blur a track until you tap it, or show it
        only while paused.
      </AppText>
      {TRACK_SLOTS.map((slot) => (
        <TitledGroup key={slot} title={SLOT_LABELS[slot]}>
          <ChipGroup
            label={SLOT_LABELS[slot]}
            options={VISIBILITY_OPTIONS}
            value={trackVisibility[slot]}
            onChange={(visibility) =>
              updatePrefs(mediaId, (prefs) => ({
                trackVisibility: {
                  ...prefs.trackVisibility,
                  [slot]: visibility,
                },
              }))
            }
          />
        </TitledGroup>
      ))}
    </BottomSheet>
  );
};

export default ListenFirstSheet;
