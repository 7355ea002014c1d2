import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { getAudioTrackTaskKey } from "@/src/actions/media/prepareAudioTrack";
import type { PlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import { formatPercent } from "@/src/domain/text/formatRatio";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import { useTask } from "@/src/hooks/useTask";
import { MEDIA_COLORS } from "@/src/theme/colors";
import { SPACING } from "@/src/theme/metrics";

import AppText from "../../ui/AppText";

type Props = { session: PlaybackSession; mediaId: string };

const BufferingIndicator = ({ session, mediaId }: Props): ReactNode => {
  const task = useTask(getAudioTrackTaskKey(mediaId));
  const isLoading = usePlaybackState(
    session,
    (state) => state.status === "loading" || state.isBuffering,
  );
  if (!isLoading) return null;
  return (
    <View style={styles.indicator}>
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={MEDIA_COLORS.foreground}
      />
      {task && (
        <AppText variant="time">
          {task.label} · {formatPercent(task.progress ?? 0)}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  indicator: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    pointerEvents: "none",
  },
});

export default BufferingIndicator;
