import { MINUTE, toInstant } from '@concierge/rules/resortTime';

import { advanceTo, fetchBoard, line, placeOrder } from '../server/test/support/orders.js';
import { ids } from '../server/test/support/sampleResort.js';
import { button, expect, look, shown, tab, test, tick } from './support/index.js';
import { kitchenCard, openBoard } from './support/orders.js';

async function addNeed(page, person, need) {
  await button(page, new RegExp(`^${person}`)).click();
  await tick(page, need);
  await button(page, 'Save').click();
}

/** The desk adds to Anna's needs, a few minutes on. */
async function deskAdds(resort, dietary) {
  resort.clock.advance(5 * MINUTE);
  const edit = { dietary, seen: { dietary: [] }, dietaryUpdatedAt: toInstant(resort.clock.now()) };
  await (await resort.as('front')).patch(`/staff/guests/${ids.anna}/dietary`, edit).expect(200);
}

const annasRecord = async (resort) => (await (await resort.as('anna')).get('/me')).body.guest;

/** Anna's phone on Profile, with the menu and the checklist already fetched, and then no signal. */
async function openAndGoOffline(resort) {
  const phone = await resort.open('anna', { path: '/order' });
  await button(phone, 'Add Mango lassi').click();
  await tab(phone, 'Profile');
  await button(phone, /^Anna Müller/).click();
  await button(phone, 'Back').click();
  await tab(phone, 'Order');
  await button(phone, /^View cart/).click();
  await expect(button(phone, /^Place order/)).toBeVisible();
  await phone.context().setOffline(true);
  await button(phone, /^The kitchen will see/).click();
  return phone;
}

test('an allergy added while the order is being prepared reaches an untouched board', async ({
  startResort,
}) => {
  const resort = await startResort();
  const order = await placeOrder(await resort.as('anna'), [
    line('nasiGoreng'),
    line('papayaSalad'),
  ]);
  await advanceTo(await resort.as('kitchen'), order.tickets[0], 'preparing');
  const board = await openBoard(resort);
  const card = kitchenCard(board);
  await expect(button(card, 'On the way')).toBeVisible();
  const phone = await resort.open('anna', { path: `/dietary/${ids.jonas}` });
  await tick(phone, 'Soy');
  await look(phone, 'dietary-form');

  // Both moments are taken inside the pages, so that the test's own pace is not counted.
  const tapped = phone.evaluate(
    () => new Promise((done) => addEventListener('click', () => done(Date.now()), true)),
  );
  const appeared = board.waitForFunction(
    () => document.body.textContent.includes('Jonas: soy allergy') && Date.now(),
  );
  await button(phone, 'Save').click();
  const tookMs = (await (await appeared).jsonValue()) - (await tapped);
  console.log(`From the tap on Save to the board: ${tookMs} ms`);

  await expect(card.getByRole('alert')).toContainText(/Changed 12:0\d.*Jonas: soy allergy/);
  await expect(card).toContainText('Contains soy · Jonas · not confirmed');
  await expect(button(card, 'On the way')).toBeHidden();
  await look(board, 'dietary-board-alert');
  await button(card, 'Seen the change').click();
  await button(card, 'On the way').click();
  await expect(button(card, 'Delivered')).toBeVisible();
});

test('an allergy conflict is ordered only once the guest confirms it', async ({ startResort }) => {
  const resort = await startResort();
  const card = kitchenCard(await openBoard(resort));
  const phone = await resort.open('anna', { path: '/order' });
  await expect(button(phone, /^Chicken satay/)).toContainText('Option with peanuts · Mia');
  await button(phone, /^Chicken satay/).click();
  await phone.getByRole('radio', { name: /Peanut sauce/ }).click();
  const warning = phone.getByRole('dialog').getByRole('alert');
  await expect(warning).toContainText(/Mia is allergic to peanuts.*Peanut sauce contains peanuts/);
  await look(phone, 'dietary-sheet');
  await button(phone, 'Jonas').click();
  await expect(warning).toBeHidden();
  await button(phone, 'To share').click();
  await button(phone, /^Add · /).click();

  await button(phone, /^View cart/).click();
  await expect(shown(phone, 'Peanuts · Mia')).toBeVisible();
  await look(phone, 'dietary-cart');
  await button(phone, /^Place order/).click();
  await expect(phone.getByText('Chicken satay: Mia is allergic to peanuts.')).toBeVisible();
  await look(phone, 'dietary-confirm');
  await button(phone, 'Change my order').click();
  expect(await fetchBoard(await resort.as('kitchen'))).toEqual([]);

  await button(phone, /^Place order/).click();
  await button(phone, 'Order anyway').click();
  await expect(card).toContainText('Contains peanuts · Mia · guest confirmed');
});

test('a dish’s own allergen is put down to the dish, whatever its name', async ({
  startResort,
}) => {
  const resort = await startResort();
  await deskAdds(resort, ['allergy_soy']);
  const phone = await resort.open('anna', { path: '/order' });
  await button(phone, /^Nasi goreng/).click();
  await expect(phone.getByRole('dialog').getByRole('alert')).toContainText(
    /Anna is allergic to soy.*This dish contains soy/,
  );
});

