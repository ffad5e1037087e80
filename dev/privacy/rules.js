/** Makers of analytics, advertising, crash reporting and push, as package and Gradle names spell them. */
export const TRACKING_SDKS = new RegExp(
  `(?<![a-z])(${[
    'sentry|bugsnag|crashlytics|rollbar|raygun|instabug|datadog|newrelic|appcenter|logrocket',
    'firebase|analytics|amplitude|mixpanel|posthog|segment/|rudderstack|matomo|countly|hotjar|fullstory',
    'smartlook|uxcam|appsflyer|react-native-adjust|react-native-branch|appmetrica|fbsdk|scarf',
    'admob|mobile-ads|play-services-(ads|measurement)|installreferrer|tracking-transparency',
    'onesignal|braze|clevertap|airship|pushwoosh|code-push',
    'expo-(notifications|updates|insights|observe|app-metrics)(?!-interface)',
  ].join('|')})`,
  'i',
);

export const ANDROID_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
];

export const IOS_PERMISSIONS = [
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

export const ANDROID_SWITCHES = {
  'expo.modules.updates.ENABLED': 'false',
  'android.webkit.WebView.MetricsOptOut': 'true',
  'android.webkit.WebView.EnableSafeBrowsing': 'false',
};

/** Hosts that a bundle may name. Before adding one, read the code around it and see that it is never asked. */
export const MENTIONED_HOSTS = [
  // Names of formats.
  'json-schema.org www.w3.org',
  // Links in libraries' warnings and licences.
  'bit.ly dev.to docs.swmansion.com expo.dev github.com nativewind.dev naver.github.io react.dev',
  'reactnavigation.org redux-toolkit.js.org redux.js.org socket.io tailwindcss.com',
  'docs.expo.dev react-native-async-storage.github.io reactrouter.com',
  'arshaw.com fb.me momentjs.com npms.io',
  // netinfo's default probe, which deviceServices() switches off before anything listens.
  'clients3.google.com',
  // expo-asset uses it only inside Expo Go.
  'classic-assets.eascdn.net',
].flatMap((line) => line.split(' '));
