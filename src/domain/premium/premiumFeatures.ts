/** The features that need a subscription, with their Paywall descriptions. */
export const PREMIUM_FEATURES = {
  translation: "Translate into 130+ languages",
  lineNavigation: "Previous, repeat and next line",
  autoPause: "Auto pause at each line",
  autoSkip: "Auto skip silence and empty lines",
  autoRepeat: "Auto repeat at your own pace",
  textSelection: "Select line text to copy or translate",
  lineSharing: "Share line text and audio",
  editing: "Edit subtitle text and timing",
  export: "Export as SRT, VTT, TXT or PDF",
} as const;

export type PremiumFeature = keyof typeof PREMIUM_FEATURES;
