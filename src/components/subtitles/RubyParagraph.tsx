import type { ReactNode } from "react";
import { StyleSheet, Text, type TextStyle, View } from "react-native";

import {
  type CueParagraph,
  splitWrapUnits,
} from "@/src/domain/subtitle-layout/cueParagraphs";
import { TEXT_BOX_EM } from "@/src/domain/subtitle-layout/subtitleMetrics";

type Props = {
  paragraph: CueParagraph;
  style: TextStyle & { fontSize: number };
  isCentered: boolean;
  allowFontScaling?: boolean;
};

/** Text with readings above their base characters, laid out as wrapping rows. */
const RubyParagraph = ({
  paragraph,
  style,
  isCentered,
  allowFontScaling,
}: Props): ReactNode => {
  const readingFontSize = style.fontSize * TEXT_BOX_EM.rubyFontSize;
  const readingStyle = {
    fontSize: readingFontSize,
    lineHeight: readingFontSize * TEXT_BOX_EM.lineHeight,
  };

  return splitWrapUnits(paragraph.runs).map((units, lineIndex) => (
    <View
      key={lineIndex}
      style={[
        styles.line,
        paragraph.direction === "rtl" && styles.rightToLeft,
        isCentered && styles.centered,
      ]}
    >
      {units.map((unit, unitIndex) => (
        <View key={unitIndex} style={styles.unit}>
          {unit.reading ? (
            <Text
              aria-hidden
              allowFontScaling={allowFontScaling}
              style={[style, readingStyle]}
            >
              {unit.reading}
            </Text>
          ) : null}
          <Text
            allowFontScaling={allowFontScaling}
            style={[style, unit.isItalic && styles.italic]}
          >
            {unit.text}
          </Text>
        </View>
      ))}
    </View>
  ));
};

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end" },
  rightToLeft: { flexDirection: "row-reverse" },
  centered: { justifyContent: "center" },
  unit: { maxWidth: "100%", alignItems: "center" },
  italic: { fontStyle: "italic" },
});

export default RubyParagraph;
