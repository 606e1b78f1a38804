export const button = (within, name) => within.getByRole('button', { name, exact: true });

/** A button whose name says more than `words`, such as a price or a row's details. */
export const buttonWith = (within, words) => within.getByRole('button', { name: words });

export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

// Screens further back in the stack stay in the page, hidden.
export const shown = (page, text) => page.getByText(text).filter({ visible: true });
export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

/** What the page would print. */
export const paperOf = (page) => page.locator('#paper');

export const press = (within, name) => button(within, name).click();
export const tick = (page, name) => page.getByRole('checkbox', { name }).click();
export const tab = (page, name) => page.getByRole('tab', { name }).click();

export async function choose(page, label, option) {
  await buttonWith(page, `${label}: `).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}
