import { mkdir } from 'node:fs/promises';
import { expect } from '@playwright/test';
import axe from 'axe-core';
import sharp from 'sharp';
import { enlargeText, findLayoutFaults, heightOutOfSight, restoreText } from './layoutFaults.js';
import { SIZES } from './pages.js';

const PICTURES = 'test-results/screens';
const TALLEST_PICTURE = 1300;
const GAP = 12;
const VIEWS = [
  { name: 'small', size: SIZES.small },
  { name: 'phone', size: SIZES.phone },
  { name: 'large text', size: SIZES.phone, largeText: true },
  { name: 'tablet', size: SIZES.tablet },
];

/** Fails on any serious or critical finding of axe-core. */
export async function checkAccess(page) {
  await page.evaluate(axe.source);
  // axe-core skips the contrast of a disabled control, as one that has just arrived is.
  await page.waitForFunction(() => !document.querySelector('[data-arriving]'));
  // react-native-web leaves a dialog that another one covers with no role; nobody can reach it.
  const { violations } = await page.evaluate(() =>
    window.axe.run({ exclude: '[aria-modal]:not([role])' }, { resultTypes: ['violations'] }),
  );
  const findings = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
  expect(findings).toEqual([]);
}

const drawn = (page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    for (let frames = 0; frames < 4; frames += 1) await new Promise(requestAnimationFrame);
    const ending = document
      .getAnimations()
      .filter(({ effect }) => effect.getComputedTiming().endTime < Infinity);
    await Promise.allSettled(ending.map(({ finished }) => finished));
  });

async function takePicture(page, size, isWhole = size === SIZES.phone) {
  if (isWhole) {
    const height = Math.min(size.height + (await page.evaluate(heightOutOfSight)), TALLEST_PICTURE);
    await page.setViewportSize({ ...size, height });
    await drawn(page);
  }
  return page.screenshot({ animations: 'disabled' });
}

async function saveSideBySide(pictures, name) {
  await mkdir(PICTURES, { recursive: true });
  const layers = [];
  const sheet = { width: 0, height: 0, channels: 3, background: 'grey' };
  for (const input of pictures) {
    const { width, height } = await sharp(input).metadata();
    layers.push({ input, left: sheet.width, top: 0 });
    sheet.width += width + GAP;
    sheet.height = Math.max(sheet.height, height);
  }
  await sharp({ create: sheet }).composite(layers).toFile(`${PICTURES}/${name}.png`);
}

/**
 * Checks a screen as it stands: with axe-core, then for broken text at each size.
 * With PICTURES set, it also saves the sizes side by side.
 */
export async function look(page, name) {
  await drawn(page);
  await checkAccess(page);
  const own = page.viewportSize();
  const pictures = [];
  for (const view of VIEWS) {
    await page.setViewportSize(view.size);
    await drawn(page);
    if (view.largeText) await page.evaluate(enlargeText).then(() => drawn(page));
    expect.soft(await page.evaluate(findLayoutFaults), `${name}, ${view.name}`).toEqual([]);
    if (process.env.PICTURES) pictures.push(await takePicture(page, view.size));
    await page.evaluate(restoreText);
  }
  await page.setViewportSize(own);
  if (pictures.length) await saveSideBySide(pictures, name);
}

/** The quick part of `look`, for a page that is open on the smallest phone: only its broken text. */
export async function lookAtWords(page, name) {
  await drawn(page);
  expect.soft(await page.evaluate(findLayoutFaults), name).toEqual([]);
  if (!process.env.PICTURES) return;
  await saveSideBySide([await takePicture(page, SIZES.small, true)], name);
  await page.setViewportSize(SIZES.small);
}
