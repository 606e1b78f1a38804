import { ids, sampleResort } from '../server/test/support/sampleResort.js';
import { button, buttonWith, expect, look, shown, test } from './support/index.js';
import { LONG_NAME, withLongNames } from './support/longNames.js';

const fetchDish = async (client, id) =>
  (await client.get('/menu')).body.items.find((item) => item.id === id);

test('the kitchen records what a guest tells them, and the history says who did', async ({
  startResort,
}) => {
  const resort = await startResort();
  const phone = await resort.open('ren', { path: '/profile' });
  const cook = await resort.open('kitchen', { path: '/staff/needs' });
  await expect(button(cook, /^Mia Müller/)).toContainText('Peanut allergy');
  await expect(button(cook, /^Ren Tanaka/)).toBeHidden();

  await cook.getByRole('radio', { name: 'Everyone' }).click();
  await cook.getByLabel('Name or villa').fill('villa 7');
  await expect(button(cook, /^Mia Müller/)).toBeHidden();
  await button(cook, /^Ren Tanaka/).click();
  await cook.getByRole('checkbox', { name: 'Crustaceans' }).click();
  await cook.getByLabel('Anything else?').fill('Shrimp paste too');
  await button(cook, 'Save').click();
  await expect(button(phone, /^Ren Tanaka/)).toContainText(/Crustacean allergy.*Shrimp paste too/);

  await cook.getByLabel('Name or villa').fill('');
  await expect(button(cook, /^Mia Müller/)).toBeVisible();
  await look(cook, 'dietary-staff-list');
  await button(cook, /^Ren Tanaka/).click();
  await cook.getByRole('radio', { name: 'History' }).click();
  await expect(cook.getByText('Added: crustacean allergy')).toBeVisible();
  await expect(cook.getByText('Made Wirawan · Kitchen')).toBeVisible();
  await look(cook, 'dietary-history');
});

test('reviewing a dish turns “Ask about allergens” into what the kitchen said', async ({
  startResort,
}) => {
  const resort = await startResort();
  const phone = await resort.open('anna', { path: '/order' });
  await expect(button(phone, /^Green papaya salad/)).toContainText('Ask about allergens');
  const cook = await resort.open('kitchen', { path: '/staff/allergens' });
  await expect(cook.getByRole('radio', { name: 'To review · 1' })).toBeChecked();
  await cook.getByRole('radio', { name: /^All dishes/ }).click();
  await look(cook, 'dietary-review-list');
  await cook.getByRole('radio', { name: /^To review/ }).click();

  await button(cook, /^Green papaya salad/).click();
  for (const tag of ['Contains peanuts', 'Contains fish']) await button(cook, tag).click();
  await look(cook, 'dietary-review');
  await button(cook, 'Vegan').click();
  await button(cook, 'Save as reviewed').click();
  await expect(cook.getByText('It can’t be marked both “Vegan” and “Contains fish”')).toBeVisible();
  await look(cook, 'dietary-review-contradiction');
  await button(cook, 'Vegan').click();
  await button(cook, 'Save as reviewed').click();

  await expect(cook.getByText('Every dish is reviewed')).toBeVisible();
  await look(cook, 'dietary-review-done');
  await expect(button(phone, /^Green papaya salad/)).toContainText('Peanuts · Mia');
});

test('a review never covers an option that was added while it was open', async ({
  startResort,
}) => {
  const resort = await startResort();
  const admin = await resort.as('admin');
  const cook = await resort.open('kitchen', {
    path: `/staff/allergens/${ids.satay}`,
    size: 'tablet',
  });
  await button(cook, 'Edit: The dish itself').click();
  await button(cook, 'Contains soy').click();

  const [sauce] = sampleResort().menuItems[1].modifiers;
  const modifiers = [{ ...sauce, options: [...sauce.options, { name: 'Cashew cream' }] }];
  await admin.patch(`/staff/menu-items/${ids.satay}`, { modifiers }).expect(200);
  await button(cook, 'Save as reviewed').click();
  await expect(cook.getByText(/dish changed while you were reviewing/)).toBeVisible();
  expect((await fetchDish(admin, ids.satay)).allergensReviewed).toBe(false);

  const cream = cook.getByRole('group', { name: 'Sauce: Cashew cream' });
  await button(cream, /^Edit/).click();
  await look(cook, 'dietary-review-options');
  await button(cream, 'Contains tree nuts').click();
  await button(cook, 'Save as reviewed').click();
  await expect(button(cook, /^Green papaya/)).toBeVisible();
  const dish = await fetchDish(admin, ids.satay);
  expect(dish).toMatchObject({
    allergensReviewed: true,
    tags: expect.arrayContaining(['contains_soy']),
  });
  expect(dish.modifiers[0].options[2].tags).toEqual(['contains_tree_nuts']);
});

test('long names and many needs fit in Indonesian, and the checklist works by keyboard', async ({
  startResort,
}) => {
  const resort = await startResort(withLongNames());
  const cook = await resort.open('kitchen', { path: '/staff/needs', language: 'id' });
  await expect(buttonWith(cook, LONG_NAME)).toContainText('Alergi kacang pohon');
  await look(cook, 'dietary-staff-list-id');
  await buttonWith(cook, LONG_NAME).press('Enter');
  await cook.getByRole('checkbox', { name: 'Wijen' }).press('Space');
  await look(cook, 'dietary-staff-form-id');
  await cook.getByRole('radio', { name: 'Riwayat' }).press('Space');
  await expect(shown(cook, 'Belum ada perubahan')).toBeVisible();
  await look(cook, 'dietary-history-empty-id');
  await cook.keyboard.press('ArrowLeft');
  await button(cook, 'Simpan').press('Enter');

  const phone = await resort.open('anna', { path: '/dietary', language: 'id' });
  await expect(buttonWith(phone, LONG_NAME)).toContainText('Alergi wijen');
  await look(phone, 'dietary-party-id');
});
