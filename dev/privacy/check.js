// `npm run check:privacy`: looks for tracking in what Turna ships. Build and export first.
import { readFileSync } from 'node:fs';
import { runProgram } from '@turna/server/core/program';
import { SetupError } from '@turna/server/core/errors';
import { execa } from 'execa';
import { globSync } from 'tinyglobby';
import {
  inAndroidManifest,
  inBundle,
  inIosConfiguration,
  inLockfile,
  inNativeFile,
} from './findings.js';

const BUNDLES = {
  'mobile/dist/web/**/*.{js,css,html}': 'npm run build',
  'panel/dist/**/*.{js,css,html}': 'npm run build',
  'mobile/dist/phones/**/ios/*.js': 'npm run build:phones -w mobile',
  'mobile/dist/phones/**/android/*.js': 'npm run build:phones -w mobile',
};
// Expo's own view of the app leaves out what each library adds.
const NATIVE_FILES =
  '{,mobile/}node_modules/{,expo/node_modules/}{*,@*/*}/{android/build.gradle*,android/src/main/AndroidManifest*.xml,{,ios/}*.podspec}';

const read = (path) => readFileSync(path, 'utf8');

function bundlePaths() {
  return Object.entries(BUNDLES).flatMap(([pattern, command]) => {
    const paths = globSync(pattern);
    if (paths.length === 0)
      throw new SetupError(`Nothing matches ${pattern}. Run "${command}" first.`);
    return paths;
  });
}

await runProgram(async () => {
  const { stdout } = await execa`npm run -s expo -w mobile -- config --type introspect --json`;
  const config = JSON.parse(stdout);
  const { android, ios } = config._internal.modResults;
  const places = [
    ['package-lock.json', inLockfile(JSON.parse(read('package-lock.json')))],
    ['The Android app', inAndroidManifest(android.manifest.manifest)],
    ['The iOS app', inIosConfiguration(ios)],
    ...bundlePaths().map((path) => [path, inBundle(read(path))]),
    ...globSync(NATIVE_FILES).map((path) => [
      path,
      inNativeFile(read(path), config.android.blockedPermissions),
    ]),
  ];

  const faults = places.flatMap(([place, findings]) =>
    findings.map((finding) => `${place} ${finding}`),
  );
  if (faults.length > 0)
    throw new SetupError([...faults, 'The rules are in dev/privacy/rules.js.'].join('\n'));
  console.log(`No tracking found in ${places.length} bundles, manifests and build files.`);
});
