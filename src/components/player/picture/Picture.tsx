import { type ReactNode, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { updateTrackStyle } from "@/src/actions/tracks/updateTrackStyle";
import {
  type ControlInsets,
  getSubtitleArea,
  NO_INSETS,
} from "@/src/domain/subtitle-layout/subtitleMetrics";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import { createGestureTracker } from "@/src/hooks/player/createGestureTracker";
import { useGestureAdjustments } from "@/src/hooks/player/useGestureAdjustments";
import { usePictureGesture } from "@/src/hooks/player/usePictureGesture";
import { usePlayerShortcuts } from "@/src/hooks/player/usePlayerShortcuts";
import { useReadout } from "@/src/hooks/player/useReadout";
import { useStyleDraft } from "@/src/hooks/subtitles/useStyleDraft";
import { useTrackStyles } from "@/src/hooks/subtitles/useTrackStyles";
import { useAction } from "@/src/hooks/useAction";
import { useLayoutSize } from "@/src/hooks/useLayoutSize";
import { MEDIA_COLORS } from "@/src/theme/colors";

import VideoSurface from "../../playback/VideoSurface";
import type { PlayerPartProps } from "../playerPartProps";
import AudioArtwork from "./AudioArtwork";
import BufferingIndicator from "./BufferingIndicator";
import NextEpisodePrompt from "./NextEpisodePrompt";
import ReadoutBadge from "./ReadoutBadge";
import SubtitleLayer from "./SubtitleLayer";

type Props = PlayerPartProps & {
  insets?: ControlInsets;
  areControlsHidden: boolean;
  onTap: () => void;
};

/** The video or the audio backdrop with its subtitles. It receives gestures and shortcuts. */
const Picture = ({
  insets = NO_INSETS,
  areControlsHidden,
  onTap,
  ...partProps
}: Props): ReactNode => {
  const { session, mediaId, hasVideo, view, onOpenLine } = partProps;
  const [size, handleLayout] = useLayoutSize();
  const [readout, showReadout] = useReadout();
  const [tracker] = useState(() => createGestureTracker(showReadout));
  const isSeekable = usePlaybackState(session, (state) => state.isSeekable);
  const hasEnded = usePlaybackState(session, (state) => state.hasEnded);
  const saveStyle = useAction(updateTrackStyle);
  const styleDraft = useStyleDraft(useTrackStyles(mediaId), (slot, changes) =>
    saveStyle(mediaId, slot, changes),
  );

  const measureFreeHeight = (): number =>
    getSubtitleArea(size, insets).height - tracker.measureTextHeight();
  const adjustments = useGestureAdjustments({
    session,
    view,
    styleDraft,
    measureFreeHeight,
  });
  const gesture = usePictureGesture({
    tracker,
    adjustments,
    pictureWidth: size.width,
    isSeekable,
    hasVideo,
    isEnabled: !view.isLocked,
  });
  usePlayerShortcuts({ session, mediaId, view, onOpenLine, showReadout });

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={(picture) => tracker.registerPicture(picture)}
        testID="picture"
        collapsable={false}
        inert={view.isLocked}
        onLayout={handleLayout}
        style={[styles.picture, view.isLocked && styles.nonInteractive]}
      >
        <View style={[styles.layer, { transform: [{ scale: view.zoom }] }]}>
          {hasVideo && <VideoSurface session={session} style={styles.video} />}
          {!hasVideo && <AudioArtwork session={session} />}
        </View>
        <View
          testID="brightness-overlay"
          style={[styles.layer, styles.dimmer, { opacity: view.dimOpacity }]}
        />
        {/* A browser dispatches a click after a mouse drag, so presses check `hasTouchMoved`. */}
        <Pressable
          role={areControlsHidden ? "button" : undefined}
          aria-label={areControlsHidden ? "Show controls" : undefined}
          accessible={areControlsHidden}
          tabIndex={areControlsHidden ? 0 : -1}
          onPress={() => !tracker.hasTouchMoved() && onTap()}
          style={StyleSheet.absoluteFill}
        />
        <SubtitleLayer
          {...partProps}
          pictureSize={size}
          insets={insets}
          trackStyles={styleDraft.displayedStyles}
          tracker={tracker}
        />
        <BufferingIndicator session={session} mediaId={mediaId} />
        {hasEnded && <NextEpisodePrompt mediaId={mediaId} />}
        {readout && <ReadoutBadge readout={readout} top={insets.top} />}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  picture: { flex: 1, overflow: "hidden" },
  nonInteractive: { pointerEvents: "none" },
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  video: { width: "100%", height: "100%" },
  dimmer: { backgroundColor: MEDIA_COLORS.videoBackdrop },
});

export default Picture;
