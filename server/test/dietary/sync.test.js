import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { advanceTo, line, placeOrder } from '../support/orders.js';
import { at, ids } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

const NOTHING = { dietary: [], dietaryNote: null };
const NO_REPORTS = { allergies: [], notes: [] };
const ANNA = `/staff/guests/${ids.anna}/dietary`;

/** The clock is past all the stamps that these tests use. */
async function setUp(t) {
  const resort = await resortFor(t);
  resort.clock.set(at(0, '15:00'));
  const [anna, desk] = await Promise.all([resort.as('anna'), resort.as('front')]);
  const edit = (client, path) => async (time, fields) => {
    const body = { dietary: [], dietaryUpdatedAt: at(0, time), ...fields };
    return (await client.patch(path, body).expect(200)).body;
  };
  return { resort, anna, desk, byPhone: edit(anna, '/guest/dietary'), byDesk: edit(desk, ANNA) };
}

test('the later stamp is kept, and the server wins a tie', async (t) => {
  const { byPhone } = await setUp(t);
  const first = await byPhone('12:00', { dietary: ['vegan'], dietaryNote: ' No <b>kiwi</b> 🥝\n' });
  assert.equal(first.dietaryNote, ' No <b>kiwi</b> 🥝\n');

  for (const time of ['11:00', '12:00']) {
    const reply = await byPhone(time, { dietary: ['halal'] });
    assert.deepEqual(reply, { ...first, applied: false });
  }
  const later = await byPhone('12:01', { dietary: ['halal'] });
  assert.deepEqual(later, { ...first, dietary: ['halal'], dietaryUpdatedAt: at(0, '12:01') });
});

test('a phone set to next year cannot freeze the record', async (t) => {
  const { resort, byPhone, byDesk } = await setUp(t);
  const reply = await byPhone('12:00', { dietary: ['vegan'], dietaryUpdatedAt: at(365, '12:00') });
  assert.ok(Date.parse(reply.dietaryUpdatedAt) <= resort.clock.now());
  resort.clock.set(at(0, '16:00'));
  assert.equal((await byDesk('16:00', { dietary: ['allergy_soy'] })).applied, true);
});

test('an offline phone adds vegan without losing the desk’s peanuts or note', async (t) => {
  const { byPhone, byDesk } = await setUp(t);
  await byDesk('12:00', { dietary: ['allergy_peanuts'], dietaryNote: 'Has an EpiPen' });
  const reply = await byPhone('12:05', { dietary: ['vegan'], dietaryNote: null, seen: NOTHING });
  assert.deepEqual(reply.dietary, ['allergy_peanuts', 'vegan']);
  assert.equal(reply.dietaryNote, 'Has an EpiPen');
});

test('both texts are kept when both sides changed the note', async (t) => {
  const { byPhone, byDesk } = await setUp(t);
  await byDesk('12:00', { dietaryNote: 'Kiwi is fine cooked' });
  const both = await byPhone('12:05', { dietaryNote: 'Kiwi', seen: NOTHING });
  assert.equal(both.dietaryNote, 'Kiwi is fine cooked\nKiwi');

  const stale = { dietary: [], dietaryNote: 'Kiwi' };
  assert.equal(
    (await byPhone('12:06', { dietaryNote: '', seen: stale })).dietaryNote,
    'Kiwi is fine cooked',
  );
  assert.equal((await byPhone('12:07', { dietaryNote: '', seen: both })).dietaryNote, null);
});

test('two edits of a note leave each line once, and none that was replaced', async (t) => {
  const { byPhone, byDesk } = await setUp(t);
  const seen = await byDesk('12:00', { dietaryNote: 'EpiPen\nMild\nNo ice' });
  await byDesk('12:01', { dietaryNote: 'EpiPen\nSevere\nNo ice', seen });
  const merged = await byPhone('12:02', { dietaryNote: 'EpiPen \nMild\nNo kiwi', seen });
  assert.equal(merged.dietaryNote, 'EpiPen\nSevere\nNo kiwi');

  const lost = await byPhone('11:00', { dietaryNote: `${seen.dietaryNote}\nNo figs`, seen });
  assert.deepEqual(lost.unconfirmed.notes, ['No figs']);
});

