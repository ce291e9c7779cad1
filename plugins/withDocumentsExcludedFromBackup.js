const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    let delegate = ReactNativeDelegate()\n';
const EXCLUSION_CODE = `    var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? documentDirectory.setResourceValues(backupValues)

`;

/** iOS backs up the document directory, which holds residents' photos and statements, and Expo has no setting for it. */
module.exports = function withDocumentsExcludedFromBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(ANCHOR)) throw new Error(`AppDelegate.swift does not contain the line "${ANCHOR.trim()}"`);
    if (!contents.includes(EXCLUSION_CODE))
      modConfig.modResults.contents = contents.replace(ANCHOR, EXCLUSION_CODE + ANCHOR);
    return modConfig;
  });
};
