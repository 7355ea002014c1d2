import { type ReactNode, useCallback } from "react";

import { probeClipSource } from "@/src/actions/clips/probeClipSource";
import { TRACK_SLOTS, type TrackSlot } from "@/src/data/subtitleTrack";
import { useMediaTracks } from "@/src/hooks/subtitles/useMediaTracks";
import { useAppContext } from "@/src/hooks/useAppContext";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useAsyncValue } from "@/src/hooks/useAsyncValue";
import { useSelectedTracks } from "@/src/hooks/useSelectedTracks";

import ClipForm from "./ClipForm";
import Button from "../ui/Button";
import ErrorView from "../ui/ErrorView";
import LoadingView from "../ui/LoadingView";
import StatusView from "../ui/StatusView";

type Props = {
  mediaId: string;
  sourceUri: string;
  slot: TrackSlot;
  cueIndex: number;
};

/** Shows the form once the cues and the source have been read, or the reason why they cannot be. */
const ClipLoader = ({
  mediaId,
  sourceUri,
  slot,
  cueIndex,
}: Props): ReactNode => {
  const context = useAppContext();
  const navigation = useAppNavigation();
  const tracks = useSelectedTracks(mediaId);
  const { tracksBySlot } = useMediaTracks(mediaId);
  const {
    value: probe,
    error,
    reloadValue,
  } = useAsyncValue(
    useCallback(
      () => probeClipSource(context, sourceUri),
      [context, sourceUri],
    ),
  );
  const areCuesLoading = TRACK_SLOTS.some(
    (trackSlot) => tracksBySlot[trackSlot] && !tracks[trackSlot],
  );
  const track = tracks[slot];
  const initialCue = track?.cues[cueIndex];

  if (error !== undefined) {
    return (
      <ErrorView
        title="Can't make a clip"
        error={error}
        onRetry={reloadValue}
      />
    );
  }
  if (!probe || areCuesLoading) return <LoadingView label="Opening" />;
  if (!track || !initialCue) {
    return (
      <StatusView
        icon="subtitles-off"
        title="Choose a line first"
        message="Tap a line in the Player, then Make clip."
      >
        <Button
          label="Open the Player"
          onPress={() => navigation.popTo("Player", { mediaId })}
        />
      </StatusView>
    );
  }
  return (
    <ClipForm
      key={track.id}
      source={{ mediaId, sourceUri, probe, tracks, track, initialCue }}
    />
  );
};

export default ClipLoader;
