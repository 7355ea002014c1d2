const { getConfig } = require("expo/config");
const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const REPOSITORY_ROOT = path.join(__dirname, "..");

/** The root app config, less the asset paths and plugins that resolve only from the root. */
exports.createAppConfig = () => {
  const { name, slug, version, scheme, userInterfaceStyle, experiments } =
    getConfig(REPOSITORY_ROOT, { skipPlugins: true }).exp;
  return { name, slug, version, scheme, userInterfaceStyle, experiments };
};

exports.createMetroConfig = (projectRoot) => ({
  ...getDefaultConfig(projectRoot),
  watchFolders: [REPOSITORY_ROOT],
});
