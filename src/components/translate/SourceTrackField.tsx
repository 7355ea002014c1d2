import { type ReactNode, useState } from "react";

import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import { describeTrack } from "@/src/domain/tracks/describeTrack";

import BottomSheet from "../ui/BottomSheet";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import RadioRow from "../ui/RadioRow";
import TitledGroup from "../ui/TitledGroup";

const TITLE = "Translate from";

type Props = {
  tracks: SubtitleTrack[];
  selectedTrack: SubtitleTrack;
  onSelect: (trackId: string) => void;
};

const SourceTrackField = ({
  tracks,
  selectedTrack,
  onSelect,
}: Props): ReactNode => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const selectTrack = (trackId: string): void => {
    onSelect(trackId);
    setIsSheetOpen(false);
  };

  return (
    <TitledGroup title={TITLE}>
      <Card role="group" aria-label={TITLE}>
        <ListRow
          {...describeTrack(selectedTrack)}
          icon="expand-more"
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      {isSheetOpen && (
        <BottomSheet title={TITLE} onClose={() => setIsSheetOpen(false)}>
          {tracks.map((track) => (
            <RadioRow
              key={track.id}
              {...describeTrack(track)}
              isSelected={track.id === selectedTrack.id}
              onPress={() => selectTrack(track.id)}
            />
          ))}
        </BottomSheet>
      )}
    </TitledGroup>
  );
};

export default SourceTrackField;
