// Takes the manual's pictures from a fresh demo. Run `npm run build` first.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { languagesFor } from '@concierge/rules/languages';

import { launchOptions } from '../e2e/support/chromium.js';
import { SIZES } from '../e2e/support/pages.js';
import { root } from './steps.js';

const ROLES = [
  { name: 'kitchen', username: 'kitchen', path: '/staff/board' },
  { name: 'front-desk', username: 'front', path: '/staff/desk' },
  { name: 'housekeeping', username: 'housekeeping', path: '/staff/rooms' },
  { name: 'spa', username: 'spa', path: '/staff/calendar' },
  { name: 'manager', username: 'admin', path: '/staff/report' },
];
const GUEST_PATHS = ['/home', '/order', '/experiences', '/bookings'];
const SCALE = 1.5;

async function readWelcome(demo) {
  let printed = '';
  for await (const text of demo.stdout.iterator({ destroyOnReturn: false })) {
    printed += text;
    if (printed.includes('Ctrl-C')) return (label) => printed.match(`${label} +(\\S+)`)[1];
  }
  throw new Error('The demo did not start.');
}

/** Signs in with `answers`, field by field, and gives a picture of each path. */
async function photograph(browser, { appUrl, signInPath, answers, paths, ...device }) {
  const page = await browser.newPage({ ...device, deviceScaleFactor: SCALE });
  await page.goto(appUrl + signInPath);
  for (const [index, answer] of answers.entries())
    await page.locator('input').nth(index).fill(answer);
  await page.keyboard.press('Enter');
  await page.waitForURL((url) => !url.pathname.includes('sign-in'));

  const pictures = [];
  for (const path of paths) {
    await page.goto(appUrl + path, { waitUntil: 'networkidle' });
    // A first touch lets the page make sound, which clears staff's warning.
    await page.mouse.click(1, 1);
    await page.waitForTimeout(1500);
    pictures.push(await page.screenshot());
  }
  await page.close();
  return pictures;
}

async function save(image, name) {
  const file = join(root, 'docs/images', `${name}.webp`);
  await mkdir(dirname(file), { recursive: true });
  await image.webp({ quality: 75 }).toFile(file);
}

const data = await mkdtemp(join(tmpdir(), 'manual-'));
const demo = spawn('node', ['server/cli/concierge.js', 'demo', '--data', data, '--port', '0'], {
  cwd: root,
  stdio: ['ignore', 'pipe', 'inherit'],
});
const stopped = once(demo, 'exit');
const browser = await chromium.launch(launchOptions());
try {
  const printed = await readWelcome(demo);
  const appUrl = printed('is open at').replace(/\/$/, '');

  const screens = await photograph(browser, {
    appUrl,
    signInPath: '/sign-in',
    answers: [printed('Reservation code'), printed('Last name')],
    paths: GUEST_PATHS,
    viewport: SIZES.phone,
    locale: 'en',
  });
  await save(sharp(screens, { join: { across: 4, shim: 24, background: 'white' } }), 'guest');

  for (const { code } of languagesFor('staff')) {
    for (const { name, username, path } of ROLES) {
      const [screen] = await photograph(browser, {
        appUrl,
        signInPath: '/staff-sign-in',
        answers: [username, printed('Password')],
        paths: [path],
        viewport: SIZES.tablet,
        locale: code,
      });
      await save(sharp(screen), `${code}/${name}`);
    }
  }
} finally {
  await browser.close();
  demo.kill();
  await stopped;
  await rm(data, { recursive: true });
}
