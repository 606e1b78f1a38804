import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { findRow } from '../server/models/rows.js';
import { line, placeOrder, toSpot } from '../server/test/support/orders.js';
import { day, ids } from '../server/test/support/sampleResort.js';
import { choose, expect, field, look, paperOf, press, test } from './support/index.js';

const orderCoconuts = async (resort, who, qty) =>
  placeOrder(await resort.as(who), [line('coconut', qty)], toSpot('sunBed14'));

test('every tile leads to a list and a form', async ({ startResort }) => {
  const resort = await startResort();
  const page = await resort.open('admin', { path: '/staff/admin' });
  await expect(page.getByText('1 dish hasn’t had its allergens reviewed')).toBeVisible();
  await look(page, 'admin-home');

  const tiles = {
    'Menu items': 'Chicken satay',
    Outlets: 'Restaurant',
    'Spot tags': 'Sun bed 14',
    Experiences: 'Reef snorkelling',
    Treatments: 'Balinese massage',
    Villas: 'Villa 12',
    Staff: 'Ayu Kartika',
  };
  for (const [tile, record] of Object.entries(tiles)) {
    const row = page.getByRole('button', { name: record });
    await press(page, tile);
    await expect(row).toBeVisible();
    await look(page, `admin-${tile}`);
    await row.click();
    await expect(page.getByRole('button', { name: 'Archive', exact: true })).toBeVisible();
    await look(page, `admin-${record}`);
    await press(page, 'Save');
    await expect(row).toBeVisible();
    await press(page, 'Back');
  }

  await press(page, 'Resort details');
  await field(page, 'Resort name').fill('Senja Retreat');
  await look(page, 'admin-resort');
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Catalogue' })).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Senja Retreat' })).toBeVisible();
});

