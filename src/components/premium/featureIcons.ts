import type { PremiumFeature } from "@/src/domain/premium/premiumFeatures";

import type { GlyphName } from "../ui/AppIcon";

export const FEATURE_ICONS: Record<PremiumFeature, GlyphName> = {
  translation: "translate",
  lineNavigation: "skip-next",
  autoPause: "pause-circle-outline",
  autoSkip: "fast-forward",
  autoRepeat: "repeat",
  textSelection: "content-copy",
  lineSharing: "share",
  editing: "edit",
  export: "file-download",
};
