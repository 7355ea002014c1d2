const nodeProject = require("../support/jestNodeProject");

module.exports = {
  ...nodeProject,
  testMatch: ["<rootDir>/test/real/**/*.test.ts"],
  testTimeout: 300_000,
  watchman: false,
};
