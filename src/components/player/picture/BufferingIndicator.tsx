import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import type { PlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import { MEDIA_COLORS } from "@/src/theme/colors";

type Props = { session: PlaybackSession };

const BufferingIndicator = ({ session }: Props): ReactNode => {
  const isLoading = usePlaybackState(
    session,
    (state) => state.status === "loading" || state.isBuffering,
  );
  if (!isLoading) return null;
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={MEDIA_COLORS.foreground}
      style={styles.indicator}
    />
  );
};

const styles = StyleSheet.create({
  indicator: { position: "absolute", inset: 0, pointerEvents: "none" },
});

export default BufferingIndicator;
