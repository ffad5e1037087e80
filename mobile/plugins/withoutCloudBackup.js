const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = '    let delegate = ReactNativeDelegate()';
const EXCLUSION = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var unbacked = URLResourceValues()
    unbacked.isExcludedFromBackup = true
    try? documents.setResourceValues(unbacked)

`;

// Large mails and unsent files lie in Documents, which iOS would copy to the user's own iCloud.
module.exports = (config) =>
  withAppDelegate(config, (delegate) => {
    const { contents } = delegate.modResults;
    if (!contents.includes(LAUNCH)) throw new Error("Expo's AppDelegate has changed its shape.");
    if (!contents.includes(EXCLUSION))
      delegate.modResults.contents = contents.replace(LAUNCH, EXCLUSION + LAUNCH);
    return delegate;
  });
