import { type ReactNode, useState } from "react";

import { attachSubtitleFile } from "@/src/actions/subtitles/attachSubtitleFile";
import { useMediaTracks } from "@/src/hooks/subtitles/useMediaTracks";
import { useAction } from "@/src/hooks/useAction";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useScaledWindowSize } from "@/src/hooks/useScaledWindowSize";

import TrackSheet from "../../subtitle-menu/TrackSheet";
import Button from "../../ui/Button";
import LoadingView from "../../ui/LoadingView";
import StatusView from "../../ui/StatusView";

/** A shorter portrait window leaves too little height for the full empty state. */
const COMPACT_HEIGHT_BREAKPOINT = 800;

type Props = { mediaId: string };

/** Replaces the list while track A is loading, turned off or absent. */
const EmptyListView = ({ mediaId }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const { width, height } = useScaledWindowSize();
  const isCompact = height > width && height < COMPACT_HEIGHT_BREAKPOINT;
  const attachFile = useAction(attachSubtitleFile);
  const { tracks, tracksBySlot } = useMediaTracks(mediaId);
  const [isTrackSheetOpen, setIsTrackSheetOpen] = useState(false);

  if (tracksBySlot.a) return <LoadingView label="Loading subtitles" />;

  if (tracks.length > 0) {
    return (
      <StatusView
        icon="subtitles-off"
        title="Track A is off"
        message="Choose the track that you study to list its lines."
        isCompact={isCompact}
      >
        <Button
          label="Choose a track"
          onPress={() => setIsTrackSheetOpen(true)}
        />
        {isTrackSheetOpen && (
          <TrackSheet
            mediaId={mediaId}
            slot="a"
            onClose={() => setIsTrackSheetOpen(false)}
          />
        )}
      </StatusView>
    );
  }

  return (
    <StatusView
      icon="subtitles"
      title="No subtitles yet"
      message="Add them to study line by line."
      isCompact={isCompact}
    >
      <Button label="Load a file" onPress={() => attachFile(mediaId)} />
      <Button
        label="Generate"
        variant="secondary"
        onPress={() => navigation.navigate("Generate", { mediaId })}
      />
    </StatusView>
  );
};

export default EmptyListView;
