import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ChosenWord } from "@/src/data/chosenWord";
import { getDistinctReading } from "@/src/domain/saved/describeSavedLine";
import { RADII, SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import SavedText from "./SavedText";
import AppText from "../ui/AppText";

type Props = { word: ChosenWord };

const SavedWord = ({ word }: Props): ReactNode => {
  const palette = usePalette();
  const reading = getDistinctReading(word);
  return (
    <View style={[styles.entry, { backgroundColor: palette.brandMuted }]}>
      <View style={styles.heading}>
        <AppText variant="title" color="brand">
          {word.headword}
        </AppText>
        {reading !== "" && <AppText color="textSecondary">{reading}</AppText>}
      </View>
      {word.meanings.length > 0 && (
        <SavedText text={word.meanings.join("; ")} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  entry: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADII.small },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
});

export default SavedWord;
