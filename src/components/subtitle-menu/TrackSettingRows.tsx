import type { ReactNode } from "react";

import { TRACK_SLOTS } from "@/src/data/subtitleTrack";
import {
  describeTrack,
  formatOffset,
  SLOT_LABELS,
} from "@/src/domain/tracks/describeTrack";
import { useMediaTracks } from "@/src/hooks/subtitles/useMediaTracks";

import type { TrackSetting } from "./TrackSettingSheet";
import AppText from "../ui/AppText";
import ListRow from "../ui/ListRow";

type Props = {
  mediaId: string;
  onOpenSetting: (setting: TrackSetting) => void;
};

/** The rows that choose a media item's tracks and set how they are displayed. */
const TrackSettingRows = ({ mediaId, onOpenSetting }: Props): ReactNode => {
  const { tracks, tracksBySlot } = useMediaTracks(mediaId);
  const mainTrack = tracksBySlot.a ?? tracksBySlot.b;

  return (
    <>
      {TRACK_SLOTS.map((slot) => (
        <ListRow
          key={slot}
          title={SLOT_LABELS[slot]}
          detail={
            tracksBySlot[slot] ? describeTrack(tracksBySlot[slot]).title : "Off"
          }
          icon="chevron-right"
          disabled={tracks.length === 0}
          onPress={() => onOpenSetting(slot)}
        />
      ))}
      <ListRow
        title="Offset"
        icon="timer"
        trailing={
          mainTrack && (
            <AppText variant="time" color="textSecondary">
              {formatOffset(mainTrack.offsetMs)}
            </AppText>
          )
        }
        disabled={!mainTrack}
        onPress={() => onOpenSetting("offset")}
      />
      <ListRow
        title="Style"
        icon="format-size"
        onPress={() => onOpenSetting("style")}
      />
      <ListRow
        title="Listen first"
        icon="hearing"
        onPress={() => onOpenSetting("listenFirst")}
      />
    </>
  );
};

export default TrackSettingRows;
