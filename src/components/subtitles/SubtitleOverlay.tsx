import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { TrackStyles } from "@/src/data/subtitleStyle";
import { TRACK_SLOTS, type TrackSlot } from "@/src/data/subtitleTrack";
import type { StyledText } from "@/src/domain/subtitle-layout/cueParagraphs";
import { getFitScale } from "@/src/domain/subtitle-layout/fitTextBoxes";
import { stackTracks } from "@/src/domain/subtitle-layout/stackTracks";
import {
  getSubtitleFontSize,
  getSubtitleMargin,
  type Size,
  TEXT_BOX_EM,
} from "@/src/domain/subtitle-layout/subtitleMetrics";

import TrackTextBox from "./TrackTextBox";

const NO_INSETS = { top: 0, bottom: 0 };
const ONE_LINE_HEIGHT_EM =
  TEXT_BOX_EM.lineHeight + 2 * TEXT_BOX_EM.paddingVertical;

type Props = {
  /** The size of the parent view, which the overlay fills. */
  pictureSize: Size;
  /** Null for a slot without a track. An empty array reserves one line, so the other track does not move. */
  cues: Record<TrackSlot, readonly StyledText[] | null>;
  trackStyles: TrackStyles;
  /** The heights that controls cover. */
  insets?: { top: number; bottom: number };
  concealedSlots?: Record<TrackSlot, boolean>;
  /** The text boxes' test ids are this prefix, a hyphen and the slot. */
  testIdPrefix?: string;
  /** Wraps a track's text box, for example in gesture handlers. */
  wrapTextBox?: (textBox: ReactNode, slot: TrackSlot) => ReactNode;
};

/** Tracks A and B over a picture. It uses no app context, so the TV receiver renders it too. */
const SubtitleOverlay = ({
  pictureSize,
  cues,
  trackStyles,
  insets = NO_INSETS,
  concealedSlots,
  testIdPrefix = "subtitle",
  wrapTextBox,
}: Props): ReactNode => {
  if (pictureSize.width === 0) return null;

  const margin = getSubtitleMargin(pictureSize);
  const area = {
    top: insets.top + margin,
    left: margin,
    width: pictureSize.width - 2 * margin,
    height: pictureSize.height - insets.top - insets.bottom - 2 * margin,
  };
  const tracks = TRACK_SLOTS.filter((slot) => cues[slot]).map((slot) => ({
    slot,
    cues: (cues[slot] ?? []).filter((cue) => cue.text.trim() !== ""),
    style: trackStyles[slot],
    fontSize: getSubtitleFontSize(pictureSize, trackStyles[slot].sizePct),
  }));
  const fitScale = getFitScale(tracks, area);
  const { rows, spaceBelow } = stackTracks(tracks);

  const renderTrack = (track: (typeof tracks)[number]): ReactNode => {
    const fontSize = track.fontSize * fitScale;
    const textBox = (
      <TrackTextBox
        {...track}
        testID={`${testIdPrefix}-${track.slot}`}
        fontSize={fontSize}
        isConcealed={concealedSlots?.[track.slot]}
      />
    );
    return (
      <View
        key={track.slot}
        style={[styles.track, { minHeight: fontSize * ONE_LINE_HEIGHT_EM }]}
      >
        {track.cues.length > 0 &&
          (wrapTextBox?.(textBox, track.slot) ?? textBox)}
      </View>
    );
  };

  return (
    <View style={[styles.area, area]}>
      {rows.flatMap(({ track, spaceAbove }, index) => [
        <View key={index} style={[styles.space, { flexGrow: spaceAbove }]} />,
        renderTrack(track),
      ])}
      <View style={[styles.space, { flexGrow: spaceBelow }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  area: { position: "absolute", overflow: "hidden", pointerEvents: "box-none" },
  track: { alignItems: "center", pointerEvents: "box-none" },
  space: { pointerEvents: "none" },
});

export default SubtitleOverlay;
