import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROME_PATH, or a Chromium on PATH. With neither, Playwright uses its own download. */
export const findChromium = () =>
  process.env.CHROME_PATH ??
  process.env.PATH.split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
    .find(existsSync);

// Every window would otherwise load its address bar's pop-ups, at a second of processor time.
const UNUSED_INTERFACE = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'WebUIOmniboxFullPopup'];
// Chromium reads only the last `--disable-features`, so ours repeats what Playwright's turns off.
const OFF_FOR_AUTOMATION = [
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
  'ThirdPartyStoragePartitioning',
];

/** `args` are added to ours, as for a fake camera. */
export const launchOptions = (args = []) => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    `--disable-features=${[...UNUSED_INTERFACE, ...OFF_FOR_AUTOMATION]}`,
    '--disable-sync',
    '--disable-quic',
    '--no-first-run',
    ...args,
  ],
});
