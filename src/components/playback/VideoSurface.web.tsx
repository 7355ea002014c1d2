import { type ReactNode, useLayoutEffect, useRef } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { PlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";

type Props = {
  session: Pick<PlaybackSession, "store">;
  style?: StyleProp<ViewStyle>;
};

/** Displays the player's own video element, so that playback outlives this component. */
const VideoSurface = ({ session, style }: Props): ReactNode => {
  const surface = usePlaybackState(session, (state) => state.surface);
  const containerRef = useRef<View & HTMLElement>(null);

  useLayoutEffect(() => {
    if (!(surface instanceof HTMLVideoElement)) return;
    const originalParent = surface.parentElement;
    containerRef.current?.append(surface);
    // A media element pauses when it is left outside the document.
    return () => originalParent?.append(surface);
  }, [surface]);

  return <View ref={containerRef} style={[styles.container, style]} />;
};

const styles = StyleSheet.create({
  container: { pointerEvents: "none" },
});

export default VideoSurface;
