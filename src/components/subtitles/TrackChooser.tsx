import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import { describeTrack } from "@/src/domain/tracks/describeTrack";
import { SPACING } from "@/src/theme/metrics";

import IconButton from "../ui/IconButton";
import RadioRow from "../ui/RadioRow";

type Props = {
  /** The group's accessible name. */
  label: string;
  tracks: readonly SubtitleTrack[];
  selectedTrackId: string | null;
  onSelect: (trackId: string | null) => void;
  /** Adds an options button to each track. */
  onOpenOptions?: (track: SubtitleTrack) => void;
};

/** Chooses one of `tracks`, or none. */
const TrackChooser = ({
  label,
  tracks,
  selectedTrackId,
  onSelect,
  onOpenOptions,
}: Props): ReactNode => (
  <View role="radiogroup" aria-label={label}>
    {tracks.map((track) => {
      const { title, detail } = describeTrack(track);
      return (
        <View key={track.id} style={styles.row}>
          <View style={onOpenOptions && styles.besideOptions}>
            <RadioRow
              title={title}
              detail={detail}
              isSelected={track.id === selectedTrackId}
              onPress={() => onSelect(track.id)}
            />
          </View>
          {onOpenOptions && (
            <View style={styles.options}>
              <IconButton
                icon="more-vert"
                label={`Options for ${title}`}
                color="textSecondary"
                onPress={() => onOpenOptions(track)}
              />
            </View>
          )}
        </View>
      );
    })}
    <View style={onOpenOptions && styles.besideOptions}>
      <RadioRow
        title="Off"
        isSelected={selectedTrackId === null}
        onPress={() => onSelect(null)}
      />
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { justifyContent: "center" },
  besideOptions: { marginRight: SPACING.xxl + SPACING.md },
  options: { position: "absolute", right: SPACING.sm },
});

export default TrackChooser;
