import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SIZE_RANGE_PCT, type TrackStyles } from "@/src/data/subtitleStyle";
import type { TrackSlot } from "@/src/data/subtitleTrack";
import { formatPercent } from "@/src/domain/text/formatRatio";
import {
  type StyleChangeHandler,
  useStyleDraft,
} from "@/src/hooks/subtitles/useStyleDraft";
import { SPACING } from "@/src/theme/metrics";

import ColorSwatches from "./ColorSwatches";
import SlotPicker from "./SlotPicker";
import StylePreview from "./StylePreview";
import ChipGroup from "../ui/ChipGroup";
import SliderField from "../ui/SliderField";

const FONT_OPTIONS = [
  { value: "system", label: "Standard" },
  { value: "serif", label: "Serif" },
  { value: "monospace", label: "Monospace" },
] as const;

const FRACTION_RANGE = { minimum: 0, maximum: 1, step: 0.05 };

const SLIDERS = [
  {
    field: "sizePct",
    label: "Size",
    range: SIZE_RANGE_PCT,
    formatValue: (sizePct: number) => `${sizePct}%`,
  },
  {
    field: "bgOpacity",
    label: "Background opacity",
    range: FRACTION_RANGE,
    formatValue: formatPercent,
  },
  {
    field: "verticalPos",
    label: "Position",
    range: FRACTION_RANGE,
    formatValue: (position: number) =>
      `${formatPercent(position)} from the top`,
  },
] as const;

type Props = {
  trackStyles: TrackStyles;
  /** The change stays displayed until a returned promise settles. */
  onChange: StyleChangeHandler;
};

/** Edits the style of each track, with a live preview. It has two columns where the width allows. */
const TrackStyleEditor = ({ trackStyles, onChange }: Props): ReactNode => {
  const [slot, setSlot] = useState<TrackSlot>("a");
  const { displayedStyles, previewStyle, commitStyle } = useStyleDraft(
    trackStyles,
    onChange,
  );
  const style = displayedStyles[slot];

  return (
    <View style={styles.editor}>
      <View style={styles.column}>
        <StylePreview trackStyles={displayedStyles} />
        <SlotPicker slot={slot} onChange={setSlot} />
        <ColorSwatches
          value={style.color}
          onChange={(color) => commitStyle(slot, { color })}
        />
      </View>
      <View style={styles.column}>
        <ChipGroup
          label="Font"
          options={FONT_OPTIONS}
          value={style.font}
          onChange={(font) => commitStyle(slot, { font })}
        />
        <View key={slot}>
          {SLIDERS.map(({ field, ...sliderProps }) => (
            <SliderField
              key={field}
              value={style[field]}
              onDrag={(value) => previewStyle(slot, { [field]: value })}
              onChange={(value) => commitStyle(slot, { [field]: value })}
              {...sliderProps}
            />
          ))}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  editor: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACING.md,
    columnGap: SPACING.xl,
  },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 304, gap: SPACING.md },
});

export default TrackStyleEditor;
