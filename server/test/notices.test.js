import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { HOUR, MINUTE } from '@concierge/rules/resortTime';

import { mailUnseenNotices } from '../controllers/notices/reminders.js';
import { withResort } from '../controllers/resort.js';
import { doChores } from './support/chores.js';
import { startMailServer } from './support/mailServer.js';
import { at, ids } from './support/sampleResort.js';
import { resortFor } from './support/startResort.js';

const MIA = `/party/${ids.mia}/dietary`;
const edit = (time, fields) => ({ dietary: [], dietaryUpdatedAt: at(0, time), ...fields });
const noticesOf = async (client) => (await client.get('/notices').expect(200)).body.notices;

async function setUp(t, settings) {
  const resort = await resortFor(t, undefined, settings);
  const [anna, jonas, ren, desk] = await Promise.all(
    ['anna', 'jonas', 'ren', 'front'].map((who) => resort.as(who)),
  );
  return { resort, anna, jonas, ren, desk };
}

test('the other parent is told of a removed allergy until they have seen it', async (t) => {
  const { anna, jonas, ren } = await setUp(t);
  await anna.patch(MIA, edit('11:00')).expect(200);

  const [{ id, kind, details }, ...more] = await noticesOf(jonas);
  assert.deepEqual([kind, more], ['allergy_removed', []]);
  assert.deepEqual(details, {
    guestId: ids.mia,
    name: 'Mia Müller',
    needs: ['allergy_peanuts'],
    byName: 'Anna Müller',
  });
  assert.deepEqual([await noticesOf(anna), await noticesOf(ren)], [[], []]);

  const otherDevice = await jonas.socket();
  await jonas.post(`/notices/${id}/seen`).expect(200);
  await otherDevice.next('notice.update');
  await jonas.post(`/notices/${id}/seen`).expect(200);
  assert.deepEqual(await noticesOf(jonas), []);
});

test('both parents are told when staff remove an allergy or dismiss a reported one', async (t) => {
  const { anna, jonas, desk } = await setUp(t);
  const path = `/staff/guests/${ids.mia}/dietary`;
  const dietary = ['allergy_peanuts'];
  await anna.patch(
    MIA,
    edit('10:00', { dietary: [...dietary, 'vegan'], otherAllergies: ['mango'] }),
  );
  await desk.patch(path, edit('11:00', { dietary, otherAllergies: [] })).expect(200);
  await anna.patch(MIA, edit('10:30', { dietary, otherAllergies: ['kiwi'] })).expect(200);
  await desk.post(`${path}/settle`, { allergies: ['other:kiwi'], keep: false }).expect(200);

  for (const parent of [anna, jonas]) {
    assert.deepEqual(
      (await noticesOf(parent)).map(({ details }) => [details.byDepartment, ...details.needs]),
      [
        ['front', 'other:kiwi'],
        ['front', 'other:mango'],
      ],
    );
  }
});

test('notices and other allergies are erased with the guests', async (t) => {
  const { resort, anna } = await setUp(t);
  const { body: mia } = await anna.patch(MIA, edit('11:00', { otherAllergies: ['Durian'] }));
  const stored = (table) => resort.db.selectFrom(table).selectAll().execute();
  assert.equal((await stored('notices')).length, 1);

  resort.clock.set(at(30, '12:00'));
  const admin = await resort.as('admin');
  assert.ok((await admin.post(`/staff/reservations/${mia.reservationId}/erase`)).ok);
  assert.deepEqual(await stored('notices'), []);
  assert.doesNotMatch(JSON.stringify(await stored('guests')), /Durian/);
});

const tell = (desk, guestId, body = 'Your boat leaves at ten') =>
  desk.post('/messages', { clientId: randomUUID(), guestId, body }).expect(201);

test('staff’s messages make one notice, which lasts until the last of them is read', async (t) => {
  const { anna, desk } = await setUp(t);
  await tell(desk, ids.anna);
  const { threadId } = (await tell(desk, ids.anna)).body;
  const socket = await anna.socket();
  const kindsAfterReading = async (upTo) => {
    socket.send('message.read', { threadId, upTo });
    await socket.next('message.status');
    return (await noticesOf(anna)).map(({ kind }) => kind);
  };
  assert.deepEqual(await kindsAfterReading(1), ['staff_message']);
  assert.deepEqual(await kindsAfterReading(2), []);
});

test('one mail, with no private text, follows what is unseen after ten minutes', async (t) => {
  const mail = await startMailServer();
  t.after(mail.stop);
  const { resort, anna, ren, desk } = await setUp(t, { smtpUrl: mail.url });
  async function mailedAfter(minutes) {
    resort.clock.advance(minutes * MINUTE);
    await doChores(resort);
    return mail.mails.splice(0);
  }

  await anna.patch('/guest/contact', { language: 'id' }).expect(200);
  await ren.patch('/guest/push-token', { pushToken: null }).expect(204);
  for (const guestId of [ids.anna, ids.jonas, ids.ren]) await tell(desk, guestId);
  await desk.patch(`/staff/guests/${ids.mia}/dietary`, edit('11:00')).expect(200);
  assert.deepEqual(await mailedAfter(9), []);

  const [sent, ...others] = await mailedAfter(2);
  assert.deepEqual([sent.to, others], ['anna@example.com', []]);
  assert.match(sent.body, /Ada pesan/);
  assert.doesNotMatch(sent.body, /boat|Mia|Anna/);
  assert.deepEqual(await mailedAfter(30), []);

  await tell(desk, ids.anna);
  assert.equal((await mailedAfter(11)).length, 1);
  await tell(desk, ids.anna);
  await anna.post(`/notices/${(await noticesOf(anna))[0].id}/seen`).expect(200);
  assert.deepEqual(await mailedAfter(11), []);
});

test('a mail that could not be sent is tried again', async (t) => {
  const down = await startMailServer();
  await down.stop();
  const { resort, desk } = await setUp(t, { smtpUrl: down.url, expectFaults: true });
  await tell(desk, ids.anna);
  resort.clock.advance(11 * MINUTE);
  const ctx = await withResort(resort.ctx);
  await mailUnseenNotices(ctx);

  const mail = await startMailServer(Number(new URL(down.url).port));
  t.after(mail.stop);
  await mailUnseenNotices(ctx);
  assert.equal(mail.mails.length, 1);
});

test('the notice for all guests lasts until each dismisses it, or until its end', async (t) => {
  const { resort, anna, ren, desk } = await setUp(t);
  const announce = (text, time) => desk.post('/staff/announcements', { text, endsAt: at(0, time) });
  const shownTo = async (guest) => (await guest.get('/announcement')).body.announcement?.text;

  await announce('Too late', '11:00').expect(400);
  const { id } = (await announce('Jetty closed', '16:00').expect(201)).body;
  await anna.post(`/announcements/${id}/dismiss`).expect(204);
  assert.deepEqual([await shownTo(anna), await shownTo(ren)], [undefined, 'Jetty closed']);

  await announce('Pool closed', '13:00').expect(201);
  await desk.delete(`/staff/announcements/${id}`).expect(204);
  assert.equal(await shownTo(anna), 'Pool closed');
  resort.clock.advance(HOUR);
  assert.equal(await shownTo(anna), undefined);
});
