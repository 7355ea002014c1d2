const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require("expo/config-plugins");
const path = require("node:path");

/** Android 11 and earlier read backup_rules.xml; later versions read data_extraction_rules.xml. */
const buildRuleFiles = (excludedDirectories) => {
  const exclude = excludedDirectories.map((directory) => ({
    $: { domain: "file", path: directory },
  }));
  return {
    "backup_rules.xml": { "full-backup-content": { exclude } },
    "data_extraction_rules.xml": {
      "data-extraction-rules": { "cloud-backup": [{ exclude }] },
    },
  };
};

const withRuleFiles = (config, excludedDirectories) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const xmlDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        "app/src/main/res/xml",
      );
      const ruleFiles = buildRuleFiles(excludedDirectories);
      for (const [fileName, xml] of Object.entries(ruleFiles))
        await XML.writeXMLAsync({
          path: path.join(xmlDirectory, fileName),
          xml,
        });
      return modConfig;
    },
  ]);

const withRuleReferences = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    application.$["android:fullBackupContent"] = "@xml/backup_rules";
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });

/** Keeps `excludedDirectories`, which are relative to the app's files directory, out of cloud backups. */
module.exports = (config, { excludedDirectories }) =>
  withRuleReferences(withRuleFiles(config, excludedDirectories));
