import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { getPlayerLayout } from "@/src/domain/player/playerLayout";
import { usePlaybackSession } from "@/src/hooks/playback/usePlaybackSession";
import { usePlaybackState } from "@/src/hooks/playback/usePlaybackState";
import { useLineSelection } from "@/src/hooks/player/useLineSelection";
import type { PlayerViewState } from "@/src/hooks/player/usePlayerView";
import { useSelectedTracks } from "@/src/hooks/useSelectedTracks";

import LineSheet from "../line-sheet/LineSheet";
import ListPane from "./list/ListPane";
import PlaybackErrorView from "./PlaybackErrorView";
import PlayerPane from "./PlayerPane";
import PlayerSheets from "./sheets/PlayerSheets";

type Props = {
  mediaId: string;
  title: string;
  /** For a stream this is inferred from the URL, so a picture may still appear when it is false. */
  isVideoExpected: boolean;
  view: PlayerViewState;
};

const PlayerView = ({
  mediaId,
  title,
  isVideoExpected,
  view,
}: Props): ReactNode => {
  const session = usePlaybackSession(mediaId);
  const errorKind = usePlaybackState(session, (state) => state.errorKind);
  const aspectRatio = usePlaybackState(session, (state) => state.aspectRatio);
  const hasVideo = isVideoExpected || aspectRatio !== null;
  const tracks = useSelectedTracks(mediaId);
  const { selection, openLine } = useLineSelection(session, mediaId, tracks);
  const windowSize = useWindowDimensions();
  const isFocused = useIsFocused();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  if (errorKind) {
    return (
      <PlaybackErrorView
        mediaId={mediaId}
        title={title}
        errorKind={errorKind}
        onRetry={session.retryLoad}
      />
    );
  }

  const { isListOpen, isFullScreen, sheetName } = view;
  const layout = getPlayerLayout({
    windowSize,
    hasVideo,
    aspectRatio,
    isListOpen,
    isFullScreen,
  });
  const isSearching = isKeyboardVisible && !sheetName && !selection;
  const partProps = {
    session,
    mediaId,
    hasVideo,
    tracks,
    view,
    onOpenLine: openLine,
  };

  return (
    <View
      style={[
        styles.fill,
        layout.isLandscape && styles.row,
        view.isLocked && styles.locked,
      ]}
    >
      {isFocused && (
        <StatusBar style="light" hidden={!layout.areControlsDocked} />
      )}
      <PlayerPane
        {...partProps}
        title={title}
        layout={layout}
        isCollapsed={isSearching && !layout.isLandscape}
      />
      {isListOpen && <ListPane {...partProps} layout={layout} />}
      <PlayerSheets {...partProps} />
      {selection && <LineSheet {...selection} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  // A browser treats an unhandled horizontal swipe as Back.
  locked: { touchAction: "none" },
});

export default PlayerView;
