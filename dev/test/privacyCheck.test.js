import { expect, test } from 'vitest';
import { DEMO_PASSWORD } from '../demo/companies.js';
import {
  inAndroidManifest,
  inBundle,
  inIosConfiguration,
  inLockfile,
  inNativeFile,
} from '../privacy/findings.js';

const CONTACTS = 'android.permission.READ_CONTACTS';

test('a tracking SDK is found in the lockfile, also nested or under another name', () => {
  const packages = {
    'node_modules/a/node_modules/@sentry/core': {},
    'node_modules/masum': { name: 'expo-notifications' },
    'node_modules/expo-updates-interface': {},
  };
  expect(inLockfile({ packages })).toEqual(['holds @sentry/core', 'holds expo-notifications']);
});

test('an unknown host and a test login are found in a bundle', () => {
  expect(
    inBundle(`a("https://react.dev/errors");fetch('https://olcum.example/e',"${DEMO_PASSWORD}")`),
  ).toEqual(['names the unlisted host olcum.example', `holds "${DEMO_PASSWORD}" from dev/`]);
});

test('an unlisted permission and a native SDK are found, in a library or in the app', () => {
  const library = `<uses-permission\n android:name="${CONTACTS}"/>\n implementation 'com.google.firebase:a:1'`;
  expect(inNativeFile(library, [])).toHaveLength(2);
  expect(inNativeFile(library, [CONTACTS])).toEqual([
    "links implementation 'com.google.firebase:a:1'",
  ]);

  const manifest = {
    'uses-permission': [{ $: { 'android:name': CONTACTS } }],
    application: [{ $: {}, 'meta-data': [] }],
  };
  expect(inAndroidManifest(manifest)).toEqual(
    expect.arrayContaining([`asks for ${CONTACTS}`, 'allows backups to Google']),
  );
  expect(inIosConfiguration({ infoPlist: { NSCameraUsageDescription: 'Allow access' } })).toEqual([
    'asks for NSCameraUsageDescription',
    'gives no Turkish reason for NSCameraUsageDescription',
  ]);
});
