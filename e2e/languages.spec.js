import Papa from 'papaparse';
import readStrings from '../mobile/readStrings.js';
import { at, ids, sampleResort } from '../server/test/support/sampleResort.js';
import { button, buttonWith, expect, look, paperOf, press, shown, test } from './support/index.js';
import { bubbles, post, reply, write } from './support/messages.js';

const { en, id, ja } = readStrings();
const COCONUT = 'ヤングココナッツ';

const filled = (text, values) => text.replace(/{{(\w+)}}/g, (blank, name) => values[name]);

function resortInJapanese() {
  const file = sampleResort();
  file.menuItems.find((dish) => dish.id === ids.coconut).translations = { ja: { name: COCONUT } };
  return file;
}

test('the web app fetches only the language in use, and keeps it', async ({ startResort }) => {
  const resort = await startResort();
  const page = await resort.open(null, { language: 'id' });
  await expect(button(page, 'Masuk')).toBeVisible();
  const fetched = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .flatMap(({ name }) => name.match(/strings\/\w+/) ?? []),
  );
  expect(fetched).toEqual(['strings/id']);

  await page.route('**/strings/*', (route) => route.abort());
  await page.reload();
  await press(page, 'Indonesia');
  await look(page, 'language-picker');
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(shown(page, id.common.errors.offline)).toBeVisible();
  await expect(button(page, 'Masuk')).toBeVisible();
});

test('an admin downloads the sheet, imports it and sees what is left', async ({ startResort }) => {
  const resort = await startResort(resortInJapanese());
  const page = await resort.open('admin', { path: '/staff/import?kind=translations' });
  await expect(shown(page, /^1 translated · \d+ missing$/)).toBeVisible();
  await look(page, 'translations');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    buttonWith(page, en.translations.download).click(),
  ]);
  const sheet = Buffer.concat(await (await download.createReadStream()).toArray()).toString();
  expect(sheet).toMatch(/^\uFEFFText ID/);

  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, en.imports.choose),
  ]);
  const buffer = Buffer.from(sheet.replace(`${COCONUT},`, `${COCONUT},코코넛`));
  await chooser.setFiles({ name: 'translations.csv', mimeType: 'text/csv', buffer });
  await expect(shown(page, 'Korean: 코코넛')).toBeVisible();
  await look(page, 'translations-preview');
});

test('a guest who reads only Japanese records buckwheat and orders, and the kitchen reads it in Indonesian', async ({
  startResort,
}) => {
  const resort = await startResort(resortInJapanese());
  const ren = await resort.open('ren', { path: `/dietary/${ids.ren}`, language: 'ja-JP' });

  await buttonWith(ren, ja.dietary.other.add).click();
  await buttonWith(ren, 'そば').click();
  await look(ren, 'needs-ja');
  await press(ren, ja.common.save);
  await expect(shown(ren, ja.common.saved)).toBeVisible();

  await ren.goto(`${resort.url}/app/order`);
  await buttonWith(ren, new RegExp(`^${COCONUT}`))
    .first()
    .click();
  await buttonWith(ren, ja.messages.phrase.askAboutDish).click();
  await look(ren, 'dish-ja');
  await press(ren, filled(ja.menu.sheet.add, { price: '40,000ルピア' }));
  await buttonWith(ren, filled(ja.orders.viewCart, { items: 1 })).click();
  await buttonWith(ren, ja.orders.cart.place).click();
  await expect(shown(ren, ja.orders.headline.placed).first()).toBeVisible();
  await expect(shown(ren, `1 × ${COCONUT}`)).toBeVisible();
  await look(ren, 'order-ja');

  await ren.goto(`${resort.url}/app/messages`);
  await buttonWith(ren, ja.common.departments.kitchen).click();
  await buttonWith(ren, ja.messages.phrase.open).click();
  await look(ren, 'phrases-ja');
  await buttonWith(ren, ja.messages.phrases.notSpicy).click();

  const kitchen = await resort.open('kitchen', { path: '/staff/board', language: 'id' });
  await expect(shown(kitchen, /1 × Young coconut/)).toBeVisible();
  await expect(
    shown(kitchen, new RegExp(id.dietary.otherFoods.buckwheat, 'i')).first(),
  ).toBeVisible();
  await expect(kitchen.locator('body')).not.toContainText(/[ぁ-ヿ]/);
  await kitchen.goto(`${resort.url}/app/staff/inbox`);
  await buttonWith(kitchen, id.messages.phrases.notSpicy).click();
  await expect(shown(kitchen, 'Young coconut: apakah hidangan ini aman')).toBeVisible();
  await expect(shown(kitchen, /Bahasa Jepang/)).toBeVisible();
  await look(kitchen, 'thread-from-ja');

  const { reservationId } = (await (await resort.as('ren')).get('/me')).body.guest;
  const desk = await resort.open('front', { path: `/staff/desk/${reservationId}`, language: 'ja' });
  await buttonWith(desk, en.stays.stay.card.print).click();
  await expect(paperOf(desk).locator('main')).toContainText(ja.stays.card.welcome);
  await expect(paperOf(desk).locator('main')).toContainText(/3月\d+日/);

  await desk.goto(`${resort.url}/app/staff/charges/${reservationId}`);
  await press(desk, en.charges.staff.print);
  await expect(paperOf(desk).locator('main')).toContainText(`1 × ${COCONUT}`);
});

test('the notice, the guide and a saved reply are translated, and typed text can be selected', async ({
  startResort,
}) => {
  const guideSections = [{ id: ids.boats, title: 'Boats', text: 'Every hour' }];
  const resort = await startResort({ ...sampleResort(), guideSections });
  await post(resort, 'admin', '/staff/announcements', { text: 'Rain', endsAt: at(1, '12:00') });
  await post(resort, 'admin', '/staff/saved-replies', { department: 'front', text: 'At once' });

  const admin = await resort.as('admin');
  const route = '/staff/imports/translations';
  const inJapanese = { Rain: '雨です', 'Every hour': '毎時運航', 'At once': 'すぐに伺います' };
  const rows = Papa.parse((await admin.get(`${route}/template`)).text, { header: true })
    .data.filter((row) => inJapanese[row.Original])
    .map((row) => ({ ...row, 'Japanese (ja)': inJapanese[row.Original] }));
  await admin
    .post(route)
    .attach('file', Buffer.from(Papa.unparse(rows)), 'sheet.csv')
    .expect(200);
  const question = await write(resort, 'ren', 'Towels?');
  await reply(resort, question, 'At once');
  await reply(resort, question, 'Handuk');

  const ren = await resort.open('ren', { language: 'ja' });
  await expect(shown(ren, inJapanese.Rain)).toBeVisible();
  await buttonWith(ren, ja.guide.title).click();
  await expect(shown(ren, inJapanese['Every hour'])).toBeVisible();
  await ren.goto(`${resort.url}/app/thread/front`);
  await expect(bubbles(ren)).toContainText(inJapanese['At once']);
  await bubbles(ren)
    .getByText('Handuk')
    .dblclick({ position: { x: 10, y: 10 } });
  expect(await ren.evaluate(() => String(getSelection()).trim())).toBe('Handuk');
});
