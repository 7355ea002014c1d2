import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { PlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import type { PlayerSheetName } from "@/src/hooks/player/usePlayerView";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { SPACING } from "@/src/theme/metrics";

import PlaybackTitleBar from "../../chapters/PlaybackTitleBar";
import IconButton from "../../ui/IconButton";

type Props = {
  session: PlaybackSession;
  mediaId: string;
  title: string;
  onOpenSheet: (sheetName: PlayerSheetName) => void;
};

const TopBar = ({ session, mediaId, title, onOpenSheet }: Props): ReactNode => {
  const navigation = useAppNavigation();
  return (
    <PlaybackTitleBar
      session={session}
      mediaId={mediaId}
      title={title}
      style={styles.bar}
    >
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
    </PlaybackTitleBar>
  );
};

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.sm },
});

export default TopBar;
