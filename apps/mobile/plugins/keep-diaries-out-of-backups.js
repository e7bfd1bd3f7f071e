// iOS backs up Documents/SQLite, where expo-sqlite keeps the diaries, unless native code marks the folder.
// No Expo module offers that, so these lines are added to the generated AppDelegate.
const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT = `    var diaries = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var outOfBackups = URLResourceValues()
    outOfBackups.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: diaries, withIntermediateDirectories: true)
    try? diaries.setResourceValues(outOfBackups)`;

module.exports = (config) =>
  withAppDelegate(config, (project) => {
    // Throws, and so stops the build, if Expo's template loses this line.
    project.modResults.contents = CodeGenerator.mergeContents({
      tag: 'keep-diaries-out-of-backups',
      src: project.modResults.contents,
      newSrc: SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return project;
  });
