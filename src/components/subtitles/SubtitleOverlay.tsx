import partition from "lodash/partition";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { stackTracks } from "@/src/domain/subtitle-layout/stackTracks";
import {
  type ControlInsets,
  getSubtitleArea,
  ONE_LINE_BOX_HEIGHT_EM,
  type Size,
} from "@/src/domain/subtitle-layout/subtitleMetrics";
import {
  addFontSizes,
  type TextBox,
} from "@/src/domain/subtitle-layout/textBoxes";

import TrackTextBox from "./TrackTextBox";

type Props<Box> = {
  /** The size of the parent view, which the overlay fills. */
  pictureSize: Size;
  boxes: readonly Box[];
  insets?: ControlInsets;
  /** A box's test id is this prefix, a hyphen and its `id`. */
  testIdPrefix?: string;
  /** `content` is null while `box` has no cues. */
  wrapBox?: (content: ReactNode, box: Box) => ReactNode;
};

/** Text boxes over a picture. It uses no app context. */
const SubtitleOverlay = <Box extends TextBox>({
  pictureSize,
  boxes,
  insets,
  testIdPrefix = "subtitle",
  wrapBox,
}: Props<Box>): ReactNode => {
  if (pictureSize.width === 0) return null;

  const area = getSubtitleArea(pictureSize, insets);
  const [signBoxes, dialogueBoxes] = partition(
    addFontSizes(boxes, pictureSize, area),
    (box) => box.isSign,
  );
  const { rows, spaceBelow } = stackTracks(dialogueBoxes);
  // The column is reversed instead of its children: a browser cancels a drag on a reordered element.
  const isReversed = rows[0]?.track !== dialogueBoxes[0];
  const spacesFromTop = [...rows.map((row) => row.spaceAbove), spaceBelow];
  const spaces = isReversed ? [...spacesFromTop].reverse() : spacesFromTop;

  const renderBox = (box: Box & { fontSize: number }): ReactNode => {
    const content =
      box.cues.length === 0 ? null : (
        <TrackTextBox {...box} testID={`${testIdPrefix}-${box.id}`} />
      );
    return (
      <View
        key={box.id}
        style={[
          styles.row,
          { minHeight: box.fontSize * ONE_LINE_BOX_HEIGHT_EM },
        ]}
      >
        {wrapBox ? wrapBox(content, box) : content}
      </View>
    );
  };

  return (
    <View style={[styles.area, area]}>
      {signBoxes.map(renderBox)}
      <View style={[styles.dialogue, isReversed && styles.reversed]}>
        {dialogueBoxes.map((box, index) => (
          <Fragment key={box.id}>
            <View style={[styles.space, { flexGrow: spaces[index] }]} />
            {renderBox(box)}
          </Fragment>
        ))}
        <View style={[styles.space, { flexGrow: spaces.at(-1) }]} />
      </View>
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
  dialogue: { flex: 1, gap: 1, pointerEvents: "box-none" },
  reversed: { flexDirection: "column-reverse" },
  row: { alignItems: "center", pointerEvents: "box-none" },
  space: { pointerEvents: "none" },
});

export default SubtitleOverlay;
