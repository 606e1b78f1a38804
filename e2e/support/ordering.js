import { expect } from '@playwright/test';

export const button = (within, name) => within.getByRole('button', { name });

export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

/** Screens further back in the stack stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

/** From the menu: taps each dish's plus, then opens the cart. */
export async function fillCart(page, ...dishes) {
  for (const dish of dishes) await button(page, `Add ${dish}`).click();
  await button(page, 'View cart').click();
  await expect(heading(page, 'Your cart')).toBeVisible();
}

export async function placeCart(page) {
  await button(page, 'Place order').click();
  await expect(heading(page, 'Order placed')).toBeVisible();
}

/** A guest's orders as the server has them. */
export const ordersOf = async (resort, who) =>
  (await (await resort.as(who)).get('/orders').expect(200)).body.orders;

export const changeDish = async (resort, id, changes) =>
  (await resort.as('admin')).patch(`/staff/menu-items/${id}`, changes).expect(200);
