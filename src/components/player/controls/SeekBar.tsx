import formatDuration from "format-duration";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { PlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import { SEEK_STEP_MS } from "@/src/hooks/player/usePlayerShortcuts";
import { MEDIA_COLORS } from "@/src/theme/colors";
import { SPACING } from "@/src/theme/metrics";

import AccessibleSlider from "../../ui/AccessibleSlider";
import AppText from "../../ui/AppText";

const DRAG_STEP_MS = 100;

type Props = {
  session: Pick<PlaybackSession, "store" | "seekTo">;
  /** Puts the times beside the track instead of beneath its ends. */
  isCompact: boolean;
};

/** The only component that renders on each position update. */
const SeekBar = ({ session, isCompact }: Props): ReactNode => {
  const positionMs = usePlaybackState(session, (state) => state.positionMs);
  const durationMs = usePlaybackState(session, (state) => state.durationMs);
  const isSeekable = usePlaybackState(session, (state) => state.isSeekable);
  const isLive = usePlaybackState(
    session,
    (state) => state.status === "ready" && state.durationMs === 0,
  );
  const [draggedPositionMs, setDraggedPositionMs] = useState<number | null>(
    null,
  );

  const displayedPositionMs = draggedPositionMs ?? positionMs;
  const positionText = formatDuration(displayedPositionMs);
  const durationText = isLive ? "Live" : formatDuration(durationMs);

  const commitSeek = (newPositionMs: number): void => {
    session.seekTo(newPositionMs);
    setDraggedPositionMs(null);
  };

  const renderTime = (text: string): ReactNode => (
    <AppText
      aria-hidden
      variant="time"
      maxFontSizeMultiplier={1.4}
      style={styles.time}
    >
      {text}
    </AppText>
  );

  return (
    <View style={styles.bar}>
      <View style={styles.trackRow}>
        {isCompact && renderTime(positionText)}
        <View style={styles.fill}>
          <AccessibleSlider
            label="Seek"
            value={displayedPositionMs}
            valueText={`${positionText} of ${durationText}`}
            range={{
              minimum: 0,
              maximum: Math.max(durationMs, DRAG_STEP_MS),
              step: DRAG_STEP_MS,
            }}
            keyboardStep={SEEK_STEP_MS}
            disabled={!isSeekable}
            onDrag={setDraggedPositionMs}
            onChange={commitSeek}
          />
        </View>
        {isCompact && renderTime(durationText)}
      </View>
      {!isCompact && (
        <View style={styles.timeRow}>
          {renderTime(positionText)}
          {renderTime(durationText)}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { flex: 1, paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  trackRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  timeRow: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginTop: -SPACING.md,
    pointerEvents: "none",
  },
  time: { color: MEDIA_COLORS.foregroundMuted },
});

export default SeekBar;
