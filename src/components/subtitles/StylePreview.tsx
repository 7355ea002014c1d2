import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import type { TrackStyles } from "@/src/data/subtitleStyle";
import { listTextBoxes } from "@/src/domain/subtitle-layout/textBoxes";
import { useLayoutSize } from "@/src/hooks/useLayoutSize";
import { LEVEL_COLORS } from "@/src/theme/colors";
import { RADII } from "@/src/theme/metrics";

import SubtitleOverlay from "./SubtitleOverlay";

const SAMPLE_CUES = {
  a: [{ text: "¿Adónde vamos hoy?" }],
  b: [{ text: "Where are we going today?" }],
};

type Props = { trackStyles: TrackStyles };

/** Both tracks over a drawing that has light and dark regions. */
const StylePreview = ({ trackStyles }: Props): ReactNode => {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View
      accessible
      role="img"
      aria-label="Subtitle preview"
      onLayout={handleLayout}
      style={styles.preview}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 320 150"
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect width={320} height={150} fill={LEVEL_COLORS.B1.pastel} />
        <Circle cx={250} cy={44} r={22} fill={LEVEL_COLORS.C2.pastel} />
        <Path
          d="M0 96 Q70 40 150 88 T320 70 V150 H0Z"
          fill={LEVEL_COLORS.A2.strong}
        />
        <Path
          d="M0 124 Q110 92 200 120 T320 112 V150 H0Z"
          fill={LEVEL_COLORS.A2.deep}
        />
      </Svg>
      <SubtitleOverlay
        pictureSize={size}
        boxes={listTextBoxes(SAMPLE_CUES, trackStyles)}
        testIdPrefix="preview"
      />
    </View>
  );
};

const styles = StyleSheet.create({
  preview: { height: 150, borderRadius: RADII.card, overflow: "hidden" },
});

export default StylePreview;
