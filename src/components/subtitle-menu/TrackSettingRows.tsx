import type { ReactNode } from "react";

import { TRACK_SLOTS } from "@/src/data/subtitleTrack";
import {
  describeTrack,
  formatOffset,
  SLOT_LABELS,
} from "@/src/domain/tracks/describeTrack";
import { useMediaTracks } from "@/src/hooks/subtitles/useMediaTracks";
import type { CastLimitations } from "@/src/services/caster";

import type { TrackSetting } from "./TrackSettingSheet";
import AppText from "../ui/AppText";
import ListRow from "../ui/ListRow";

type Props = {
  mediaId: string;
  /** A setting that the connected TV lacks is disabled and displays the reason. */
  limitations?: CastLimitations;
  onOpenSetting: (setting: TrackSetting) => void;
};

/** The rows that choose a media item's tracks and set how they are displayed. */
const TrackSettingRows = ({
  mediaId,
  limitations = {},
  onOpenSetting,
}: Props): ReactNode => {
  const { tracks, tracksBySlot } = useMediaTracks(mediaId);
  const mainTrack = tracksBySlot.a ?? tracksBySlot.b;

  return (
    <>
      {TRACK_SLOTS.map((slot) => (
        <ListRow
          key={slot}
          title={SLOT_LABELS[slot]}
          detail={
            limitations.trackChoice ??
            (tracksBySlot[slot]
              ? describeTrack(tracksBySlot[slot]).title
              : "Off")
          }
          icon="chevron-right"
          disabled={tracks.length === 0 || Boolean(limitations.trackChoice)}
          onPress={() => onOpenSetting(slot)}
        />
      ))}
      <ListRow
        title="Offset"
        detail={limitations.offset}
        icon="timer"
        trailing={
          mainTrack && (
            <AppText variant="time" color="textSecondary">
              {formatOffset(mainTrack.offsetMs)}
            </AppText>
          )
        }
        disabled={!mainTrack || Boolean(limitations.offset)}
        onPress={() => onOpenSetting("offset")}
      />
      <ListRow
        title="Style"
        detail={limitations.style}
        disabled={Boolean(limitations.style)}
        icon="format-size"
        onPress={() => onOpenSetting("style")}
      />
      <ListRow
        title="Listen first"
        detail={limitations.listenFirst}
        disabled={Boolean(limitations.listenFirst)}
        icon="hearing"
        onPress={() => onOpenSetting("listenFirst")}
      />
    </>
  );
};

export default TrackSettingRows;
