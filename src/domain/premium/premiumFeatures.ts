/** The features that need a subscription, with their Paywall descriptions. */
export const PREMIUM_FEATURES = {
  translation: "Translate subtitles into 130+ languages",
  lineNavigation: "Jump to the next or previous line, and repeat a line",
  autoPause: "Auto pause at each line",
  autoSkip: "Auto skip silence and empty lines",
  autoRepeat: "Auto repeat with your own delay and count",
  textSelection: "Select line text to copy or translate",
  lineSharing: "Share line text and audio",
  editing: "Edit subtitle text and timing",
  export: "Export subtitles as SRT, VTT, TXT or PDF",
} as const;

export type PremiumFeature = keyof typeof PREMIUM_FEATURES;
