import type { ReactNode } from "react";

import { TRACK_SLOTS } from "@/src/data/subtitleTrack";
import { describeTrack, SLOT_LABELS } from "@/src/domain/tracks/describeTrack";
import type { ClipDraft, ClipSource } from "@/src/hooks/clips/useClipDraft";
import { useMediaTracks } from "@/src/hooks/subtitles/useMediaTracks";

import Card from "../ui/Card";
import SwitchRow from "../ui/SwitchRow";
import TitledGroup from "../ui/TitledGroup";

type Props = { source: ClipSource; draft: ClipDraft; disabled: boolean };

const ClipTrackSwitches = ({ source, draft, disabled }: Props): ReactNode => {
  const { tracksBySlot } = useMediaTracks(source.mediaId);
  return (
    <TitledGroup title="Text in the clip">
      <Card>
        {TRACK_SLOTS.filter((slot) => source.tracks[slot]).map((slot) => {
          // Subtitles that are still being generated have no track record.
          const track = tracksBySlot[slot];
          return (
            <SwitchRow
              key={slot}
              title={SLOT_LABELS[slot]}
              detail={track ? describeTrack(track).title : undefined}
              value={draft.includedSlots[slot]}
              disabled={disabled}
              onChange={(isIncluded) => draft.setSlotIncluded(slot, isIncluded)}
            />
          );
        })}
      </Card>
    </TitledGroup>
  );
};

export default ClipTrackSwitches;
