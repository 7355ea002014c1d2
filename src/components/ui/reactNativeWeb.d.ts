import type { KeyboardEvent } from "react";

/** Props that react-native-web forwards to the DOM and that React Native's types lack. */
declare module "react-native" {
  interface ViewStyle {
    touchAction?: string;
  }

  interface ViewProps {
    inert?: boolean;
    onKeyDown?: (event: KeyboardEvent) => void;
    onKeyDownCapture?: (event: KeyboardEvent) => void;
  }
}
