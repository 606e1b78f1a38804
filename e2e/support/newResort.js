import { concierge, spawnServer } from '../../server/test/support/commands.js';
import { createScratch } from '../../server/test/support/scratch.js';
import { expect, field, press, test as base } from './index.js';
import { openPage } from './pages.js';

export const PASSWORD = 'frangipani at dusk';

export const test = base.extend({
  /** A resort that `concierge init` has just made, whose admin is dewi. Its pages open signed out. */
  async newResort({ browser, faults }, use) {
    const place = await createScratch();
    const input = ['Teluk Biru', '+08:00', 'Dewi Lestari', 'dewi', PASSWORD, ''].join('\n');
    expect(await concierge(place, ['init'], { input })).toMatchObject({ code: 0 });
    const resort = await spawnServer(place);
    const pages = [];

    async function open(options) {
      pages.push(await openPage({ browser, resort, faults }, null, options));
      return pages.at(-1);
    }
    await use({ url: resort.url, place, open });

    for (const page of pages) await page.context().close();
    await resort.stop();
    await place.remove();
  },
});

export async function signInStaff(page, username) {
  await press(page, 'Staff sign in');
  await field(page, 'Username').fill(username);
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Sign in');
}
