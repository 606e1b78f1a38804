export const press = (within, name) => within.getByRole('button', { name, exact: true }).click();

/** Screens further down the stack stay in the page, so only a visible field counts. */
export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export async function choose(page, label, option) {
  await page.getByRole('button', { name: `${label}: ` }).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}
