const path = require("node:path");

/** Jest settings for code that runs without React Native. */
module.exports = {
  rootDir: path.join(__dirname, "../.."),
  testEnvironment: "node",
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: [
    "<rootDir>/(dist|public|artifacts|test/app/dist)/",
  ],
  transform: { "\\.(m?js|tsx?)$": "@swc/jest" },
  // Many dependencies are ES modules only, so all are transformed except the large CommonJS ones.
  transformIgnorePatterns: [
    "/node_modules/(@babel|@googleapis|@swc|esbuild|lodash|typescript)/",
  ],
  // Global lookups are slow in the Jest sandbox, which dominates numeric tests.
  sandboxInjectedGlobals: ["Math"],
  setupFiles: ["<rootDir>/test/support/seedPropertyTests.ts"],
};
