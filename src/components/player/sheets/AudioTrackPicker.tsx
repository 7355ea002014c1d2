import compact from "lodash/compact";
import uniq from "lodash/uniq";
import type { ReactNode } from "react";

import { getAudioTrackTaskKey } from "@/src/actions/media/prepareAudioTrack";
import type { PlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import type { MediaItem } from "@/src/data/mediaItem";
import { UNDETERMINED_LANGUAGE } from "@/src/data/primitives";
import { describeLanguage } from "@/src/domain/text/languages";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import { usePlayerPrefs } from "@/src/hooks/usePlayerPrefs";
import { useTask } from "@/src/hooks/useTask";

import ChipGroup from "../../ui/ChipGroup";
import TaskProgress from "../../ui/TaskProgress";
import TitledGroup from "../../ui/TitledGroup";

const describeAudioTrack = (
  { language, label }: MediaItem["audioTracks"][number],
  index: number,
): string => {
  const languageName =
    language === UNDETERMINED_LANGUAGE ? null : describeLanguage(language).name;
  return (
    uniq(compact([languageName, label])).join(" · ") || `Audio ${index + 1}`
  );
};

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
