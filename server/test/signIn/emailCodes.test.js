import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE } from '@concierge/rules/resortTime';

import { withResort } from '../../controllers/resort.js';
import { adultsWithEmail } from '../../controllers/signIn/emailCodes.js';
import { startMailServer } from '../support/mailServer.js';
import { ids, sampleResort } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

const ANNA = 'anna@example.com';
const REN = 'ren@example.com';

async function resortWithMail(t, change = () => {}) {
  const mail = await startMailServer();
  t.after(mail.stop);
  const file = sampleResort();
  change(file.reservations);
  const resort = await resortFor(t, file, { smtpUrl: mail.url, mailFrom: 'desk@senja.example' });

  const ask = (email) => resort.nobody.post('/auth/otp', { email }).expect(202, {});
  return {
    resort,
    mail,
    ask,
    codeFor: async (email) => (await ask(email), (await mail.next()).code),
    enter: (email, otp) => resort.nobody.post('/auth/session', { email, otp }),
  };
}

const otherThan = (code) => (code === '000000' ? '111111' : '000000');

test('an emailed code signs in once, and is neither stored nor logged', async (t) => {
  const { resort, mail, ask, enter } = await resortWithMail(t);
  assert.equal((await resort.nobody.get('/resort')).body.emailSignIn, true);
  await ask(' Anna@Example.COM ');
  const { from, sender, to, code } = await mail.next();
  assert.deepEqual([from, to], ['desk@senja.example', ANNA]);
  assert.equal(sender, `${sampleResort().resort.name} <desk@senja.example>`);

  const stored = await resort.db.selectFrom('emailCodes').selectAll().execute();
  assert.doesNotMatch(
    JSON.stringify([stored, resort.logLines]),
    new RegExp(`\\b${code}\\b|${ANNA}`),
  );

  await enter(REN, code).expect(401);
  const replies = await Promise.all([enter('ANNA@example.com', code), enter(ANNA, code)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401]);
  assert.equal(replies.find(({ ok }) => ok).body.guest.id, ids.anna);
});

test('a code lasts ten minutes, and only the newest works', async (t) => {
  const { resort, codeFor, enter } = await resortWithMail(t);
  const late = await codeFor(ANNA);
  resort.clock.advance(10 * MINUTE);
  await enter(ANNA, late).expect(401);

  const [older, newer] = [await codeFor(ANNA), await codeFor(ANNA)];
  resort.clock.advance(9 * MINUTE);
  if (older !== newer) await enter(ANNA, older).expect(401);
  await enter(ANNA, newer).expect(200);
});

test('a code allows five tries', async (t) => {
  const { codeFor, enter } = await resortWithMail(t);
  for (const [email, wrongTries, status] of [
    [ANNA, 4, 200],
    [REN, 5, 401],
  ]) {
    const code = await codeFor(email);
    await Promise.all(Array.from({ length: wrongTries }, () => enter(email, otherThan(code))));
    await enter(email, code).expect(status);
  }
});

test('an address gets three mails in 15 minutes, and a fourth request spoils nothing', async (t) => {
  const { resort, mail, ask, codeFor, enter } = await resortWithMail(t);
  await codeFor(ANNA);
  await codeFor(ANNA);
  const third = await codeFor(ANNA);
  await ask(ANNA);
  await enter(ANNA, third).expect(200);

  resort.clock.advance(15 * MINUTE);
  await enter(ANNA, await codeFor(ANNA)).expect(200);
  assert.equal(mail.mails.length, 4);
});

test('no mail goes to an address that may not sign in, and the reply is the same', async (t) => {
  const { resort, mail, ask, codeFor } = await resortWithMail(t, ([mullers, tanakas, rossis]) => {
    mullers.guests[1].email = 'agent@example.com';
    tanakas.guests.push({ name: 'Yui Tanaka', email: 'agent@example.com' });
    mullers.guests[2].email = 'child@example.com';
    rossis.guests[0].email = 'departed@example.com';
  });
  await (await resort.as('anna')).patch('/guest/contact', { email: 'own@example.com' }).expect(200);

  for (const name of ['stranger', 'agent', 'child', 'departed', 'own'])
    await ask(`${name}@example.com`);
  await ask('not an address');
  await codeFor(ANNA);
  assert.deepEqual(
    mail.mails.map(({ to }) => to),
    [ANNA],
  );
});

