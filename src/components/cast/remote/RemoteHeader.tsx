import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { stopCasting } from "@/src/actions/cast/stopCasting";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import { useAction } from "@/src/hooks/useAction";
import { useAppContext } from "@/src/hooks/useAppContext";
import type { CastSession } from "@/src/storage/castStore";
import type { PlaybackState } from "@/src/storage/playbackStore";
import { RADII, SPACING } from "@/src/theme/metrics";
import { TRANSLUCENT_CONTROL_COLOR } from "@/src/theme/playerColors";

import RemoteWarnings from "./RemoteWarnings";
import PlaybackTitleBar from "../../chapters/PlaybackTitleBar";
import SubtitleMenuSheet from "../../subtitle-menu/SubtitleMenuSheet";
import AppIcon from "../../ui/AppIcon";
import AppText from "../../ui/AppText";
import IconButton from "../../ui/IconButton";
import Touchable from "../../ui/Touchable";

const describePlayback = (
  state: PlaybackState,
  requiresForeground: boolean,
): string => {
  if (state.hasEnded) return "Finished";
  if (state.isBuffering) return "Loading…";
  if (!state.isPlaying) return "Paused";
  return requiresForeground ? "Playing · keep this app open" : "Playing";
};

type Props = { session: CastSession; title: string };

/** The top bar, and the TV's name and state. */
const RemoteHeader = ({ session, title }: Props): ReactNode => {
  const { requiresForeground } = useAppContext().services.backgroundExecution;
  const disconnect = useAction(stopCasting);
  const playbackText = usePlaybackState(session, (state) =>
    describePlayback(state, requiresForeground),
  );
  const isAutoplayBlocked = useStore(
    session.warnings,
    (state) => state.isAutoplayBlocked,
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <View>
      <PlaybackTitleBar
        session={session}
        mediaId={session.mediaId}
        title={title}
      >
        <IconButton
          icon="subtitles"
          label="Subtitles"
          onPress={() => setIsMenuOpen(true)}
        />
      </PlaybackTitleBar>
      <View style={styles.device}>
        <AppIcon name="cast-connected" />
        <View style={styles.fill}>
          <AppText variant="label" numberOfLines={1}>
            {session.connection.deviceName}
          </AppText>
          <AppText variant="secondary">
            {isAutoplayBlocked ? "Press OK on the TV's remote" : playbackText}
          </AppText>
        </View>
        <Touchable onPress={() => disconnect()} style={styles.disconnect}>
          <AppText variant="label" maxFontSizeMultiplier={1.3}>
            Disconnect
          </AppText>
        </Touchable>
      </View>
      <RemoteWarnings session={session} />
      {isMenuOpen && (
        <SubtitleMenuSheet
          mediaId={session.mediaId}
          limitations={session.limitations}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  device: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: TRANSLUCENT_CONTROL_COLOR,
  },
  disconnect: { justifyContent: "center" },
});

export default RemoteHeader;
