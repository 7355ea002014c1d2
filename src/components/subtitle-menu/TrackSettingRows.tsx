import { type ReactNode, useState } from "react";

import { TRACK_SLOTS, type TrackSlot } from "@/src/data/subtitleTrack";
import {
  describeTrack,
  formatOffset,
  SLOT_LABELS,
} from "@/src/domain/tracks/describeTrack";
import { useMediaTracks } from "@/src/hooks/subtitles/useMediaTracks";

import ListenFirstSheet from "./ListenFirstSheet";
import OffsetSheet from "./OffsetSheet";
import TrackSheet from "./TrackSheet";
import TrackStyleSheet from "./TrackStyleSheet";
import AppText from "../ui/AppText";
import ListRow from "../ui/ListRow";

type SheetName = TrackSlot | "offset" | "style" | "listenFirst";

type Props = { mediaId: string };

/** The rows that choose a media item's tracks and set how they are displayed, with their sheets. */
const TrackSettingRows = ({ mediaId }: Props): ReactNode => {
  const { tracks, tracksBySlot } = useMediaTracks(mediaId);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const sheetProps = { mediaId, onClose: () => setSheetName(null) };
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
          onPress={() => setSheetName(slot)}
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
        onPress={() => setSheetName("offset")}
      />
      <ListRow
        title="Style"
        icon="format-size"
        onPress={() => setSheetName("style")}
      />
      <ListRow
        title="Listen first"
        icon="hearing"
        onPress={() => setSheetName("listenFirst")}
      />

      {(sheetName === "a" || sheetName === "b") && (
        <TrackSheet slot={sheetName} {...sheetProps} />
      )}
      {sheetName === "offset" && <OffsetSheet {...sheetProps} />}
      {sheetName === "style" && <TrackStyleSheet {...sheetProps} />}
      {sheetName === "listenFirst" && <ListenFirstSheet {...sheetProps} />}
    </>
  );
};

export default TrackSettingRows;
