import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APPLICATION_ID = "app.cuewren";

// Gradle and Xcode run `expo export:embed` to bundle a release. A phone has no origin to default to.
const isNativeRelease =
  process.argv.includes("export:embed") &&
  process.env.NODE_ENV === "production";
const backendUrl = process.env.EXPO_PUBLIC_BACKEND_URL ?? "";
if (isNativeRelease && !/^https:\/\/.*[^/]$/.test(backendUrl))
  throw new Error(
    `EXPO_PUBLIC_BACKEND_URL must be an https URL without a trailing slash, received "${backendUrl}"`,
  );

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
      // The share sheet's Save Video action runs in the app's process.
      NSPhotoLibraryAddUsageDescription:
        "Cuewren saves a clip to your photo library when you choose Save Video.",
      // App Store Connect requires a purpose string for each linked API, even an unused one. WebRTC and
      // FFmpeg link the camera and microphone; expo-image and expo-file-system link the photo library.
      NSCameraUsageDescription:
        "Cuewren doesn't use the camera. The component that casts to your TV supports one.",
      NSMicrophoneUsageDescription:
        "Cuewren doesn't use the microphone. The component that casts to your TV supports one.",
      NSPhotoLibraryUsageDescription:
        "Cuewren only adds the clips that you save. It doesn't read your photo library.",
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoadsForMedia: true,
        NSAllowsLocalNetworking: true,
      },
    },
    // FFmpeg and whisper.cpp ship no privacy manifest.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryFileTimestamp",
          // Metadata of files in the app's container.
          NSPrivacyAccessedAPITypeReasons: ["C617.1"],
        },
        {
          NSPrivacyAccessedAPIType:
            "NSPrivacyAccessedAPICategorySystemBootTime",
          // Elapsed time between events in the app.
          NSPrivacyAccessedAPITypeReasons: ["35F9.1"],
        },
      ],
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
    // Added by Expo's template and libraries. The document picker and the window's brightness need none.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.WRITE_SETTINGS",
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
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    [
      "expo-build-properties",
      {
        android: {
          // FFmpegKit is built for Arm only.
          buildArchs: ["arm64-v8a", "armeabi-v7a"],
          // Streams and TVs on the local network use plain http.
          usesCleartextTraffic: true,
        },
      },
    ],
    "expo-iap",
    // The interface is in English. Android would mirror it on a phone set to Arabic or Hebrew.
    ["expo-localization", { supportsRTL: false }],
    // Android backs up nothing once an app's files exceed 25 MB.
    [
      "./plugins/withAndroidBackupRules",
      { excludedDirectories: ["converted", "media", "models", "temporary"] },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
