import { type ReactNode, useRef } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  MAX_CONTENT_WIDTH,
  RADII,
  SHEET_SHADOW,
  SPACING,
} from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import SheetHeader from "./SheetHeader";
import { useAndroidBackHandler } from "./useAndroidBackHandler";
import { useDialogFocus } from "./useDialogFocus";
import { useSheetMotion } from "./useSheetMotion";

type Props = {
  title: string;
  onClose: () => void;
  isFullHeight: boolean;
  isLiveAdjustment: boolean;
  children: ReactNode;
};

/** The scrim, panel and header of a BottomSheet. */
const SheetFrame = ({
  title,
  onClose,
  isFullHeight,
  isLiveAdjustment,
  children,
}: Props): ReactNode => {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const dialogRef = useRef<View>(null);
  useDialogFocus(dialogRef);

  const { panelStyle, dragGesture } = useSheetMotion(onClose);
  useAndroidBackHandler(onClose);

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
          backgroundColor: isLiveAdjustment ? undefined : palette.scrim,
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
            isLiveAdjustment && width > height && styles.sidePanel,
            {
              backgroundColor: palette.surface,
              borderColor: palette.divider,
              paddingBottom: insets.bottom,
            },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <SheetHeader title={title} onClose={onClose} />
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
    borderTopWidth: 1,
    boxShadow: SHEET_SHADOW,
  },
  sidePanel: {
    alignSelf: "flex-end",
    width: "36%",
    minWidth: 320,
    maxWidth: 420,
  },
});

export default SheetFrame;
