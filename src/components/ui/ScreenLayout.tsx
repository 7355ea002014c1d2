import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import TitleBar from "./TitleBar";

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
  return (
    <View style={[styles.fill, { backgroundColor: palette.page }]}>
      <SafeAreaView
        edges={["top", "left", "right"]}
        style={[
          styles.header,
          { backgroundColor: palette.surface, borderColor: palette.divider },
        ]}
      >
        <TitleBar title={title} isModal={isModal} style={styles.titleBar}>
          {headerActions}
        </TitleBar>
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
  titleBar: { minHeight: HEADER_HEIGHT, paddingHorizontal: SPACING.sm },
});

export default ScreenLayout;
