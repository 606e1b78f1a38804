import { field, press } from './index.js';

export const NO_STAY = 'No active stay found for these details';

export async function signIn(page, code, lastName) {
  await field(page, 'Reservation code').fill(code);
  await field(page, 'Last name').fill(lastName);
  await press(page, 'Sign in');
}

/** All that the page's device has saved, as text. */
export const savedOn = async (page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

export const greeting = (page, name) =>
  page.getByRole('heading', { name: new RegExp(`, ${name}$`) });
