import type { ReactNode } from "react";

import type { PlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";

import IconButton from "../../ui/IconButton";

const SEEK_STEPS = {
  previous: { icon: "replay-10", label: "Rewind 10 seconds", deltaMs: -10_000 },
  next: { icon: "forward-10", label: "Forward 10 seconds", deltaMs: 10_000 },
} as const;

type Props = {
  session: PlaybackSession;
  step: keyof typeof SEEK_STEPS;
  size: number;
};

/** Replaces a line step while the media has no track A. */
const SeekStepButton = ({ session, step, size }: Props): ReactNode => {
  const isSeekable = usePlaybackState(session, (state) => state.isSeekable);
  const { icon, label, deltaMs } = SEEK_STEPS[step];

  return (
    <IconButton
      icon={icon}
      label={label}
      size={size}
      disabled={!isSeekable}
      onPress={() => session.seekBy(deltaMs)}
    />
  );
};

export default SeekStepButton;
