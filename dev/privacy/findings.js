import { DEMO_PASSWORD, demoCompanies } from '../demo/companies.js';
import {
  ANDROID_PERMISSIONS,
  ANDROID_SWITCHES,
  IOS_PERMISSIONS,
  MENTIONED_HOSTS,
  TRACKING_SDKS,
} from './rules.js';

// Metro keeps the names of exports, so a module from dev/preview shows by its own.
const FROM_DEV = [
  DEMO_PASSWORD,
  ...demoCompanies.map(({ domain }) => domain),
  'createLocalPushChannel',
  'DeskLink',
];
const HOSTS = /(?<=\b(?:https?|wss?):\/\/)(?:[a-z\d-]+\.)+[a-z\d-]+/gi;
const TURKISH_LETTER = /[çğıöşü]/;

const unlisted = (permissions, allowed) =>
  permissions.filter((name) => !allowed.includes(name)).map((name) => `asks for ${name}`);

export const inLockfile = ({ packages }) =>
  Object.entries(packages)
    .map(([path, { name }]) => name ?? path.split('node_modules/').at(-1))
    .filter((name) => TRACKING_SDKS.test(name))
    .map((name) => `holds ${name}`);

export const inBundle = (text) => [
  ...[...new Set(text.match(HOSTS))]
    .filter((host) => !MENTIONED_HOSTS.includes(host))
    .map((host) => `names the unlisted host ${host}`),
  ...FROM_DEV.filter((sign) => text.includes(sign)).map((sign) => `holds "${sign}" from dev/`),
];

/** A library's AndroidManifest.xml, build.gradle or podspec. `blocked` are the permissions that the app removes. */
export function inNativeFile(text, blocked) {
  const permissions = text.match(/(?<=<uses-permission[^>]*android:name=")[^"]+/g) ?? [];
  const dependencies =
    text.match(/^\s*(implementation|api|runtimeOnly|\w+\.dependency)\b.*/gm) ?? [];
  return [
    ...unlisted(permissions, [...ANDROID_PERMISSIONS, ...blocked]),
    ...dependencies
      .filter((line) => TRACKING_SDKS.test(line))
      .map((line) => `links ${line.trim()}`),
  ];
}

export function inAndroidManifest({ 'uses-permission': permissions, application: [application] }) {
  const asked = permissions.filter(({ $ }) => $['tools:node'] !== 'remove');
  const valueOf = (name) =>
    application['meta-data'].find(({ $ }) => $['android:name'] === name)?.$['android:value'];
  return [
    ...unlisted(
      asked.map(({ $ }) => $['android:name']),
      ANDROID_PERMISSIONS,
    ),
    ...Object.entries(ANDROID_SWITCHES).map(
      ([name, value]) => valueOf(name) !== value && `must set ${name} to ${value}`,
    ),
    application.$['android:allowBackup'] !== 'false' && 'allows backups to Google',
  ].filter(Boolean);
}

export function inIosConfiguration({ infoPlist, entitlements = {} }) {
  const asked = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  return [
    ...unlisted([...asked, ...Object.keys(entitlements)], IOS_PERMISSIONS),
    ...asked.map(
      (key) => !TURKISH_LETTER.test(infoPlist[key]) && `gives no Turkish reason for ${key}`,
    ),
    infoPlist.NSAppTransportSecurity?.NSAllowsArbitraryLoads && 'allows plain HTTP',
  ].filter(Boolean);
}
