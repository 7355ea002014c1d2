import type { ReactNode } from "react";

import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import { describeTrack } from "@/src/domain/tracks/describeTrack";

import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import TitledGroup from "../ui/TitledGroup";

type Props = {
  tracks: SubtitleTrack[];
  isStream: boolean;
  /** Called without a track for the speech. */
  onSelect: (referenceTrack?: SubtitleTrack) => void;
};

const ReferenceRows = ({ tracks, isStream, onSelect }: Props): ReactNode => (
  <TitledGroup title="What has the right timing?">
    <Card>
      {tracks.map((track) => {
        const { title, detail } = describeTrack(track);
        return (
          <ListRow
            key={track.id}
            title={`Sync to ${title}`}
            detail={detail}
            icon="subtitles"
            onPress={() => onSelect(track)}
          />
        );
      })}
      <ListRow
        title="Sync to the speech"
        detail={
          isStream
            ? "Reads the whole stream, which uses data"
            : "Listens on this device, even offline"
        }
        icon="graphic-eq"
        onPress={() => onSelect()}
      />
    </Card>
  </TitledGroup>
);

export default ReferenceRows;
