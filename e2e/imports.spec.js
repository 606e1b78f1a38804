import { buttonWith, expect, look, test } from './support/index.js';

const importButton = (page) => page.getByRole('button', { name: 'Import', exact: true });

async function chooseFile(page, lines) {
  const chooser = page.waitForEvent('filechooser');
  await buttonWith(page, /Choose (a|another) file/).click();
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
  ]);
  await expect(admin.getByText('No column is read as “Price”')).toBeVisible();
  await expect(importButton(admin)).toBeDisabled();
  await look(admin, 'import-problems');
  await buttonWith(admin, 'Tarif').click();
  await admin.getByRole('radio', { name: 'Price' }).click();

  await expect(admin.getByText('Mango lassi · Juice Bar: Contains milk')).toBeVisible();
  await expect(admin.getByText('Pool Bar is a new outlet')).toBeVisible();
  await look(admin, 'import-preview');
  await importButton(admin).click();

  await expect(admin.getByText('1 added, 1 changed, 0 unchanged.')).toBeVisible();
  const { items } = (await (await resort.as('anna')).get('/menu')).body;
  expect(items.find(({ name }) => name === 'Pisang goreng')).toMatchObject({
    priceIdr: 45_000,
    tags: ['contains_gluten'],
  });
});

test('an admin is asked whether the day or the month comes first', async ({ startResort }) => {
  const resort = await startResort();
  const admin = await resort.open('admin', { path: '/staff/import?kind=reservations' });
  await chooseFile(admin, [
    'Reference,Name,Villa,Arrival,Departure',
    'A1,Eva Lind,9,04/05/2027,06/05/2027',
  ]);

  await expect(admin.getByText('Does the day or the month come first?')).toBeVisible();
  await look(admin, 'import-dates');
  await buttonWith(admin, 'Day first').click();
  await expect(admin.getByText('Check-in: 4 May 2027')).toBeVisible();
  await importButton(admin).click();
  await expect(admin.getByText('Imported', { exact: true })).toBeVisible();
});
