import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import { usePremiumGate } from "@/src/hooks/premium/usePremiumGate";
import type { CastSession } from "@/src/storage/castStore";

import PlayPauseButton from "./PlayPauseButton";
import SpeedButton from "../../player/controls/SpeedButton";
import IconButton from "../../ui/IconButton";

type Props = { session: CastSession; hasLines: boolean };

/** Fewer and larger buttons than the Player's, because the learner is looking at the TV. */
const RemoteTransport = ({ session, hasLines }: Props): ReactNode => {
  const { mediaId, limitations } = session;
  const isSeekable = usePlaybackState(session, (state) => state.isSeekable);
  const { isLocked, runIfUnlocked } = usePremiumGate("lineNavigation");
  const disabled = !hasLines || !isSeekable || !!limitations.lineSteps;
  const lineButtonProps = { size: 44, isLocked, disabled };

  return (
    <View style={styles.row}>
      <SpeedButton mediaId={mediaId} disabled={!!limitations.speed} />
      <IconButton
        icon="skip-previous"
        label="Previous line"
        onPress={() => runIfUnlocked(() => session.stepLine("previous"))}
        {...lineButtonProps}
      />
      <PlayPauseButton session={session} size={68} />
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
        size={34}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
  },
});

export default RemoteTransport;
