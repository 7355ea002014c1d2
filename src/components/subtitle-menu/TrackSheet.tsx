import { type ReactNode, useState } from "react";

import { assignTrackSlot } from "@/src/actions/tracks/assignTrackSlot";
import type { TrackSlot } from "@/src/data/subtitleTrack";
import { SLOT_LABELS } from "@/src/domain/tracks/describeTrack";
import { useMediaTracks } from "@/src/hooks/subtitles/useMediaTracks";
import { useAction } from "@/src/hooks/useAction";

import TrackOptionsSheet from "./TrackOptionsSheet";
import TrackChooser from "../subtitles/TrackChooser";
import BottomSheet from "../ui/BottomSheet";

type Props = { mediaId: string; slot: TrackSlot; onClose: () => void };

const TrackSheet = ({ mediaId, slot, onClose }: Props): ReactNode => {
  const { tracks, tracksBySlot } = useMediaTracks(mediaId);
  const assignSlot = useAction(assignTrackSlot);
  const [optionsTrackId, setOptionsTrackId] = useState<string | null>(null);
  const optionsTrack = tracks.find((track) => track.id === optionsTrackId);

  const selectTrack = async (trackId: string | null): Promise<void> => {
    await assignSlot(mediaId, slot, trackId);
    onClose();
  };

  return (
    <>
      <BottomSheet title={SLOT_LABELS[slot]} onClose={onClose}>
        <TrackChooser
          label={SLOT_LABELS[slot]}
          tracks={tracks}
          selectedTrackId={tracksBySlot[slot]?.id ?? null}
          onSelect={selectTrack}
          onOpenOptions={(track) => setOptionsTrackId(track.id)}
        />
      </BottomSheet>
      {optionsTrack && (
        <TrackOptionsSheet
          track={optionsTrack}
          onClose={() => setOptionsTrackId(null)}
        />
      )}
    </>
  );
};

export default TrackSheet;
