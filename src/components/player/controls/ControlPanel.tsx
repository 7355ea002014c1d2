import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/src/theme/metrics";

import IconButton from "../../ui/IconButton";
import type { PlayerPartProps } from "../playerPartProps";
import SeekBar from "./SeekBar";
import SleepTimerButton from "./SleepTimerButton";
import StudyModesButton from "./StudyModesButton";
import StudySwitches from "./StudySwitches";
import TransportControls from "./TransportControls";

type Props = PlayerPartProps & {
  isCompact: boolean;
  areStudyModesCollapsed: boolean;
};

/** The transport controls and the study switches share a row where the width allows. */
const ControlPanel = ({
  session,
  mediaId,
  hasVideo,
  tracks,
  view,
  isCompact,
  areStudyModesCollapsed,
}: Props): ReactNode => (
  <View style={[styles.panel, !isCompact && styles.spacious]}>
    <View style={styles.seekRow}>
      <SeekBar session={session} isCompact={isCompact} />
      <SleepTimerButton
        sleepTimer={session.sleepTimer}
        isVisibleWhenOff={!hasVideo}
        onPress={() => view.setSheetName("sleepTimer")}
      />
      <IconButton
        icon={view.isFullScreen ? "fullscreen-exit" : "fullscreen"}
        label={view.isFullScreen ? "Exit full screen" : "Full screen"}
        size={28}
        onPress={view.toggleFullScreen}
      />
    </View>
    <View style={styles.groups}>
      <View style={styles.group}>
        <TransportControls
          session={session}
          mediaId={mediaId}
          hasLines={tracks.a !== null}
          isListOpen={view.isListOpen}
          onToggleList={view.toggleList}
          onLock={() => view.setIsLocked(true)}
        />
      </View>
      {areStudyModesCollapsed ? (
        <StudyModesButton
          mediaId={mediaId}
          onPress={() => view.setSheetName("studyModes")}
        />
      ) : (
        <View style={styles.group}>
          <StudySwitches
            mediaId={mediaId}
            onOpenRepeatOptions={() => view.setSheetName("repeat")}
          />
        </View>
      )}
    </View>
  </View>
);

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACING.sm },
  spacious: { paddingBottom: SPACING.sm },
  seekRow: { flexDirection: "row", alignItems: "flex-start" },
  groups: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-around",
    columnGap: SPACING.md,
  },
  group: { flexGrow: 1, flexShrink: 1, flexBasis: 350, maxWidth: 440 },
});

export default ControlPanel;
