import type { ReactNode } from "react";

import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import type { CastSession } from "@/src/storage/castStore";

import IconButton from "../../ui/IconButton";

type Props = { session: CastSession; size: number };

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
