import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Platform } from "react-native";

type Props = { children: ReactNode };

/**
 * Wraps a FlashList on a screen that another can cover. In a browser a covered screen has
 * `display: none`, where FlashList measures every row as 0 high and so renders all of them.
 */
const UnmountWhenHidden = ({ children }: Props): ReactNode => {
  const isFocused = useIsFocused();
  return isFocused || Platform.OS !== "web" ? children : null;
};

export default UnmountWhenHidden;
