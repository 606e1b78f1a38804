import { findRow } from '../server/models/rows.js';
import { ids } from '../server/test/support/sampleResort.js';
import { button, expect, field, look, press, test } from './support/index.js';

const storedLassi = (resort) => findRow(resort.db, 'menuItems', ids.lassi);

test('a reviewer is told what a colleague unticked, and names other ingredients', async ({
  startResort,
}) => {
  const resort = await startResort();
  const cook = await resort.open('kitchen', { path: `/staff/allergens/${ids.lassi}` });
  await field(cook, 'Other ingredients').fill('Mangga, cardamom');
  const admin = await resort.as('admin');
  await admin.patch(`/staff/menu-items/${ids.lassi}`, { tags: ['vegetarian'] }).expect(200);

  await press(cook, 'Save as reviewed');
  await expect(cook.getByText('Removed: Contains milk')).toBeVisible();
  await expect(field(cook, 'Other ingredients')).toHaveValue('Mango, cardamom');
  await field(cook, 'Other ingredients').scrollIntoViewIfNeeded();
  await look(cook, 'review-overtaken');
  await press(cook, 'Contains milk');
  await press(cook, 'Save as reviewed');

  await expect(button(cook, /^Green papaya/)).toBeVisible();
  expect(await storedLassi(resort)).toMatchObject({
    tags: ['vegetarian', 'contains_milk'],
    otherIngredients: ['mango', 'cardamom'],
  });

  const spa = await resort.open('spa', { path: '/staff/allergens' });
  await expect(spa.getByText('Your department has no outlets')).toBeVisible();
  await look(spa, 'review-no-outlets');
});

test('renaming a reviewed dish asks whether the recipe is the same', async ({ startResort }) => {
  const resort = await startResort();
  const page = await resort.open('admin', { path: `/staff/admin/menuItems/${ids.lassi}` });
  async function rename(name, answer) {
    await field(page, 'Name').fill(name);
    await press(page, 'Save');
    await expect(page.getByText('Is the recipe the same?')).toBeVisible();
    await look(page, 'review-same-recipe');
    await press(page, answer);
    await page.getByRole('button', { name }).click();
    return (await storedLassi(resort)).allergensReviewed;
  }

  expect(await rename('Island lassi', 'Same recipe')).toBe(true);
  expect(await rename('Pistachio lassi', 'Save for a new review')).toBe(false);
});