test('once the server’s clock steps back, an earlier stamp can add but not remove', async (t) => {
  const { resort, byPhone } = await setUp(t);
  const seen = await byPhone('15:00', { dietary: ['allergy_soy'] });
  resort.clock.set(at(0, '14:58'));
  assert.equal((await byPhone('14:58', { dietary: [] })).applied, false);
  const added = await byPhone('14:58', { dietary: ['allergy_soy', 'allergy_fish'], seen });
  assert.deepEqual([added.applied, added.dietary], [true, ['allergy_soy', 'allergy_fish']]);
  assert.ok(added.dietaryUpdatedAt > seen.dietaryUpdatedAt);
});

test('two long notes that were both kept do not block the next edit', async (t) => {
  const { anna, byPhone, byDesk } = await setUp(t);
  await byDesk('12:00', { dietaryNote: 'a'.repeat(2000) });
  const seen = await byPhone('12:05', { dietaryNote: 'b'.repeat(2000), seen: NOTHING });
  const next = await byPhone('12:06', { dietary: ['vegan'], dietaryNote: seen.dietaryNote, seen });
  assert.equal(next.dietaryNote.length, 4001);

  const tooLong = { dietary: [], dietaryNote: 'c'.repeat(2001), dietaryUpdatedAt: at(0, '13:00') };
  assert.equal((await anna.patch('/guest/dietary', tooLong).expect(400)).body.field, 'dietaryNote');
});

test('what a losing edit added is reported until it is sent again', async (t) => {
  const { byPhone, byDesk } = await setUp(t);
  await byDesk('12:00', { dietary: ['halal'] });
  const edit = { dietary: ['allergy_sesame', 'vegan'], dietaryNote: 'No kiwi', seen: NOTHING };

  const lost = await byPhone('11:00', edit);
  assert.deepEqual([lost.applied, lost.dietary, lost.dietaryNote], [false, ['halal'], null]);
  assert.deepEqual(lost.unconfirmed, { allergies: ['allergy_sesame'], notes: ['No kiwi'] });

  const unrelated = await byDesk('12:30', {
    dietary: ['no_beef'],
    dietaryNote: 'Mild',
    seen: lost,
  });
  assert.deepEqual(unrelated.unconfirmed, lost.unconfirmed);

  const again = await byPhone('13:00', edit);
  assert.deepEqual(again.dietary, ['no_beef', 'allergy_sesame', 'vegan']);
  assert.deepEqual([again.dietaryNote, again.unconfirmed], ['Mild\nNo kiwi', NO_REPORTS]);
});

test('staff or the party settle only the reports that they name', async (t) => {
  const { resort, desk, byPhone, byDesk } = await setUp(t);
  await byDesk('12:00', {});
  await byPhone('11:00', { dietary: ['allergy_sesame', 'allergy_soy'], dietaryNote: 'No kiwi' });

  const keep = { allergies: ['allergy_sesame', 'allergy_fish'], notes: ['No kiwi'], keep: true };
  const kept = (await desk.post(`${ANNA}/settle`, keep).expect(200)).body;
  assert.deepEqual([kept.dietary, kept.dietaryNote], [['allergy_sesame'], 'No kiwi']);
  assert.deepEqual(kept.unconfirmed, { allergies: ['allergy_soy'], notes: [] });

  const jonas = await resort.as('jonas');
  const dismiss = { allergies: ['allergy_soy'], keep: false };
  const { body } = await jonas.post(`/party/${ids.anna}/dietary/settle`, dismiss).expect(200);
  assert.deepEqual(body, { ...kept, unconfirmed: NO_REPORTS });

  const { changes } = (await desk.get(ANNA).expect(200)).body;
  assert.deepEqual(
    changes.map(({ outcome, byName, added }) => [outcome, byName, added]),
    [
      ['dismissed', 'Jonas Weber', ['allergy_soy']],
      ['confirmed', 'Putu Ariani', ['allergy_sesame']],
      ['not_kept', 'Anna Müller', ['allergy_soy', 'allergy_sesame']],
      ['applied', 'Putu Ariani', []],
    ],
  );
  const older = (await desk.get(`${ANNA}?before=${changes[1].id}`).expect(200)).body.changes;
  assert.deepEqual(older, changes.slice(2));
});

