import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROME_PATH, or a Chromium on PATH. With neither, Playwright uses its own download. */
export const findChromium = () =>
  process.env.CHROME_PATH ??
  process.env.PATH.split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
    .find(existsSync);

/** `args` are added to ours, as for a fake camera. */
export const launchOptions = (args = []) => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--no-first-run',
    ...args,
  ],
});
