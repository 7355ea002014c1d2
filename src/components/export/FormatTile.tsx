import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ExportFormat } from "@/src/domain/export/exportFormats";
import { SPACING } from "@/src/theme/metrics";

import AppIcon, { type GlyphName } from "../ui/AppIcon";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Touchable from "../ui/Touchable";

const TILES: Record<ExportFormat, { icon: GlyphName; purpose: string }> = {
  srt: { icon: "subtitles", purpose: "Subtitles for most players and TVs" },
  vtt: { icon: "language", purpose: "Subtitles for web players" },
  txt: { icon: "notes", purpose: "A plain transcript" },
  pdf: { icon: "print", purpose: "A study sheet" },
};

type Props = {
  format: ExportFormat;
  hasBothTracks: boolean;
  disabled: boolean;
  onPress: () => void;
};

const FormatTile = ({
  format,
  hasBothTracks,
  disabled,
  onPress,
}: Props): ReactNode => {
  const { icon, purpose } = TILES[format];
  const name = format.toUpperCase();
  const detail = hasBothTracks ? `${purpose} with both tracks` : purpose;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={name}
        accessibilityHint={detail}
        disabled={disabled}
        onPress={onPress}
        style={styles.tile}
      >
        <View style={styles.header}>
          <AppText variant="heading">{name}</AppText>
          <AppIcon name={icon} color="brand" />
        </View>
        <AppText variant="secondary" color="textSecondary">
          {detail}
        </AppText>
      </Touchable>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexBasis: "40%", flexGrow: 1 },
  tile: { flexGrow: 1, gap: SPACING.xs, padding: SPACING.lg },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});

export default FormatTile;
