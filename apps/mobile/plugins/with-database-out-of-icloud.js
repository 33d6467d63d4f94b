const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;
const EXCLUDE_FROM_BACKUP = `    // Scans and photos stay on this device.
    if let documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var databases = documents.appendingPathComponent("SQLite", isDirectory: true)
      try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? databases.setResourceValues(values)
    }

`;

/**
 * expo-sqlite keeps its files in Documents, which iOS backs up to iCloud, and it has no option against that.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(EXCLUDE_FROM_BACKUP)) return mod;
    if (!LAUNCH.test(contents)) throw new Error('AppDelegate.swift has no didFinishLaunchingWithOptions to extend.');
    mod.modResults.contents = contents.replace(LAUNCH, (opening) => opening + EXCLUDE_FROM_BACKUP);
    return mod;
  });
