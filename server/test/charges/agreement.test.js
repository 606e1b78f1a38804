import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { sumOf } from '@concierge/rules/charges';
import { groupBy } from '@concierge/rules/groupBy';
import { totalOf } from '@concierge/rules/menu/pricing';
import { MINUTE, resortDate } from '@concierge/rules/resortTime';

import {
  adjust,
  book,
  exportAll,
  fetchFile,
  fetchReport,
  fetchStatement,
  resortWith,
  rowsIn,
  TEN_AND_TEN,
} from '../support/bills.js';
import { fetchCharges, line, placeOrder, voidTicket } from '../support/orders.js';
import { at, day, ids, UTC_OFFSET } from '../support/sampleResort.js';
import { seededRandom } from '../support/seededRandom.js';
import { resortFor } from '../support/startResort.js';

const SEEDS = [1, 2, 3];
const STEPS = 70;
const STAYS = { anna: ids.mullerStay, ren: ids.tanakaStay };
const PRICES = { nasiGoreng: 85_001, coconut: 39_999, mojito: 140_003 };
const BOOKED = { snorkelling: 450_000, massage: 850_000 };
const SELLERS = { spa: 'Spa', activities: 'Activities', other: '' };

/** Always open, with prices that don't divide evenly, and a slot every hour of two days. */
function busyResort() {
  const file = resortWith(TEN_AND_TEN);
  for (const outlet of file.outlets) Object.assign(outlet, { open: '00:00', close: '00:00' });
  for (const [dish, priceIdr] of Object.entries(PRICES))
    file.menuItems.find(({ id }) => id === ids[dish]).priceIdr = priceIdr;
  file.slots = Array.from({ length: 48 }, (_, hour) => {
    const when = (minutes) =>
      at(Math.floor(hour / 24), `${String(hour % 24).padStart(2, '0')}:${minutes}`);
    const resourceId = hour % 2 ? ids.massage : ids.snorkelling;
    return { id: randomUUID(), resourceId, start: when('00'), end: when('30'), capacity: 8 };
  });
  return file;
}

/** What staff and guests may do. Each keeps `owed`, by stay, by its own arithmetic where it can. */
function actionsAt({ resort, file, desk, admin, kitchen, guests, owed, exports }, { below, pick }) {
  const orders = [];
  const bookings = [];
  const linesOf = async (who) => (await fetchStatement(desk, STAYS[who])).charges;

  async function order(who) {
    const dishes = Object.keys(PRICES).filter(() => below(3) > 0);
    const lines = (dishes.length ? dishes : ['coconut']).map((dish) => [dish, 1 + below(4)]);
    orders.push({
      who,
      ...(await placeOrder(
        guests[who],
        lines.map(([dish, qty]) => line(dish, qty)),
      )),
    });
    for (const [dish, qty] of lines) owed[who] += PRICES[dish] * qty;
  }

  async function voidOne() {
    if (orders.length === 0) return;
    const { who, id, number, tickets } = pick(orders);
    const { lines } = (await guests[who].get(`/orders/${id}`)).body;
    const live = lines.filter(({ voidedAt, voidReason }) => !voidedAt && !voidReason);
    if (live.length === 0) return;
    const { id: lineId, outletId, unitPriceIdr } = pick(live);
    const sold = (await linesOf(who)).find(
      (each) => each.orderNumber === number && each.kind === 'order',
    );
    const ticket = tickets.find((each) => each.outletId === outletId);
    await voidTicket(kitchen, ticket, { lineId, qty: 1, clientId: randomUUID() }).expect(200);
    // These credits name no outlet, so each counts towards any dish of its order.
    owed[who] -= Math.max(0, sumOf(sold.creditable) - (totalOf(live) - unitPriceIdr));
  }

  async function bookSoon(who) {
    const slot = file.slots.find(
      ({ start }) => Date.parse(start) > resort.ctx.now() + 180 * MINUTE,
    );
    if (!slot || bookings.some(({ slotId }) => slotId === slot.id)) return;
    const isMassage = slot.resourceId === ids.massage;
    const priceIdr = isMassage ? BOOKED.massage : BOOKED.snorkelling;
    bookings.push({ ...(await book(guests[who], slot.id)), who, priceIdr });
  }

  async function settle() {
    const booking = bookings.find(
      ({ start, isSettled }) => !isSettled && Date.parse(start) <= resort.ctx.now(),
    );
    if (!booking) return;
    const noShow = (charge) => ({ status: 'cancelled', isNoShow: true, charge });
    const change = pick([{ status: 'completed' }, noShow(true), noShow(false)]);
    const send = () => admin.patch(`/staff/bookings/${booking.id}`, change).expect(200);
    await Promise.all([send(), send()]);
    booking.isSettled = true;
    if (change.charge !== false) owed[booking.who] += booking.priceIdr;
  }

  async function creditLine(who) {
    const open = (await linesOf(who)).filter(({ creditable }) => creditable.length > 0);
    if (open.length === 0) return;
    const { id, creditable } = pick(open);
    const amountIdr = pick([sumOf(creditable), 1 + below(sumOf(creditable))]);
    await adjust(desk, STAYS[who], -amountIdr, { reversesId: id }).expect(201);
    owed[who] -= amountIdr;
  }

  async function adjustStay(who) {
    const amountIdr = pick([1, -1]) * (1 + below(300_000));
    await adjust(desk, STAYS[who], amountIdr).expect(201);
    owed[who] += amountIdr;
  }

  async function exportCharges() {
    if ((await desk.get('/staff/charges')).body.stays.length === 0) return;
    const posting = await exportAll(desk);
    exports.push({ posting, csv: await fetchFile(desk, posting) });
  }

  const changeRates = () =>
    admin
      .patch('/staff/resort', { servicePercent: pick([0, 5.5, 10]), taxPercent: pick([10, 11]) })
      .expect(200);

  return { order, voidOne, bookSoon, settle, creditLine, adjustStay, exportCharges, changeRates };
}

