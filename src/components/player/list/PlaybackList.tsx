import type { ReactNode } from "react";
import { Keyboard } from "react-native";

import type { PlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import type { Cue } from "@/src/data/cue";
import type { PlayerPrefs } from "@/src/data/playerPrefs";
import type { LoadedTrack } from "@/src/domain/playback/loadedTrack";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import type { OpenLineHandler } from "@/src/hooks/player/useLineSelection";
import { usePlayerPrefs } from "@/src/hooks/usePlayerPrefs";

import SubtitleList from "../../subtitle-list/SubtitleList";

const shouldConceal = (
  visibility: PlayerPrefs["trackVisibility"]["a"],
  isPlaying: boolean,
): boolean =>
  visibility === "blurred" || (visibility === "whilePaused" && isPlaying);

type Props = {
  session: Pick<PlaybackSession, "store" | "seekTo">;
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
  const isConcealed = usePlaybackState(session, (state) =>
    shouldConceal(trackVisibility.a, state.isPlaying),
  );
  const isPairConcealed = usePlaybackState(session, (state) =>
    shouldConceal(trackVisibility.b, state.isPlaying),
  );
  const currentCueIndex = usePlaybackState(
    session,
    (state) => state.currentCue?.index ?? null,
  );

  const seekToCue = (cue: Cue): void => {
    Keyboard.dismiss();
    session.seekTo(cue.startMs + track.offsetMs);
  };

  return (
    <SubtitleList
      track={track}
      pairedTrack={pairedTrack}
      currentCueIndex={currentCueIndex}
      isConcealed={isConcealed}
      isPairConcealed={isPairConcealed}
      onSeek={seekToCue}
      onOpenLine={(cue) => onOpenLine("a", cue)}
    />
  );
};

export default PlaybackList;