test('an offline edit that loses holds the order until it is sent again', async ({
  startResort,
}) => {
  const resort = await startResort();
  const phone = await openAndGoOffline(resort);
  await addNeed(phone, 'Anna Müller', 'Sesame');
  await expect(shown(phone, 'Not with the kitchen yet')).toBeVisible();
  await expect(shown(phone, 'The kitchen gets it as soon as you’re connected')).toBeVisible();
  await look(phone, 'dietary-unsent');
  await button(phone, 'Back').click();
  await button(phone, /^Place order/).click();
  await deskAdds(resort, ['halal']);

  await phone.context().setOffline(false);
  await expect(shown(phone, 'A change for Anna wasn’t kept')).toBeVisible();
  await expect(shown(phone, 'Add: sesame allergy')).toBeVisible();
  await look(phone, 'dietary-lost');
  const cook = await resort.as('kitchen');
  expect(await fetchBoard(cook)).toEqual([]);
  expect((await annasRecord(resort)).unconfirmed.allergies).toEqual(['allergy_sesame']);

  await button(phone, 'Send it again').click();
  await expect.poll(() => fetchBoard(cook)).toHaveLength(1);
  const [{ party, dietaryAlert }] = await fetchBoard(cook);
  expect([party[0].dietary, dietaryAlert]).toEqual([['halal', 'allergy_sesame'], null]);
});

for (const [who, answer, dietary] of [
  ['the guest', 'Leave it out', ['halal']],
  ['staff', 'Confirm', ['halal', 'allergy_sesame']],
]) {
  test(`${who} can settle a lost allergy, which frees the order`, async ({ startResort }) => {
    const resort = await startResort();
    await placeOrder(await resort.as('jonas'), [line('nasiGoreng')]);
    const card = kitchenCard(await openBoard(resort));
    const phone = await openAndGoOffline(resort);
    await addNeed(phone, 'Anna Müller', 'Sesame');
    await button(phone, 'Back').click();
    await button(phone, /^Place order/).click();
    await deskAdds(resort, ['halal']);
    await phone.context().setOffline(false);
    await expect(card).toContainText('Anna: sesame allergy (reported, unconfirmed)');

    const page =
      who === 'staff' ? await resort.open('front', { path: `/staff/needs/${ids.anna}` }) : phone;
    await expect(button(page, answer)).toBeVisible();
    if (who === 'staff') await look(page, 'dietary-staff-report');
    await button(page, answer).click();

    await expect.poll(async () => fetchBoard(await resort.as('kitchen'))).toHaveLength(2);
    await expect(card).not.toContainText('sesame allergy (reported, unconfirmed)');
    expect((await annasRecord(resort)).dietary).toEqual(dietary);
  });
}

test('a refused allergy holds later orders, after a restart too', async ({ startResort }) => {
  const resort = await startResort();
  const phone = await resort.open('anna', { path: '/profile' });
  const json = { error: 'invalid_request', message: 'That could not be saved' };
  await phone.route('**/party/*/dietary', (route) => route.fulfill({ status: 400, json }));
  await addNeed(phone, 'Mia Müller', 'Sesame');
  await expect(shown(phone, 'A change for Mia wasn’t kept')).toBeVisible();
  await phone.unroute('**/party/*/dietary');

  await phone.goto(`${resort.url}/app/order`);
  await button(phone, 'Add Mango lassi').click();
  await button(phone, /^View cart/).click();
  await button(phone, /^Place order/).click();
  await expect(button(phone, 'Withdraw order')).toBeVisible();
  const cook = await resort.as('kitchen');
  expect(await fetchBoard(cook)).toEqual([]);

  await button(phone, 'Send it again').click();
  await expect.poll(() => fetchBoard(cook)).toHaveLength(1);
  const [{ party, dietaryAlert }] = await fetchBoard(cook);
  expect([party[2].dietary, dietaryAlert]).toEqual([['allergy_peanuts', 'allergy_sesame'], null]);
});

test('a save that fails is never called saved, and its note holds the order', async ({
  startResort,
}) => {
  const resort = await startResort();
  const phone = await resort.open('anna', { path: '/profile' });
  let status = 503;
  await phone.route('**/party/*/dietary', (route) => route.fulfill({ status, json: {} }));
  await button(phone, /^Mia Müller/).click();
  await phone.getByLabel('Anything else?').fill('Figs make her ill');
  await button(phone, 'Save').click();
  await tab(phone, 'Home');
  await expect(shown(phone, 'Your change for Mia is still on this phone')).toBeVisible();
  await expect(shown(phone, /^Saved$/)).toBeHidden();
  await look(phone, 'dietary-home-unsent');

  status = 400;
  await phone.goto(`${resort.url}/app/order`);
  await button(phone, 'Add Mango lassi').click();
  await button(phone, /^View cart/).click();
  await expect(shown(phone, 'Your orders will wait until you answer')).toBeVisible();
  await button(phone, /^Place order/).click();
  await expect(button(phone, 'Withdraw order')).toBeVisible();
  expect(await fetchBoard(await resort.as('kitchen'))).toEqual([]);
});

test('a form that is open keeps what the desk adds meanwhile', async ({ startResort }) => {
  const resort = await startResort();
  const phone = await resort.open('anna', { path: `/dietary/${ids.anna}` });
  await expect(phone.getByRole('checkbox', { name: 'Eggs' })).not.toBeChecked();
  await deskAdds(resort, ['allergy_eggs']);
  await expect(phone.getByRole('checkbox', { name: 'Eggs' })).toBeChecked();

  await tick(phone, 'Vegan');
  const other = await resort.open('jonas', { path: '/dietary' });
  await deskAdds(resort, ['allergy_peanuts']);
  await expect(button(other, /^Anna Müller/)).toContainText('Peanut allergy');
  await button(phone, 'Save').click();
  await expect(button(other, /^Anna Müller/)).toContainText(/Egg allergy.*Peanut allergy.*Vegan/);
});
