import type { ReactNode } from "react";

import type { PlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import type { LineStep } from "@/src/domain/playback/machineState";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import { usePremiumGate } from "@/src/hooks/premium/usePremiumGate";

import IconButton from "../../ui/IconButton";

const STEP_APPEARANCE = {
  previous: { icon: "skip-previous", label: "Previous line" },
  next: { icon: "skip-next", label: "Next line" },
  repeat: { icon: "replay", label: "Repeat line" },
} as const;

type Props = {
  session: Pick<PlaybackSession, "store" | "stepLine">;
  step: LineStep;
  size: number;
  disabled: boolean;
};

const LineStepButton = ({
  session,
  step,
  size,
  disabled,
}: Props): ReactNode => {
  const isSeekable = usePlaybackState(session, (state) => state.isSeekable);
  const { isLocked, runIfUnlocked } = usePremiumGate("lineNavigation");
  return (
    <IconButton
      {...STEP_APPEARANCE[step]}
      size={size}
      isLocked={isLocked}
      disabled={disabled || !isSeekable}
      onPress={() => runIfUnlocked(() => session.stepLine(step))}
    />
  );
};

export default LineStepButton;
