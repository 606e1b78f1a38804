// What phones' browsers do and a desktop's does not, acted out in Chromium.
import sharp from 'sharp';
import { button, buttonWith, expect, heading, press, tab, test } from './support/index.js';
import { attach, shownSize } from './support/messages.js';
import { openBoard } from './support/orders.js';

const back = (page) => page.evaluate(() => history.back());

test('Back closes a sheet and not its screen, and a closed sheet costs no Back', async ({
  startResort,
}) => {
  const page = await (await startResort()).open('anna', { path: '/home' });
  const sheet = page.getByRole('dialog');
  await tab(page, 'Order');

  await buttonWith(page, 'Add Chicken satay').click();
  await expect(sheet).toBeVisible();
  await back(page);
  await expect(sheet).toBeHidden();
  await expect(page).toHaveURL(/\/order$/);

  await buttonWith(page, 'Add Chicken satay').click();
  await press(sheet, 'Close');
  await buttonWith(page, 'Add Nasi goreng').click();
  await buttonWith(page, 'View cart').click();
  await expect(heading(page, 'Your cart')).toBeVisible();
  await back(page);
  await expect(page).toHaveURL(/\/order$/);
  await back(page);
  await expect(page).toHaveURL(/\/home$/);
});

test('Back closes a sheet on the first screen that a link opened', async ({ startResort }) => {
  const page = await (await startResort()).open('anna', { path: '/order' });
  await buttonWith(page, 'Add Chicken satay').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await back(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(buttonWith(page, 'Add Chicken satay')).toBeVisible();
});

test('the board rings past the mute switch, and stays awake from the first tap', async ({
  startResort,
}) => {
  const board = await openBoard(await startResort());
  await board.addInitScript(() => {
    navigator.audioSession = { type: 'auto' };
    window.locks = 0;
    navigator.wakeLock.request = async () => {
      if (!window.tapped) throw new DOMException('Permission was denied', 'NotAllowedError');
      window.locks += 1;
      return { released: false, release() {} };
    };
    addEventListener('pointerup', () => (window.tapped = true), true);
  });
  await board.reload();
  const live = board.getByText('Live', { exact: true });
  await expect(live).toBeVisible();
  expect(await board.evaluate(() => [navigator.audioSession.type, window.locks])).toEqual([
    'playback',
    0,
  ]);
  await live.dblclick();
  expect(await board.evaluate(() => window.locks)).toBe(1);
});

test('a 24-megapixel photo is sent without a canvas of its size', async ({ startResort }) => {
  const page = await (await startResort()).open('anna', { path: '/thread/front' });
  await page.evaluate(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function capped(...options) {
      return this.width * this.height > 4096 ** 2 ? null : getContext.apply(this, options);
    };
  });
  const create = { width: 5712, height: 4284, channels: 3, background: 'teal' };
  await attach(page, await sharp({ create }).jpeg().toBuffer());
  await button(page, 'Send').click();
  await expect.poll(() => shownSize(page)).toEqual([1600, 1200]);
});
