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
import {
  listTextBoxes,
  type TextBox,
  type TextBoxId,
} from "@/src/domain/subtitle-layout/textBoxes";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import type { GestureTracker } from "@/src/hooks/player/createGestureTracker";
import { usePlayerPrefs } from "@/src/hooks/usePlayerPrefs";
import { SPACING } from "@/src/theme/metrics";

import SubtitleOverlay from "../../subtitles/SubtitleOverlay";
import Touchable from "../../ui/Touchable";
import type { PlayerPartProps } from "../playerPartProps";

type Props = PlayerPartProps & {
  pictureSize: Size;
  insets: ControlInsets;
  trackStyles: TrackStyles;
  tracker: GestureTracker;
};

/** Connects the overlay to playback, applies the listen-first modes and makes each box tappable. */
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
    Partial<Record<TextBoxId, string>>
  >({});

  const getDisplayedCues = (slot: TrackSlot): readonly Cue[] | null => {
    if (!tracks[slot]) return null;
    return trackVisibility[slot] === "whilePaused" && isPlaying
      ? []
      : activeCues[slot];
  };

  const trackBoxes = listTextBoxes(
    { a: getDisplayedCues("a"), b: getDisplayedCues("b") },
    hasVideo ? trackStyles : getAudioStyles(trackStyles),
  );
  const boxes = trackBoxes.map((box) => ({
    ...box,
    isConcealed:
      trackVisibility[box.slot] === "blurred" &&
      revealedCueIds[box.id] !== box.cues[0]?.id,
  }));

  const handlePress = ({
    id,
    slot,
    cues: [cue],
    isConcealed,
  }: TextBox<Cue>): void => {
    if (!cue || tracker.hasTouchMoved()) return;
    if (isConcealed) setRevealedCueIds({ ...revealedCueIds, [id]: cue.id });
    else onOpenLine(slot, cue);
  };

  // The target stays mounted between cues, because a browser drops a touch whose target is removed.
  const wrapBox = (content: ReactNode, box: TextBox<Cue>): ReactNode => (
    <Touchable
      aria-label={
        box.isConcealed ? `Reveal track ${box.slot.toUpperCase()}` : undefined
      }
      onPress={() => handlePress(box)}
      style={content ? styles.touchTarget : styles.hidden}
    >
      {content && (
        <View
          ref={
            box.isSign
              ? undefined
              : (element) => tracker.registerTextBox(box.slot, element)
          }
          style={styles.textBox}
        >
          {content}
        </View>
      )}
    </Touchable>
  );

  return (
    <SubtitleOverlay
      pictureSize={pictureSize}
      insets={insets}
      boxes={boxes}
      wrapBox={wrapBox}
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
