import { buttonWith } from './index.js';
import { fillCart } from './orders.js';

export const NOT_RECOGNISED = 'Tag not recognised – enter code or deliver to villa';

export async function openScanner(resort, permissions = ['camera']) {
  const anna = await resort.open('anna', { path: '/order', permissions });
  await fillCart(anna, 'Young coconut');
  await anna.getByRole('radio', { name: 'A spot' }).click();
  return anna;
}

export async function enterCode(page, code) {
  await page.getByLabel('Or enter the code on the tag').fill(code);
  await buttonWith(page, 'Deliver here').click();
}
