/** `keys` holds lower-case `KeyboardEvent.key` values. */
export const SHORTCUTS = [
  { command: "togglePlayback", keys: [" ", "k"], description: "Play or pause" },
  { command: "previousLine", keys: ["a"], description: "Previous line" },
  { command: "repeatLine", keys: ["s"], description: "Repeat line" },
  { command: "nextLine", keys: ["d"], description: "Next line" },
  { command: "openLine", keys: ["e"], description: "Open the current line" },
  {
    command: "seekBackward",
    keys: ["arrowleft"],
    description: "Back 5 seconds",
  },
  {
    command: "seekForward",
    keys: ["arrowright"],
    description: "Forward 5 seconds",
  },
  { command: "increaseVolume", keys: ["arrowup"], description: "Volume up" },
  {
    command: "decreaseVolume",
    keys: ["arrowdown"],
    description: "Volume down",
  },
  { command: "decreaseSpeed", keys: ["-"], description: "Slower" },
  { command: "increaseSpeed", keys: ["+", "="], description: "Faster" },
  { command: "toggleAutoPause", keys: ["p"], description: "Auto pause" },
  { command: "toggleAutoRepeat", keys: ["r"], description: "Auto repeat" },
  { command: "toggleAutoSkip", keys: ["g"], description: "Auto skip" },
  { command: "toggleList", keys: ["l"], description: "Show or hide the list" },
  { command: "toggleFullScreen", keys: ["f"], description: "Full screen" },
  { command: "openSubtitleMenu", keys: ["c"], description: "Subtitles" },
  { command: "openShortcuts", keys: ["?"], description: "This list" },
] as const;

export type ShortcutCommand = (typeof SHORTCUTS)[number]["command"];

const KEY_LABELS: Record<string, string | undefined> = {
  " ": "Space",
  arrowleft: "←",
  arrowright: "→",
  arrowup: "↑",
  arrowdown: "↓",
};

export const getKeyLabel = (key: string): string =>
  KEY_LABELS[key] ?? key.toUpperCase();

export const findShortcutCommand = (
  pressedKey: string,
): ShortcutCommand | undefined =>
  SHORTCUTS.find(({ keys }) =>
    keys.some((key) => key === pressedKey.toLowerCase()),
  )?.command;
