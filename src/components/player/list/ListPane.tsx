import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import type { PlayerLayout } from "@/src/domain/player/playerLayout";
import { isJobActive } from "@/src/domain/speech/jobState";
import { useGenerationJob } from "@/src/hooks/generate/useGenerationJob";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import { SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import EmptyListView from "./EmptyListView";
import GenerationProgress from "./GenerationProgress";
import PlaybackList from "./PlaybackList";
import Banner from "../../ui/Banner";
import type { PlayerPartProps } from "../playerPartProps";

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
  const job = useGenerationJob(mediaId);
  const activeJob = job && isJobActive(job) ? job : null;
  const isSeekable = usePlaybackState(session, (state) => state.isSeekable);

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
      {tracks.a && !isSeekable && (
        <View style={styles.notice}>
          <Banner
            severity="info"
            message="This stream can't jump to a line, repeat or skip."
          />
        </View>
      )}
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
  notice: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm },
  nonInteractive: { pointerEvents: "none" },
});

export default ListPane;
