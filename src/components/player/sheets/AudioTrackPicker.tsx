import type { ReactNode } from "react";

import { getAudioTrackTaskKey } from "@/src/actions/media/prepareAudioTrack";
import type { PlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import { describeAudioTrack } from "@/src/domain/tracks/describeAudioTrack";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import { usePlayerPrefs } from "@/src/hooks/usePlayerPrefs";
import { useTask } from "@/src/hooks/useTask";

import ChipGroup from "../../ui/ChipGroup";
import TaskProgress from "../../ui/TaskProgress";
import TitledGroup from "../../ui/TitledGroup";

type Props = { session: PlaybackSession; mediaId: string };

const AudioTrackPicker = ({ session, mediaId }: Props): ReactNode => {
  const audioTracks = usePlaybackState(session, (state) => state.audioTracks);
  const { audioTrackIndex } = usePlayerPrefs(mediaId);
  const preparationTask = useTask(getAudioTrackTaskKey(mediaId));
  if (audioTracks.length < 2) return null;
  return (
    <TitledGroup title="Audio track">
      <ChipGroup
        label="Audio track"
        options={audioTracks.map((track, index) => ({
          value: index,
          label: describeAudioTrack(track, index),
        }))}
        value={audioTrackIndex}
        onChange={session.selectAudioTrack}
      />
      {preparationTask && <TaskProgress task={preparationTask} />}
    </TitledGroup>
  );
};

export default AudioTrackPicker;
