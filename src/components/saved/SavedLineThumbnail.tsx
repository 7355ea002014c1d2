import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { SavedLine } from "@/src/data/savedLine";
import { RADII } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import AppIcon from "../ui/AppIcon";
import StoredImage from "../ui/StoredImage";
import Touchable from "../ui/Touchable";

type Props = {
  line: SavedLine;
  playingUri: string | null;
  onToggleAudio: (uri: string) => void;
};

/** The line's frame, which is also its play button when it has audio. */
const SavedLineThumbnail = ({
  line: { text, audioUri, frameUri },
  playingUri,
  onToggleAudio,
}: Props): ReactNode => {
  const palette = usePalette();
  const isPlaying = audioUri === playingUri;
  return (
    <View
      style={[
        styles.thumbnail,
        styles.centered,
        { backgroundColor: palette.brandMuted },
      ]}
    >
      {frameUri && (
        <StoredImage uri={frameUri} style={StyleSheet.absoluteFill} />
      )}
      {!frameUri && !audioUri && <AppIcon name="notes" color="brand" />}
      {audioUri && (
        <Touchable
          aria-label={`${isPlaying ? "Stop" : "Play"} ${text}`}
          onPress={() => onToggleAudio(audioUri)}
          style={[StyleSheet.absoluteFill, styles.centered]}
        >
          <View
            style={[
              styles.badge,
              styles.centered,
              { backgroundColor: palette.surface },
            ]}
          >
            <AppIcon name={isPlaying ? "stop" : "play-arrow"} color="brand" />
          </View>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  thumbnail: {
    width: 72,
    height: 72,
    borderRadius: RADII.small,
    overflow: "hidden",
  },
  centered: { alignItems: "center", justifyContent: "center" },
  badge: { width: 36, height: 36, borderRadius: RADII.pill },
});

export default SavedLineThumbnail;
