import type { PlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import type { SelectedTracks } from "@/src/domain/playback/loadedTrack";
import type { OpenLineHandler } from "@/src/hooks/player/useLineSelection";
import type { PlayerViewState } from "@/src/hooks/player/usePlayerView";

/** What the Player passes to its main parts. None of it changes as playback advances. */
export type PlayerPartProps = {
  session: PlaybackSession;
  mediaId: string;
  hasVideo: boolean;
  tracks: SelectedTracks;
  view: PlayerViewState;
  onOpenLine: OpenLineHandler;
};
