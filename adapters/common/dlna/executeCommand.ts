import clamp from "lodash/clamp";

import type { Line } from "@/src/domain/playback/lines";
import { findStepTarget } from "@/src/domain/playback/lineSteps";
import type { CastCommand } from "@/src/services/caster";

import type { RendererPlayer } from "./createRendererPlayer";

/** `lines` are those of track A. Seeks and steps have no effect on a live stream. */
export const executeCommand = (
  player: RendererPlayer,
  command: CastCommand,
  lines: readonly Line[],
): void => {
  const { phase, positionMs, durationMs } = player.getPlayback();
  switch (command.type) {
    case "play":
      return player.play();
    case "pause":
      return player.pause();
    case "seek":
      if (durationMs > 0)
        player.seekTo(clamp(command.positionMs, 0, durationMs));
      return;
    case "step": {
      const line = findStepTarget(
        lines,
        { positionMs, isHoldingLine: false },
        command.step,
      );
      if (!line || line.startMs >= durationMs) return;
      player.seekTo(line.startMs);
      if (command.step === "repeat" && phase === "paused") player.play();
    }
  }
};
