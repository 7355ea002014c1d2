import type { ReactNode } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

import { MEDIA_COLORS } from "@/src/theme/colors";
import { DISABLED_OPACITY } from "@/src/theme/metrics";

type Props = {
  edge: "top" | "bottom";
  /** The safe-area inset at `edge`. */
  safeInset: number;
  isDocked: boolean;
  /** A disabled bar is dimmed when docked and invisible when it is over the picture. */
  isEnabled: boolean;
  onActivity: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
};

const ControlBar = ({
  edge,
  safeInset,
  isDocked,
  isEnabled,
  onActivity,
  onLayout,
  children,
}: Props): ReactNode => (
  <View
    testID={`${edge}-controls`}
    aria-hidden={!isEnabled}
    inert={!isEnabled}
    onLayout={onLayout}
    onTouchStart={onActivity}
    onTouchMove={onActivity}
    onKeyDownCapture={onActivity}
    style={[
      edge === "top" ? { paddingTop: safeInset } : { paddingBottom: safeInset },
      !isDocked && [styles.overlay, { [edge]: 0 }],
      !isEnabled && (isDocked ? styles.dimmed : styles.invisible),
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
  dimmed: { opacity: DISABLED_OPACITY, pointerEvents: "none" },
  invisible: { opacity: 0, pointerEvents: "none" },
});

export default ControlBar;
