import { SetupError } from '@turna/server/core/errors';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Chromium heeds one --disable-features, so ours repeats Playwright's. Several keep it from calling Google.
const OFF_IN_PLAYWRIGHT = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'TcpPortRandomizationWin',
  'ThirdPartyStoragePartitioning',
];
// For each window these load pages that nobody sees, at a second of processor time.
const UNSEEN = ['SpareRendererForSitePerProcess', 'WebUIOmniboxAimPopup', 'WebUIOmniboxPopup'];

const args = [
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  `--disable-features=${[...OFF_IN_PLAYWRIGHT, ...UNSEEN]}`,
];

/** Playwright's launch options for the installed browser. None is ever downloaded. */
export function chromiumOptions() {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : NAMES;
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath)
    throw new SetupError('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return { executablePath, args };
}
