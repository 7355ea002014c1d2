import type { ReactNode } from "react";
import { Keyboard } from "react-native";

import type { PlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import type { Cue } from "@/src/data/cue";
import type { TrackSlot } from "@/src/data/subtitleTrack";
import type { LoadedTrack } from "@/src/domain/playback/loadedTrack";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import type { OpenLineHandler } from "@/src/hooks/player/useLineSelection";
import { usePlayerPrefs } from "@/src/hooks/usePlayerPrefs";

import SubtitleList from "../../subtitle-list/SubtitleList";

type Props = {
  session: PlaybackSession;
  mediaId: string;
  track: LoadedTrack;
  pairedTrack: LoadedTrack | null;
  onOpenLine: OpenLineHandler;
};

/** Connects the subtitle list to playback. */
const PlaybackList = ({
  session,
  mediaId,
  track,
  pairedTrack,
  onOpenLine,
}: Props): ReactNode => {
  const { trackVisibility } = usePlayerPrefs(mediaId);
  const isPlaying = usePlaybackState(session, (state) => state.isPlaying);
  const currentCueIndex = usePlaybackState(
    session,
    (state) => state.currentCue?.index ?? null,
  );

  const isConcealed = (slot: TrackSlot): boolean =>
    trackVisibility[slot] === "blurred" ||
    (trackVisibility[slot] === "whilePaused" && isPlaying);

  const seekToCue = (cue: Cue): void => {
    Keyboard.dismiss();
    session.seekTo(cue.startMs + track.offsetMs);
  };

  return (
    <SubtitleList
      track={track}
      pairedTrack={pairedTrack}
      currentCueIndex={currentCueIndex}
      isConcealed={isConcealed("a")}
      isPairConcealed={isConcealed("b")}
      onSeek={seekToCue}
      onOpenLine={(cue) => onOpenLine("a", cue)}
    />
  );
};

export default PlaybackList;
