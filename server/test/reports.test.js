import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { CompiledQuery } from 'kysely';

import { DAY, HOUR, MINUTE } from '@concierge/rules/resortTime';

import * as queries from '../models/reports.js';
import { adjust, fetchReport as fetchExactReport, rowsIn } from './support/bills.js';
import { placeOrder, setStatus, voidTicket } from './support/orders.js';
import { day, ids } from './support/sampleResort.js';
import { resortFor } from './support/startResort.js';

const create = async (sender, path, body) =>
  (await sender.post(path, { clientId: randomUUID(), ...body }).expect(201)).body;

const ask = (guest, department) => create(guest, '/messages', { department, body: 'Secret words' });
const answer = (member, { threadId }) =>
  create(member, '/messages', { threadId, body: 'Of course' });

async function open(t) {
  const resort = await resortFor(t);
  const people = { resort, wait: (minutes) => resort.clock.advance(minutes * MINUTE) };
  for (const who of ['anna', 'ren', 'front', 'admin', 'kitchen', 'housekeeping'])
    people[who] = await resort.as(who);
  return people;
}

// The clock runs on between calls, so times are compared to the minute.
const toTheMinute = (report) =>
  JSON.parse(JSON.stringify(report), (key, value) =>
    /seconds$/i.test(key) && value ? 60 * Math.round(value / 60) : value,
  );

const fetchReport = async (admin, date) => toTheMinute(await fetchExactReport(admin, date));

const waitsIn = ({ longestWaits }) =>
  longestWaits.map(({ department, seconds, isAnswered }) => [department, seconds / 60, isAnswered]);

test('a wait runs from the first message to the first reply, and the unanswered count', async (t) => {
  const { anna, ren, front, admin, wait } = await open(t);
  const question = await ask(anna, 'front');
  await ask(ren, 'front');
  wait(1);
  await ask(anna, 'front');
  wait(2);
  await answer(front, question);
  await answer(front, question);
  wait(17);
  await ask(anna, 'front');

  const report = await fetchReport(admin, day(0));
  assert.deepEqual(report.departments, [
    {
      department: 'front',
      askedCount: 3,
      unansweredCount: 2,
      replySeconds: 180,
      withinFiveMinutesPercent: 50,
    },
  ]);
  assert.deepEqual(waitsIn(report), [
    ['front', 20, false],
    ['front', 3, true],
    ['front', 0, false],
  ]);
});

test('a passed message waits once, from when it was written, and starting a request answers it', async (t) => {
  const { anna, ren, front, admin, kitchen, housekeeping, wait } = await open(t);
  const { threadId } = await ask(anna, 'front');
  const restock = await create(anna, '/requests', { kind: 'minibar' });
  const special = await create(ren, '/requests', { kind: 'special', body: 'Flowers' });
  const move = (member, { id }, status) =>
    member.patch(`/staff/requests/${id}`, { status }).expect(200);
  wait(2);
  await front.post(`/staff/threads/${threadId}/pass`, { department: 'kitchen' }).expect(200);
  await move(front, special, 'in_progress');
  wait(2);
  await move(housekeeping, restock, 'in_progress');
  wait(2);
  await move(front, special, 'done');
  await move(housekeeping, restock, 'done');
  const [passed] = (await kitchen.get('/staff/threads')).body.threads;
  await answer(kitchen, { threadId: passed.id });

  assert.deepEqual(waitsIn(await fetchReport(admin, day(0))), [
    ['kitchen', 6, true],
    ['housekeeping', 4, true],
    ['front', 2, true],
  ]);
});

test('outlets, revenue and voids fall on the resort’s day, beside the week before', async (t) => {
  const { resort, anna, front, admin, kitchen, wait } = await open(t);
  const {
    tickets: [food, drink],
  } = await placeOrder(anna);
  for (const status of ['accepted', 'preparing', 'on_the_way', 'delivered']) {
    wait(4);
    await setStatus(kitchen, food, status).expect(200);
  }
  await voidTicket(kitchen, drink).expect(200);
  resort.clock.advance(12 * HOUR - 16 * MINUTE);
  await adjust(front, ids.mullerStay, -20_000, { description: '=Slow service' }).expect(201);

  const [first, second] = [await fetchReport(admin, day(0)), await fetchReport(admin, day(1))];
  const { acceptSeconds, deliverSeconds } = first.outlets[0];
  assert.deepEqual(
    [first.revenueIdr, first.orderCount, acceptSeconds, deliverSeconds],
    [170_000, 1, 240, 960],
  );
  assert.deepEqual(
    [...first.reversals, ...second.reversals].map((each) => [each.reason, each.staffName]),
    [
      ['Ran out', 'Made Wirawan'],
      ['=Slow service', 'Putu Ariani'],
    ],
  );
  assert.deepEqual(
    second.daysBefore.map(({ revenueIdr }) => revenueIdr),
    [0, 0, 0, 0, 0, 0, 170_000],
  );
  assert.deepEqual(second.weekBefore.outlets, first.outlets);

  const rows = rowsIn((await admin.get('/staff/report/csv').expect(200)).text);
  const credit = rows.find(({ Figure }) => Figure === 'Credit IDR');
  assert.deepEqual([credit.Date, credit.Value, credit.Reason], [day(1), -20_000, "'=Slow service"]);
});

test('the report holds no message text, and reads the same after an erasure', async (t) => {
  const { resort, ren, front, admin, wait } = await open(t);
  const question = await ask(ren, 'front');
  wait(7);
  await answer(front, question);
  await ask(ren, 'spa');
  await adjust(front, ids.tanakaStay, 75_000).expect(201);
  resort.clock.advance(7 * DAY);

  const before = await fetchReport(admin, day(0));
  const { text } = await admin.get(`/staff/report/csv?date=${day(0)}`).expect(200);
  assert.doesNotMatch(JSON.stringify(before) + text, /Secret|Of course|Tanaka/);
  assert.equal(before.longestWaits.length, 2);

  await admin.post(`/staff/reservations/${ids.tanakaStay}/erase`).expect(204);
  assert.deepEqual(await fetchReport(admin, day(0)), before);
});

const onSqlite = { skip: Boolean(process.env.TEST_DATABASE_URL) };

test('the report reads no table whole, so a long history costs it nothing', onSqlite, async (t) => {
  const { db } = (await resortFor(t)).ctx;
  const sent = [];
  const watched = db.withPlugin({
    transformQuery({ node, queryId }) {
      sent.push(db.getExecutor().compileQuery(node, queryId));
      return node;
    },
    transformResult: async ({ result }) => result,
  });
  for (const query of Object.values(queries))
    await query(watched, { from: day(-7), until: day(1) });

  const steps = [];
  for (const { sql, parameters } of sent) {
    const { rows } = await db.executeQuery(
      CompiledQuery.raw(`explain query plan ${sql}`, parameters),
    );
    steps.push(...rows.map(({ detail }) => detail));
  }
  assert.ok(steps.some((step) => step.includes('charges_createdAt')));
  assert.deepEqual(
    steps.filter((step) => step.startsWith('SCAN')),
    [],
  );
});
