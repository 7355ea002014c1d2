import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import {
  cancelExport,
  EXPORT_TASK_KEY,
  exportSubtitles,
} from "@/src/actions/export/exportSubtitles";
import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import {
  canHoldTwoTracks,
  EXPORT_FORMATS,
  type ExportFormat,
} from "@/src/domain/export/exportFormats";
import { formatOffset } from "@/src/domain/tracks/describeTrack";
import { useAction } from "@/src/hooks/useAction";
import { useAppContext } from "@/src/hooks/useAppContext";
import { useTask } from "@/src/hooks/useTask";
import { CONTENT_COLUMN, SPACING } from "@/src/theme/metrics";

import FormatTile from "./FormatTile";
import TrackField from "../subtitles/TrackField";
import Banner from "../ui/Banner";
import ScrollContent from "../ui/ScrollContent";
import TaskProgress from "../ui/TaskProgress";
import TitledGroup from "../ui/TitledGroup";

type Props = {
  title: string;
  tracks: SubtitleTrack[];
  /** The tracks that the Player shows, which are the initial choice. */
  displayedTracks: SubtitleTrack[];
};

const ExportForm = ({ title, tracks, displayedTracks }: Props): ReactNode => {
  const context = useAppContext();
  const task = useTask(EXPORT_TASK_KEY);
  const runExport = useAction(exportSubtitles);
  const [trackId, setTrackId] = useState(displayedTracks.at(0)?.id);
  const [secondTrackId, setSecondTrackId] = useState(displayedTracks.at(1)?.id);
  const track = tracks.find(({ id }) => id === trackId) ?? tracks[0];
  const otherTracks = tracks.filter(({ id }) => id !== track.id);
  const secondTrack = otherTracks.find(({ id }) => id === secondTrackId);

  // A share sheet must not open over another screen.
  useEffect(() => () => cancelExport(context), [context]);

  const selectTrack = (selectedId: string): void => {
    if (selectedId === secondTrackId) setSecondTrackId(track.id);
    setTrackId(selectedId);
  };

  const renderTile = (format: ExportFormat): ReactNode => (
    <FormatTile
      key={format}
      format={format}
      hasBothTracks={secondTrack !== undefined && canHoldTwoTracks(format)}
      disabled={task !== undefined}
      onPress={() => runExport({ title, format, track, secondTrack })}
    />
  );

  return (
    <>
      <ScrollContent>
        <View style={styles.fields}>
          <View style={styles.field}>
            <TrackField
              title="Track"
              tracks={tracks}
              selectedTrack={track}
              onSelect={selectTrack}
            />
          </View>
          {otherTracks.length > 0 && (
            <View style={styles.field}>
              <TrackField
                title="Second track, for TXT and PDF"
                tracks={otherTracks}
                selectedTrack={secondTrack}
                onSelect={setSecondTrackId}
                onClear={() => setSecondTrackId(undefined)}
              />
            </View>
          )}
        </View>
        <TitledGroup title="Share as">
          <View style={styles.tiles}>{EXPORT_FORMATS.map(renderTile)}</View>
        </TitledGroup>
        {track.offsetMs !== 0 && (
          <Banner
            severity="info"
            message={`Exported times include the ${formatOffset(track.offsetMs)} offset.`}
          />
        )}
      </ScrollContent>
      {task && (
        <View style={CONTENT_COLUMN}>
          <TaskProgress task={task} />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  fields: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.md,
    rowGap: SPACING.lg,
  },
  field: { flexBasis: 280, flexGrow: 1, flexShrink: 1 },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
});

export default ExportForm;
