import type { ComponentProps, ReactNode } from "react";
import { Text } from "react-native";

import type { ChosenWord } from "@/src/data/chosenWord";
import { highlightWords } from "@/src/domain/saved/highlightWords";
import { unwrapText } from "@/src/domain/saved/unwrapText";
import { getTextDirection } from "@/src/domain/text/textDirection";
import { TEXT_DIRECTION_STYLES } from "@/src/theme/subtitleText";
import { usePalette } from "@/src/theme/usePalette";

import AppText from "../ui/AppText";

type Props = Pick<
  ComponentProps<typeof AppText>,
  "variant" | "color" | "numberOfLines" | "accessibilityLanguage"
> & { text: string; words?: readonly ChosenWord[] };

/** Text in its own direction, with `words` highlighted. */
const SavedText = ({ text, words = [], ...textProps }: Props): ReactNode => {
  const palette = usePalette();
  const direction = getTextDirection(text);
  return (
    <AppText {...textProps} style={TEXT_DIRECTION_STYLES[direction]}>
      {highlightWords(unwrapText(text), words).map((segment, index) =>
        segment.isHighlighted ? (
          <Text key={index} style={{ color: palette.brand }}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
};

export default SavedText;
