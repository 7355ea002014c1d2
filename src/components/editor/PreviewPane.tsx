import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { MediaRange } from "@/src/domain/playback/cueRange";
import type { Playhead } from "@/src/hooks/editor/usePlayhead";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import { MEDIA_COLORS } from "@/src/theme/colors";
import { SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import PlayheadControls from "./PlayheadControls";
import VideoSurface from "../playback/VideoSurface";
import Banner from "../ui/Banner";

/** The range is that of the selected cue. */
type Props = MediaRange & {
  playhead: Playhead;
  hasVideo: boolean;
  isSideBySide: boolean;
  /** The pane stays mounted while hidden, so that the video surface is not recreated. */
  isHidden: boolean;
};

const PreviewPane = ({
  playhead,
  startMs,
  endMs,
  hasVideo,
  isSideBySide,
  isHidden,
}: Props): ReactNode => {
  const palette = usePalette();
  const status = usePlaybackState(playhead, (state) => state.status);
  const isVideoVisible = hasVideo && status !== "error";
  return (
    <View
      style={[
        isSideBySide ? styles.sidePane : styles.topPane,
        isHidden && styles.hidden,
        { backgroundColor: palette.surface, borderColor: palette.divider },
      ]}
    >
      <VideoSurface
        session={playhead}
        style={[
          styles.video,
          isSideBySide && styles.sideVideo,
          !isVideoVisible && styles.hidden,
        ]}
      />
      {status === "error" ? (
        <View style={styles.notice}>
          <Banner
            severity="warning"
            message="Can't play this item. You can still edit its lines."
            action={{ label: "Retry", onPress: () => playhead.seekTo(startMs) }}
          />
        </View>
      ) : (
        <PlayheadControls playhead={playhead} startMs={startMs} endMs={endMs} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  topPane: { maxHeight: "36%", borderBottomWidth: StyleSheet.hairlineWidth },
  sidePane: {
    width: "42%",
    justifyContent: "center",
    borderRightWidth: StyleSheet.hairlineWidth,
  },
  hidden: { display: "none" },
  video: {
    height: 320,
    flexShrink: 1,
    backgroundColor: MEDIA_COLORS.videoBackdrop,
  },
  sideVideo: { flexGrow: 1 },
  notice: { padding: SPACING.md },
});

export default PreviewPane;
