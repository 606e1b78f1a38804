import { line, placeOrder } from '../server/test/support/orders.js';
import { ids } from '../server/test/support/sampleResort.js';
import { buttonWith, expect, look, press, shown, test } from './support/index.js';

test('check-out warns of what is unsettled, and an admin can then erase the party', async ({
  startResort,
}) => {
  const resort = await startResort();
  const ren = await resort.as('ren');
  const order = await placeOrder(ren, [line('coconut', 2)]);
  const page = await resort.open('admin', { path: `/staff/desk/${ids.tanakaStay}` });
  const dialog = page.getByRole('dialog');

  await press(page, 'Check out');
  await expect(dialog).toContainText('Check out early?');
  await press(dialog, 'Check out');
  await expect(dialog).toContainText('Order 1 hasn’t been delivered yet');
  await expect(dialog).toContainText('1 charge of 80,000 IDR hasn’t been posted');
  await expect(buttonWith(page, 'Erase personal data')).toHaveCount(0);
  await look(page, 'admin-check-out');
  await press(dialog, 'Check out anyway');

  await press(page, 'Erase personal data');
  await press(dialog, 'Erase for good');
  await expect(page.getByText('this stay’s open orders first (1)')).toBeVisible();

  await ren.post(`/orders/${order.id}/cancel`).expect(200);
  await press(page, 'Erase personal data');
  await look(page, 'admin-erase');
  await press(dialog, 'Erase for good');
  await expect(shown(page, 'Erased guest').first()).toBeVisible();
  await expect(page.getByText('Tanaka')).toHaveCount(0);

  await buttonWith(page, 'Room charges').click();
  await expect(page.getByText('Order 1 cancelled')).toBeVisible();
});
