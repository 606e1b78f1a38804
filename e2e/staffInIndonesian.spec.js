import { line, placeOrder, toSpot } from '../server/test/support/orders.js';
import { uploadSample } from '../server/test/support/pictures.js';
import { ids } from '../server/test/support/sampleResort.js';
import { buttonWith, expect, shown, test } from './support/index.js';
import { bubbles, post } from './support/messages.js';

test('words that the server writes in English are read in Indonesian', async ({ startResort }) => {
  const resort = await startResort();
  const [anna, admin] = [await resort.as('anna'), await resort.as('admin')];
  const stay = (id) => `/staff/reservations/${id}`;
  const order = await placeOrder(anna, [line('coconut')]);
  await anna.patch(`/orders/${order.id}/destination`, toSpot('sunBed3')).expect(200);
  await admin.patch(stay(ids.mullerStay), { villaId: ids.villa9 }).expect(200);
  await post(resort, 'anna', '/messages', {
    department: 'front',
    photoId: await uploadSample(anna),
  });
  await admin.patch(stay(ids.tanakaStay), { status: 'checked_out' }).expect(200);
  await admin.post(`${stay(ids.tanakaStay)}/erase`).expect(204);

  const page = await resort.open('admin', { path: '/staff/board', language: 'id' });
  await expect(shown(page, 'Sebelumnya Vila 12')).toBeVisible();

  await buttonWith(page, 'Kotak masuk').click();
  await buttonWith(page, /Anna Müller.*Foto/).click();
  await expect(bubbles(page).getByText('Foto', { exact: true })).toBeVisible();

  for (const path of ['desk', 'charges']) {
    await page.goto(`${resort.url}/app/staff/${path}/${ids.tanakaStay}`);
    await expect(shown(page, 'Tamu (data dihapus)').first()).toBeVisible();
    await expect(page.getByText('Erased')).toHaveCount(0);
  }

  const fault = { error: 'server_error', message: 'Something went wrong' };
  await page.route('**/staff/calendar?*', (route) => route.fulfill({ status: 500, json: fault }));
  await page.goto(`${resort.url}/app/staff/calendar`);
  await expect(shown(page, 'Terjadi kesalahan di pihak kami')).toBeVisible();
});
