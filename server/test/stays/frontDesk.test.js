import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { withResort } from '../../controllers/resort.js';
import { saveStays } from '../../controllers/stays/saveStays.js';
import { findRow } from '../../models/rows.js';
import { day, ids, sampleResort } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

const STAYS = '/staff/reservations';
const MULLERS = `${STAYS}/${ids.mullerStay}`;

const okafor = (more) => ({
  lastName: 'Okafor',
  villaId: ids.villa9,
  checkIn: day(0),
  checkOut: day(2),
  guests: [{ name: 'Chidi Okafor' }],
  ...more,
});

async function desk(t, ...options) {
  const resort = await resortFor(t, ...options);
  const signIn = (code, lastName) => resort.nobody.post('/auth/session', { code, lastName });
  return { resort, signIn, front: await resort.as('front') };
}

test('a new stay gets a code with no look-alikes, once per clientId, and signs in', async (t) => {
  const { front, signIn } = await desk(t);
  const input = okafor({ clientId: randomUUID() });
  const stay = (await front.post(STAYS, input).expect(201)).body;
  assert.equal((await front.post(STAYS, input).expect(200)).body.id, stay.id);

  assert.match(stay.code, /^[^01OIL]{8}$/);
  assert.equal((await signIn(stay.code, 'okafor').expect(200)).body.guest.name, 'Chidi Okafor');
});

test('the list holds every stay that has not ended, and past ones on request', async (t) => {
  const { front } = await desk(t);
  const names = async (query) =>
    (await front.get(STAYS + query)).body.reservations.map((stay) => [
      stay.lastName,
      stay.guests.length,
    ]);
  assert.deepEqual(await names(''), [
    ['Tanaka', 1],
    ['Müller', 3],
  ]);
  assert.deepEqual(await names('?past=true'), [['Rossi', 1]]);
  assert.deepEqual(await names('?past=true&search=giulia'), [['Rossi', 1]]);
  assert.deepEqual(await names('?past=true&search=tanaka'), []);
});

test('two stays never share a villa for a night, and the refusal says who is in the way', async (t) => {
  const { front } = await desk(t);
  const { body } = await front.post(STAYS, okafor({ villaId: ids.villa12 })).expect(409);
  assert.equal(body.error, 'villa_taken');
  assert.equal(body.message, `Villa 12 is taken by Müller from ${day(-1)} to ${day(3)}`);

  await front
    .post(STAYS, okafor({ villaId: ids.villa12, checkIn: day(3), checkOut: day(5) }))
    .expect(201);
  await front.patch(MULLERS, { checkOut: day(4) }).expect(409);
  await front.patch(MULLERS, { villaId: ids.villa7 }).expect(409);

  await front.patch(MULLERS, { status: 'cancelled' }).expect(200);
  await front.post(STAYS, okafor({ villaId: ids.villa12 })).expect(201);
  await front.patch(MULLERS, { status: 'booked' }).expect(409);

  const race = await Promise.all(Array.from({ length: 10 }, () => front.post(STAYS, okafor())));
  assert.equal(race.filter(({ status }) => status === 201).length, 1);
});

test('a bad change names its field and changes nothing', async (t) => {
  const { front } = await desk(t);
  const before = (await front.get(MULLERS)).body;
  for (const [field, change] of [
    ['checkOut', { checkOut: day(-2) }],
    ['villaId', { villaId: randomUUID() }],
    ['code', { code: 'r4tn 9wc6' }],
    ['guests.0.id', { guests: [{ id: ids.ren, name: 'Ren Tanaka' }] }],
    ['guests.1.name', { guests: [{ id: ids.anna }, { isChild: true }] }],
  ]) {
    const { body } = await front.patch(MULLERS, { lastName: 'Changed', ...change }).expect(400);
    assert.equal(body.field, field);
  }
  assert.equal(
    (await front.post(STAYS, okafor({ id: ids.mullerStay })).expect(400)).body.field,
    'id',
  );
  await front.delete(`${STAYS}/${ids.tanakaStay}/guests/${ids.ren}`).expect(400);
  await front.delete(`${MULLERS}/guests/${ids.ren}`).expect(404);
  assert.deepEqual((await front.get(MULLERS)).body, before);
});

test('saving back a stale record undoes neither an allergy nor a contact address', async (t) => {
  const { resort, front } = await desk(t);
  const stale = (await front.get(MULLERS)).body;
  const anna = await resort.as('anna');
  await anna.patch('/guest/contact', { email: 'own@example.com' }).expect(200);
  const dietaryUpdatedAt = new Date(resort.clock.now()).toISOString();
  await anna.patch('/guest/dietary', { dietary: ['allergy_fish'], dietaryUpdatedAt }).expect(200);

  const [saved] = (await front.patch(MULLERS, stale).expect(200)).body.guests;
  assert.deepEqual(
    [saved.dietary, saved.email, saved.contactEmail],
    [['allergy_fish'], 'anna@example.com', 'own@example.com'],
  );
});

test('needs sent with a stay’s guests are added, and none is taken away', async (t) => {
  const { front } = await desk(t);
  const save = async (needs) => {
    const guests = [{ id: ids.anna }, { id: ids.jonas }, { id: ids.mia, ...needs }];
    const mia = (await front.patch(MULLERS, { guests }).expect(200)).body.guests[2];
    return [mia.dietary, mia.dietaryNote];
  };
  const both = ['allergy_peanuts', 'allergy_sesame'];
  assert.deepEqual(await save({ dietary: ['allergy_sesame'], dietaryNote: 'Kiwi' }), [
    both,
    'Kiwi',
  ]);
  assert.deepEqual(await save({ dietary: [], dietaryNote: null }), [both, 'Kiwi']);
  assert.deepEqual(await save({ dietaryNote: 'Mango' }), [both, 'Kiwi\nMango']);
  assert.equal((await front.get(`/staff/guests/${ids.mia}/dietary`)).body.changes.length, 2);
});

