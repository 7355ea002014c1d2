import type { LaunchOptions } from "@playwright/test";
import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

const DISABLED_FEATURES = [
  // WebRTC then offers this machine's own address instead of announcing a name by multicast.
  "WebRtcHideLocalIpsWithMdns",
  // Chromium reads only the last --disable-features, so Playwright's list is repeated here.
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "SuppressFullscreenFromUnfocusedView",
  "ThirdPartyStoragePartitioning",
];

const findChromium = (): string => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!executablePath)
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(", ")} is on PATH; set CHROMIUM_PATH`,
    );
  return executablePath;
};

export const getChromiumLaunchOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  args: [
    "--autoplay-policy=no-user-gesture-required",
    "--disable-quic",
    "--disable-gpu",
    `--disable-features=${DISABLED_FEATURES.join(",")}`,
  ],
});
