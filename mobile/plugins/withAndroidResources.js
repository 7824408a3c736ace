const { cp } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

async function copyResources(modConfig) {
  const { projectRoot } = modConfig.modRequest;
  const outputDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
  await cp(path.join(projectRoot, 'assets', 'android-res'), outputDirectory, { recursive: true });
  return modConfig;
}

/** From Android 12, `allowBackup="false"` no longer covers a device-to-device transfer. */
function setDataExtractionRules(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return modConfig;
}

/** Installs assets/android-res: the notification icon, and the rules that disable backups. */
module.exports = function withAndroidResources(config) {
  const configWithResources = withDangerousMod(config, ['android', copyResources]);
  return withAndroidManifest(configWithResources, setDataExtractionRules);
};
