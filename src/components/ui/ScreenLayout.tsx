import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import AppText from "./AppText";
import IconButton from "./IconButton";

export const HEADER_HEIGHT = 56;

type Props = {
  title: string;
  /** Shows Close instead of Back. */
  isModal?: boolean;
  headerActions?: ReactNode;
  children: ReactNode;
};

/** The frame of a pushed screen: a header with Back, and content inside the safe area. */
const ScreenLayout = ({
  title,
  isModal,
  headerActions,
  children,
}: Props): ReactNode => {
  const palette = usePalette();
  const navigation = useAppNavigation();
  return (
    <View style={[styles.fill, { backgroundColor: palette.page }]}>
      <SafeAreaView
        edges={["top", "left", "right"]}
        style={[
          styles.header,
          { backgroundColor: palette.surface, borderColor: palette.divider },
        ]}
      >
        <View style={styles.headerRow}>
          <IconButton
            icon={isModal ? "close" : "arrow-back"}
            label={isModal ? "Close" : "Back"}
            onPress={() => navigation.goBack()}
          />
          <AppText
            role="heading"
            variant="title"
            numberOfLines={1}
            style={styles.fill}
          >
            {title}
          </AppText>
          {headerActions}
        </View>
      </SafeAreaView>
      <SafeAreaView edges={["bottom", "left", "right"]} style={styles.fill}>
        {children}
      </SafeAreaView>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { borderBottomWidth: StyleSheet.hairlineWidth },
  headerRow: {
    minHeight: HEADER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
});

export default ScreenLayout;
