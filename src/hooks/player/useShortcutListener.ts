import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import {
  findShortcutCommand,
  type ShortcutCommand,
} from "@/src/domain/player/shortcuts";

/** React Native delivers hardware key events only to text inputs. */
export const HAS_KEYBOARD_EVENTS = Platform.OS === "web";

const isSheetOpen = (): boolean =>
  document.querySelector("[role=dialog]")?.checkVisibility() ?? false;

const isKeyHandledBy = (element: Element, key: string): boolean => {
  if (key === " ") return element.matches("button, [role=switch]");
  return key.startsWith("Arrow") && element.matches("[role=slider]");
};

/** Runs `handlers` for shortcut keys, except while typing, under a sheet or on another screen. */
export const useShortcutListener = (
  handlers: Record<ShortcutCommand, () => unknown>,
  isEnabled: boolean,
): void => {
  const isListening = useIsFocused() && isEnabled && HAS_KEYBOARD_EVENTS;
  const runCommand = useEffectEvent((command: ShortcutCommand) =>
    handlers[command](),
  );

  useEffect(() => {
    if (!isListening) return;
    let clickedControl: Element | null = null;

    const handlePointerDown = (event: PointerEvent): void => {
      if (!isSheetOpen())
        clickedControl = (event.target as Element).closest("[tabindex]");
    };

    const handleKeyDown = (event: KeyboardEvent): void => {
      const target = event.target as Element;
      if (event.key === "Tab") clickedControl = null;
      if (event.ctrlKey || event.metaKey || event.altKey) return;
      if (target.matches("input, textarea") || isSheetOpen()) return;
      // A control keeps its own keys unless it has focus only because it was clicked.
      if (target !== clickedControl && isKeyHandledBy(target, event.key))
        return;

      const command = findShortcutCommand(event.key);
      if (!command) return;
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat || !command.startsWith("toggle")) runCommand(command);
    };

    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    document.addEventListener("pointerdown", handlePointerDown, options);
    document.addEventListener("keydown", handleKeyDown, options);
    return () => controller.abort();
  }, [isListening]);
};
