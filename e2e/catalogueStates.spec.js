import { MOST_TIMES } from '@concierge/rules/catalogue/weeklySlots';
import { line, placeOrder } from '../server/test/support/orders.js';
import { day, ids } from '../server/test/support/sampleResort.js';
import { button, buttonWith, expect, field, look, press, test } from './support/index.js';
import { reach, reachAndPress, reachAndType } from './support/keyboard.js';
import { LONG_NAME, withLongNames } from './support/longNames.js';
import { keptOn } from './support/pages.js';
import { checkWaitingRoutes, openWithSlowApi } from './support/slowApi.js';

const LONG_DISH = 'Bebek betutu Gilimanuk dengan sambal matah dan plecing kangkung';

function withLongRecords() {
  const file = withLongNames();
  Object.assign(file.menuItems[0], { name: LONG_DISH, priceIdr: 12_500_000 });
  file.outlets[0].name = 'Dapur Utama Paviliun Matahari Terbenam';
  file.resources[0].name = 'Snorkeling bersama penyu di Terumbu Karang Gili Meno';
  file.staff[0].name = LONG_NAME;
  return file;
}

test('the catalogue holds long names in Indonesian', async ({ startResort }) => {
  const resort = await startResort(withLongRecords());
  const page = await resort.open('admin', { path: '/staff/admin', language: 'id' });
  await expect(page.getByText('Alergen 1 hidangan belum ditinjau')).toBeVisible();
  await look(page, 'admin-id-home');

  await press(page, 'Item menu');
  await expect(buttonWith(page, LONG_DISH)).toBeVisible();
  await look(page, 'admin-id-dishes');
  await buttonWith(page, LONG_DISH).click();
  await buttonWith(page, 'Extras').click();
  await look(page, 'admin-id-dish');
  await press(page, 'Arsipkan');
  await look(page, 'admin-id-archive');

  await page.goto(`${resort.url}/app/staff/admin/slots?date=${day(1)}`);
  await expect(buttonWith(page, '09:00–11:00')).toBeVisible();
  await look(page, 'admin-id-slots');
  await press(page, 'Pola mingguan');
  await press(page, 'Simpan');
  await expect(page.getByText('Belum tersimpan')).toBeVisible();
  await look(page, 'admin-id-weekly');

  await page.goto(`${resort.url}/app/staff/admin/staff/${ids.admin}`);
  await press(page, 'Arsipkan');
  await press(page.getByRole('dialog'), 'Arsipkan');
  await expect(page.getByText('Ini satu-satunya admin')).toBeVisible();
  await look(page, 'admin-id-last-admin');
});

test('room charges hold long names in Indonesian, and export by keyboard', async ({
  startResort,
}) => {
  const resort = await startResort(withLongRecords());
  await placeOrder(await resort.as('anna'), [line('nasiGoreng', 9)]);
  const page = await resort.open('admin', { path: '/staff/charges', language: 'id' });
  await expect(buttonWith(page, 'Vila 12')).toContainText('Rp112.500.000');
  await look(page, 'admin-id-charges');

  await reachAndPress(buttonWith(page, 'Vila 12'));
  await expect(page.getByText(LONG_DISH)).toBeVisible();
  await look(page, 'admin-id-statement');
  await reachAndPress(buttonWith(page, 'Ekspor 1 tagihan'));
  await look(page, 'admin-id-export');
  await reachAndPress(button(page, 'Ekspor dan tandai dibukukan'));
  await reachAndPress(button(page, 'Kembali'));
  await expect(page.getByText('Semua sudah dibukukan')).toBeVisible();
  await look(page, 'admin-id-all-posted');
  const saving = page.waitForEvent('download');
  await reachAndPress(buttonWith(page, 'Unduh'));
  expect((await saving).suggestedFilename()).toBe('room-charges-1.csv');
});

test('villas are added one after another, and archived, by keyboard', async ({ startResort }) => {
  const resort = await startResort();
  const page = await resort.open('admin', { path: '/staff/admin', size: 'tablet' });
  await reachAndPress(button(page, 'Villas'));
  await reachAndPress(button(page, 'Add a villa'));
  await reachAndType(field(page, 'Villa number'), '14');
  await reachAndPress(button(page, 'Save and add another'));
  await expect(field(page, 'Villa number')).toBeFocused();
  await expect(page.getByText('Villa 14 was added')).toBeVisible();
  await page.keyboard.type('Villa 15\n');

  await expect(buttonWith(page, /^Villa 15/)).toBeVisible();
  await reachAndPress(buttonWith(page, 'Villa 14'));
  await reachAndPress(button(page, 'Archive'));
  await reachAndPress(button(page.getByRole('dialog'), 'Archive'));
  await reachAndPress(button(page, 'Archived'));
  await expect(buttonWith(page, /^Villa \d/)).toHaveText([/Villa 14/]);
});

