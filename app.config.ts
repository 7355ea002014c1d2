import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APPLICATION_ID = "app.cuewren";

const config: ExpoConfig = {
  name: "Cuewren",
  slug: "cuewren",
  description: "Turns any film or podcast into a language lesson.",
  version,
  scheme: "cuewren",
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // DLNA discovery sends multicast. Apple grants this entitlement on request.
    entitlements: { "com.apple.developer.networking.multicast": true },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        "Cuewren finds your TV and sends videos straight to it.",
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoadsForMedia: true,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    // WebRTC monitors the network while casting, and DLNA discovery uses multicast.
    permissions: [
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.CHANGE_NETWORK_STATE",
      "android.permission.CHANGE_WIFI_MULTICAST_STATE",
    ],
    adaptiveIcon: {
      backgroundColor: "#A8431C",
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
    },
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./assets/adaptive-icon.png",
        imageWidth: 280,
        backgroundColor: "#A8431C",
      },
    ],
    ["expo-video", { supportsBackgroundPlayback: true }],
    [
      "expo-audio",
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    // Streams and TVs on the local network use plain http.
    ["expo-build-properties", { android: { usesCleartextTraffic: true } }],
    "expo-iap",
  ],
  experiments: { reactCompiler: true },
};

export default config;
