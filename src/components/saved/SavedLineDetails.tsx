import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { SavedLine } from "@/src/data/savedLine";
import { describeSource } from "@/src/domain/saved/describeSavedLine";
import { MEDIA_COLORS } from "@/src/theme/colors";
import { RADII, SPACING } from "@/src/theme/metrics";

import SavedText from "./SavedText";
import SavedWord from "./SavedWord";
import AppText from "../ui/AppText";
import StoredImage from "../ui/StoredImage";

type Props = { line: SavedLine };

/** The frame is above the text in portrait and beside it in landscape. */
const SavedLineDetails = ({ line }: Props): ReactNode => {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <View style={[styles.details, isLandscape && styles.landscapeDetails]}>
      {line.frameUri && (
        <View style={[styles.frame, isLandscape && styles.landscapeFrame]}>
          <StoredImage
            uri={line.frameUri}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <View style={[styles.text, isLandscape && styles.landscapeText]}>
        <SavedText
          text={line.text}
          words={line.words}
          variant="heading"
          accessibilityLanguage={line.language}
        />
        {line.translation !== "" && (
          <SavedText text={line.translation} color="textSecondary" />
        )}
        {line.words.map((word, index) => (
          <SavedWord key={index} word={word} />
        ))}
        <AppText variant="secondary" color="textSecondary">
          {describeSource(line)}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  details: { gap: SPACING.lg },
  landscapeDetails: { flexDirection: "row", alignItems: "flex-start" },
  frame: {
    width: "100%",
    aspectRatio: 16 / 9,
    borderRadius: RADII.small,
    overflow: "hidden",
    backgroundColor: MEDIA_COLORS.videoBackdrop,
  },
  landscapeFrame: { width: "36%" },
  text: { gap: SPACING.sm },
  landscapeText: { flex: 1 },
});

export default SavedLineDetails;
