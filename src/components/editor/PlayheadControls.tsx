import clamp from "lodash/clamp";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatTimeInput } from "@/src/domain/editor/timeInput";
import type { MediaRange } from "@/src/domain/playback/cueRange";
import type { Playhead } from "@/src/hooks/editor/usePlayhead";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import { SPACING } from "@/src/theme/metrics";

import AccessibleSlider from "../ui/AccessibleSlider";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";

/** The slider spans only the cue and this margin, which makes it precise to a few frames. */
const SLIDER_MARGIN_MS = 3000;
const SLIDER_STEP_MS = 10;
const NUDGE_MS = 100;
const JUMP_MS = 5000;

/** The range is that of the selected cue. */
type Props = MediaRange & { playhead: Playhead };

const PlayheadControls = ({ playhead, startMs, endMs }: Props): ReactNode => {
  const isPlaying = usePlaybackState(playhead, (state) => state.isPlaying);
  const positionMs = usePlaybackState(playhead, (state) => state.positionMs);
  const disabled = !playhead.isReady;
  const timeMs = disabled
    ? startMs
    : Math.max(0, positionMs - playhead.offsetMs);
  const minimum = Math.max(0, startMs - SLIDER_MARGIN_MS);
  const maximum = Math.max(startMs, endMs) + SLIDER_MARGIN_MS;
  const seekBy = (distanceMs: number): void =>
    playhead.seekTo(Math.max(0, timeMs + distanceMs));

  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <AppText testID="playhead-time" variant="label" style={styles.time}>
          {formatTimeInput(timeMs)}
        </AppText>
        <View style={styles.slider}>
          <AccessibleSlider
            label="Playhead"
            value={clamp(timeMs, minimum, maximum)}
            valueText={formatTimeInput(timeMs)}
            range={{ minimum, maximum, step: SLIDER_STEP_MS }}
            keyboardStep={NUDGE_MS}
            disabled={disabled}
            onDrag={playhead.seekTo}
            onChange={playhead.seekTo}
          />
        </View>
      </View>
      <View style={styles.row}>
        <IconButton
          icon="replay-5"
          label="5 seconds earlier"
          disabled={disabled}
          onPress={() => seekBy(-JUMP_MS)}
        />
        <IconButton
          icon="chevron-left"
          label="0.1 seconds earlier"
          disabled={disabled}
          onPress={() => seekBy(-NUDGE_MS)}
        />
        <IconButton
          icon={isPlaying ? "pause" : "play-arrow"}
          label={isPlaying ? "Pause" : "Play"}
          size={34}
          disabled={disabled}
          onPress={isPlaying ? playhead.pause : playhead.playToEnd}
        />
        <IconButton
          icon="chevron-right"
          label="0.1 seconds later"
          disabled={disabled}
          onPress={() => seekBy(NUDGE_MS)}
        />
        <IconButton
          icon="forward-5"
          label="5 seconds later"
          disabled={disabled}
          onPress={() => seekBy(JUMP_MS)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
  },
  slider: { flex: 1 },
  time: { paddingHorizontal: SPACING.md, fontVariant: ["tabular-nums"] },
});

export default PlayheadControls;
