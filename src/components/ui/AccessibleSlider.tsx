import Slider from "@react-native-community/slider";
import clamp from "lodash/clamp";
import round from "lodash/round";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { MIN_TOUCH_SIZE } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

export type SliderRange = { minimum: number; maximum: number; step: number };

const STEP_COUNT_BY_INPUT: Record<string, number | undefined> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

/** Clamps `value` to `range`, rounds it to a step and removes floating-point error. */
export const snapToRange = (
  value: number,
  { minimum, maximum, step }: SliderRange,
): number => clamp(round(Math.round(value / step) * step, 4), minimum, maximum);

type Props = {
  label: string;
  value: number;
  /** The value as it is read aloud. */
  valueText: string;
  range: SliderRange;
  /** The change made by an arrow key or a screen reader; `range.step` by default. */
  keyboardStep?: number;
  /** Called continuously during a drag. */
  onDrag?: (value: number) => void;
  /** Called when a drag ends, and for keyboard and screen reader steps. */
  onChange: (value: number) => void;
  disabled?: boolean;
};

/** Adds the keyboard and screen reader support that the community slider lacks. */
const AccessibleSlider = ({
  label,
  value,
  valueText,
  range,
  keyboardStep,
  onDrag,
  onChange,
  disabled,
}: Props): ReactNode => {
  const palette = usePalette();

  const applyStep = (input: string): boolean => {
    const stepCount = STEP_COUNT_BY_INPUT[input];
    if (stepCount === undefined || disabled) return false;
    onChange(
      snapToRange(value + stepCount * (keyboardStep ?? range.step), range),
    );
    return true;
  };

  const handleKeyDown: ViewProps["onKeyDown"] = (event) => {
    if (applyStep(event.nativeEvent.key)) event.preventDefault();
  };

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-disabled={disabled}
      // Phones accept only integers here; `valueText` carries the exact value.
      aria-valuemin={Math.floor(range.minimum)}
      aria-valuemax={Math.ceil(range.maximum)}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={(event) => applyStep(event.nativeEvent.actionName)}
      onKeyDown={handleKeyDown}
    >
      <View aria-hidden>
        {/* The range is shifted to start at 0 because Slider treats a value of 0 as unset. */}
        <Slider
          value={value - range.minimum}
          minimumValue={0}
          maximumValue={range.maximum - range.minimum}
          step={range.step}
          disabled={disabled}
          tapToSeek
          onValueChange={(distance) =>
            onDrag?.(snapToRange(range.minimum + distance, range))
          }
          onSlidingComplete={(distance) =>
            onChange(snapToRange(range.minimum + distance, range))
          }
          minimumTrackTintColor={palette.brand}
          maximumTrackTintColor={palette.sliderTrack}
          thumbTintColor={palette.brand}
          style={styles.slider}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
});

export default AccessibleSlider;
