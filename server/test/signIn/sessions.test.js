import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, MINUTE } from '@concierge/rules/resortTime';

import { prune } from '../../controllers/operations/prune.js';
import { withResort } from '../../controllers/resort.js';
import { concierge } from '../support/commands.js';
import { at, day, ids, PASSWORD, sampleResort } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

const NO_STAY = {
  error: 'no_active_stay',
  code: 'no_active_stay',
  message: 'No active stay found for these details',
};
const MULLER = { code: 'K7MP4XQ2', lastName: 'Müller' };

const signIn = (resort, details) => resort.nobody.post('/auth/session', details);

/** The sample resort with the Müllers' stay changed. */
function resortWith(t, change) {
  const file = sampleResort();
  change(file.reservations[0]);
  return resortFor(t, file);
}

test('a code and last name sign in, whatever the case, spaces and dashes', async (t) => {
  const resort = await resortFor(t);
  const { body } = await signIn(resort, { code: ' k7mp – 4xq2', lastName: 'MUELLER' }).expect(200);
  assert.equal(body.guest.id, ids.anna);
  assert.deepEqual(body.alsoMatches, []);

  const me = (await resort.withToken(body.token).get('/me').expect(200)).body;
  assert.deepEqual(me.guest, body.guest);
  assert.deepEqual(
    me.party.map(({ id }) => id),
    [ids.anna, ids.jonas, ids.mia],
  );
  assert.deepEqual(me.stay, {
    id: ids.mullerStay,
    villaNumber: '12',
    checkIn: day(-1),
    checkOut: day(3),
    status: 'in_house',
    villaHeld: true,
    roomStatus: 'none',
  });
});

test('every kind of mismatch gets the same answer', async (t) => {
  const resort = await resortFor(t);
  for (const details of [
    { ...MULLER, code: 'XXXXXXXX' },
    { ...MULLER, code: 'short' },
    { ...MULLER, lastName: 'Tanaka' },
    { ...MULLER, lastName: ' - ' },
    { ...MULLER, guestId: ids.jonas },
    { ...MULLER, guestId: ids.mia },
    { ...MULLER, guestId: ids.ren },
    { ...MULLER, guestId: 'nobody' },
    { code: 'E3DD7HJ4', lastName: 'Rossi' },
    { email: 'anna@example.com', otp: '123456' },
  ]) {
    await signIn(resort, details).expect(401, NO_STAY);
  }
  for (const body of [{}, { code: 'K7MP4XQ2' }, { code: { $ne: '' }, lastName: 'Müller' }]) {
    assert.equal((await signIn(resort, body).expect(400)).body.error, 'invalid_request');
  }
});

test('the window runs from check-in to check-out in resort time', async (t) => {
  const resort = await resortWith(t, (stay) =>
    Object.assign(stay, { checkIn: '2027-03-10', status: 'booked' }),
  );
  for (const [time, status] of [
    ['2027-03-09T15:59:00Z', 401],
    ['2027-03-09T23:30:00Z', 200],
    [at(3, '23:59'), 200],
    [at(4, '00:00'), 401],
  ]) {
    resort.clock.set(time);
    await signIn(resort, MULLER).expect(status);
  }
});

for (const status of ['checked_out', 'cancelled']) {
  test(`a stay that is ${status} does not sign in`, async (t) => {
    const resort = await resortWith(t, (stay) => (stay.status = status));
    await signIn(resort, MULLER).expect(401, NO_STAY);
  });
}

test('a child’s own last name signs nobody in', async (t) => {
  const resort = await resortWith(t, (stay) => (stay.guests[2].lastName = 'Klein'));
  await signIn(resort, { ...MULLER, lastName: 'Klein' }).expect(401, NO_STAY);
});

test('a reservation in a name that no adult has offers every adult', async (t) => {
  const resort = await resortWith(t, (stay) => (stay.guests[0].lastName = 'Schmidt'));
  const { body } = await signIn(resort, MULLER).expect(200);
  assert.deepEqual(
    [body.guest.id, body.alsoMatches],
    [ids.anna, [{ id: ids.jonas, name: 'Jonas Weber' }]],
  );
});

