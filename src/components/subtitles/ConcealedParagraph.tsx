import type { ReactNode } from "react";
import { StyleSheet, Text, type TextStyle, View } from "react-native";

import type { TextRun } from "@/src/domain/subtitle-layout/cueParagraphs";

const BLUR_RADIUS_EM = 0.16;
const WORD_ALPHA_HEX = "55";

type Props = {
  runs: readonly TextRun[];
  style: TextStyle & { fontSize: number; color: string };
  allowFontScaling?: boolean;
};

/**
 * Draws each word as a blurred bar. The glyphs are transparent because iOS, and Android before
 * version 12, ignore the blur filter.
 */
const ConcealedParagraph = ({
  runs,
  style,
  allowFontScaling,
}: Props): ReactNode => {
  const wordsAndSpaces = runs
    .map((run) => run.text)
    .join("")
    .split(/(\s+)/);
  const wordStyle = { backgroundColor: style.color + WORD_ALPHA_HEX };
  return (
    <View
      aria-hidden
      style={{ filter: `blur(${style.fontSize * BLUR_RADIUS_EM}px)` }}
    >
      <Text
        allowFontScaling={allowFontScaling}
        style={[style, styles.invisible]}
      >
        {wordsAndSpaces.map((text, index) => (
          <Text key={index} style={text.trim() !== "" && wordStyle}>
            {text}
          </Text>
        ))}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  invisible: { color: "transparent", textShadowColor: "transparent" },
});

export default ConcealedParagraph;
