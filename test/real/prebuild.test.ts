import { AndroidConfig, XML } from "expo/config-plugins";
import once from "lodash/once";
import { execFile } from "node:child_process";
import { cpSync, readdirSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

import { createTemporaryDirectory } from "@/test/support/temporaryDirectory";

const REPOSITORY_ROOT = path.join(__dirname, "../..");
/** Prebuild writes into its project, so it runs in a copy of these entries. */
const PROJECT_ENTRIES = [
  "app.config.ts",
  "assets",
  "index.ts",
  "modules",
  "package.json",
  "plugins",
];

const projectDirectory = createTemporaryDirectory();

const getProjectPath = (relativePath) =>
  path.join(projectDirectory, relativePath);

/** Removes the whitespace between tags. */
const readXmlText = (relativePath) =>
  readFileSync(getProjectPath(relativePath), "utf8").replace(/>\s+</g, "><");

const runTool = async (name, args) => {
  const { stdout } = await promisify(execFile)(
    getProjectPath(`node_modules/.bin/${name}`),
    args,
    {
      cwd: projectDirectory,
      env: {
        ...process.env,
        CI: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_OFFLINE: "1",
        EXPO_PUBLIC_BACKEND_URL: "",
        NODE_ENV: undefined,
      },
    },
  );
  return stdout;
};

const runAutolinking = async (command, platform) =>
  JSON.parse(
    await runTool("expo-modules-autolinking", [
      command,
      "--platform",
      platform,
      "--json",
    ]),
  );

const readManifest = async (moduleDirectory) => {
  const { manifest } = await XML.readXMLAsync({
    path: path.join(moduleDirectory, "src/main/AndroidManifest.xml"),
    fallback: "<manifest><application/></manifest>",
  });
  return manifest;
};

const readAppManifest = () => readManifest(getProjectPath("android/app"));

/** Reads the manifests of the app and its linked packages. Maven artifacts are not read. */
const readLinkedManifests = once(async () => {
  const { modules } = await runAutolinking("resolve", "android");
  const { dependencies } = await runAutolinking(
    "react-native-config",
    "android",
  );
  const libraries = [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  return Promise.all([
    readAppManifest(),
    ...libraries.map(({ sourceDir }) => readManifest(sourceDir)),
  ]);
});

/** Applies the manifest merger's rules. */
const listMergedPermissions = async () => {
  const manifests = await readLinkedManifests();
  const elements = manifests.flatMap(
    (manifest) => manifest["uses-permission"] ?? [],
  );
  const names = new Set(elements.map(({ $ }) => $["android:name"]));
  for (const { $ } of elements)
    if ($["tools:node"] === "remove") names.delete($["android:name"]);
  return [...names].sort();
};

beforeAll(async () => {
  for (const entry of PROJECT_ENTRIES)
    cpSync(path.join(REPOSITORY_ROOT, entry), getProjectPath(entry), {
      recursive: true,
    });
  symlinkSync(
    path.join(REPOSITORY_ROOT, "node_modules"),
    getProjectPath("node_modules"),
  );
  await runTool("expo", ["prebuild", "--no-install"]);
});

describe("Android", () => {
  test("requests only the expected permissions", async () => {
    expect(await listMergedPermissions()).toEqual([
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.CHANGE_NETWORK_STATE",
      "android.permission.CHANGE_WIFI_MULTICAST_STATE",
      "android.permission.FOREGROUND_SERVICE",
      "android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE",
      "android.permission.FOREGROUND_SERVICE_DATA_SYNC",
      "android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK",
      "android.permission.FOREGROUND_SERVICE_MEDIA_PROCESSING",
      "android.permission.INTERNET",
      "android.permission.MODIFY_AUDIO_SETTINGS",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.WAKE_LOCK",
      "com.android.vending.BILLING",
    ]);
  });

  test("declares only the expected services", async () => {
    const services = (await readLinkedManifests()).flatMap(
      ({ application }) => application?.[0].service ?? [],
    );
    expect(
      services.map(({ $ }) => [
        $["android:foregroundServiceType"],
        $["android:exported"],
      ]),
    ).toEqual([
      ["mediaPlayback", "false"],
      ["connectedDevice|dataSync|mediaProcessing", "false"],
      // WebRTC's screen sharing service. The app lacks its permission and never starts it.
      ["mediaProjection", undefined],
    ]);
  });

  test.each([
    ["android:usesCleartextTraffic", "true"],
    ["android:fullBackupContent", "@xml/backup_rules"],
    ["android:dataExtractionRules", "@xml/data_extraction_rules"],
  ])("sets %s to %s", async (attribute, expected) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow({
      manifest: await readAppManifest(),
    });
    expect(application.$[attribute]).toBe(expected);
  });

  test.each(["backup_rules", "data_extraction_rules"])(
    "%s excludes speech models",
    (fileName) => {
      expect(
        readXmlText(`android/app/src/main/res/xml/${fileName}.xml`),
      ).toContain('<exclude domain="file" path="models"/>');
    },
  );

  test("builds only the architectures that FFmpegKit has", () => {
    expect(
      readFileSync(getProjectPath("android/gradle.properties"), "utf8"),
    ).toMatch(/^reactNativeArchitectures=arm64-v8a,armeabi-v7a$/m);
  });

  test("compiles playback-support against the Media3 version of expo-video", () => {
    const readGradleFile = (directory) =>
      readFileSync(getProjectPath(`${directory}/android/build.gradle`), "utf8");
    const [, expectedVersion] = /androidxMedia3Version = "(.+)"/.exec(
      readGradleFile("node_modules/expo-video"),
    );
    expect(readGradleFile("modules/playback-support")).toContain(
      `media3-exoplayer:${expectedVersion}'`,
    );
  });

  test("does not mirror the layout for a right-to-left system language", () => {
    expect(readXmlText("android/app/src/main/res/values/strings.xml")).toMatch(
      /"ExpoLocalization_supportsRTL"[^>]*>false</,
    );
  });
});

describe("iOS", () => {
  test.each([
    "Camera",
    "LocalNetwork",
    "Microphone",
    "PhotoLibrary",
    "PhotoLibraryAdd",
  ])("has a purpose string for %s", (apiName) => {
    expect(readXmlText("ios/Cuewren/Info.plist")).toContain(
      `<key>NS${apiName}UsageDescription</key><string>Cuewren `,
    );
  });

  test("has audio as its only background mode", () => {
    expect(readXmlText("ios/Cuewren/Info.plist")).toContain(
      "<key>UIBackgroundModes</key><array><string>audio</string></array>",
    );
  });

  test("has multicast as its only entitlement", () => {
    expect(readXmlText("ios/Cuewren/Cuewren.entitlements")).toContain(
      "<dict><key>com.apple.developer.networking.multicast</key><true/></dict>",
    );
  });

  test("declares in its privacy manifest that it does not track", () => {
    expect(readXmlText("ios/Cuewren/PrivacyInfo.xcprivacy")).toContain(
      "<key>NSPrivacyTracking</key><false/>",
    );
  });
});

test.each([
  ["android", "android"],
  ["apple", "ios"],
])("every local module for %s is linked", async (platform, sourceDirectory) => {
  const localModuleNames = readdirSync(getProjectPath("modules")).filter(
    (name) =>
      readdirSync(getProjectPath(`modules/${name}`)).includes(sourceDirectory),
  );
  const { modules } = await runAutolinking("resolve", platform);
  expect(modules.map(({ packageName }) => packageName)).toEqual(
    expect.arrayContaining(localModuleNames),
  );
});

test("a release is not bundled without a backend URL", async () => {
  const bundling = runTool("expo", [
    "export:embed",
    ...["--platform", "android", "--dev", "false"],
    ...["--bundle-output", getProjectPath("index.android.bundle")],
  ]);
  await expect(bundling).rejects.toThrow(
    "EXPO_PUBLIC_BACKEND_URL must be an https URL",
  );
});