test('a new session may choose among the adults who matched, once and soon', async (t) => {
  const resort = await resortWith(t, (stay) => (stay.guests[1].lastName = 'Müller'));
  const fresh = async () => resort.withToken((await signIn(resort, MULLER)).body.token);
  const choose = (client, guestId) => client.post('/auth/choice', { guestId });

  assert.equal((await signIn(resort, { ...MULLER, guestId: ids.jonas })).body.guest.id, ids.jonas);

  const phone = await fresh();
  await choose(phone, ids.mia).expect(404);
  await choose(phone, ids.ren).expect(404);
  await choose(phone, ids.jonas).expect(200);
  await choose(phone, ids.anna).expect(404);
  assert.equal((await phone.get('/me')).body.guest.id, ids.jonas);

  const [decided, slow] = [await fresh(), await fresh()];
  await choose(decided, ids.anna).expect(200);
  await choose(decided, ids.jonas).expect(404);
  resort.clock.advance(10 * MINUTE);
  await choose(slow, ids.jonas).expect(404);
});

test('a session lasts until noon after check-out, and follows the dates', async (t) => {
  const resort = await resortFor(t);
  const anna = await resort.as('anna');
  resort.clock.set(at(4, '11:59'));
  await anna.get('/me').expect(200);
  resort.clock.set(at(4, '12:00'));
  await anna
    .get('/me')
    .expect(403, { error: 'stay_ended', code: 'stay_ended', message: 'Your stay has ended' });

  const front = await resort.as('front');
  await front.patch(`/staff/reservations/${ids.mullerStay}`, { checkOut: day(6) }).expect(200);
  await anna.get('/me').expect(200);
  await anna.delete('/auth/session').expect(204);
  await anna.get('/me').expect(401);
});

test('a stay checked out early ends at noon the next day, unless that is undone', async (t) => {
  const resort = await resortFor(t);
  const [anna, front] = [await resort.as('anna'), await resort.as('front')];
  const setStatus = (status) =>
    front.patch(`/staff/reservations/${ids.mullerStay}`, { status }).expect(200);
  const checkOutShown = async () => (await anna.get('/me').expect(200)).body.stay.checkOut;
  async function isListed(past) {
    const { body } = await front.get(`/staff/reservations${past ? '?past=true' : ''}`).expect(200);
    return body.reservations.some(({ id }) => id === ids.mullerStay);
  }

  await setStatus('checked_out');
  resort.clock.set(at(1, '11:59'));
  assert.equal(await checkOutShown(), day(0));
  assert.deepEqual([await isListed(), await isListed('past')], [true, false]);
  resort.clock.set(at(1, '12:00'));
  await anna.get('/charges').expect(403);
  assert.deepEqual([await isListed(), await isListed('past')], [false, true]);
  await setStatus('in_house');
  assert.equal(await checkOutShown(), day(3));
  assert.deepEqual([await isListed(), await isListed('past')], [true, false]);
});

test('a token is 256 bits, and neither it nor a code is stored or logged', async (t) => {
  const resort = await resortFor(t);
  await signIn(resort, { ...MULLER, lastName: 'Wrong' });
  const { token } = (await signIn(resort, MULLER)).body;
  const anna = resort.withToken(token);
  await anna.socket();
  await anna.get('/staff/reservations').expect(403);
  await resort.nobody.get(`/app/sign-in?code=${MULLER.code}`);

  assert.equal(Buffer.from(token, 'base64url').length, 32);
  const rowsOf = (table) => resort.db.selectFrom(table).selectAll().execute();
  const kept = JSON.stringify([
    await rowsOf('sessions'),
    await rowsOf('attempts'),
    resort.logLines,
  ]);
  assert.ok(!kept.includes(token) && !kept.includes(MULLER.code));
});

test('a guest sees and signs out only their own devices', async (t) => {
  const resort = await resortFor(t);
  const { token } = (await signIn(resort, MULLER).set('User-Agent', 'okhttp/4.12')).body;
  const socket = await resort.withToken(token).socket();
  const anna = await resort.as('anna');
  await resort.as('jonas');

  const { devices } = (await anna.get('/guest/devices')).body;
  const other = devices.find(({ isThis }) => !isThis);
  assert.deepEqual([devices.length, other.device], [2, 'Android']);
  await anna.delete(`/guest/devices/${other.id}`).expect(204);
  assert.equal(await socket.closed, 4401);
  await anna.get('/me').expect(200);
});

