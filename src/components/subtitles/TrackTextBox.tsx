import type { ReactNode } from "react";
import { View } from "react-native";

import {
  getTextBoxColor,
  TEXT_BOX_EM,
} from "@/src/domain/subtitle-layout/subtitleMetrics";
import type { TextBox } from "@/src/domain/subtitle-layout/textBoxes";
import { TRACK_FONT_WEIGHTS } from "@/src/domain/subtitle-layout/trackFontWeights";
import {
  SUBTITLE_FONT_FAMILIES,
  SUBTITLE_TEXT_SHADOW,
} from "@/src/theme/subtitleText";

import CueText from "./CueText";

type Props = TextBox & { fontSize: number; testID: string };

/** The cues that one track displays at a moment, on their background. */
const TrackTextBox = ({
  slot,
  cues,
  style,
  fontSize,
  isConcealed,
  testID,
}: Props): ReactNode => (
  <View
    testID={testID}
    style={{
      maxWidth: "100%",
      paddingHorizontal: fontSize * TEXT_BOX_EM.paddingHorizontal,
      paddingVertical: fontSize * TEXT_BOX_EM.paddingVertical,
      borderRadius: fontSize * TEXT_BOX_EM.cornerRadius,
      backgroundColor: getTextBoxColor(style.bgOpacity),
    }}
  >
    {cues.map((cue, index) => (
      <CueText
        key={index}
        cue={cue}
        isCentered
        isConcealed={isConcealed}
        allowFontScaling={false}
        textStyle={{
          ...SUBTITLE_TEXT_SHADOW,
          color: style.color,
          fontFamily: SUBTITLE_FONT_FAMILIES[style.font],
          fontSize,
          fontWeight: TRACK_FONT_WEIGHTS[slot],
          lineHeight: fontSize * TEXT_BOX_EM.lineHeight,
        }}
      />
    ))}
  </View>
);

export default TrackTextBox;
