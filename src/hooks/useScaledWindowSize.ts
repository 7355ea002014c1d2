import { useWindowDimensions } from "react-native";

const MIN_ROW_LAYOUT_WIDTH = 300;

/** The window's size divided by the font scale, so that one breakpoint covers small screens and large text. */
export const useScaledWindowSize = (): { width: number; height: number } => {
  const { width, height, fontScale } = useWindowDimensions();
  return { width: width / fontScale, height: height / fontScale };
};

/** True when text is too large to share a row with a picture or a button. */
export const useIsStackedLayout = (): boolean =>
  useScaledWindowSize().width < MIN_ROW_LAYOUT_WIDTH;
