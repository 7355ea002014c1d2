import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { Size } from "@/src/domain/subtitle-layout/subtitleMetrics";

/** Returns a view's size, which is zero until it is measured, and the view's `onLayout` handler. */
export const useLayoutSize = (): [Size, (event: LayoutChangeEvent) => void] => {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void =>
    setSize({
      width: nativeEvent.layout.width,
      height: nativeEvent.layout.height,
    });
  return [size, handleLayout];
};
