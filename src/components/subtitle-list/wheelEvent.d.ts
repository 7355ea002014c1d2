import "react-native";

declare module "react-native" {
  interface ViewProps {
    /** Forwarded to the DOM by react-native-web. */
    onWheel?: () => void;
  }
}
