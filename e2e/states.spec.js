import { placeOrder } from '../server/test/support/orders.js';
import { ids } from '../server/test/support/sampleResort.js';
import { book, spaResort } from '../server/test/support/spaResort.js';
import {
  button,
  buttonWith,
  checkAccess,
  expect,
  field,
  look,
  press,
  shown,
  test,
} from './support/index.js';
import { post, write } from './support/messages.js';
import { checkWaitingRoutes, openWithSlowApi, SERVER_ERROR } from './support/slowApi.js';

const STAY = `/staff/desk/${ids.mullerStay}`;

/** For each person's device: the routes that wait for data, and what each shows once it has come. */
const routesOf = ({ order, threadId }) => ({
  anna: {
    '/order': 'Option with peanuts',
    '/cart': 'Your cart is empty',
    '/orders': 'Your order is placed',
    [`/orders/${order.id}`]: 'Young coconut',
    '/charges': '210,000',
    '/profile': 'Jonas Weber',
    '/contact': 'Phone',
    '/dietary': 'Mia Müller',
    [`/dietary/${ids.mia}`]: 'Vegan',
  },
  ren: {
    '/messages': 'When is the boat?',
    '/thread/front': 'When is the boat?',
    '/special-request': 'Two more pillows',
    '/bookings': 'Facial',
    '/experiences': 'Reef snorkelling',
    '/spa': 'Balinese massage',
    [`/book/${ids.snorkelling}`]: '09:00',
  },
  front: {
    '/staff/inbox': 'Two more pillows',
    [`/staff/thread/${threadId}`]: 'When is the boat?',
    '/staff/desk': 'Ren Tanaka',
    '/staff/desk/new': 'Choose',
    [STAY]: 'K7MP 4XQ2',
    [`${STAY}/edit`]: 'Villa 12',
    [`${STAY}/guest?guestId=${ids.jonas}`]: 'Remove from this stay',
    '/staff/charges': 'Müller',
    [`/staff/charges/${ids.mullerStay}`]: '210,000',
  },
  kitchen: {
    '/staff/needs': 'Mia Müller',
    [`/staff/needs/${ids.mia}`]: 'Vegan',
    '/staff/allergens': 'Green papaya salad',
    [`/staff/allergens/${ids.satay}`]: 'Peanut sauce',
  },
  admin: {
    '/staff/calendar': 'Nothing',
    '/staff/admin/menuItems': 'Chicken satay',
    [`/staff/admin/menuItems/${ids.satay}`]: 'Sauce',
    '/staff/admin/slots': 'No ',
  },
  housekeeping: { '/staff/rooms': 'Villa 12' },
});

/** Routes whose job needs no data, and what each offers meanwhile. */
const ALWAYS_USABLE = {
  anna: { '/home': 'Mini bar restock', '/scan': 'Or enter the code on the tag' },
  admin: { '/staff': 'Front desk', '/staff/admin': 'Villas', '/staff/account': 'New password' },
};

async function checkUsableRoutes({ page, visit, answer }, routes = {}) {
  for (const [path, offered] of Object.entries(routes)) {
    await visit(path);
    await expect(shown(page, offered).first(), path).toBeVisible();
    await checkAccess(page);
    answer(SERVER_ERROR);
  }
}

test('every route says that it is loading, says when that fails, and recovers in one tap', async ({
  startResort,
}) => {
  test.slow();
  const resort = await startResort(spaResort());
  const order = await placeOrder(await resort.as('anna'));
  await book(await resort.as('ren'), 'facial1600').expect(201);
  await post(resort, 'ren', '/requests', { kind: 'special', body: 'Two more pillows' });
  const { threadId } = await write(resort, 'ren', 'When is the boat?');
  // Read now, or the ticks from the desk's visit would mend Ren's failed screen before his tap.
  const desk = await (await resort.as('front')).socket();
  desk.send('message.read', { threadId });
  await desk.next('message.status');

  // Side by side, because each route waits a second for the app's own retry.
  await Promise.all(
    Object.entries(routesOf({ order, threadId })).map(async ([who, routes]) => {
      const device = await openWithSlowApi(resort, who);
      await checkWaitingRoutes(device, routes);
      await checkUsableRoutes(device, ALWAYS_USABLE[who]);
    }),
  );
});

test('no dish shows without its flags, and no time without the resort’s offset', async ({
  startResort,
}) => {
  const resort = await startResort();
  await checkWaitingRoutes(await openWithSlowApi(resort, 'anna', /^\/me$/), {
    '/order': 'Option with peanuts',
    '/cart': 'Your cart is empty',
  });
  await checkWaitingRoutes(await openWithSlowApi(resort, 'ren', /^\/resort$/), {
    [`/book/${ids.snorkelling}`]: '09:00',
  });
});

test('a restock can be asked for though earlier ones cannot be loaded', async ({ startResort }) => {
  const { page, visit, answer } = await openWithSlowApi(await startResort(), 'anna');
  await visit('/restock');
  await expect(page.getByRole('progressbar')).toBeVisible();
  answer(SERVER_ERROR);
  await expect(button(page, 'Restock my mini bar')).toBeEnabled();
  await look(page, 'state-restock-failed');

  answer();
  await button(page, 'Restock my mini bar').click();
  await expect(shown(page, 'Housekeeping has your request')).toBeVisible();
});

test('a restock says that it is being sent until housekeeping has it', async ({ startResort }) => {
  const page = await (await startResort()).open('anna', { path: '/restock' });
  await expect(button(page, 'Restock my mini bar')).toBeVisible();
  const sending = new Promise((resolve) => page.route('**/requests', resolve, { times: 1 }));
  await press(page, 'Restock my mini bar');
  await expect(shown(page, 'Sending your request')).toBeVisible();
  await look(page, 'state-restock-sending');

  await (await sending).fallback();
  await expect(shown(page, 'Housekeeping has your request')).toBeVisible();
});

test('an order board that could not load recovers untouched', async ({ startResort }) => {
  const resort = await startResort();
  await placeOrder(await resort.as('anna'));
  const { page, visit, answer } = await openWithSlowApi(resort, 'kitchen');
  await visit('/staff/board');
  await expect(page.getByRole('progressbar')).toBeVisible();
  answer(SERVER_ERROR);
  await expect(button(page, 'Try again')).toBeVisible();
  await look(page, 'state-staff-board-failed');

  answer();
  await expect(shown(page, '× Nasi goreng')).toBeVisible();
});

test('a slow save withdraws the question about discarding it', async ({ startResort }) => {
  const slowSave = /^\/guest\/contact$/;
  const { page, visit, answer } = await openWithSlowApi(await startResort(), 'anna', slowSave);
  await visit('/profile');
  await buttonWith(page, 'Contact details').click();
  await field(page, 'Email').fill('anna@holiday.example');
  await press(page, 'Save');
  await press(page, 'Back');
  await expect(page.getByRole('dialog')).toContainText('Discard your changes?');

  answer();
  await expect(shown(page, 'anna@holiday.example')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
