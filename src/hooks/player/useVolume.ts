import clamp from "lodash/clamp";
import round from "lodash/round";

import type { PlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import { changeVolume } from "@/src/actions/player/changeVolume";

import { usePlaybackState } from "../playback/usePlaybackState";
import { useAction } from "../useAction";

type VolumeControl = {
  volume: number;
  maximumVolume: number;
  setVolume(volume: number): void;
};

export const useVolume = (session: PlaybackSession): VolumeControl => {
  const runChangeVolume = useAction(changeVolume);
  const volume = usePlaybackState(session, (state) => state.volume);
  const maximumVolume = usePlaybackState(session, (state) =>
    state.canBoostVolume ? 2 : 1,
  );
  return {
    volume,
    maximumVolume,
    setVolume: (newVolume) =>
      runChangeVolume(session, clamp(round(newVolume, 2), 0, maximumVolume)),
  };
};
