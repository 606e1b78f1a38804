import { buttonWith, expect, heading } from './index.js';

/** From the menu: taps each dish's plus, then opens the cart. */
export async function fillCart(page, ...dishes) {
  for (const dish of dishes) await buttonWith(page, `Add ${dish}`).click();
  await buttonWith(page, 'View cart').click();
  await expect(heading(page, 'Your cart')).toBeVisible();
}

export async function placeCart(page) {
  await buttonWith(page, 'Place order').click();
  await expect(heading(page, 'Order placed')).toBeVisible();
}

/** A guest's orders as the server has them. */
export const ordersOf = async (resort, who) =>
  (await (await resort.as(who)).get('/orders').expect(200)).body.orders;

export const changeDish = async (resort, id, changes) =>
  (await resort.as('admin')).patch(`/staff/menu-items/${id}`, changes).expect(200);

export async function openBoard(resort, who = 'kitchen', options = {}) {
  const page = await resort.open(who, { path: '/staff/board', size: 'tablet', ...options });
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  return page;
}

/** The Kitchen's ticket of the day's first order. */
export const kitchenCard = (board) => board.getByRole('group', { name: '1 · Kitchen' });
