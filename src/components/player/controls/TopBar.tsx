import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { PlayerSheetName } from "@/src/hooks/player/usePlayerView";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { SPACING } from "@/src/theme/metrics";

import AppText from "../../ui/AppText";
import IconButton from "../../ui/IconButton";

type Props = {
  mediaId: string;
  title: string;
  onOpenSheet: (sheetName: PlayerSheetName) => void;
};

const TopBar = ({ mediaId, title, onOpenSheet }: Props): ReactNode => {
  const navigation = useAppNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon="arrow-back"
        label="Back"
        onPress={() => navigation.goBack()}
      />
      <AppText
        role="heading"
        variant="title"
        numberOfLines={1}
        // An episode number is usually at the end of its title.
        ellipsizeMode="middle"
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton
        icon="cast"
        label="Cast"
        onPress={() => navigation.navigate("Cast", { mediaId })}
      />
      <IconButton
        icon="subtitles"
        label="Subtitles"
        onPress={() => onOpenSheet("subtitles")}
      />
      <IconButton
        icon="tune"
        label="Sound and picture"
        onPress={() => onOpenSheet("options")}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1, marginHorizontal: SPACING.xs },
});

export default TopBar;
