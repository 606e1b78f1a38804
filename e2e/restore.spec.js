import { updateRow } from '../server/models/rows.js';
import { line, placeOrder } from '../server/test/support/orders.js';
import {
  button,
  buttonWith,
  expect,
  field,
  heading,
  look,
  press,
  shown,
  test,
} from './support/index.js';
import { fillCart, ordersOf } from './support/orders.js';

/** The server then finds its records in another copy than the one that they name, as in a backup. */
async function restore(resort) {
  await resort.ctx.database.write((db) => updateRow(db, 'resort', 1, { copyId: 'lost' }));
  await resort.nobody.get('/health').expect(200);
}

test('after a restore a guest signs in again, and their unsent order goes', async ({
  startResort,
}) => {
  const resort = await startResort();
  const anna = await resort.open('anna', { path: '/order', untilLive: true });
  await fillCart(anna, 'Young coconut');
  await anna.context().setOffline(true);
  await buttonWith(anna, 'Place order').click();
  await expect(heading(anna, 'Not sent yet')).toBeVisible();
  await restore(resort);
  await anna.context().setOffline(false);

  await field(anna, 'Reservation code').fill('K7MP4XQ2');
  await field(anna, 'Last name').fill('Müller');
  await press(anna, 'Sign in');
  await expect.poll(() => ordersOf(resort, 'anna')).toHaveLength(1);
  await anna.goto(`${resort.url}/app/`);
  await expect(shown(anna, 'Please check your allergies and dietary needs')).toBeVisible();
});

test('after a restore an admin is told, and answers for the held charges', async ({
  startResort,
}) => {
  const resort = await startResort();
  const anna = await resort.as('anna');
  await placeOrder(anna);
  await placeOrder(anna, [line('coconut')]);
  await restore(resort);

  const admin = await resort.open('admin', { path: '/staff' });
  await expect(shown(admin, 'restored from a backup')).toBeVisible();
  await look(admin, 'health-line');
  await press(admin, 'All redone');
  await expect(shown(admin, 'restored from a backup')).toBeHidden();

  await buttonWith(admin, 'Room charges').click();
  await expect(button(admin, 'Already posted')).toBeVisible();
  const second = admin.getByRole('checkbox', { name: /Order 2/ });
  await second.click();
  await expect(second).not.toBeChecked();
  await look(admin, 'held-charges');
  await press(admin, 'Not posted');
  await press(admin.getByRole('alertdialog').or(admin.getByRole('dialog')), 'Not posted');
  await expect(buttonWith(admin, 'Export 1 charge')).toBeVisible();
  await expect(admin.getByRole('checkbox')).toHaveText(/Order 2/);
});
