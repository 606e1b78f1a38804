import { withResort } from '../server/controllers/resort.js';
import { demoId } from '../server/demo/ids.js';
import { liveIn } from '../server/demo/life/index.js';
import { demoResort } from '../server/demo/resort.js';
import { PASSWORD, START } from '../server/test/support/sampleResort.js';
import { button, expect, look, test } from './support/index.js';

const TILES = ['Order', 'Experiences', 'Spa', 'Messages', 'Mini bar restock', 'Special request'];

async function openHome(startResort) {
  const { file, photos } = demoResort({ now: START, password: PASSWORD });
  const resort = await startResort(file, { photos });
  await liveIn(await withResort(resort.ctx));
  return resort.open(demoId('guest', 'Anna Müller'), { path: '/home' });
}

test('Home and the menu fit a phone, and wait for no picture', async ({ startResort }) => {
  const anna = await openHome(startResort);
  await anna.route('**/photos/*', () => {});

  await expect(button(anna, /Snorkelling at Turtle Reef/)).toBeInViewport();
  for (const tile of TILES)
    await expect(button(anna, new RegExp(`^${tile}`))).toBeInViewport({ ratio: 0.99 });
  await expect(anna.getByText('Any allergies or diets?')).toBeHidden();
  await look(anna, 'pictures-home');

  await button(anna, /^Order/).click();
  await expect(button(anna, /^Mie goreng/)).toBeInViewport({ ratio: 0.99 });
});

test('the island guide reads offline, without having been opened', async ({ startResort }) => {
  const anna = await openHome(startResort);
  await anna.waitForLoadState('networkidle');
  await anna.context().setOffline(true);

  await button(anna, 'Island guide').click();
  await expect(anna.getByText('Password: turtle-reef')).toBeVisible();
  await expect(anna.getByText('12:00–23:00')).toBeVisible();
  await expect(button(anna, /Call the front desk/)).toBeVisible();
  await look(anna, 'pictures-guide');
});
