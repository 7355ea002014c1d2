import { type ReactNode, useState } from "react";

import { updateTrack } from "@/src/actions/tracks/updateTrack";
import type { TrackSlot } from "@/src/data/subtitleTrack";
import { useMediaTracks } from "@/src/hooks/subtitles/useMediaTracks";
import { useAction } from "@/src/hooks/useAction";

import OffsetControls from "../subtitles/OffsetControls";
import SlotPicker from "../subtitles/SlotPicker";
import BottomSheet from "../ui/BottomSheet";

type Props = { mediaId: string; onClose: () => void };

const OffsetSheet = ({ mediaId, onClose }: Props): ReactNode => {
  const { tracksBySlot } = useMediaTracks(mediaId);
  const runUpdateTrack = useAction(updateTrack);
  const [slot, setSlot] = useState<TrackSlot>(tracksBySlot.a ? "a" : "b");
  const track = tracksBySlot[slot];
  return (
    <BottomSheet
      title="Subtitle offset"
      layout="form"
      isLiveAdjustment
      onClose={onClose}
    >
      {tracksBySlot.a && tracksBySlot.b && (
        <SlotPicker slot={slot} onChange={setSlot} />
      )}
      {track && (
        <OffsetControls
          key={track.id}
          offsetMs={track.offsetMs}
          onChange={(offsetMs) => runUpdateTrack(track.id, { offsetMs })}
        />
      )}
    </BottomSheet>
  );
};

export default OffsetSheet;
