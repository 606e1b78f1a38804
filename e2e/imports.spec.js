import { randomUUID } from 'node:crypto';

import { day, ids } from '../server/test/support/sampleResort.js';
import { button, buttonWith, expect, look, test } from './support/index.js';
import { reach, reachAndPress } from './support/keyboard.js';
import { withLongNames } from './support/longNames.js';
import { openWithSlowApi, SERVER_ERROR } from './support/slowApi.js';

const importButton = (page) => button(page, 'Import');

async function chooseFile(page, lines, activate = (target) => target.click()) {
  const chooser = page.waitForEvent('filechooser');
  await activate(buttonWith(page, /Choose (a|another) file|Pilih berkas/));
  const file = { name: 'export.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
  await (await chooser).setFiles(file);
}

test('an admin corrects a column, sees what would be removed, and imports a menu', async ({
  startResort,
}) => {
  const resort = await startResort();
  const admin = await resort.open('admin', { path: '/staff/import' });
  const download = admin.waitForEvent('download');
  await buttonWith(admin, 'Download a template').click();
  expect((await download).suggestedFilename()).toBe('menu.csv');
  await look(admin, 'import');

  await chooseFile(admin, [
    'Outlet;Nama;Tarif;Alergen',
    'Pool Bar;Pisang goreng;Rp 45.000;terigu',
    'Juice Bar;Mango lassi;60K;none',
    'Juice Bar;Young coconut;40K;none?',
  ]);
  await expect(admin.getByText('No column is read as “Price”')).toBeVisible();
  await expect(importButton(admin)).toBeDisabled();
  await look(admin, 'import-problems');
  await reachAndPress(buttonWith(admin, 'Tarif'));
  await look(admin, 'import-column');
  const price = admin.getByRole('radio', { name: 'Price' });
  await reach(admin.getByRole('radio', { name: 'Name' }));
  await admin.keyboard.press('ArrowDown');
  await expect(price).toBeFocused();
  await admin.keyboard.press('Space');

  await expect(admin.getByText('Mango lassi · Juice Bar: Contains milk')).toBeVisible();
  await expect(admin.getByText('New outlets, open 07:00 to 22:00: Pool Bar.')).toBeVisible();
  await expect(admin.getByText('Removed: Contains milk')).toBeVisible();
  await expect(admin.getByText('“none?” under “Alergen” was not understood.')).toBeVisible();
  await look(admin, 'import-preview');
  await admin.route('**/staff/imports/menu', (route) => route.abort(), { times: 1 });
  await importButton(admin).click();
  await expect(admin.getByRole('alert')).toBeInViewport();
  await look(admin, 'import-failed');
  await reachAndPress(importButton(admin));

  await expect(admin.getByText('1 added, 2 changed', { exact: true })).toBeVisible();
  await look(admin, 'import-done');
  const { items } = (await (await resort.as('anna')).get('/menu')).body;
  expect(items.find(({ name }) => name === 'Pisang goreng')).toMatchObject({
    priceIdr: 45_000,
    tags: ['contains_gluten'],
  });
});

test('arrivals are imported by keyboard, once it is settled that days come first', async ({
  startResort,
}) => {
  const resort = await startResort();
  const admin = await resort.open('admin', { path: '/staff' });
  await reachAndPress(importButton(admin));
  await reachAndPress(button(admin, 'Reservations'));
  await chooseFile(
    admin,
    ['Reference,Name,Villa,Arrival,Departure', 'A1,Eva Lind,9,04/05/2027,06/05/2027', 'Total,1'],
    reachAndPress,
  );

  await expect(admin.getByText('Does the day or the month come first?')).toBeVisible();
  await look(admin, 'import-dates');
  await reachAndPress(buttonWith(admin, 'Day first'));
  await expect(admin.getByText('Check-in: 4 May 2027')).toBeVisible();
  await expect(admin.getByText('Rows of totals, left out: 3.')).toBeVisible();
  await reachAndPress(importButton(admin));
  await expect(admin.getByText('1 added', { exact: true })).toBeVisible();
  await reachAndPress(button(admin, 'Done'));
  await expect(button(admin, 'Catalogue')).toBeVisible();
});

test('a slow preview shows that it is working, and a failed one can be tried again', async ({
  startResort,
}) => {
  const { page, visit, answer } = await openWithSlowApi(await startResort(), 'admin');
  const spots = ['Label,Area', 'Cabana 2,Pool'];
  await visit('/staff/import?kind=spots');
  await chooseFile(page, spots);
  await expect(button(page, 'Choose a file')).toHaveAttribute('aria-busy', 'true');

  answer(SERVER_ERROR);
  await expect(page.getByRole('alert')).toContainText('Something went wrong');
  await look(page, 'state-staff-import');
  answer();
  await chooseFile(page, spots);
  await expect(page.getByText('1 to add')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('nothing can replace a file while it is being imported', async ({ startResort }) => {
  const admin = await (await startResort()).open('admin', { path: '/staff/import?kind=spots' });
  await chooseFile(admin, ['Label,Area', 'Cabana 2,Pool']);
  await expect(admin.getByText('1 to add')).toBeVisible();

  const held = new Promise((resolve) => admin.route('**/staff/imports/**', resolve));
  await importButton(admin).click();
  const upload = await held;
  await expect(buttonWith(admin, /Choose another file|Reservations/)).toHaveCount(0);
  await upload.fallback();
  await expect(admin.getByText('1 added', { exact: true })).toBeVisible();
});

test('refusals and problems are worded in Indonesian', async ({ startResort }) => {
  const resort = await startResort(withLongNames());
  const admin = await resort.open('admin', { path: '/staff/import', language: 'id' });
  await chooseFile(admin, ['\0']);
  await expect(admin.getByText('Berkas ini tidak dapat dibaca')).toBeVisible();
  await look(admin, 'import-id-unreadable');

  await chooseFile(admin, [
    'Outlet;Nama;Harga;Alergen',
    'Kitchen;Tart;50K;vegan, susu',
    'Kitchen;Lobster;2.000.000.000;',
  ]);
  await expect(admin.getByText('ditandai “Vegan” sekaligus “Mengandung susu”')).toBeVisible();
  await expect(admin.getByText('Harga paling tinggi Rp1.000.000.000')).toBeVisible();
  await look(admin, 'import-id-problems');

  await buttonWith(admin, /^Reservasi$/).click();
  const arrival = (villa) => [
    'Nama tamu;Vila;Check-in;Check-out;Alergi',
    `Maximiliane Hohenzollern-Wirjodiningrat van Amerongen;${villa};${day(1)};${day(2)};kacang tanah`,
  ];
  await chooseFile(admin, arrival(7));
  await expect(admin.getByText('Vila 7 dipakai Tanaka')).toBeVisible();
  await chooseFile(admin, arrival(9));
  await expect(admin.getByText('1 baru')).toBeVisible();
  await look(admin, 'import-id-preview');
});

test('the preview asks who is who, and names what is lost and left out', async ({
  startResort,
}) => {
  const resort = await startResort();
  const massage = { clientId: randomUUID(), slotId: ids.massageTomorrow, partySize: 1 };
  const anna = await resort.as('anna');
  await anna.post('/bookings', massage).expect(201);
  const admin = await resort.open('admin', { path: '/staff/import?kind=reservations' });
  await chooseFile(admin, [
    'Reference;Name;Villa;Arrival;Departure;Allergies',
    `M1;Müller, Anna;12;${day(-1)};${day(0)};`,
    `M1;Weber, Jona;12;${day(-1)};${day(0)};coeliac, strawberries`,
    `A2;Lind, Eva;;${day(4)};${day(6)};`,
  ]);

  await expect(admin.getByText('Is Jona Weber the same person as Jonas')).toBeVisible();
  await expect(importButton(admin)).toBeDisabled();
  await look(admin, 'import-question');
  await reachAndPress(buttonWith(admin, 'Same person'));
  await expect(admin.getByText(/Balinese massage.*will be cancelled/)).toBeVisible();
  await expect(admin.getByText('It has no villa yet.')).toBeVisible();
  await look(admin, 'import-answered');
  await reachAndPress(button(admin, 'Import and cancel 1'));

  await expect(admin.getByText('requests cancelled: 1')).toBeVisible();
  const { party } = (await anna.get('/me')).body;
  expect(party).toHaveLength(3);
  expect(party[1]).toMatchObject({ name: 'Jona Weber', otherAllergies: ['strawberry'] });
});