test('a dish is made with a photo, allergens and choices, then archived and restored', async ({
  startResort,
}) => {
  const resort = await startResort();
  const anna = await resort.as('anna');
  const onMenu = async () =>
    (await anna.get('/menu')).body.items.find(({ name }) => name === 'Gado-gado');
  const page = await resort.open('admin', { path: '/staff/admin/menuItems' });
  await press(page, 'Add a menu item');

  await press(page, 'Save');
  await expect(page.getByText('Please fill this in')).toHaveCount(3);
  await look(page, 'admin-dish-errors');

  await field(page, 'Name').fill('Gado-gado');
  await choose(page, 'Outlet', 'Kitchen');
  await field(page, 'Price in rupiah').fill('75.000');
  const picking = page.waitForEvent('filechooser');
  await press(page, 'Add a photo');
  const buffer = await sharp({
    create: { width: 80, height: 60, channels: 3, background: 'olive' },
  })
    .png()
    .toBuffer();
  await (await picking).setFiles({ name: 'plate.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('button', { name: 'Remove: Photo' })).toBeVisible();
  await page.getByRole('button', { name: /: Allergens and diets/ }).click();
  await page.getByRole('button', { name: /^Contains peanuts$/i }).click();

  await press(page, 'Add a choice');
  await field(page, 'What is being chosen').fill('Extras');
  await field(page, 'Option name').fill('Tempeh');
  await field(page, 'Extra price in rupiah').fill('10000');
  await field(page, 'Pick at least').fill('2');
  await press(page, 'Save');
  await expect(page.getByText('There aren’t that many options')).toBeVisible();
  await look(page, 'admin-dish-choices');
  await field(page, 'Pick at least').fill('0');
  await press(page, 'Save');

  await page.getByRole('button', { name: 'Gado-gado' }).click();
  expect(await onMenu()).toMatchObject({
    priceIdr: 75_000,
    tags: ['contains_peanuts'],
    photoId: expect.any(String),
    modifiers: [{ name: 'Extras', options: [{ name: 'Tempeh', priceIdr: 10_000 }] }],
  });

  await press(page, 'Archive');
  await press(page.getByRole('dialog'), 'Archive');
  await press(page, 'Archived');
  expect(await onMenu()).toBeUndefined();
  await page.getByRole('button', { name: 'Gado-gado' }).click();
  await press(page, 'Restore');
  await expect.poll(onMenu).toBeDefined();
});

test('a form left open keeps what the kitchen marked meanwhile', async ({ startResort }) => {
  const resort = await startResort();
  const page = await resort.open('admin', { path: `/staff/admin/menuItems/${ids.satay}` });
  await page.getByRole('button', { name: 'Sauce' }).click();
  await page.getByRole('button', { name: 'Sambal matah' }).click();
  await field(page, 'Extra price in rupiah').fill('5000');
  await look(page, 'admin-dish-option');

  await (
    await resort.as('kitchen')
  )
    .patch(`/staff/menu-items/${ids.satay}`, {
      available: false,
      options: [{ id: ids.sambal, tags: ['contains_fish'] }],
    })
    .expect(200);
  await press(page, 'Save');

  await expect(page.getByRole('button', { name: 'Chicken satay' })).toContainText('Sold out');
  const { modifiers, allergensReviewed } = await findRow(resort.db, 'menuItems', ids.satay);
  expect(modifiers[0].options[1]).toMatchObject({ priceIdr: 5000, tags: ['contains_fish'] });
  expect(allergensReviewed).toBe(true);
});

test('a weekly pattern fills the calendar, and a booked slot says what is in the way', async ({
  startResort,
}) => {
  const resort = await startResort();
  const booking = { clientId: randomUUID(), slotId: ids.snorkelTomorrow, partySize: 3 };
  await (await resort.as('anna')).post('/bookings', booking).expect(201);
  const page = await resort.open('admin', { path: '/staff/admin/slots' });
  await expect(page.getByText('No slots on this day')).toBeVisible();
  await look(page, 'admin-slots-empty');

  await press(page, 'Weekly pattern');
  await choose(page, 'Experience or treatment', 'Balinese massage');
  await field(page, 'Last day').fill(day(6));
  await press(page, 'Sun');
  await field(page, 'Time 1').fill('16');
  await press(page, 'Add a time');
  await page.keyboard.type('1800');
  await press(page, 'Save');
  await expect(page.getByText('Write it like 09:30')).toBeVisible();
  await expect(page.getByText('Not saved yet')).toBeVisible();
  await field(page, 'Time 1').fill('1600');
  await expect(page.getByText('Not saved yet')).toBeHidden();
  await press(page, 'Gede Surya');
  await look(page, 'admin-weekly');
  await press(page, 'Save');
  await expect(page.getByText('12 slots added')).toBeVisible();
  await expect(page.getByRole('button', { name: '16:00–17:30' })).toContainText('Gede Surya');

  await press(page, 'Next day');
  const snorkelling = page.getByRole('button', { name: '09:00–11:00' });
  await expect(snorkelling).toContainText('3 of 8 booked');
  await look(page, 'admin-slots');
  await snorkelling.click();
  await field(page, 'Places').fill('2');
  await press(page, 'Save');
  await expect(page.getByText('3 places are already booked')).toBeVisible();
  await press(page, 'Archive');
  await press(page.getByRole('dialog'), 'Archive');
  await expect(page.getByText('Guests hold places at this time (3)')).toBeVisible();
  await look(page, 'admin-slot-in-the-way');
  await field(page, 'Places').fill('4');
  await press(page, 'Save');
  await expect(snorkelling).toContainText('3 of 4 booked');
});

test('spot tags print with their label, QR code and typed code', async ({ startResort }) => {
  const resort = await startResort();
  await (
    await resort.as('admin')
  )
    .post('/staff/spots', { label: '<b>Deck</b> & bar', area: 'Pool' })
    .expect(201);
  const page = await resort.open('admin', { path: '/staff/admin/spots' });
  await press(page, 'Pool');
  await press(page, 'Print tags');

  const tags = paperOf(page).locator('section');
  await expect(tags).toContainText(['<b>Deck</b> & bar', 'TAG3HM92']);
  await expect(tags.locator('svg')).toHaveCount(2);
});

test('an export lost on the way is fetched again, and nothing is posted twice', async ({
  startResort,
}) => {
  const resort = await startResort();
  const desk = await resort.as('front');
  await orderCoconuts(resort, 'anna', 1);
  await orderCoconuts(resort, 'ren', 1);
  await desk.patch(`/staff/reservations/${ids.tanakaStay}`, { status: 'checked_out' }).expect(200);
  resort.clock.advance(60_000);
  await orderCoconuts(resort, 'ren', 3);
  const page = await resort.open('front', { path: '/staff/charges' });
  await expect(page.getByText('Charged after check-out')).toBeVisible();
  await expect(page.getByText('2 charges · Checked out')).toBeVisible();
  await look(page, 'admin-charges');

  await page.getByRole('button', { name: 'Villa 7 · Tanaka' }).click();
  await expect(page.getByText('Orders 2, 3 haven’t been delivered yet')).toBeVisible();
  await look(page, 'admin-statement');
  await page.route('**/staff/postings', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await page.getByRole('button', { name: 'Export 2 charges' }).click();
  await press(page, 'Export and mark as posted');
  await expect(page.getByText('won’t post anything twice')).toBeVisible();

  const saving = page.waitForEvent('download');
  await press(page, 'Try again');
  const csv = await readFile(await (await saving).path(), 'utf8');
  expect(csv).toMatch(
    /^\uFEFF"Export".*\r\n.*,40000,"","Juice Bar",,,\r\n.*,120000,"After check-out","Juice Bar",,,\r\n$/,
  );

  await press(page, 'Back');
  const savingAgain = page.waitForEvent('download');
  await press(page, 'Download export 1 again');
  expect(await readFile(await (await savingAgain).path(), 'utf8')).toBe(csv);
  await expect(page.getByRole('button', { name: 'Export 1 charge' })).toBeVisible();
  await look(page, 'admin-charges-exported');
  expect((await desk.get('/staff/postings')).body.postings).toHaveLength(1);
});

test('an outlet gets a break, and a half-typed time is marked beside its field', async ({
  startResort,
}) => {
  const resort = await startResort();
  const page = await resort.open('admin', { path: `/staff/admin/outlets/${ids.juiceBar}` });
  await press(page, 'Add a break');
  await field(page, 'From').fill('1500');
  await field(page, 'Until').fill('17:3');
  await press(page, 'Save');
  await expect(field(page, 'Until')).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByRole('group', { name: 'Break 1' }).getByRole('alert')).toBeVisible();

  await field(page, 'Until').fill('1730');
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Juice Bar' })).toContainText('closed 15:00–17:30');
});
