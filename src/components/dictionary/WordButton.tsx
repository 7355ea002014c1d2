import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { WordTile } from "@/src/domain/dictionary/words/layOutWords";
import type { TextDirection } from "@/src/domain/text/textDirection";
import { RADII, SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";

type Props = {
  tile: WordTile;
  /** The direction of the line, which decides the side on which punctuation appears. */
  direction: TextDirection;
  isSelected: boolean;
  onPress: () => void;
};

const WordButton = ({
  tile,
  direction,
  isSelected,
  onPress,
}: Props): ReactNode => {
  const palette = usePalette();
  const color = isSelected ? "onBrand" : "textPrimary";
  return (
    <Touchable
      aria-label={tile.text}
      aria-expanded={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        { backgroundColor: isSelected ? palette.brand : palette.page },
      ]}
    >
      {tile.reading !== "" && (
        <AppText variant="caption" color={color}>
          {tile.reading}
        </AppText>
      )}
      <AppText
        variant="heading"
        color={color}
        style={[styles.word, { writingDirection: direction }]}
      >
        {tile.prefix + tile.text + tile.suffix}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "flex-end",
    borderRadius: RADII.small,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 7,
  },
  word: { fontSize: 22, fontWeight: "600", userSelect: "none" },
});

export default WordButton;
