import { type ReactNode, useState } from "react";

import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import { describeTrack } from "@/src/domain/tracks/describeTrack";

import BottomSheet from "../ui/BottomSheet";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import RadioRow from "../ui/RadioRow";
import TitledGroup from "../ui/TitledGroup";

const NO_TRACK = { title: "None" };

type Props = {
  title: string;
  tracks: SubtitleTrack[];
  selectedTrack: SubtitleTrack | undefined;
  onSelect: (trackId: string) => void;
  /** Adds the option "None". */
  onClear?: () => void;
};

/** A form row that opens a sheet to choose one of `tracks`. */
const TrackField = ({
  title,
  tracks,
  selectedTrack,
  onSelect,
  onClear,
}: Props): ReactNode => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectTrack = (trackId: string): void => {
    onSelect(trackId);
    setIsSheetOpen(false);
  };
  const clearTrack = (): void => {
    onClear?.();
    setIsSheetOpen(false);
  };
  return (
    <TitledGroup title={title}>
      <Card role="group" aria-label={title}>
        <ListRow
          {...(selectedTrack ? describeTrack(selectedTrack) : NO_TRACK)}
          icon="expand-more"
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      {isSheetOpen && (
        <BottomSheet title={title} onClose={() => setIsSheetOpen(false)}>
          {tracks.map((track) => (
            <RadioRow
              key={track.id}
              {...describeTrack(track)}
              isSelected={track.id === selectedTrack?.id}
              onPress={() => selectTrack(track.id)}
            />
          ))}
          {onClear && (
            <RadioRow
              {...NO_TRACK}
              isSelected={!selectedTrack}
              onPress={clearTrack}
            />
          )}
        </BottomSheet>
      )}
    </TitledGroup>
  );
};

export default TrackField;
