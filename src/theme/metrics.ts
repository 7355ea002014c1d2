export const SPACING = { xs: 4, sm: 8, md: 12, lg: 20, xl: 24, xxl: 40 };

export const RADII = { small: 8, card: 12, sheet: 18, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

/** Lists, forms and sheets are centred at this width on tablets and desktops. */
export const MAX_CONTENT_WIDTH = 720;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

export const CARD_SHADOW = "0 1px 3px rgba(0, 0, 0, 0.08)";
export const SHEET_SHADOW = "0 -2px 16px rgba(0, 0, 0, 0.4)";
export const TOAST_SHADOW = "0 4px 16px rgba(0, 0, 0, 0.25)";

/** The `contentContainerStyle` of a screen's list or scroll view. */
export const CONTENT_COLUMN = {
  width: "100%",
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: "center",
  padding: SPACING.lg,
} as const;
