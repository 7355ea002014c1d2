import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { PlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import { useMediaTracks } from "@/src/hooks/subtitles/useMediaTracks";
import { SPACING } from "@/src/theme/metrics";

import LineStepButton from "./LineStepButton";
import PlayPauseButton from "./PlayPauseButton";
import SeekStepButton from "./SeekStepButton";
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
  const { tracksBySlot } = useMediaTracks(mediaId);
  const lineButtonProps = { session, disabled: !hasLines };

  const renderStepButton = (step: "previous" | "next"): ReactNode =>
    tracksBySlot.a ? (
      <LineStepButton step={step} size={32} {...lineButtonProps} />
    ) : (
      <SeekStepButton session={session} step={step} size={32} />
    );

  return (
    <View style={styles.row}>
      <IconButton icon="screen-lock-portrait" label="Lock" onPress={onLock} />
      <SpeedButton mediaId={mediaId} />
      {renderStepButton("previous")}
      <PlayPauseButton session={session} size={48} />
      {renderStepButton("next")}
      <LineStepButton step="repeat" size={28} {...lineButtonProps} />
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
