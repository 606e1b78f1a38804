import { MINUTE } from '@concierge/rules/resortTime';

import {
  advanceTo,
  fetchCharges,
  line,
  placeOrder,
  toSpot,
} from '../server/test/support/orders.js';
import { ids } from '../server/test/support/sampleResort.js';
import { button, buttonWith, expect, look, shown, test } from './support/index.js';
import { fillCart, kitchenCard, openBoard, placeCart } from './support/orders.js';

test('twelve new two-line tickets fit a tablet, with their allergies', async ({
  startResort,
}, testInfo) => {
  const resort = await startResort();
  const anna = await resort.as('anna');
  for (let count = 0; count < 12; count += 1)
    await placeOrder(
      anna,
      [line('nasiGoreng', 2), line('nasiGoreng')],
      count % 2 ? toSpot('sunBed14') : {},
    );
  const board = await openBoard(resort, 'kitchen', { viewport: { width: 1180, height: 820 } });

  const cards = board.getByRole('region').getByRole('group');
  await expect(cards).toHaveCount(12);
  if (process.env.PICTURES) await board.screenshot({ path: testInfo.outputPath('twelve.png') });
  for (const card of await cards.all()) {
    await expect(card).toBeInViewport({ ratio: 1 });
    await expect(card).toContainText('Mia: peanut allergy');
  }
  await expect(board.getByText('To make: 36 Nasi goreng')).toBeVisible();
  await look(board, 'board-rush');
});

test('a long column is drawn as it is scrolled, down to a ticket that arrives at its foot', async ({
  startResort,
}) => {
  const resort = await startResort();
  const ren = await resort.as('ren');
  const order = () => placeOrder(ren, [line('nasiGoreng')]);
  for (let count = 0; count < 12; count += 1) await order();
  const board = await openBoard(resort, 'kitchen', { size: 'phone' });
  const cards = board.getByRole('region').getByRole('group');
  await expect(cards.first()).toBeVisible();
  expect(await cards.count()).toBeLessThan(12);

  for (let index = 0; index < 12; index += 1) await cards.nth(index).scrollIntoViewIfNeeded();
  await order();
  await expect(cards).toHaveCount(13);
});

test('a ticket names the other outlets and who took it out, and ends in Done today', async ({
  startResort,
}) => {
  const resort = await startResort();
  const [ren, cook] = await Promise.all(['ren', 'kitchen'].map(resort.as));
  const { name } = (await cook.get('/auth/session')).body.staff;
  const { tickets } = await placeOrder(ren, [line('nasiGoreng'), line('coconut')]);
  await advanceTo(cook, tickets[0], 'on_the_way');
  await advanceTo(cook, tickets[1], 'preparing');
  await ren.post(`/orders/${(await placeOrder(ren, [line('lassi')])).id}/cancel`).expect(200);
  resort.clock.advance(MINUTE);
  const board = await openBoard(resort);

  await expect(kitchenCard(board)).toContainText(`Also Juice Bar: PreparingTaken out by ${name}`);
  await button(board, 'Delivered').click();
  await button(board, 'Done today').click();

  await expect(board.getByRole('dialog').getByRole('group')).toHaveText([
    new RegExp(`^1 · Villa 7Delivered · 12:01.*Nasi goreng.*Taken out by ${name}`),
    /^2 · Villa 7Cancelled by the guest/,
  ]);
  await look(board, 'board-done');
});

test('two of four are voided, from the right person’s line', async ({ startResort }) => {
  const resort = await startResort();
  const anna = await resort.as('anna');
  await placeOrder(
    anna,
    [ids.anna, ids.mia].map((forGuestId) => line('nasiGoreng', 4, [], { forGuestId })),
  );
  const board = await openBoard(resort);
  const sheet = board.getByRole('dialog');

  await buttonWith(board, 'Void from order').click();
  await sheet.getByRole('radio', { name: 'For Mia Müller' }).click();
  await buttonWith(sheet, 'Fewer').click({ clickCount: 2 });
  await button(sheet, 'Sold out').click();
  await look(board, 'board-void-part');
  await buttonWith(sheet, /^Void.*170,000/).click();

  await expect(kitchenCard(board)).toContainText(
    /4 × Nasi gorengFor Anna.*2 × Nasi gorengFor Mia.*2 × Nasi gorengVoided/,
  );
  expect((await fetchCharges(anna)).totalIdr).toBe(6 * 85_000);
});

test('guests see an outlet’s wait, its pause, and when to expect their order', async ({
  startResort,
}) => {
  const resort = await startResort();
  const ren = await resort.open('ren', { path: '/order', untilLive: true });
  const board = await openBoard(resort);
  const kitchen = board.getByRole('dialog').getByRole('group', { name: 'Kitchen' });

  await button(board, 'Set wait').click();
  await button(kitchen, '25 min').click();
  await expect(shown(ren, 'about 25 min')).toBeVisible();
  await fillCart(ren, 'Green papaya salad');
  await expect(shown(ren, 'With you in about 25 min')).toBeVisible();

  await button(kitchen, 'Pause 15 min').click();
  await expect(shown(ren, 'Paused for a short while').first()).toBeVisible();
  await expect(buttonWith(ren, 'Place order')).toBeDisabled();
  await button(ren, 'Back').click();
  await expect(shown(ren, /Paused until 12:1\d/)).toBeVisible();
  await look(board, 'board-pace');
  await button(kitchen, 'Take orders again').click();

  await fillCart(ren);
  await placeCart(ren);
  await expect(shown(ren, /Expected at about 12:2\d/)).toBeVisible();
  await look(ren, 'order-expected');
});
