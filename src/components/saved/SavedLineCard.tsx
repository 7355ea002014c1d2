import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { SavedLine } from "@/src/data/savedLine";
import { describeDueTime } from "@/src/domain/saved/describeSavedLine";
import { SPACING } from "@/src/theme/metrics";

import SavedLineThumbnail from "./SavedLineThumbnail";
import SavedText from "./SavedText";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import Touchable from "../ui/Touchable";

type Props = {
  line: SavedLine;
  nowMs: number;
  playingUri: string | null;
  onToggleAudio: (uri: string) => void;
  onOpen: () => void;
  onDelete: () => void;
};

const SavedLineCard = ({
  line,
  nowMs,
  playingUri,
  onToggleAudio,
  onOpen,
  onDelete,
}: Props): ReactNode => (
  <Card testID="saved-line" style={styles.card}>
    <SavedLineThumbnail
      line={line}
      playingUri={playingUri}
      onToggleAudio={onToggleAudio}
    />
    <Touchable onPress={onOpen} style={styles.text}>
      <SavedText
        text={line.text}
        words={line.words}
        variant="label"
        numberOfLines={2}
      />
      {line.translation !== "" && (
        <SavedText
          text={line.translation}
          variant="secondary"
          color="textSecondary"
          numberOfLines={1}
        />
      )}
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {describeDueTime(line, nowMs)}
        {line.audioUri ? "" : " · No sound"} · {line.mediaTitle}
      </AppText>
    </Touchable>
    <IconButton
      icon="delete-outline"
      label={`Delete ${line.text}`}
      color="textSecondary"
      onPress={onDelete}
    />
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    padding: SPACING.md,
    paddingRight: SPACING.xs,
    marginBottom: SPACING.md,
  },
  text: { flex: 1, justifyContent: "center", gap: 2, marginLeft: SPACING.md },
});

export default SavedLineCard;
