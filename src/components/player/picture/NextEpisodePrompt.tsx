import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { findNextEpisode } from "@/src/domain/library/findNextEpisode";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useRecord, useRecords } from "@/src/hooks/useRecords";
import { SPACING } from "@/src/theme/metrics";
import { READOUT_BACKGROUND_COLOR } from "@/src/theme/playerColors";

import AppText from "../../ui/AppText";
import Button from "../../ui/Button";

type Props = { mediaId: string };

/** Covers the picture of a finished item when the library has its next episode. */
const NextEpisodePrompt = ({ mediaId }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const item = useRecord("mediaItems", mediaId);
  const items = useRecords("mediaItems");
  const nextItem = item && findNextEpisode(item, items);
  if (!nextItem) return null;

  return (
    <View style={styles.prompt}>
      <AppText variant="label" numberOfLines={2} style={styles.title}>
        {nextItem.title}
      </AppText>
      <Button
        label="Play next"
        icon="play-arrow"
        // Unlike `replace`, this keeps one screen mounted, so two players never overlap.
        onPress={() => navigation.setParams({ mediaId: nextItem.id })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  prompt: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    backgroundColor: READOUT_BACKGROUND_COLOR,
  },
  title: { textAlign: "center" },
});

export default NextEpisodePrompt;
