import { type ReactNode, useEffect, useEffectEvent } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  KeyboardAvoidingView,
  useKeyboardState,
} from "react-native-keyboard-controller";

import type { SubtitleTrack } from "@/src/data/subtitleTrack";

import CueList from "./CueList";
import type { EditorPartProps } from "./editorPartProps";
import PreviewPane from "./PreviewPane";
import Button from "../ui/Button";
import StatusView from "../ui/StatusView";

const MIN_SIDE_BY_SIDE_WIDTH = 560;

type Props = EditorPartProps & { track: SubtitleTrack; hasVideo: boolean };

/** The preview is above the list in portrait, where it yields to the keyboard, and beside it in landscape. */
const EditorPanes = ({
  track,
  hasVideo,
  draft,
  playhead,
  onCommand,
}: Props): ReactNode => {
  const { width, height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isSideBySide = width > height && width >= MIN_SIDE_BY_SIDE_WIDTH;
  const selectedCue = draft.cues.at(draft.selectedIndex);

  const seekToSelectedCue = useEffectEvent(() => {
    const hasMediaFailed = playhead.store.getState().status === "error";
    if (selectedCue && !hasMediaFailed) playhead.seekTo(selectedCue.startMs);
  });
  useEffect(() => seekToSelectedCue(), [selectedCue?.key]);

  if (!selectedCue) {
    return (
      <StatusView
        icon="subtitles-off"
        title="No lines left"
        message="Add a line, or undo to bring one back."
      >
        <Button
          label="Add line"
          onPress={() => onCommand({ type: "add", playheadMs: null })}
        />
      </StatusView>
    );
  }
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      style={styles.fill}
    >
      <View style={[styles.fill, isSideBySide && styles.row]}>
        <PreviewPane
          playhead={playhead}
          startMs={selectedCue.startMs}
          endMs={selectedCue.endMs}
          hasVideo={hasVideo}
          isSideBySide={isSideBySide}
          isHidden={isKeyboardVisible && !isSideBySide}
        />
        <CueList
          track={track}
          draft={draft}
          playhead={playhead}
          onCommand={onCommand}
        />
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
});

export default EditorPanes;
