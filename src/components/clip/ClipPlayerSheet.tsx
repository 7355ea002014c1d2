import { type ReactNode, useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { shareClip } from "@/src/actions/clips/shareClip";
import type { Clip } from "@/src/data/clip";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import { useRangePreview } from "@/src/hooks/playback/useRangePreview";
import { useAction } from "@/src/hooks/useAction";
import { useRecord } from "@/src/hooks/useRecords";
import { MEDIA_COLORS } from "@/src/theme/colors";
import { RADII } from "@/src/theme/metrics";

import PreviewControls from "./PreviewControls";
import VideoSurface from "../playback/VideoSurface";
import BottomSheet from "../ui/BottomSheet";
import Button from "../ui/Button";

const MAX_PICTURE_HEIGHT_FRACTION = 0.55;

type Props = { clip: Clip; onClose: () => void };

/** Plays the rendered file of `clip`. */
const ClipPlayerSheet = ({ clip, onClose }: Props): ReactNode => {
  const title = useRecord("mediaItems", clip.mediaId)?.title ?? "Clip";
  const runShareClip = useAction(shareClip);
  const preview = useRangePreview(clip.mediaId, clip.fileUri);
  const isPlaying = usePlaybackState(preview, (state) => state.isPlaying);
  const positionMs = usePlaybackState(preview, (state) => state.positionMs);
  const maxHeight = useWindowDimensions().height * MAX_PICTURE_HEIGHT_FRACTION;
  const durationMs = clip.endMs - clip.startMs;

  useEffect(
    () => preview.playRange({ startMs: 0, endMs: durationMs }),
    [preview, durationMs],
  );

  return (
    <BottomSheet title={title} layout="form" onClose={onClose}>
      <View style={[styles.picture, { maxHeight }]}>
        <VideoSurface session={preview} style={StyleSheet.absoluteFill} />
        <PreviewControls
          playLabel="Play again"
          progress={isPlaying ? positionMs / durationMs : null}
          onPlay={() => preview.playRange({ startMs: 0, endMs: durationMs })}
          onStop={preview.pause}
        />
      </View>
      <Button label="Share" icon="share" onPress={() => runShareClip(clip)} />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  picture: {
    width: "100%",
    aspectRatio: 16 / 9,
    alignSelf: "center",
    borderRadius: RADII.card,
    overflow: "hidden",
    backgroundColor: MEDIA_COLORS.videoBackdrop,
  },
});

export default ClipPlayerSheet;
