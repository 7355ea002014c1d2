import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { PlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import { usePremiumGate } from "@/src/hooks/premium/usePremiumGate";
import { SPACING } from "@/src/theme/metrics";

import SpeedButton from "./SpeedButton";
import IconButton from "../../ui/IconButton";

type Props = {
  session: PlaybackSession;
  mediaId: string;
  hasLines: boolean;
  isListOpen: boolean;
  onToggleList: () => void;
  onLock: () => void;
};

const TransportControls = ({
  session,
  mediaId,
  hasLines,
  isListOpen,
  onToggleList,
  onLock,
}: Props): ReactNode => {
  const isPlaying = usePlaybackState(session, (state) => state.isPlaying);
  const isSeekable = usePlaybackState(session, (state) => state.isSeekable);
  const { isLocked, runIfUnlocked } = usePremiumGate("lineNavigation");
  const lineButtonProps = {
    size: 32,
    isLocked,
    disabled: !hasLines || !isSeekable,
  };

  return (
    <View style={styles.row}>
      <IconButton icon="screen-lock-portrait" label="Lock" onPress={onLock} />
      <SpeedButton mediaId={mediaId} />
      <IconButton
        icon="skip-previous"
        label="Previous line"
        onPress={() => runIfUnlocked(() => session.stepLine("previous"))}
        {...lineButtonProps}
      />
      <IconButton
        icon={isPlaying ? "pause" : "play-arrow"}
        label={isPlaying ? "Pause" : "Play"}
        size={48}
        onPress={session.togglePlayback}
      />
      <IconButton
        icon="skip-next"
        label="Next line"
        onPress={() => runIfUnlocked(() => session.stepLine("next"))}
        {...lineButtonProps}
      />
      <IconButton
        icon="replay"
        label="Repeat line"
        onPress={() => runIfUnlocked(() => session.stepLine("repeat"))}
        {...lineButtonProps}
        size={28}
      />
      <IconButton
        icon="format-list-bulleted"
        label={isListOpen ? "Hide list" : "Show list"}
        color={isListOpen ? "brand" : "textPrimary"}
        onPress={onToggleList}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    // Seven buttons need the extra width on a 320-point screen.
    marginHorizontal: -SPACING.xs,
  },
});

export default TransportControls;
