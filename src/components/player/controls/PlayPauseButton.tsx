import type { ReactNode } from "react";

import type { PlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";

import IconButton from "../../ui/IconButton";

type Props = {
  session: Pick<PlaybackSession, "store" | "play" | "pause">;
  size: number;
};

const PlayPauseButton = ({ session, size }: Props): ReactNode => {
  const isPlaying = usePlaybackState(session, (state) => state.isPlaying);
  return (
    <IconButton
      icon={isPlaying ? "pause" : "play-arrow"}
      label={isPlaying ? "Pause" : "Play"}
      size={size}
      onPress={isPlaying ? session.pause : session.play}
    />
  );
};

export default PlayPauseButton;