test('correcting the stay’s name corrects it for those who shared it', async (t) => {
  const { front, signIn } = await desk(t);
  await front.patch(MULLERS, { lastName: 'Möller' }).expect(200);
  await signIn('K7MP4XQ2', 'Müller').expect(401);
  assert.deepEqual((await signIn('K7MP4XQ2', 'Moeller').expect(200)).body.alsoMatches, []);
  await signIn('K7MP4XQ2', 'Weber').expect(200);
});

test('someone whom a guest added signs in only once the desk allows it', async (t) => {
  const { resort, front, signIn } = await desk(t);
  const anna = await resort.as('anna');
  const { id } = (
    await anna.post('/party', { clientId: randomUUID(), name: 'Lena Müller' }).expect(201)
  ).body;
  const choices = async () => (await signIn('K7MP4XQ2', 'Müller')).body.alsoMatches;

  assert.deepEqual(await choices(), []);
  await front.patch(`${MULLERS}/guests/${id}`, { maySignIn: true }).expect(200);
  assert.deepEqual(await choices(), [{ id, name: 'Lena Müller' }]);
});

/** [what ends Jonas's session, whether Anna stays signed in] */
const ENDINGS = {
  'cancelling the stay, even if it is restored': [
    async (front) => {
      await front.patch(MULLERS, { status: 'cancelled' });
      await front.patch(MULLERS, { status: 'in_house' }).expect(200);
    },
    false,
  ],
  'signing out': [(front, jonas) => jonas.delete('/auth/session'), true],
  'reissuing the code': [(front) => front.post(`${MULLERS}/code`), false],
  'setting another code': [(front) => front.patch(MULLERS, { code: 'AAAA2222' }), false],
  'removing the guest': [(front) => front.delete(`${MULLERS}/guests/${ids.jonas}`), true],
  'leaving the guest out of the party': [
    (front) => front.patch(MULLERS, { guests: [{ id: ids.anna }] }),
    true,
  ],
  'disallowing the guest': [
    (front) => front.patch(`${MULLERS}/guests/${ids.jonas}`, { maySignIn: false }),
    true,
  ],
  'revoking the device': [
    async (front) => {
      const { devices } = (await front.get(MULLERS)).body;
      await front.delete(
        `${MULLERS}/devices/${devices.find((each) => each.guestId === ids.jonas).id}`,
      );
    },
    true,
  ],
};

for (const [name, [act, sparesAnna]] of Object.entries(ENDINGS)) {
  test(`${name} ends the session, its socket and its push token`, async (t) => {
    const { resort, front } = await desk(t);
    const [anna, jonas, ren] = await Promise.all(['anna', 'jonas', 'ren'].map(resort.as));
    const socket = await jonas.socket();
    await jonas.patch('/guest/push-token', { pushToken: 'local:1' }).expect(204);
    await act(front, jonas);

    assert.equal(await socket.closed, 4401);
    assert.equal((await findRow(resort.db, 'guests', ids.jonas)).pushToken, null);
    await jonas.get('/me').expect(401);
    await anna.get('/me').expect(sparesAnna ? 200 : 401);
    await ren.get('/me').expect(200);
  });
}

test('shortening a stay into the past closes its sockets as ended', async (t) => {
  const { resort, front } = await desk(t);
  const socket = await (await resort.as('anna')).socket();
  await front.patch(MULLERS, { checkIn: day(-5), checkOut: day(-2) }).expect(200);
  assert.equal(await socket.closed, 4403);
});

test('a reissued code replaces the old one, on the card too', async (t) => {
  const { front, signIn } = await desk(t, sampleResort(), { publicUrl: 'https://senja.example' });
  const { code } = (await front.post(`${MULLERS}/code`).expect(200)).body;
  await signIn('K7MP4XQ2', 'Müller').expect(401);
  await signIn(code, 'Müller').expect(200);
  assert.equal(
    (await front.get(`${MULLERS}/card`)).body.link,
    `https://senja.example/app/sign-in#${code}`,
  );
});

test('a shortened stay releases its bookings, and tells its guests', async (t) => {
  const { resort, front } = await desk(t);
  const anna = await resort.as('anna');
  await anna
    .post('/bookings', { clientId: randomUUID(), slotId: ids.massageTomorrow, partySize: 1 })
    .expect(201);
  const socket = await anna.socket();

  await front.patch(MULLERS, { checkOut: day(1) }).expect(200);
  assert.equal((await socket.next('booking.update')).data.status, 'cancelled');
  await socket.next('stay.update');
});

test('stays saved together may swap villas, and every row at fault is named', async (t) => {
  const ctx = await withResort((await resortFor(t)).ctx);
  const swap = [
    { id: ids.mullerStay, villaId: ids.villa7 },
    { id: ids.tanakaStay, villaId: ids.villa12 },
  ];
  assert.deepEqual(await saveStays(ctx, swap), [ids.mullerStay, ids.tanakaStay]);

  const rows = [
    okafor(),
    okafor({ villaId: ids.villa7 }),
    okafor({ villaId: ids.villa3, checkOut: day(-1) }),
  ];
  const { details } = await saveStays(ctx, rows).catch((refusal) => refusal);
  assert.deepEqual(
    details.problems.map(({ index, field }) => [index, field]),
    [
      [1, 'villaId'],
      [2, 'checkOut'],
    ],
  );
});
