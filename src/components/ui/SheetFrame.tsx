import { useFocusEffect } from "@react-navigation/native";
import { type ReactNode, useCallback, useRef } from "react";
import { BackHandler, Pressable, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, RADII, SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import AppText from "./AppText";
import IconButton from "./IconButton";
import { useDialogFocus } from "./useDialogFocus";
import { useSheetMotion } from "./useSheetMotion";

type Props = {
  title: string;
  onClose: () => void;
  isFullHeight: boolean;
  children: ReactNode;
};

/** The scrim, panel and header of a BottomSheet. */
const SheetFrame = ({
  title,
  onClose,
  isFullHeight,
  children,
}: Props): ReactNode => {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const dialogRef = useRef<View>(null);
  useDialogFocus(dialogRef);

  const { panelStyle, dragGesture } = useSheetMotion(onClose);

  useFocusEffect(
    useCallback(() => {
      if (process.env.EXPO_OS !== "android") return;
      const subscription = BackHandler.addEventListener(
        "hardwareBackPress",
        () => {
          onClose();
          return true;
        },
      );
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <View
      ref={dialogRef}
      role="dialog"
      aria-label={title}
      aria-modal
      tabIndex={-1}
      onAccessibilityEscape={onClose}
      onKeyDownCapture={(event) =>
        event.nativeEvent.key === "Escape" && onClose()
      }
      style={[
        styles.dialog,
        {
          backgroundColor: palette.scrim,
          paddingTop: insets.top + SPACING.lg,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={styles.column}
      >
        <Animated.View
          style={[
            styles.panel,
            isFullHeight && styles.fill,
            { backgroundColor: palette.surface, paddingBottom: insets.bottom },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View
                style={[styles.grip, { backgroundColor: palette.divider }]}
              />
              <View style={styles.header}>
                <AppText
                  role="heading"
                  variant="title"
                  numberOfLines={2}
                  style={styles.fill}
                >
                  {title}
                </AppText>
                <IconButton
                  icon="close"
                  label="Close"
                  color="textSecondary"
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: { flex: 1, outlineWidth: 0, outlineStyle: "solid" },
  column: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  panel: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  grip: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    paddingRight: 10,
    paddingVertical: SPACING.xs,
  },
});

export default SheetFrame;
