import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '../rules/resortTime.js';
import { adjust, book } from '../server/test/support/bills.js';
import { advanceTo, fetchCharges, placeOrder, voidTicket } from '../server/test/support/orders.js';
import { ids } from '../server/test/support/sampleResort.js';
import { buttonWith, expect, look, paperOf, press, test } from './support/index.js';

const create = async (sender, path, body) =>
  (await sender.post(path, { clientId: randomUUID(), ...body }).expect(201)).body;

test('a credit and the minibar reach the guest’s statement at once, and the desk prints it', async ({
  startResort,
}) => {
  const resort = await startResort();
  await placeOrder(await resort.as('anna'));
  const restock = await create(await resort.as('anna'), '/requests', { kind: 'minibar' });
  await (
    await resort.as('housekeeping')
  )
    .patch(`/staff/requests/${restock.id}`, { status: 'in_progress' })
    .expect(200);
  const anna = await resort.open('anna', { path: '/charges', untilLive: true });

  const desk = await resort.open('front', { path: `/staff/charges/${ids.mullerStay}` });
  await press(desk, 'Credit Order 1');
  await desk.getByRole('dialog').getByText('Juice Bar').click();
  await desk.getByLabel('Reason').fill('The coconut was warm');
  await look(desk, 'credit-a-line');
  await buttonWith(desk, 'Credit the room').click();
  await expect(anna.getByText('The coconut was warm')).toBeVisible();

  const rooms = await resort.open('housekeeping', { path: '/staff/rooms' });
  await press(rooms, 'Finish and charge');
  await rooms.getByLabel('Amount').fill('90k');
  await rooms.getByLabel('What was used').fill('2 Bintang');
  await buttonWith(rooms, 'Charge the room').click();
  await expect(anna.getByText('260,000 IDR')).toBeVisible();
  await look(anna, 'guest-statement');
  await look(desk, 'desk-statement');

  await press(desk, 'Print');
  await expect(paperOf(desk)).toBeAttached();
  await desk.emulateMedia({ media: 'print' });
  await expect(desk.getByRole('row', { name: 'Total 260,000 IDR' })).toBeVisible();
  const paper = await desk.context().newPage();
  await paper.setViewportSize({ width: 794, height: 600 });
  await paper.setContent(await paperOf(desk).evaluate(({ shadowRoot }) => shadowRoot.innerHTML));
  await look(paper, 'printed-statement');
});

test('an admin reads yesterday on one page, and downloads it', async ({ startResort }) => {
  const resort = await startResort();
  const [anna, front, kitchen] = await Promise.all(
    ['anna', 'front', 'kitchen'].map((who) => resort.as(who)),
  );
  await placeOrder(anna);
  const massage = await book(anna, ids.massageTomorrow);
  resort.clock.advance(DAY + 2 * HOUR);
  const { tickets } = await placeOrder(anna);
  const { threadId } = await create(anna, '/messages', { department: 'front', body: 'Towels?' });
  await create(anna, '/messages', { department: 'spa', body: 'Is there a sauna?' });
  resort.clock.advance(3 * MINUTE);
  await create(front, '/messages', { threadId, body: 'On their way' });
  await advanceTo(kitchen, tickets[0], 'delivered');
  await voidTicket(kitchen, tickets[1]).expect(200);
  await front.patch(`/staff/bookings/${massage.id}`, { status: 'completed' }).expect(200);
  await adjust(front, ids.mullerStay, -20_000).expect(201);
  resort.clock.advance(18 * HOUR);

  const page = await resort.open('admin', { path: '/staff/report' });
  await press(page, 'Previous day');
  await expect(page.getByText('1,000,000 IDR').first()).toBeVisible();
  await expect(page.getByText('Unanswered', { exact: true })).toBeVisible();
  await look(page, 'report');

  const downloading = page.waitForEvent('download');
  await press(page, 'Download as CSV');
  expect((await downloading).suggestedFilename()).toBe('report-2027-03-11.csv');
  await look(page, 'report-foot');
});

test('an admin sets the rates, and the spa charges for a no-show', async ({ startResort }) => {
  const resort = await startResort();
  const admin = await resort.open('admin', { path: '/staff/admin/resort/details' });
  await admin.getByLabel('Service (%)').fill('5,5');
  await admin.getByLabel('Tax (%)').fill('10');
  await look(admin, 'rates');
  await buttonWith(admin, 'Save').click();
  await expect.poll(async () => (await resort.nobody.get('/resort')).body.servicePercent).toBe(5.5);

  const anna = await resort.as('anna');
  await book(anna, ids.massageTomorrow);
  resort.clock.advance(DAY + 2 * HOUR + 20 * MINUTE);
  const spa = await resort.open('spa', { path: '/staff/calendar' });
  await press(spa, 'No-show');
  await spa.getByRole('switch', { name: /Charge 850,000/ }).click();
  await buttonWith(spa, /didn’t come, 850,000/).click();
  await expect.poll(async () => (await fetchCharges(anna)).totalIdr).toBe(850_000);
});
