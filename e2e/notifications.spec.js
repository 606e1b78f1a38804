import { findRow } from '../server/models/rows.js';
import { ids } from '../server/test/support/sampleResort.js';
import { book, spaResort } from '../server/test/support/spaResort.js';
import { button, buttonWith, expect, look, shown, test } from './support/index.js';
import { bubbles, post, reply, type, write } from './support/messages.js';

test('a reply raises a notification that opens its thread, unless they are off', async ({
  startResort,
}) => {
  const resort = await startResort();
  const hello = await write(resort, 'anna', 'Hello');
  const savedToken = async () => (await findRow(resort.db, 'guests', ids.anna)).pushToken;
  const anna = await resort.open('anna', { path: '/profile', untilLive: true });
  await expect.poll(savedToken).toMatch(/^local:/);
  await reply(resort, hello, 'Your boat is here');
  await expect(anna.getByRole('alert')).toContainText('Your boat is here');
  await look(anna, 'notification');

  await anna.getByRole('button', { name: /Your boat is here/ }).click();
  await expect(bubbles(anna)).toContainText('Your boat is here');
  await button(anna, 'Back').click();
  await expect(anna.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();

  await anna.getByRole('switch', { name: /Notifications/ }).click();
  await expect.poll(savedToken).toBeNull();
  await reply(resort, hello, 'The captain is waiting');
  await expect(anna.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
  await expect(anna.getByText('The captain is waiting')).toHaveCount(0);
});

test('an order on its way raises a notification that opens it, even over another order', async ({
  startResort,
}) => {
  const resort = await startResort();
  const lines = [{ itemId: ids.coconut, qty: 1 }];
  const order = await post(resort, 'anna', '/orders', { destinationType: 'villa', lines });
  const anna = await resort.open('anna', { path: '/thread/front' });
  await type(anna, 'Hello');
  // A tick that turns shows that the socket is open.
  await resort.open('front', { path: '/staff/inbox' });
  await expect(anna.getByText('Delivered')).toBeVisible();

  const kitchen = await resort.as('kitchen');
  async function sendOut({ tickets }) {
    for (const status of ['accepted', 'preparing', 'on_the_way'])
      await kitchen.patch(`/staff/tickets/${tickets[0].id}`, { status }).expect(200);
  }

  await sendOut(order);
  await anna.getByRole('button', { name: /We’re bringing it to you now/ }).click();
  await expect(anna).toHaveURL(new RegExp(`/orders/${order.id}$`));

  const other = await post(resort, 'anna', '/orders', { destinationType: 'villa', lines });
  await sendOut(other);
  await anna.getByRole('button', { name: /Order 2.*We’re bringing it to you now/ }).click();
  await expect(anna).toHaveURL(new RegExp(`/orders/${other.id}$`));
});

test('a moved booking and a started request each raise a notification that opens it', async ({
  startResort,
}) => {
  const resort = await startResort(spaResort());
  const { body: facial } = await book(await resort.as('anna'), 'facial1600').expect(201);
  const restock = await post(resort, 'anna', '/requests', { kind: 'minibar' });
  const anna = await resort.open('anna', { path: '/thread/front' });
  await type(anna, 'Hello');
  await resort.open('front', { path: '/staff/inbox' });
  await expect(anna.getByText('Delivered')).toBeVisible();

  const spa = await resort.as('spa');
  await spa.post(`/staff/bookings/${facial.id}/move`, { slotId: ids.facial1530 }).expect(200);
  await buttonWith(anna, 'Confirmed for Thu 11 Mar, 15:30').click();
  await expect(shown(anna, 'Tomorrow · 15:30–16:30')).toBeVisible();

  const housekeeping = await resort.as('housekeeping');
  await housekeeping.patch(`/staff/requests/${restock.id}`, { status: 'in_progress' }).expect(200);
  await buttonWith(anna, 'We’re taking care of it now').click();
  await expect(anna.getByText('Your restock is on its way')).toBeVisible();
});