test('contact details are hidden from the rest of the party', async (t) => {
  const { party } = (await (await (await resortFor(t)).as('jonas')).get('/me')).body;
  assert.ok(!JSON.stringify(party).includes('anna@example.com'));
});

test('staff sign in by password, and a session ends after 14 days unused', async (t) => {
  const resort = await resortFor(t);
  const wrong = await signIn(resort, { username: 'kitchen', password: 'wrong' }).expect(401);
  await signIn(resort, { username: 'stranger', password: PASSWORD }).expect(401, wrong.body);
  assert.equal(wrong.body.error, 'bad_credentials');

  const { body } = await signIn(resort, { username: ' Kitchen', password: PASSWORD }).expect(200);
  assert.deepEqual(body.staff, {
    id: ids.kitchen,
    username: 'kitchen',
    name: 'Made Wirawan',
    department: 'kitchen',
    isAdmin: false,
  });
  for (const [days, status] of [
    [13, 200],
    [13, 200],
    [14, 401],
  ]) {
    resort.clock.advance(days * DAY);
    await resort.withToken(body.token).get('/auth/session').expect(status);
  }
});

test('deactivating a staff member ends their sessions and their sign-in', async (t) => {
  const resort = await resortFor(t);
  const socket = await (await resort.as('kitchen')).socket();
  await (
    await resort.as('admin')
  )
    .patch(`/staff/members/${ids.kitchen}`, { active: false })
    .expect(200);
  assert.equal(await socket.closed, 4401);
  await signIn(resort, { username: 'kitchen', password: PASSWORD }).expect(401);
});

test('changing a password needs the old one, and signs other devices out', async (t) => {
  const resort = await resortFor(t);
  const [here, elsewhere] = [await resort.as('spa'), await resort.as('spa')];
  const change = (currentPassword, newPassword) =>
    here.post('/staff/password', { currentPassword, newPassword });

  assert.equal(
    (await change('wrong', 'long enough now').expect(400)).body.field,
    'currentPassword',
  );
  assert.equal((await change(PASSWORD, 'too short').expect(400)).body.field, 'newPassword');
  await change(PASSWORD, 'long enough now').expect(204);
  await here.get('/auth/session').expect(200);
  await elsewhere.get('/auth/session').expect(401);
  await signIn(resort, { username: 'spa', password: PASSWORD }).expect(401);
  await signIn(resort, { username: 'spa', password: 'long enough now' }).expect(200);
});

test('a command resets a locked-out admin’s password', async (t) => {
  const resort = await resortFor(t);
  const stale = await resort.as('admin');
  for (let tries = 0; tries < 10; tries += 1)
    await signIn(resort, { username: 'admin', password: 'guess' });

  const unknown = await concierge(resort, ['reset-password', 'nobody']);
  assert.match(unknown.output, /no staff member/);
  assert.equal(unknown.code, 1);

  const reset = await concierge(resort, ['reset-password', 'admin'], {
    input: 'short\na fresh password\n',
  });
  assert.equal(reset.code, 0, reset.output);
  await stale.get('/auth/session').expect(401);
  await signIn(resort, { username: 'admin', password: 'a fresh password' }).expect(200);
});

test('pruning keeps what still answers, and drops the rest', async (t) => {
  const resort = await resortFor(t);
  const anna = await resort.as('anna');
  await resort.as('kitchen');
  await signIn(resort, { ...MULLER, lastName: 'Wrong' });
  const count = async (table) => (await resort.db.selectFrom(table).selectAll().execute()).length;
  const pruneAfter = async (days) => {
    resort.clock.advance(days * DAY);
    await prune(await withResort(resort.ctx));
    return [await count('sessions'), await count('attempts')];
  };

  assert.deepEqual(await pruneAfter(0), [2, 2]);
  assert.deepEqual(await pruneAfter(15), [1, 0]);
  await anna.get('/me').expect(403);
  assert.deepEqual(await pruneAfter(90), [0, 0]);
});
