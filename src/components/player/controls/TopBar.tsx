import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { PlayerSheetName } from "@/src/hooks/player/usePlayerView";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { SPACING } from "@/src/theme/metrics";

import IconButton from "../../ui/IconButton";
import TitleBar from "../../ui/TitleBar";

type Props = {
  mediaId: string;
  title: string;
  onOpenSheet: (sheetName: PlayerSheetName) => void;
};

const TopBar = ({ mediaId, title, onOpenSheet }: Props): ReactNode => {
  const navigation = useAppNavigation();
  return (
    <TitleBar title={title} style={styles.bar}>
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
    </TitleBar>
  );
};

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.sm },
});

export default TopBar;
