import type { ReactNode } from "react";
import { StyleSheet, Text, type TextStyle, View } from "react-native";

import {
  splitCueParagraphs,
  type StyledText,
} from "@/src/domain/subtitle-layout/cueParagraphs";
import { TEXT_DIRECTION_STYLES } from "@/src/theme/subtitleText";

import ConcealedParagraph from "./ConcealedParagraph";
import RubyParagraph from "./RubyParagraph";

type Props = {
  cue: StyledText;
  /** `color` is a six-digit hex colour. */
  textStyle: TextStyle & { fontSize: number; color: string };
  isCentered?: boolean;
  /** Replaces each word with an illegible shape of the same size. */
  isConcealed?: boolean;
  allowFontScaling?: boolean;
};

/** A cue's text with its italics, ruby readings and the direction of each line. */
const CueText = ({
  cue,
  textStyle,
  isCentered = false,
  isConcealed,
  allowFontScaling,
}: Props): ReactNode => (
  <View>
    {splitCueParagraphs(cue).map((paragraph, paragraphIndex) => {
      const { direction, runs } = paragraph;
      const style = {
        ...textStyle,
        ...TEXT_DIRECTION_STYLES[direction],
        ...(isCentered && styles.centered),
      };
      const textProps = { style, allowFontScaling };

      if (isConcealed) {
        return (
          <ConcealedParagraph key={paragraphIndex} runs={runs} {...textProps} />
        );
      }
      if (runs.some((run) => run.reading)) {
        return (
          <RubyParagraph
            key={paragraphIndex}
            paragraph={paragraph}
            isCentered={isCentered}
            {...textProps}
          />
        );
      }
      return (
        <Text key={paragraphIndex} {...textProps}>
          {runs.map((run, runIndex) =>
            run.isItalic ? (
              <Text key={runIndex} style={styles.italic}>
                {run.text}
              </Text>
            ) : (
              run.text
            ),
          )}
        </Text>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  italic: { fontStyle: "italic" },
});

export default CueText;
