import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { useCastSession } from "@/src/hooks/cast/useCastSession";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useRecord } from "@/src/hooks/useRecords";
import { MEDIA_COLORS } from "@/src/theme/colors";
import { CONTENT_COLUMN, SPACING } from "@/src/theme/metrics";
import { ThemeProvider } from "@/src/theme/usePalette";

import PlayPauseButton from "../player/controls/PlayPauseButton";
import AppIcon from "../ui/AppIcon";
import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";

/** Leads from the home tabs back to the remote while an item is being cast. */
const CastBar = (): ReactNode => {
  const navigation = useAppNavigation();
  const session = useCastSession();
  const item = useRecord("mediaItems", session?.mediaId ?? null);
  if (!session || !item) return null;

  const { deviceName } = session.connection;
  return (
    <ThemeProvider value="dark">
      <SafeAreaView edges={["bottom", "left", "right"]} style={styles.bar}>
        <View style={styles.content}>
          <Touchable
            aria-label="Open remote"
            accessibilityHint={`${item.title} is on ${deviceName}`}
            onPress={() => navigation.navigate("Player", { mediaId: item.id })}
            style={styles.link}
          >
            <AppIcon name="cast-connected" />
            <View style={styles.fill}>
              <AppText variant="label" numberOfLines={1}>
                {item.title}
              </AppText>
              <AppText variant="secondary" numberOfLines={1}>
                On {deviceName} · Open remote
              </AppText>
            </View>
          </Touchable>
          <PlayPauseButton session={session} size={32} />
        </View>
      </SafeAreaView>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { backgroundColor: MEDIA_COLORS.audioBackdrop },
  content: {
    ...CONTENT_COLUMN,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACING.sm,
  },
  link: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
  },
});

export default CastBar;
