// The guest's screens on the smallest phone, in the languages with the longest words or no spaces.

import readStrings from '../mobile/readStrings.js';
import { line, placeOrder } from '../server/test/support/orders.js';
import { ids } from '../server/test/support/sampleResort.js';
import { book } from '../server/test/support/spaResort.js';
import { buttonWith, expect, lookAtWords, shown, test } from './support/index.js';
import { withLongNames } from './support/longNames.js';
import { reply, write } from './support/messages.js';

const strings = readStrings();

for (const language of ['de', 'ru', 'ja']) {
  const { bookings, charges, dietary, guide, messages, orders, requests, signIn } =
    strings[language];

  test(`no word is cut at 320 wide in ${language}`, async ({ startResort }) => {
    const resort = await startResort(withLongNames());
    const anna = await resort.as('anna');
    const order = await placeOrder(anna, [line('coconut')]);
    await book(anna, 'snorkelTomorrow').expect(201);
    await reply(resort, await write(resort, 'anna', 'Hello'), 'Good afternoon');

    const check = async (page, name, words) => {
      await expect(shown(page, words).first()).toBeVisible();
      await lookAtWords(page, `${language}-${name}`);
    };
    const options = { language, size: 'small' };
    await check(await resort.open(null, options), 'sign-in', signIn.guest.lastName);

    const page = await resort.open('anna', options);
    await check(page, 'home', 'Reef snorkelling');
    // The check above lets any text end in "…", which a tab's one word must not.
    const shortened = await page
      .locator('[role=tab] [dir=auto]')
      .evaluateAll((labels) =>
        labels
          .filter((each) => each.scrollWidth > each.clientWidth)
          .map((each) => each.textContent),
      );
    expect.soft(shortened).toEqual([]);

    for (const [name, path, words] of [
      ['profile', '/profile', signIn.language],
      ['needs', `/dietary/${ids.anna}`, dietary.note],
      ['messages', '/messages', 'Good afternoon'],
      ['thread', '/thread/front', messages.phrase.open],
      ['bookings', '/bookings', bookings.status.confirmed],
      ['treatment', `/book/${ids.massage}?type=treatment`, '14:00'],
      ['guide', '/guide', guide.hours],
      ['restock', '/restock', requests.restock.confirm],
      ['charges', '/charges', charges.guest.soFar],
      ['order', `/orders/${order.id}`, orders.order.cancel],
      ['menu', '/order', 'Chicken satay'],
    ]) {
      await page.goto(`${resort.url}/app${path}`);
      await check(page, name, words);
    }

    await buttonWith(page, /^Nasi goreng 85/).click();
    await page.getByRole('checkbox', { name: 'Prawns' }).click();
    await check(page, 'dish', dietary.forWhom.title);
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /120.000/ })
      .click();
    await buttonWith(page, orders.viewCart.replace('{{items}}', 1)).click();
    await check(page, 'cart', orders.cart.deliverTo);
    await buttonWith(page, orders.cart.place).click();
    await check(page, 'allergy', dietary.confirm.title);
  });
}