test('an edit whose reply was lost is applied once, and still says so', async (t) => {
  const { byPhone, byDesk } = await setUp(t);
  const edit = { clientId: randomUUID(), dietary: ['vegan'], seen: NOTHING };
  const first = await byPhone('12:00', edit);
  await byDesk('12:30', { seen: first });
  const repeat = await byPhone('13:00', edit);
  assert.deepEqual([repeat.applied, repeat.dietary], [true, []]);
});

test('an adult keeps the needs of their own party, and everyone concerned hears', async (t) => {
  const { resort, anna } = await setUp(t);
  const sockets = await Promise.all(
    ['jonas', 'kitchen', 'front'].map(async (who) => (await resort.as(who)).socket()),
  );
  const edit = { dietary: ['allergy_peanuts', 'allergy_eggs'], dietaryUpdatedAt: at(0, '12:00') };
  await anna.patch(`/party/${ids.ren}/dietary`, edit).expect(404);
  await anna.patch(`/party/${ids.mia}/dietary`, edit).expect(200);
  for (const socket of sockets) {
    assert.deepEqual((await socket.next('guest.dietary')).data, {
      ...edit,
      id: ids.mia,
      otherAllergies: [],
      dietaryNote: null,
      unconfirmed: NO_REPORTS,
    });
  }
});

test('an id in the body does not change whose record is edited', async (t) => {
  const { byPhone } = await setUp(t);
  assert.equal((await byPhone('12:00', { id: ids.mia, guestId: ids.mia })).id, ids.anna);
});

test('an unknown need or a bad stamp is refused by name', async (t) => {
  const { anna } = await setUp(t);
  const good = { dietary: [], dietaryUpdatedAt: at(0, '12:00') };
  for (const bad of [{ dietary: ['keto'] }, { dietaryUpdatedAt: 'noon' }]) {
    const { body } = await anna.patch('/guest/dietary', { ...good, ...bad }).expect(400);
    assert.ok(body.field.startsWith(Object.keys(bad)[0]));
  }
});

test('the kitchen lists the guests on the island by villa', async (t) => {
  const kitchen = await (await resortFor(t)).as('kitchen');
  const { stays } = (await kitchen.get('/staff/dietary').expect(200)).body;
  assert.deepEqual(
    stays.map(({ villaNumber }) => villaNumber),
    ['7', '12'],
  );
  assert.deepEqual(
    stays[1].party.map(({ dietary }) => dietary),
    [[], [], ['allergy_peanuts']],
  );
});

test('a party that has checked out is listed until its last ticket closes', async (t) => {
  const resort = await resortFor(t);
  const [anna, desk, kitchen] = await Promise.all(
    ['anna', 'front', 'kitchen'].map((who) => resort.as(who)),
  );
  const { stay } = (await anna.get('/me')).body;
  const order = await placeOrder(anna, [line('nasiGoreng')]);
  const isListed = async () =>
    (await kitchen.get('/staff/dietary')).body.stays.some(({ id }) => id === stay.id);

  await desk.patch(`/staff/reservations/${stay.id}`, { status: 'checked_out' }).expect(200);
  assert.equal(await isListed(), true);
  await advanceTo(kitchen, order.tickets[0], 'delivered');
  assert.equal(await isListed(), false);
});

test('a companion whom a guest adds joins the party once, and cannot sign in', async (t) => {
  const { resort, anna } = await setUp(t);
  const input = { clientId: randomUUID(), name: 'Ilse Brandt', maySignIn: true };
  const { body: ilse } = await anna.post('/party', input).expect(201);
  assert.deepEqual((await anna.post('/party', input).expect(200)).body, ilse);
  assert.deepEqual((await anna.get('/me')).body.party.slice(3), [ilse]);

  const signIn = { code: 'K7MP4XQ2', lastName: 'Müller', guestId: ilse.id };
  await resort.nobody.post('/auth/session', signIn).expect(401);
});
