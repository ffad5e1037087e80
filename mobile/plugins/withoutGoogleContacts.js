const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, ensureToolsAvailable, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;
const PICKER_DOWNLOAD = 'com.google.android.gms.metadata.ModuleDependencies';

// Android's WebView reports to Google, and the image picker asks Play Services for a module, unless told not to.
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = getMainApplicationOrThrow(ensureToolsAvailable(manifest.modResults));
    addMetaDataItemToMainApplication(application, 'android.webkit.WebView.MetricsOptOut', 'true');
    addMetaDataItemToMainApplication(
      application,
      'android.webkit.WebView.EnableSafeBrowsing',
      'false',
    );
    application.service = [
      ...(application.service ?? []).filter(
        (service) => service.$['android:name'] !== PICKER_DOWNLOAD,
      ),
      { $: { 'android:name': PICKER_DOWNLOAD, 'tools:node': 'remove' } },
    ];
    return manifest;
  });
