import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { inheritSeriesPrefs } from "@/src/actions/player/inheritSeriesPrefs";
import { findNextEpisode } from "@/src/domain/library/episodes";
import { useAction } from "@/src/hooks/useAction";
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
  const inheritPrefs = useAction(inheritSeriesPrefs);
  const item = useRecord("mediaItems", mediaId);
  const items = useRecords("mediaItems");
  const nextItem = item && findNextEpisode(item, items);
  if (!nextItem) return null;

  const playNextItem = async (): Promise<void> => {
    await inheritPrefs(nextItem);
    // Unlike `replace`, this keeps one screen mounted, so two players never overlap.
    navigation.setParams({ mediaId: nextItem.id });
  };

  return (
    <View style={styles.prompt}>
      <AppText variant="label" numberOfLines={2} style={styles.title}>
        {nextItem.title}
      </AppText>
      <Button label="Play next" icon="play-arrow" onPress={playNextItem} />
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
