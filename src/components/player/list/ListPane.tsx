import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import type { PlayerLayout } from "@/src/domain/player/playerLayout";
import { useRecords } from "@/src/hooks/useRecords";
import { usePalette } from "@/src/theme/usePalette";

import type { PlayerPartProps } from "../playerPartProps";
import EmptyListView from "./EmptyListView";
import GenerationProgress from "./GenerationProgress";
import PlaybackList from "./PlaybackList";

const ACTIVE_JOB_STATES = ["queued", "downloadingModel", "running"];

type Props = PlayerPartProps & { layout: PlayerLayout };

/** The subtitle list, or the state that takes its place. */
const ListPane = ({
  session,
  mediaId,
  tracks,
  view,
  onOpenLine,
  layout,
}: Props): ReactNode => {
  const palette = usePalette();
  const activeJob = useRecords("generationJobs").find(
    (job) => job.mediaId === mediaId && ACTIVE_JOB_STATES.includes(job.state),
  );

  return (
    <SafeAreaView
      edges={layout.isLandscape ? ["top", "right", "bottom"] : ["bottom"]}
      inert={view.isLocked}
      style={[
        layout.isLandscape ? { width: layout.listWidth } : styles.fill,
        view.isLocked && styles.nonInteractive,
        { backgroundColor: palette.surface },
      ]}
    >
      {activeJob && <GenerationProgress job={activeJob} />}
      {tracks.a && (
        <PlaybackList
          session={session}
          mediaId={mediaId}
          track={tracks.a}
          pairedTrack={tracks.b}
          onOpenLine={onOpenLine}
        />
      )}
      {!tracks.a && !activeJob && <EmptyListView mediaId={mediaId} />}
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  nonInteractive: { pointerEvents: "none" },
});

export default ListPane;
