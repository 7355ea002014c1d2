import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { TrackStyles } from "@/src/data/subtitleStyle";
import { TRACK_SLOTS, type TrackSlot } from "@/src/data/subtitleTrack";
import type { StyledText } from "@/src/domain/subtitle-layout/cueParagraphs";
import { getFitScale } from "@/src/domain/subtitle-layout/fitTextBoxes";
import { stackTracks } from "@/src/domain/subtitle-layout/stackTracks";
import {
  type ControlInsets,
  getSubtitleArea,
  getSubtitleFontSize,
  type Size,
  TEXT_BOX_EM,
} from "@/src/domain/subtitle-layout/subtitleMetrics";

import TrackTextBox from "./TrackTextBox";

const ONE_LINE_HEIGHT_EM =
  TEXT_BOX_EM.lineHeight + 2 * TEXT_BOX_EM.paddingVertical;

type Props = {
  /** The size of the parent view, which the overlay fills. */
  pictureSize: Size;
  /** Null for a slot without a track. An empty array reserves one line, so the other track does not move. */
  cues: Record<TrackSlot, readonly StyledText[] | null>;
  trackStyles: TrackStyles;
  insets?: ControlInsets;
  concealedSlots?: Record<TrackSlot, boolean>;
  /** The text boxes' test ids are this prefix, a hyphen and the slot. */
  testIdPrefix?: string;
  /** Wraps a track's text box, which is null between cues. */
  wrapTextBox?: (textBox: ReactNode, slot: TrackSlot) => ReactNode;
};

/** Tracks A and B over a picture. It uses no app context. */
const SubtitleOverlay = ({
  pictureSize,
  cues,
  trackStyles,
  insets,
  concealedSlots,
  testIdPrefix = "subtitle",
  wrapTextBox,
}: Props): ReactNode => {
  if (pictureSize.width === 0) return null;

  const area = getSubtitleArea(pictureSize, insets);
  const tracks = TRACK_SLOTS.filter((slot) => cues[slot]).map((slot) => ({
    slot,
    cues: (cues[slot] ?? []).filter((cue) => cue.text.trim() !== ""),
    style: trackStyles[slot],
    fontSize: getSubtitleFontSize(pictureSize, trackStyles[slot].sizePct),
  }));
  const fitScale = getFitScale(tracks, area);
  const { rows, spaceBelow } = stackTracks(tracks);
  // The column is reversed instead of its children: a browser cancels a drag on a reordered element.
  const isReversed = rows[0]?.track !== tracks[0];
  const spacesFromTop = [...rows.map((row) => row.spaceAbove), spaceBelow];
  const spaces = isReversed ? [...spacesFromTop].reverse() : spacesFromTop;

  const renderTrack = (track: (typeof tracks)[number]): ReactNode => {
    const fontSize = track.fontSize * fitScale;
    const textBox =
      track.cues.length === 0 ? null : (
        <TrackTextBox
          {...track}
          testID={`${testIdPrefix}-${track.slot}`}
          fontSize={fontSize}
          isConcealed={concealedSlots?.[track.slot]}
        />
      );
    return (
      <View
        style={[styles.track, { minHeight: fontSize * ONE_LINE_HEIGHT_EM }]}
      >
        {wrapTextBox ? wrapTextBox(textBox, track.slot) : textBox}
      </View>
    );
  };

  return (
    <View style={[styles.area, area, isReversed && styles.reversed]}>
      {tracks.map((track, index) => (
        <Fragment key={track.slot}>
          <View style={[styles.space, { flexGrow: spaces[index] }]} />
          {renderTrack(track)}
        </Fragment>
      ))}
      <View style={[styles.space, { flexGrow: spaces[tracks.length] }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  area: {
    position: "absolute",
    gap: 1,
    overflow: "hidden",
    pointerEvents: "box-none",
  },
  reversed: { flexDirection: "column-reverse" },
  track: { alignItems: "center", pointerEvents: "box-none" },
  space: { pointerEvents: "none" },
});

export default SubtitleOverlay;
