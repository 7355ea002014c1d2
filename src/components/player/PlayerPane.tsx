import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { PlayerLayout } from "@/src/domain/player/playerLayout";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import { useControlsVisibility } from "@/src/hooks/player/useControlsVisibility";
import { useStudyMode } from "@/src/hooks/player/useStudyMode";
import { useLayoutSize } from "@/src/hooks/useLayoutSize";
import { MEDIA_COLORS } from "@/src/theme/colors";
import { ThemeProvider } from "@/src/theme/usePalette";

import ControlBar from "./controls/ControlBar";
import ControlPanel from "./controls/ControlPanel";
import TopBar from "./controls/TopBar";
import UnlockButton from "./controls/UnlockButton";
import Picture from "./picture/Picture";
import type { PlayerPartProps } from "./playerPartProps";

type Props = PlayerPartProps & {
  title: string;
  layout: PlayerLayout;
  /** Leaves only the top bar, so that search results fit above the on-screen keyboard. */
  isCollapsed: boolean;
};

/** The picture with the top bar and the controls. */
const PlayerPane = ({
  title,
  layout,
  isCollapsed,
  ...partProps
}: Props): ReactNode => {
  const { session, mediaId, hasVideo, view } = partProps;
  const { areControlsDocked, pictureHeight, listWidth } = layout;
  const safeArea = useSafeAreaInsets();
  const [topBarSize, handleTopBarLayout] = useLayoutSize();
  const [panelSize, handlePanelLayout] = useLayoutSize();
  const isPlaying = usePlaybackState(session, (state) => state.isPlaying);
  const autoPause = useStudyMode(mediaId, "autoPause");

  // With auto pause, controls that reappeared at each stop would move the line as it is being read.
  const canHideControls =
    isPlaying && !areControlsDocked && !autoPause.isEnabled && !view.isLocked;
  const { areControlsVisible, showControls, hideControls } =
    useControlsVisibility(canHideControls);
  const areBarsVisible = areControlsVisible && !view.isLocked;
  const coveredInsets = areBarsVisible
    ? { top: topBarSize.height, bottom: panelSize.height }
    : safeArea;
  const barProps = {
    isDocked: areControlsDocked,
    isVisible: areBarsVisible,
    onActivity: showControls,
  };

  const handlePictureTap = (): void => {
    if (!canHideControls) session.togglePlayback();
    else if (areControlsVisible) hideControls();
    else showControls();
  };

  return (
    <ThemeProvider value="dark">
      <View
        onPointerMove={(event) =>
          event.nativeEvent.pointerType === "mouse" && showControls()
        }
        style={[
          pictureHeight === null && styles.fill,
          {
            backgroundColor: hasVideo
              ? MEDIA_COLORS.videoBackdrop
              : MEDIA_COLORS.audioBackdrop,
            paddingLeft: safeArea.left,
            paddingRight: listWidth > 0 ? 0 : safeArea.right,
          },
        ]}
      >
        <View style={styles.content}>
          <ControlBar
            edge="top"
            safeInset={safeArea.top}
            onLayout={handleTopBarLayout}
            {...barProps}
          >
            <TopBar
              session={session}
              mediaId={mediaId}
              title={title}
              onOpenSheet={view.setSheetName}
            />
          </ControlBar>
          <View
            style={[
              pictureHeight === null ? styles.fill : { height: pictureHeight },
              isCollapsed && styles.hidden,
            ]}
          >
            <Picture
              {...partProps}
              insets={areControlsDocked ? undefined : coveredInsets}
              areControlsHidden={!areControlsVisible}
              onTap={handlePictureTap}
            />
          </View>
          {!isCollapsed && (
            <ControlBar
              edge="bottom"
              safeInset={pictureHeight === null ? safeArea.bottom : 0}
              onLayout={handlePanelLayout}
              {...barProps}
            >
              <ControlPanel
                {...partProps}
                isCompact={!areControlsDocked}
                areStudyModesCollapsed={layout.areStudyModesCollapsed}
              />
            </ControlBar>
          )}
          {view.isLocked && (
            <UnlockButton
              dockedPanelHeight={areControlsDocked ? panelSize.height : null}
              onPress={() => view.setIsLocked(false)}
            />
          )}
        </View>
      </View>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  hidden: { display: "none" },
});

export default PlayerPane;