test('many villas are added at once, and the Tab key reaches each in order', async ({
  startResort,
}) => {
  const resort = await startResort();
  const page = await resort.open('admin', { path: '/staff/admin/villas', size: 'tablet' });
  await press(page, 'Add many villas');
  await field(page, 'First number').fill('12');
  await field(page, 'Last number').fill('92');
  await look(page, 'admin-many-villas');
  await press(page, 'Save');
  await expect(page.getByText('80 villas added · 1 was already there')).toBeVisible();
  await reach(buttonWith(page, /Villa 12\b/));

  for (let number = 13; number <= 92; number += 1) {
    const row = buttonWith(page, `Villa ${number}`);
    await expect(row).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(row).toBeFocused();
  }
});

test('offline, a form keeps what was typed and a list says what it lacks', async ({
  startResort,
}) => {
  const resort = await startResort();
  const page = await resort.open('admin', { path: '/staff/admin' });
  await press(page, 'Spot tags');
  await press(page, 'Add a spot');
  await field(page, 'Spot name').fill('Cabana 2');
  await field(page, 'Area').fill('Pool');
  await page.context().setOffline(true);
  await press(page, 'Save');
  await expect(page.getByText('We can’t reach the resort')).toBeVisible();
  await look(page, 'admin-offline-form');

  await page.context().setOffline(false);
  await press(page, 'Save');
  await expect(buttonWith(page, 'Cabana 2')).toBeVisible();
  await press(page, 'Back');
  await page.context().setOffline(true);
  await press(page, 'Outlets');
  await expect(page.getByText('This will appear as soon as you’re connected again.')).toBeVisible();
  await look(page, 'admin-offline-list');
});

test('the resort’s details wait for the server, and never offer a guessed clock', async ({
  startResort,
}) => {
  const resort = await startResort();
  const page = await resort.open('admin', { path: '/staff/admin' });
  await expect.poll(() => keptOn(page, 'device')).toContain('utcOffset');
  await page.route(`${resort.url}/resort`, (route) => route.fulfill({ status: 404 }));
  await page.reload();
  await press(page, 'Resort details');
  await expect(button(page, 'Try again')).toBeVisible();
  await expect(button(page, 'Save')).toHaveCount(0);
  await look(page, 'admin-could-not-load');

  await page.unrouteAll();
  await press(page, 'Try again');
  await expect(buttonWith(page, 'Time at the resort')).toContainText('UTC+08:00');
});

test('every list and form of the catalogue waits, says when it fails, and recovers', async ({
  startResort,
}) => {
  const resort = await startResort();
  const lists = {
    '/staff/admin/outlets': 'Juice Bar',
    '/staff/admin/spots': 'Sun bed 14',
    '/staff/admin/experiences': 'Reef snorkelling',
    '/staff/admin/treatments': 'Balinese massage',
    '/staff/admin/villas': 'Villa 12',
    '/staff/admin/staff': 'Ayu Kartika',
  };
  const forms = {
    [`/staff/admin/staff/${ids.admin}`]: 'New password',
    '/staff/admin/slots/new': 'Therapist or guide',
    '/staff/admin/weeklySlots/new': 'Gede Surya',
  };
  const resortDetails = { '/staff/admin/resort/details': 'UTC+08:00' };

  await Promise.all(
    [[lists], [forms], [resortDetails, /^\/resort$/]].map(async ([routes, slow]) =>
      checkWaitingRoutes(await openWithSlowApi(resort, 'admin', slow), routes),
    ),
  );
});

test('a weekly pattern offers no more times than can be saved', async ({ startResort }) => {
  const page = await (await startResort()).open('admin', { path: '/staff/admin/weeklySlots/new' });
  for (let times = 1; times < MOST_TIMES; times += 1) await press(page, 'Add a time');
  await expect(field(page, `Time ${MOST_TIMES}`)).toBeVisible();
  await expect(button(page, 'Add a time')).toBeDisabled();
});
