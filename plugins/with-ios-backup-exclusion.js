const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

const EXCLUSION_SOURCE = `    var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentDirectory.setResourceValues(resourceValues)`;

function insertExclusion(config) {
  const { contents } = CodeGenerator.mergeContents({
    tag: "exclude-documents-from-backup",
    src: config.modResults.contents,
    newSrc: EXCLUSION_SOURCE,
    anchor: /let delegate = ReactNativeDelegate\(\)/,
    offset: 0,
    comment: "    //",
  });
  config.modResults.contents = contents;
  return config;
}

/**
 * AsyncStorage excludes its databases from iCloud backups, but the document directory, which holds
 * the photos, is included by default, and expo-file-system cannot change that.
 */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, insertExclusion);
};
