import { notifyGuests } from '../server/controllers/notices/notices.js';
import { withResort } from '../server/controllers/resort.js';
import { transaction } from '../server/controllers/transaction.js';
import { demoId } from '../server/demo/ids.js';
import { liveIn } from '../server/demo/life/index.js';
import { demoResort } from '../server/demo/resort.js';
import { PASSWORD, START } from '../server/test/support/sampleResort.js';
import { button, expect, look, test } from './support/index.js';
import { helloHeardBy } from './support/pages.js';

const TILES = ['Order', 'Experiences', 'Spa', 'Messages', 'Mini bar restock', 'Special request'];
const ANNA = demoId('guest', 'Anna Müller');

async function expectTilesInSight(page) {
  for (const tile of TILES)
    await expect(button(page, new RegExp(`^${tile}`))).toBeInViewport({ ratio: 0.99 });
}

async function openAsAnna(startResort) {
  const { file, photos } = demoResort({ now: START, password: PASSWORD });
  const resort = await startResort(file, { photos });
  const ctx = await withResort(resort.ctx);
  await liveIn(ctx);
  const anna = await resort.open(ANNA, { path: '/icon-192.png' });
  const notify = (notice) => transaction((tx) => notifyGuests(tx, [ANNA], notice))(ctx);
  return { anna, notify, home: `${resort.url}/app/home` };
}

test('Home and the menu fit a phone, and wait for no picture', async ({ startResort }) => {
  const { anna, notify, home } = await openAsAnna(startResort);
  await anna.route('**/photos/*', () => {});
  await Promise.all([helloHeardBy(anna), anna.goto(home, { waitUntil: 'domcontentloaded' })]);

  await expect(button(anna, /Snorkelling at Turtle Reef/)).toBeInViewport();
  await expectTilesInSight(anna);
  await expect(anna.getByText('Any allergies or diets?')).toBeHidden();

  await notify({ kind: 'staff_message', details: { department: 'front', byDepartment: 'front' } });
  await expect(button(anna, 'Take a look')).toBeInViewport();
  await expectTilesInSight(anna);

  await notify({ kind: 'staff_message', details: { department: 'spa', byDepartment: 'spa' } });
  await expect(button(anna, 'Take a look')).toHaveCount(2);
  await expectTilesInSight(anna);
  await look(anna, 'pictures-home');

  await button(anna, /^Order/).click();
  await expect(button(anna, /^Mie goreng/)).toBeInViewport({ ratio: 0.99 });
});

test('the island guide reads offline, without having been opened', async ({ startResort }) => {
  const { anna, home } = await openAsAnna(startResort);
  const fetched = async (path) => (await anna.waitForResponse(`**${path}`)).finished();
  await Promise.all([fetched('/guide'), fetched('/menu'), anna.goto(home)]);
  await anna.context().setOffline(true);

  await button(anna, 'Island guide').click();
  await expect(anna.getByText('Password: turtle-reef')).toBeVisible();
  await expect(anna.getByText('12:00–23:00')).toBeVisible();
  await expect(button(anna, /Call the front desk/)).toBeVisible();
  await look(anna, 'pictures-guide');
});
