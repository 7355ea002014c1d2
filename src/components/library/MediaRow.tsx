import formatDuration from "format-duration";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { inheritSeriesPrefs } from "@/src/actions/player/inheritSeriesPrefs";
import type { MediaItem } from "@/src/data/mediaItem";
import { describeLastPosition } from "@/src/domain/library/describeMediaItem";
import { useAction } from "@/src/hooks/useAction";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useRecord } from "@/src/hooks/useRecords";
import { SPACING } from "@/src/theme/metrics";

import MediaBadge from "./MediaBadge";
import MediaThumbnail from "./MediaThumbnail";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import Touchable from "../ui/Touchable";

type Props = {
  item: MediaItem;
  /** Undefined when the item has no subtitles. */
  subtitleLabel: string | undefined;
  onOpenMenu: (mediaId: string) => void;
};

const MediaRow = ({ item, subtitleLabel, onOpenMenu }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const inheritPrefs = useAction(inheritSeriesPrefs);
  const folder = useRecord("folders", item.folderId);
  const positionLabel = describeLastPosition(item);
  const spokenDetails = [
    formatDuration(item.durationMs),
    positionLabel,
    subtitleLabel ? `Subtitles ${subtitleLabel}` : "No subtitles",
    folder && `In ${folder.name}`,
  ];

  const openPlayer = async (): Promise<void> => {
    await inheritPrefs(item);
    navigation.navigate("Player", { mediaId: item.id });
  };

  return (
    <Card testID="library-row" style={styles.card}>
      <Touchable
        aria-label={item.title}
        accessibilityHint={spokenDetails.filter(Boolean).join(". ")}
        onPress={openPlayer}
        onLongPress={() => onOpenMenu(item.id)}
        style={styles.content}
      >
        <MediaThumbnail item={item} />
        <View style={styles.text}>
          {/* Truncation would hide the episode number at the end of a title. */}
          <AppText variant="title" style={styles.title}>
            {item.title}
          </AppText>
          <AppText variant="time" color="textSecondary">
            {positionLabel}
          </AppText>
          {(subtitleLabel || folder) && (
            <View style={styles.badges}>
              {subtitleLabel && (
                <MediaBadge icon="subtitles" label={subtitleLabel} />
              )}
              {folder && <MediaBadge icon="folder" label={folder.name} />}
            </View>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="more-vert"
        label={`Options for ${item.title}`}
        color="textSecondary"
        onPress={() => onOpenMenu(item.id)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", marginBottom: SPACING.md },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: 0,
  },
  text: { flex: 1, alignItems: "flex-start" },
  title: { maxWidth: "100%" },
  badges: {
    alignSelf: "stretch",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});

export default MediaRow;
