import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE } from '@concierge/rules/resortTime';

import { concierge } from '../support/commands.js';
import { ids, PASSWORD } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

const MULLER = { code: 'K7MP4XQ2', lastName: 'Müller' };
const TANAKA = { code: 'R4TN9WC6', lastName: 'Tanaka' };
const COOK = { username: 'kitchen', password: PASSWORD };

const signIn = (resort, details) => resort.nobody.post('/auth/session', details);

/** Makes `count` attempts at the same moment, and gives how many got each status. */
async function attempts(resort, count, detailsOf) {
  const replies = await Promise.all(
    Array.from({ length: count }, (_, n) => signIn(resort, detailsOf(n))),
  );
  const tally = {};
  for (const { status } of replies) tally[status] = (tally[status] ?? 0) + 1;
  return tally;
}

const lockMullers = (resort) => attempts(resort, 10, () => ({ ...MULLER, lastName: 'Guess' }));

const GUESSES = {
  'a code': (n) => ({ code: n % 2 ? 'k7mp 4xq2' : 'K7MP-4XQ2', lastName: `Guess ${n}` }),
  'an unknown code': (n) => ({ code: 'XXXXXXXX', lastName: `Guess ${n}` }),
  'an address': (n) => ({ email: n % 2 ? 'anna@example.com' : ' ANNA@example.com', otp: `${n}` }),
  'an unknown address': (n) => ({ email: 'stranger@example.com', otp: `${n}` }),
  'a username': (n) => ({ username: n % 2 ? 'kitchen' : 'KITCHEN', password: `guess ${n}` }),
  'an unknown username': (n) => ({ username: 'stranger', password: `guess ${n}` }),
};

for (const [target, guess] of Object.entries(GUESSES)) {
  test(`of 30 simultaneous guesses at ${target}, ten are judged`, async (t) => {
    assert.deepEqual(await attempts(await resortFor(t), 30, guess), { 401: 10, 429: 20 });
  });
}

test('sign-ins that succeed are never counted', async (t) => {
  const resort = await resortFor(t);
  assert.deepEqual(await attempts(resort, 30, (n) => (n % 2 ? MULLER : COOK)), { 200: 30 });
});

test('a throttle holds for 15 minutes, for that code alone, and not against sessions', async (t) => {
  const resort = await resortFor(t);
  const anna = await resort.as('anna');
  await lockMullers(resort);

  resort.clock.advance(14 * MINUTE);
  const { body, headers } = await signIn(resort, MULLER).expect(429);
  assert.equal(body.error, 'too_many_attempts');
  assert.ok(headers['retry-after'] > 0 && headers['retry-after'] <= 60);
  await anna.get('/me').expect(200);
  await signIn(resort, TANAKA).expect(200);

  resort.clock.advance(MINUTE);
  await signIn(resort, MULLER).expect(200);
});

test('one network gets 300 failures, counted apart for guests and staff', async (t) => {
  const resort = await resortFor(t);
  const guess = (n) => ({ code: `GUESS${n}`, lastName: 'Guess' });
  assert.deepEqual(await attempts(resort, 299, guess), { 401: 299 });
  await signIn(resort, TANAKA).expect(200);
  await signIn(resort, guess(299)).expect(401);

  await signIn(resort, TANAKA).set('X-Forwarded-For', '203.0.113.9').expect(429);
  await signIn(resort, COOK).expect(200);
  await (await resort.as('front')).post('/staff/desk/unlock', {}).expect(204);
  await signIn(resort, TANAKA).expect(200);
});

test('the desk sees that a stay is locked, and unlocks it', async (t) => {
  const resort = await resortFor(t);
  const front = await resort.as('front');
  const stay = `/staff/reservations/${ids.mullerStay}`;
  await lockMullers(resort);

  assert.equal((await front.get(stay)).body.isLocked, true);
  assert.equal((await front.post(`${stay}/unlock`)).body.isLocked, false);
  await signIn(resort, MULLER).expect(200);
});

test('the desk unlocks a username, but only an admin unlocks an admin’s', async (t) => {
  const resort = await resortFor(t);
  const unlock = async (by, who) =>
    (await (await resort.as(by)).post('/staff/desk/unlock', { who })).status;
  await attempts(resort, 10, GUESSES['a username']);

  assert.equal(await unlock('front', 'Kitchen'), 204);
  await signIn(resort, COOK).expect(200);
  assert.deepEqual([await unlock('front', 'admin'), await unlock('admin', 'admin')], [403, 204]);
});

test('a command in another process lifts a throttle', async (t) => {
  const resort = await resortFor(t);
  await lockMullers(resort);
  const { code, output } = await concierge(resort, ['unlock', 'k7mp-4xq2']);
  assert.equal(code, 0, output);
  await signIn(resort, MULLER).expect(200);
});

for (const [who, right, wrong] of [
  ['a username', COOK, { ...COOK, password: 'a wrong password' }],
  ['a code', MULLER, { ...MULLER, lastName: 'Guess' }],
]) {
  test(`signing in clears the count of ${who}`, async (t) => {
    const resort = await resortFor(t);
    await attempts(resort, 9, () => wrong);
    await signIn(resort, right).expect(200);
    assert.deepEqual(await attempts(resort, 9, () => wrong), { 401: 9 });
    await signIn(resort, right).expect(200);
  });
}
