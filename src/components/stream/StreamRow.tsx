import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { setStreamFavorite } from "@/src/actions/stream/streamHistory";
import type { StreamEntry } from "@/src/data/streamEntry";
import {
  describeLastPosition,
  MIN_DISPLAYED_POSITION_MS,
} from "@/src/domain/library/describeMediaItem";
import { formatStreamUrl } from "@/src/domain/stream/streamAddress";
import { useAction } from "@/src/hooks/useAction";
import { useRecord } from "@/src/hooks/useRecords";
import { SPACING } from "@/src/theme/metrics";

import AppText from "../ui/AppText";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import Touchable from "../ui/Touchable";

type Props = {
  entry: StreamEntry;
  onPlay: (url: string) => void;
  onOpenMenu: (mediaId: string) => void;
};

const StreamRow = ({ entry, onPlay, onOpenMenu }: Props): ReactNode => {
  const item = useRecord("mediaItems", entry.id);
  const setFavorite = useAction(setStreamFavorite);
  const address = formatStreamUrl(entry.url);
  return (
    <Card
      testID={entry.favorite ? "favourite-row" : "history-row"}
      style={styles.card}
    >
      <Touchable
        aria-label={entry.label}
        accessibilityHint={address}
        onPress={() => onPlay(entry.url)}
        onLongPress={() => onOpenMenu(entry.id)}
        style={styles.content}
      >
        <AppText variant="title" numberOfLines={2}>
          {entry.label}
        </AppText>
        <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
          {address}
        </AppText>
        {item && item.lastPositionMs >= MIN_DISPLAYED_POSITION_MS && (
          <AppText variant="time" color="textSecondary">
            {describeLastPosition(item)}
          </AppText>
        )}
      </Touchable>
      <IconButton
        icon={entry.favorite ? "star" : "star-border"}
        label={`${entry.favorite ? "Unstar" : "Star"} ${entry.label}`}
        color={entry.favorite ? "brand" : "textSecondary"}
        onPress={() => setFavorite(entry.id, !entry.favorite)}
      />
      <IconButton
        icon="more-vert"
        label={`Options for ${entry.label}`}
        color="textSecondary"
        onPress={() => onOpenMenu(entry.id)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", marginTop: SPACING.sm },
  content: {
    flex: 1,
    alignItems: "flex-start",
    justifyContent: "center",
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});

export default StreamRow;
