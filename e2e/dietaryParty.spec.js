import { ids } from '../server/test/support/sampleResort.js';
import { button, expect, look, shown, tab, test, tick } from './support/index.js';
import { keptOn } from './support/pages.js';

test('a parent lists other allergies, and the other is told when one is removed', async ({
  startResort,
}) => {
  const resort = await startResort();
  const phone = await resort.open('anna', { path: '/profile' });
  await button(phone, /^Mia Müller/).click();
  await button(phone, 'Another allergy').click();
  await button(phone, /^Mango$/).click();
  await phone.getByLabel('Allergic to something else?').fill('Durian, kelapa');
  await look(phone, 'dietary-other');
  await button(phone, 'Save').click();
  await expect(shown(phone, /^Saved$/)).toBeVisible();
  await expect(button(phone, /^Mia Müller/)).toContainText(
    /Peanut.*Durian.*Coconut.*Mango allergy/,
  );

  await button(phone, /^Mia Müller/).click();
  await button(phone, /^Durian$/).click();
  await button(phone, 'Save').click();
  const other = await resort.open('jonas', { path: '/home' });
  await expect(shown(other, /Removed: durian allergy\s+Anna Müller/)).toBeVisible();
  await look(other, 'dietary-notice');
  await other.reload();
  await button(other, 'Got it').click();
  await expect(shown(other, 'An allergy was removed')).toBeHidden();
});

test('a twin is refused, and a companion can be renamed and removed', async ({ startResort }) => {
  const resort = await startResort();
  const phone = await resort.open('anna', { path: '/profile' });
  await button(phone, 'Add a child or companion').click();
  await phone.getByLabel('Full name').fill('mia muller');
  await button(phone, 'Add to my stay').click();
  await expect(shown(phone, 'Mia Müller is already on your stay')).toBeVisible();
  await look(phone, 'dietary-twin');

  await phone.getByLabel('Full name').fill('Loe');
  await button(phone, 'Add to my stay').click();
  await button(phone, 'Edit name').click();
  await phone.getByLabel('Full name').fill('Leo');
  await button(phone.getByRole('dialog'), 'Save').click();
  await button(phone, 'Remove from my stay').click();
  await expect(shown(phone, 'Remove Leo?')).toBeVisible();
  await look(phone, 'dietary-remove-companion');
  await button(phone, /^Remove$/).click();
  await expect(button(phone, /^Mia Müller/)).toBeVisible();
  await expect(button(phone, /^Leo/)).toBeHidden();
});

test('Home asks once, and a guest adds a child with an allergy', async ({ startResort }) => {
  const resort = await startResort();
  const phone = await resort.open('ren', { path: '/home' });
  await expect(phone.getByText('Any allergies or diets?')).toBeVisible();
  await look(phone, 'dietary-prompt');
  await button(phone, 'Not now').click();
  await expect.poll(() => keptOn(phone, `person.${ids.ren}.stores`)).toContain('dietaryPrompt');
  await phone.reload();
  await expect(phone.getByText(/Villa 7/)).toBeVisible();
  await expect(phone.getByText('Any allergies or diets?')).toBeHidden();

  await tab(phone, 'Profile');
  await button(phone, 'Add a child or companion').click();
  await phone.getByLabel('Full name').fill('Hana Tanaka');
  await look(phone, 'dietary-companion');
  await button(phone, 'Add to my stay').click();
  await tick(phone, 'Eggs');
  await button(phone, 'Save').click();
  await expect(shown(phone, /^Saved$/)).toBeVisible();
  await expect(button(phone, /^Hana Tanaka/)).toContainText('Egg allergy');

  const cook = await resort.open('kitchen', { path: '/staff/needs' });
  await expect(button(cook, /^Hana Tanaka · Child/)).toContainText('Egg allergy');
});
