import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { CastSession } from "@/src/storage/castStore";

import LineStepButton from "../../player/controls/LineStepButton";
import PlayPauseButton from "../../player/controls/PlayPauseButton";
import SpeedButton from "../../player/controls/SpeedButton";

type Props = { session: CastSession; hasLines: boolean };

/** Fewer and larger buttons than the Player's, because the learner is looking at the TV. */
const RemoteTransport = ({ session, hasLines }: Props): ReactNode => {
  const { mediaId, limitations } = session;
  const lineButtonProps = { session, disabled: !hasLines };

  return (
    <View style={styles.row}>
      <SpeedButton mediaId={mediaId} disabled={!!limitations.speed} />
      <LineStepButton step="previous" size={44} {...lineButtonProps} />
      <PlayPauseButton session={session} size={68} />
      <LineStepButton step="next" size={44} {...lineButtonProps} />
      <LineStepButton step="repeat" size={34} {...lineButtonProps} />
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
