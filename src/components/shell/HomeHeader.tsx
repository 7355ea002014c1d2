import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, RADII, SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";
import { HEADER_HEIGHT } from "../ui/ScreenLayout";
import Touchable from "../ui/Touchable";

const HomeHeader = ({ state, navigation }: BottomTabBarProps): ReactNode => {
  const palette = usePalette();
  const isSingleRow = useWindowDimensions().width >= MAX_CONTENT_WIDTH;

  const tabList = (
    <View
      role="tablist"
      style={[styles.tabList, isSingleRow && styles.inlineTabList]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={[styles.tab, isSelected && { borderColor: palette.brand }]}
          >
            <AppText
              variant="label"
              color={isSelected ? "brand" : "textSecondary"}
              maxFontSizeMultiplier={1.6}
            >
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );

  return (
    <SafeAreaView
      edges={["top", "left", "right"]}
      style={[
        styles.header,
        { backgroundColor: palette.surface, borderColor: palette.divider },
      ]}
    >
      <View style={styles.titleRow}>
        <Image
          accessibilityLabel=""
          source={require("@/assets/icon.png")}
          style={styles.logo}
        />
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          Cuewren
        </AppText>
        {isSingleRow && tabList}
        <View style={[styles.actions, isSingleRow && styles.inlineActions]}>
          <IconButton
            icon="bookmark-border"
            label="Saved"
            onPress={() => navigation.navigate("Saved")}
          />
          <IconButton
            icon="settings"
            label="Settings"
            onPress={() => navigation.navigate("Settings")}
          />
        </View>
      </View>
      {!isSingleRow && tabList}
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  header: { borderBottomWidth: StyleSheet.hairlineWidth },
  titleRow: {
    minHeight: HEADER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  logo: { width: 32, height: 32, borderRadius: RADII.small },
  title: { flex: 1 },
  actions: { flexDirection: "row", justifyContent: "flex-end" },
  inlineActions: { flex: 1 },
  tabList: { flexDirection: "row" },
  inlineTabList: { width: 380, alignSelf: "stretch" },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderBottomWidth: 3,
    borderColor: "transparent",
  },
});

export default HomeHeader;