test('adults on one stay who share an address get the chooser, and a past stay is no bar', async (t) => {
  const { codeFor, enter } = await resortWithMail(t, ([mullers, , rossis]) => {
    mullers.guests[1].email = ANNA;
    rossis.guests[0].email = ANNA;
  });
  const { body } = await enter(ANNA, await codeFor(ANNA)).expect(200);
  assert.deepEqual(body.alsoMatches, [{ id: ids.jonas, name: 'Jonas Weber' }]);
});

test('a code stops working once the desk changes the address', async (t) => {
  const { resort, codeFor, enter } = await resortWithMail(t);
  const code = await codeFor(REN);
  const front = await resort.as('front');
  await front.patch(`/staff/reservations/${ids.tanakaStay}/guests/${ids.ren}`, {
    email: 'new@example.com',
  });
  await enter(REN, code).expect(401);
  await enter('new@example.com', await codeFor('new@example.com')).expect(200);
});

test('with no mail server, email sign-in is not offered', async (t) => {
  const { nobody } = await resortFor(t);
  assert.equal((await nobody.get('/resort')).body.emailSignIn, false);
  await nobody.post('/auth/otp', { email: ANNA }).expect(202);
});

test('a mail server that hangs and dies delays nothing, is logged, and is used again', async (t) => {
  const silent = createServer().listen(0, '127.0.0.1');
  await once(silent, 'listening');
  const { port } = silent.address();
  const resort = await resortFor(t, sampleResort(), {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    expectFaults: true,
  });
  const ask = () => resort.nobody.post('/auth/otp', { email: ANNA }).expect(202, {});

  const [[connection]] = await Promise.all([once(silent, 'connection'), ask()]);
  const isLogged = () => resort.logLines.some((line) => line.includes('SMTP_URL'));
  assert.ok(!isLogged(), 'the reply came while the mail was still being tried');
  connection.destroy();
  await once(silent.close(), 'close');
  while (!isLogged()) await sleep(20, undefined, { signal: t.signal });
  assert.ok(!resort.logLines.join().includes(ANNA));

  const mail = await startMailServer(port);
  t.after(mail.stop);
  await ask();
  const { from, to } = await mail.next();
  assert.deepEqual([from, to], ['concierge@127.0.0.1', ANNA]);
});

test('a fourth request says when to ask again, alike for any address', async (t) => {
  const { resort } = await resortWithMail(t);
  for (const email of [ANNA, 'nobody@example.com']) {
    const waits = [];
    for (let asked = 0; asked < 4; asked += 1) {
      const { headers } = await resort.nobody.post('/auth/otp', { email }).expect(202, {});
      waits.push(Math.ceil((headers['retry-after'] ?? 0) / 60));
    }
    assert.deepEqual(waits, [0, 0, 0, 15]);
  }
});

test('Lost phone shuts the session, the card and the mailbox, until the desk allows mail again', async (t) => {
  const { resort, codeFor, enter } = await resortWithMail(t);
  const [anna, front] = await Promise.all(['anna', 'front'].map(resort.as));
  const stay = `/staff/reservations/${ids.mullerStay}`;
  const signIn = (code) => resort.nobody.post('/auth/session', { code, lastName: 'Müller' });
  const waiting = await codeFor(ANNA);

  const { code } = (await front.post(`${stay}/lost-phone`).expect(200)).body;
  await anna.get('/me').expect(401);
  await signIn('K7MP4XQ2').expect(401);
  await signIn(code).expect(200);
  await front.patch(`${stay}/guests/${ids.anna}`, { email: ANNA }).expect(200);
  assert.deepEqual(await adultsWithEmail(await withResort(resort.ctx), ANNA), []);

  await front.patch(`${stay}/guests/${ids.anna}`, { mayUseEmail: true }).expect(200);
  await enter(ANNA, waiting).expect(401);
  await enter(ANNA, await codeFor(ANNA)).expect(200);
});

test('the mail is in the language that it was asked in, or else in the guest’s', async (t) => {
  const { resort, mail, ask } = await resortWithMail(t);
  await (await resort.as('anna')).patch('/guest/contact', { language: 'de' }).expect(200);
  await ask(ANNA);
  assert.match(JSON.stringify(await mail.next()), /Ihr Anmeldecode lautet/);
  await resort.nobody.post('/auth/otp', { email: ANNA, language: 'id' }).expect(202);
  assert.match(JSON.stringify(await mail.next()), /Kode masuk Anda adalah/);
});