const totalsBy = (rows, key, field) =>
  Object.fromEntries([...groupBy(rows, key)].map(([name, group]) => [name, sumOf(group, field)]));

async function assertStatementsAgree({ resort, desk, admin, guests, owed }) {
  const charges = [];
  for (const [who, stayId] of Object.entries(STAYS)) {
    const [theirs, desks] = [await fetchCharges(guests[who]), await fetchStatement(desk, stayId)];
    const amounts = (bill) => bill.charges.map(({ id, amountIdr }) => [id, amountIdr]);
    assert.deepEqual(amounts(theirs).reverse(), amounts(desks));
    assert.deepEqual([theirs.totalIdr, desks.totalIdr], [owed[who], owed[who]]);
    charges.push(...desks.charges);
  }
  const dateOf = (time) => resortDate(new Date(time).getTime(), UTC_OFFSET);
  const today = dateOf(resort.ctx.now());
  const todays = charges.filter(({ createdAt }) => dateOf(createdAt) === today);
  const report = await fetchReport(admin, today);
  assert.equal(report.revenueIdr, sumOf(todays));
  assert.equal(sumOf(report.reversals), sumOf(todays.filter(({ amountIdr }) => amountIdr < 0)));
  assert.equal(report.revenueIdr + report.weekBefore.revenueIdr, owed.anna + owed.ren);
  return charges;
}

async function assertExportsAgree({ desk, admin, owed, exports }, charges) {
  for (const { posting, csv } of exports) {
    assert.equal(await fetchFile(desk, posting), csv);
    assert.equal(sumOf(rowsIn(csv), 'Amount IDR'), posting.totalIdr);
  }
  const rows = exports.flatMap(({ csv }) => rowsIn(csv));
  for (const row of rows) {
    const split = [row['Net IDR'], row['Service IDR'], row['Tax IDR']];
    assert.ok(split.every(Number.isInteger));
    assert.equal(split[0] + split[1] + split[2], row['Amount IDR']);
  }
  assert.deepEqual(totalsBy(rows, 'Villa', 'Amount IDR'), { 12: owed.anna, 7: owed.ren });

  for (const date of [0, 1, 2].map(day)) {
    const { revenue } = await fetchReport(admin, date);
    assert.deepEqual(
      totalsBy(revenue, ({ source, outletName }) => outletName ?? SELLERS[source]),
      totalsBy(
        rows.filter((row) => row.Date === date),
        'Outlet',
        'Amount IDR',
      ),
    );
  }

  // However it was taken back, an order with nothing left leaves nothing in any column.
  for (const { kind, creditable, orderNumber } of charges) {
    if (kind !== 'order' || creditable.length > 0) continue;
    const ofOrder = rows.filter((row) => row.Order === String(orderNumber));
    for (const column of ['Net IDR', 'Service IDR', 'Tax IDR'])
      assert.equal(sumOf(ofOrder, column), 0);
  }
}

for (const seed of SEEDS) {
  test(`the guest’s statement, the desk’s, the exports and the report agree (seed ${seed})`, async (t) => {
    const file = busyResort();
    const resort = await resortFor(t, file);
    const [anna, ren, desk, admin, kitchen] = await Promise.all(
      ['anna', 'ren', 'front', 'admin', 'kitchen'].map((who) => resort.as(who)),
    );
    const world = {
      resort,
      file,
      desk,
      admin,
      kitchen,
      guests: { anna, ren },
      owed: { anna: 0, ren: 0 },
      exports: [],
    };
    const random = seededRandom(seed);
    const actions = actionsAt(world, random);

    for (let step = 0; step < STEPS; step += 1) {
      await random.pick(Object.values(actions))(random.pick(Object.keys(STAYS)));
      await assertStatementsAgree(world);
      resort.clock.advance(random.below(50) * MINUTE);
    }
    await actions.exportCharges();
    const charges = await assertStatementsAgree(world);
    await assertExportsAgree(world, charges);
    assert.deepEqual(Object.keys(totalsBy(charges, 'kind')).sort(), [
      'booking',
      'credit',
      'extra',
      'order',
      'void',
    ]);
  });
}
