import type { ReactNode } from "react";
import { type PointerEvent, StyleSheet, View } from "react-native";

const SCROLL_KEYS = ["PageUp", "PageDown", "Home", "End", "Tab"];

/** A press on a scroll bar targets the scrolling element itself; a press on a row targets the row. */
const isScrollBarPress = (event: PointerEvent): boolean => {
  const target = event.target as unknown as Element;
  return (
    target.scrollHeight > target.clientHeight && target.childElementCount > 0
  );
};

type Props = { onManualScroll: () => void; children: ReactNode };

/**
 * Reports the input that scrolls a list in a browser, where `onScrollBeginDrag` never fires.
 * A browser cancels the pointer when a touch becomes a scroll.
 */
const ManualScrollDetector = ({
  onManualScroll,
  children,
}: Props): ReactNode => (
  <View
    onWheel={onManualScroll}
    onPointerCancel={onManualScroll}
    onPointerDown={(event) => isScrollBarPress(event) && onManualScroll()}
    onKeyDown={(event) =>
      SCROLL_KEYS.includes(event.nativeEvent.key) && onManualScroll()
    }
    style={styles.fill}
  >
    {children}
  </View>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default ManualScrollDetector;
