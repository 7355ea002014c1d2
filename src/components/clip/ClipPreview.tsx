import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { findCaption } from "@/src/domain/captions/captionTimeline";
import type { ClipPlan } from "@/src/domain/clips/clipPlan";
import { getDurationMs } from "@/src/domain/clips/clipRange";
import { listTextBoxes } from "@/src/domain/subtitle-layout/textBoxes";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import { useRangePreview } from "@/src/hooks/playback/useRangePreview";
import { useLayoutSize } from "@/src/hooks/useLayoutSize";
import { MEDIA_COLORS } from "@/src/theme/colors";

import PreviewControls from "./PreviewControls";
import VideoSurface from "../playback/VideoSurface";
import SubtitleOverlay from "../subtitles/SubtitleOverlay";

type Props = {
  mediaId: string;
  plan: ClipPlan;
  /** The media position that is shown while the preview is stopped. */
  posterMs: number;
};

/** Plays the clip's range. The text is laid out at the clip's size and then scaled, so it wraps as it will in the file. */
const ClipPreview = ({ mediaId, plan, posterMs }: Props): ReactNode => {
  const { range, frameSize, captions, cardColor } = plan;
  const preview = useRangePreview(mediaId);
  const [size, handleLayout] = useLayoutSize();
  const isPlaying = usePlaybackState(preview, (state) => state.isPlaying);
  const positionMs = usePlaybackState(preview, (state) => state.positionMs);
  const elapsedMs = (isPlaying ? positionMs : posterMs) - range.startMs;
  const scale = Math.min(
    size.width / frameSize.width,
    size.height / frameSize.height,
  );

  useEffect(() => preview.pause(), [preview, range.startMs, range.endMs]);
  useEffect(() => {
    if (!isPlaying) preview.showFrame(posterMs);
  }, [preview, isPlaying, posterMs]);

  return (
    <View onLayout={handleLayout} style={styles.backdrop}>
      <View
        style={{
          width: frameSize.width * scale,
          height: frameSize.height * scale,
          backgroundColor: cardColor ?? undefined,
        }}
      >
        {!cardColor && <VideoSurface session={preview} style={styles.video} />}
        <View style={[styles.captions, frameSize, { transform: [{ scale }] }]}>
          {captions.length > 0 && (
            <SubtitleOverlay
              pictureSize={frameSize}
              boxes={listTextBoxes(
                findCaption(captions, elapsedMs).cues,
                plan.trackStyles,
              )}
              testIdPrefix="clip-subtitle"
            />
          )}
        </View>
        {captions.length > 0 && (
          <PreviewControls
            playLabel="Preview"
            progress={isPlaying ? elapsedMs / getDurationMs(range) : null}
            onPlay={() => preview.playRange(range, captions)}
            onStop={preview.pause}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: MEDIA_COLORS.videoBackdrop,
  },
  video: { width: "100%", height: "100%" },
  captions: {
    position: "absolute",
    top: 0,
    left: 0,
    transformOrigin: "top left",
    pointerEvents: "none",
  },
});

export default ClipPreview;
