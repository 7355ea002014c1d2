import debounce from "lodash/debounce";
import { useEffect, useState } from "react";
import { AccessibilityInfo, Platform } from "react-native";

const INACTIVITY_TIMEOUT_MS = 4000;

type ControlsVisibility = {
  areControlsVisible: boolean;
  /** Also restarts the inactivity timeout. */
  showControls(): void;
  hideControls(): void;
};

// react-native-web cannot detect a screen reader and always reports one.
const isScreenReaderEnabled = async (): Promise<boolean> =>
  Platform.OS !== "web" && AccessibilityInfo.isScreenReaderEnabled();

/** While `canHide` is true, hides the controls after inactivity, unless a screen reader is in use. */
export const useControlsVisibility = (canHide: boolean): ControlsVisibility => {
  const [isHidden, setIsHidden] = useState(false);
  const [scheduleHide] = useState(() =>
    debounce(
      async () => setIsHidden(!(await isScreenReaderEnabled())),
      INACTIVITY_TIMEOUT_MS,
    ),
  );

  useEffect(() => {
    if (!canHide) return;
    void scheduleHide();
    return () => {
      scheduleHide.cancel();
      setIsHidden(false);
    };
  }, [canHide, scheduleHide]);

  return {
    areControlsVisible: !canHide || !isHidden,
    showControls: () => {
      setIsHidden(false);
      if (canHide) void scheduleHide();
    },
    hideControls: () => setIsHidden(true),
  };
};
