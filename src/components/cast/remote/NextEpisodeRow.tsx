import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { replaceCastMedia } from "@/src/actions/cast/startCasting";
import { inheritSeriesPrefs } from "@/src/actions/player/inheritSeriesPrefs";
import { findNextEpisode } from "@/src/domain/library/episodes";
import { useAction } from "@/src/hooks/useAction";
import { useRecord, useRecords } from "@/src/hooks/useRecords";
import { SPACING } from "@/src/theme/metrics";

import AppText from "../../ui/AppText";
import Button from "../../ui/Button";

type Props = { mediaId: string };

/** Offers the episode after `mediaId` on the connected TV, when the library has it. */
const NextEpisodeRow = ({ mediaId }: Props): ReactNode => {
  const inheritPrefs = useAction(inheritSeriesPrefs);
  const replaceMedia = useAction(replaceCastMedia);
  const item = useRecord("mediaItems", mediaId);
  const items = useRecords("mediaItems");
  const nextItem = item && findNextEpisode(item, items);
  if (!nextItem) return null;

  const castNextItem = async (): Promise<void> => {
    await inheritPrefs(nextItem);
    await replaceMedia({ mediaId: nextItem.id });
  };

  return (
    <View style={styles.row}>
      <AppText variant="label" numberOfLines={2} style={styles.title}>
        {nextItem.title}
      </AppText>
      <Button label="Play next" icon="play-arrow" onPress={castNextItem} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginTop: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  title: { flex: 1 },
});

export default NextEpisodeRow;
