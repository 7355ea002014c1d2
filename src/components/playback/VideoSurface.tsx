import { type VideoPlayer, VideoView } from "expo-video";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { PlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";

type Props = {
  session: Pick<PlaybackSession, "store">;
  style?: StyleProp<ViewStyle>;
};

/** Draws the picture of a playback session or range preview. It receives no touches. */
const VideoSurface = ({ session, style }: Props): ReactNode => {
  const surface = usePlaybackState(session, (state) => state.surface);
  return (
    <View style={[styles.container, style]}>
      {surface && (
        <VideoView
          player={surface as VideoPlayer}
          style={StyleSheet.absoluteFill}
          contentFit="contain"
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          // Android does not clip a zoomed SurfaceView to its parent.
          surfaceType="textureView"
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { pointerEvents: "none" },
});

export default VideoSurface;
