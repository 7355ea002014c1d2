import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { CLIP_TASK_KEY } from "@/src/actions/clips/createClip";
import { type ClipSource, useClipDraft } from "@/src/hooks/clips/useClipDraft";
import { useTask } from "@/src/hooks/useTask";

import ClipEdgeRow from "./ClipEdgeRow";
import ClipPreview from "./ClipPreview";
import ClipTrackSwitches from "./ClipTrackSwitches";
import RenderBar from "./RenderBar";
import Card from "../ui/Card";
import ScrollContent from "../ui/ScrollContent";

const MAXIMUM_PREVIEW_HEIGHT_FRACTION = 0.32;
const MAXIMUM_SIDE_PANEL_WIDTH = 480;

type Props = { source: ClipSource };

/** The preview is above the controls in portrait and beside them in landscape. */
const ClipForm = ({ source }: Props): ReactNode => {
  const window = useWindowDimensions();
  const draft = useClipDraft(source);
  const isRendering = useTask(CLIP_TASK_KEY) !== undefined;
  const isLandscape = window.width > window.height;
  const { frameSize } = draft.plan;
  const previewHeight = Math.min(
    (window.width * frameSize.height) / frameSize.width,
    window.height * MAXIMUM_PREVIEW_HEIGHT_FRACTION,
  );
  const rowProps = { source, draft, disabled: isRendering };

  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      <View style={isLandscape ? styles.fill : { height: previewHeight }}>
        <ClipPreview
          mediaId={source.mediaId}
          plan={draft.plan}
          posterMs={draft.posterMs}
        />
      </View>
      <View style={isLandscape ? styles.sidePanel : styles.fill}>
        <ScrollContent>
          <Card>
            <ClipEdgeRow edge="start" {...rowProps} />
            <ClipEdgeRow edge="end" {...rowProps} />
          </Card>
          <ClipTrackSwitches {...rowProps} />
        </ScrollContent>
        <RenderBar source={source} draft={draft} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  sidePanel: { flex: 1, maxWidth: MAXIMUM_SIDE_PANEL_WIDTH },
});

export default ClipForm;
