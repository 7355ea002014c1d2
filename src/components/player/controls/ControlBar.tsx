import type { ReactNode } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

import { MEDIA_COLORS } from "@/src/theme/colors";

type Props = {
  edge: "top" | "bottom";
  /** The safe-area inset at `edge`. */
  safeInset: number;
  isDocked: boolean;
  /** An invisible bar keeps its size, so hiding it does not change the layout. */
  isVisible: boolean;
  onActivity: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
};

const ControlBar = ({
  edge,
  safeInset,
  isDocked,
  isVisible,
  onActivity,
  onLayout,
  children,
}: Props): ReactNode => (
  <View
    testID={`${edge}-controls`}
    aria-hidden={!isVisible}
    inert={!isVisible}
    onLayout={onLayout}
    onTouchStart={onActivity}
    onTouchMove={onActivity}
    onKeyDownCapture={onActivity}
    style={[
      edge === "top" ? { paddingTop: safeInset } : { paddingBottom: safeInset },
      !isDocked && [styles.overlay, { [edge]: 0 }],
      !isVisible && styles.invisible,
    ]}
  >
    {children}
  </View>
);

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    zIndex: 1,
    left: 0,
    right: 0,
    backgroundColor: MEDIA_COLORS.scrim,
  },
  invisible: { opacity: 0, pointerEvents: "none" },
});

export default ControlBar;
