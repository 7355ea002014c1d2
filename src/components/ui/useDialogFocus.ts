import { type RefObject, useEffect, useState } from "react";
import { Platform, type View } from "react-native";

const getFocusedElement = (): HTMLElement | null =>
  Platform.OS === "web" ? (document.activeElement as HTMLElement | null) : null;

/** In a browser, moves keyboard focus into the dialog and returns it to the opener on unmount. */
export const useDialogFocus = (dialogRef: RefObject<View | null>): void => {
  const [opener] = useState(getFocusedElement);

  useEffect(() => {
    if (!opener) return;
    const dialog = dialogRef.current as HTMLElement | null;
    if (!dialog?.contains(getFocusedElement()))
      dialog?.focus({ preventScroll: true });
    return () => opener.focus({ preventScroll: true });
  }, [dialogRef, opener]);
};
