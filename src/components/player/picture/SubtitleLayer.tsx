import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Cue } from "@/src/data/cue";
import type { TrackStyles } from "@/src/data/subtitleStyle";
import type { TrackSlot } from "@/src/data/subtitleTrack";
import { getAudioStyles } from "@/src/domain/subtitle-layout/audioStyles";
import type {
  ControlInsets,
  Size,
} from "@/src/domain/subtitle-layout/subtitleMetrics";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import type { GestureTracker } from "@/src/hooks/player/createGestureTracker";
import { usePlayerPrefs } from "@/src/hooks/usePlayerPrefs";
import { SPACING } from "@/src/theme/metrics";

import SubtitleOverlay from "../../subtitles/SubtitleOverlay";
import Touchable from "../../ui/Touchable";
import type { PlayerPartProps } from "../playerPartProps";

/** Returns the cue that a tap acts on. Speech takes precedence over a simultaneous sign. */
const findMainCue = (cues: readonly Cue[]): Cue | undefined =>
  cues.find((cue) => !cue.isSign) ?? cues[0];

type Props = PlayerPartProps & {
  pictureSize: Size;
  insets: ControlInsets;
  trackStyles: TrackStyles;
  tracker: GestureTracker;
};

/** Connects the overlay to playback, applies the listen-first modes and makes each track tappable. */
const SubtitleLayer = ({
  session,
  mediaId,
  hasVideo,
  tracks,
  onOpenLine,
  pictureSize,
  insets,
  trackStyles,
  tracker,
}: Props): ReactNode => {
  const { trackVisibility } = usePlayerPrefs(mediaId);
  const isPlaying = usePlaybackState(session, (state) => state.isPlaying);
  const activeCues = {
    a: usePlaybackState(session, (state) => state.cuesA),
    b: usePlaybackState(session, (state) => state.cuesB),
  };
  const [revealedCueIds, setRevealedCueIds] = useState<
    Partial<Record<TrackSlot, string>>
  >({});

  const getDisplayedCues = (slot: TrackSlot): readonly Cue[] | null => {
    if (!tracks[slot]) return null;
    return trackVisibility[slot] === "whilePaused" && isPlaying
      ? []
      : activeCues[slot];
  };

  const isConcealed = (slot: TrackSlot): boolean =>
    trackVisibility[slot] === "blurred" &&
    revealedCueIds[slot] !== findMainCue(activeCues[slot])?.id;

  const handlePress = (slot: TrackSlot): void => {
    const cue = findMainCue(activeCues[slot]);
    if (!cue || tracker.hasTouchMoved()) return;
    if (isConcealed(slot))
      setRevealedCueIds({ ...revealedCueIds, [slot]: cue.id });
    else onOpenLine(slot, cue);
  };

  // The target stays mounted between cues, because a browser drops a touch whose target is removed.
  const wrapTextBox = (textBox: ReactNode, slot: TrackSlot): ReactNode => (
    <Touchable
      aria-label={
        isConcealed(slot) ? `Reveal track ${slot.toUpperCase()}` : undefined
      }
      onPress={() => handlePress(slot)}
      style={textBox ? styles.touchTarget : styles.hidden}
    >
      {textBox && (
        <View
          ref={(element) => tracker.registerTextBox(slot, element)}
          style={styles.textBox}
        >
          {textBox}
        </View>
      )}
    </Touchable>
  );

  return (
    <SubtitleOverlay
      pictureSize={pictureSize}
      insets={insets}
      cues={{ a: getDisplayedCues("a"), b: getDisplayedCues("b") }}
      trackStyles={hasVideo ? trackStyles : getAudioStyles(trackStyles)}
      concealedSlots={{ a: isConcealed("a"), b: isConcealed("b") }}
      wrapTextBox={wrapTextBox}
    />
  );
};

const styles = StyleSheet.create({
  hidden: { display: "none" },
  textBox: { pointerEvents: "none" },
  // The negative margin cancels the padding, so the larger target does not affect stacking.
  touchTarget: {
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: SPACING.md,
    marginVertical: -SPACING.md,
  },
});

export default SubtitleLayer;
