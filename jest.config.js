const nodeProject = require("./test/support/jestNodeProject");

const UNTRANSPILED_PACKAGE_PREFIXES = [
  "@exodus",
  "@expo/vector-icons",
  "@noble",
  "@react-native",
  "@react-navigation",
  "@shopify",
  "dom",
  "entities",
  "expo",
  "fourier-transform",
  "htmlparser2",
  "iso-639-2",
  "mime/",
  "p-",
  "pretty-bytes",
  "quick-lru",
  "react-error-boundary",
  "react-native",
  "standard-navigation",
  "uuid",
  "whisper.rn",
];

/** Components and phone adapters, resolved as Metro resolves them for `platform`. */
const createNativeProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["**/*.phone.test.ts?(x)"],
  moduleNameMapper: nodeProject.moduleNameMapper,
  modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join("|")})`,
    "/(babel-[^/]+|codegen|plugin)/",
  ],
  setupFilesAfterEnv: ["<rootDir>/test/support/setUpNativeMocks.ts"],
});

module.exports = {
  testTimeout: 60_000,
  watchman: false,
  projects: [
    {
      ...nodeProject,
      displayName: "node",
      testMatch: ["**/*.test.ts"],
      testPathIgnorePatterns: [
        "/node_modules/",
        "/test/real/",
        "\\.phone\\.test\\.",
      ],
    },
    createNativeProject("ios"),
    createNativeProject("android"),
  ],
};
