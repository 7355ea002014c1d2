import { type ReactNode, useState } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";

import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import type { CastSession } from "@/src/storage/castStore";
import { MEDIA_COLORS } from "@/src/theme/colors";
import { MAX_CONTENT_WIDTH, SPACING } from "@/src/theme/metrics";
import { ThemeProvider } from "@/src/theme/usePalette";

import NextEpisodeRow from "./NextEpisodeRow";
import RemoteHeader from "./RemoteHeader";
import RemoteTransport from "./RemoteTransport";
import TvLimitsButton from "./TvLimitsButton";
import SeekBar from "../../player/controls/SeekBar";
import StudySwitches from "../../player/controls/StudySwitches";
import RepeatSheet from "../../player/sheets/RepeatSheet";
import AppIcon from "../../ui/AppIcon";

const MIN_HEIGHT_FOR_ARTWORK = 600;

type Props = {
  session: CastSession;
  title: string;
  hasLines: boolean;
  isLandscape: boolean;
};

const RemotePanel = ({
  session,
  title,
  hasLines,
  isLandscape,
}: Props): ReactNode => {
  const { mediaId, limitations } = session;
  const hasEnded = usePlaybackState(session, (state) => state.hasEnded);
  const [isRepeatSheetOpen, setIsRepeatSheetOpen] = useState(false);
  const { height } = useWindowDimensions();
  // In portrait, the list's search results need the space above the keyboard.
  const isCollapsed =
    useKeyboardState((state) => state.isVisible) && !isLandscape;
  return (
    <ThemeProvider value="dark">
      <SafeAreaView
        edges={["top", "left", isLandscape ? "bottom" : "right"]}
        style={[styles.panel, isLandscape && styles.fill]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <RemoteHeader session={session} title={title} />
          {hasEnded && <NextEpisodeRow mediaId={mediaId} />}
          <View style={[styles.controls, isCollapsed && styles.hidden]}>
            {isLandscape && height >= MIN_HEIGHT_FOR_ARTWORK && (
              <View style={styles.artwork}>
                <AppIcon name="connected-tv" size={160} color="brand" />
              </View>
            )}
            <View style={styles.seekRow}>
              <SeekBar session={session} isCompact={false} />
            </View>
            <RemoteTransport session={session} hasLines={hasLines} />
            <StudySwitches
              mediaId={mediaId}
              disabled={!!limitations.autoModes}
              onOpenRepeatOptions={() => setIsRepeatSheetOpen(true)}
            />
            <TvLimitsButton session={session} />
          </View>
        </ScrollView>
      </SafeAreaView>
      {isRepeatSheetOpen && (
        <RepeatSheet
          mediaId={mediaId}
          onClose={() => setIsRepeatSheetOpen(false)}
        />
      )}
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { backgroundColor: MEDIA_COLORS.audioBackdrop },
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    paddingHorizontal: SPACING.sm,
  },
  controls: {
    flexGrow: 1,
    justifyContent: "center",
    paddingVertical: SPACING.sm,
  },
  hidden: { display: "none" },
  artwork: { alignItems: "center", marginBottom: SPACING.xxl },
  seekRow: { flexDirection: "row", paddingRight: SPACING.sm },
});

export default RemotePanel;
