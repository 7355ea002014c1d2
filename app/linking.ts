import type { LinkingOptions } from "@react-navigation/native";

import type { RootStackParams } from "@/src/hooks/useAppNavigation";

/** Paths of deep links and browser addresses. They avoid the backend's paths, which share the origin. */
export const LINKING: LinkingOptions<RootStackParams> = {
  prefixes: ["cuewren://"],
  config: {
    initialRouteName: "Home",
    screens: {
      Home: { screens: { Library: "", Stream: "stream", Practice: "learn" } },
      Player: "watch/:mediaId",
      Generate: "watch/:mediaId/generate",
      Translate: "watch/:mediaId/translate",
      Editor: "watch/:mediaId/edit/:trackId",
      Export: "watch/:mediaId/export",
      Sync: "watch/:mediaId/sync",
      Clip: {
        path: "watch/:mediaId/clip/:slot/:cueIndex",
        parse: { cueIndex: Number },
      },
      Cast: "watch/:mediaId/cast",
      Clips: "clips",
      Saved: "saved",
      Review: "saved/review",
      Settings: "settings",
      Dictionaries: "settings/dictionaries",
      Storage: "settings/storage",
      Privacy: "settings/privacy",
      Licences: "settings/licences",
      Paywall: "premium",
    },
  },
};
