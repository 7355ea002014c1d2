import { type ReactNode, useState } from "react";

import { getSyncTaskKey } from "@/src/actions/sync/syncTrack";
import type { MediaItem } from "@/src/data/mediaItem";
import { isRemoteUri } from "@/src/domain/media/remoteUri";
import { listReferenceTracks } from "@/src/domain/sync/listReferenceTracks";
import { useMediaTracks } from "@/src/hooks/subtitles/useMediaTracks";
import { useTrackSync } from "@/src/hooks/sync/useTrackSync";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useTask } from "@/src/hooks/useTask";

import ReferenceRows from "./ReferenceRows";
import SyncedCard from "./SyncedCard";
import UnchangedCard from "./UnchangedCard";
import TrackField from "../subtitles/TrackField";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import TaskProgress from "../ui/TaskProgress";

type Props = { item: MediaItem };

const SyncForm = ({ item }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const task = useTask(getSyncTaskKey(item.id));
  const { tracks, tracksBySlot } = useMediaTracks(item.id);
  const { outcome, startSync, clearOutcome } = useTrackSync();
  const [trackId, setTrackId] = useState<string>();
  const track =
    tracks.find(({ id }) => id === trackId) ??
    tracksBySlot.a ??
    tracksBySlot.b ??
    tracks[0];
  const openPlayer = (): void =>
    navigation.popTo("Player", { mediaId: item.id });

  if (task) {
    return (
      <>
        <TaskProgress task={task} />
        <AppText color="textSecondary">
          No need to wait. Sync carries on while you watch, and tells you when
          it is done.
        </AppText>
        <Button label="Keep watching" icon="play-arrow" onPress={openPlayer} />
      </>
    );
  }

  if (outcome) {
    return (
      <>
        {outcome.status === "synced" ? (
          <SyncedCard revision={outcome.revision} findings={outcome.findings} />
        ) : (
          <UnchangedCard {...outcome} onDismiss={clearOutcome} />
        )}
        <Button label="Keep watching" icon="play-arrow" onPress={openPlayer} />
      </>
    );
  }

  return (
    <>
      <TrackField
        title="Subtitles to fix"
        tracks={tracks}
        selectedTrack={track}
        onSelect={setTrackId}
      />
      <ReferenceRows
        tracks={listReferenceTracks(tracks, track, [
          tracksBySlot.a?.id,
          tracksBySlot.b?.id,
        ])}
        isStream={isRemoteUri(item.uri)}
        onSelect={(referenceTrack) => startSync({ track, referenceTrack })}
      />
      <AppText variant="secondary" color="textSecondary">
        Sync fixes subtitles that come early or late, drift over time, or jump
        after an advertisement break. The original is kept, so you can undo it.
      </AppText>
    </>
  );
};

export default SyncForm;
