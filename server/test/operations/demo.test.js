import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { findContradiction } from '@concierge/rules/dietary/needs';
import { isOpenAt } from '@concierge/rules/menu/hours';
import { resortFileSchema } from '@concierge/rules/operations/resortFile';
import { DAY, MINUTE, resortTimeOfDay } from '@concierge/rules/resortTime';

import { withResort } from '../../controllers/resort.js';
import { demoId } from '../../demo/ids.js';
import { liveIn } from '../../demo/life/index.js';
import { prepareDemo } from '../../demo/prepare.js';
import { demoResort } from '../../demo/resort.js';
import { staffId } from '../../demo/staff.js';
import { sqliteFile } from '../../models/database/sqlite.js';
import { createClient } from '../support/clients.js';
import { concierge, initFrom, spawnServer } from '../support/commands.js';
import { at, day, PASSWORD, sampleResort, START } from '../support/sampleResort.js';
import { createScratch } from '../support/scratch.js';
import { resortFor } from '../support/startResort.js';

const { file, photos } = demoResort({ now: START, password: PASSWORD });
const { outlets, menuItems, resources } = resortFileSchema.parse(file);

async function emptyFolder(t) {
  const place = await createScratch({ embedded: true });
  t.after(place.remove);
  return place;
}

async function printedBy(demo) {
  while (!demo.output().includes('Ctrl-C')) await new Promise(setImmediate);
  return (label) => demo.output().match(new RegExp(`${label} +(.+)`))[1];
}

test('two outlets are open at every minute of the day', () => {
  for (let at = 0; at < DAY; at += MINUTE) {
    const time = resortTimeOfDay(at, '+00:00');
    assert.ok(outlets.filter((outlet) => isOpenAt(outlet, time)).length >= 2, time);
  }
});

test('no dish contradicts itself, and a few await review', () => {
  for (const { name, tags } of menuItems) assert.equal(findContradiction(tags), undefined, name);
  assert.equal(menuItems.filter((item) => !item.allergensReviewed).length, 4);
});

test('the resort, its outlets and all that can be booked have a scene of their own', () => {
  const used = [...outlets, ...resources].map((record) => record.photoId);
  assert.deepEqual(
    [...used, file.resort.logoPhotoId, file.resort.coverPhotoId].sort(),
    photos.map((photo) => photo.id).sort(),
  );
});

for (const time of ['00:05', '23:55']) {
  test(`started at ${time}, it has a week behind it and work waiting`, async (t) => {
    const start = Date.parse(at(0, time));
    const resort = await resortFor(t, file, { photos, start });
    await liveIn(await withResort(resort.ctx));
    const read = async (username, path) =>
      (await (await resort.as(staffId(username))).get(path).expect(200)).body;

    const { tickets } = await read('kitchen', '/staff/tickets');
    assert.equal(new Set(tickets.map(({ status }) => status)).size, 4);
    assert.ok((await read('front', '/staff/threads')).threads.length > 1);
    assert.equal((await read('front', '/staff/postings')).postings.length, 1);
    const anna = await resort.as(demoId('guest', 'Anna Müller'));
    assert.equal((await anna.get('/bookings')).body.bookings.length, 1);
  });
}

test('what the demo prints signs in, after a restart too, whatever DATABASE_URL says', async (t) => {
  const place = await emptyFolder(t);
  const env = { DATABASE_URL: 'postgres://resort@%2Fno-such-folder/real' };
  const first = await spawnServer(place, { command: 'demo', env });
  const printed = await printedBy(first);
  await first.stop();

  const demo = await spawnServer(place, { command: 'demo', env });
  t.after(() => demo.stop());
  const signIn = (body) => createClient(demo.url).post('/auth/session', body).expect(200);

  const { body } = await signIn({
    code: printed('Reservation code'),
    lastName: printed('Last name'),
  });
  assert.equal(body.guest.name, 'Anna Müller');
  await createClient(demo.url, body.token)
    .get(`/spots/${printed('Tag code')}`)
    .expect(200);

  const usernames = printed('Usernames').split(', ');
  assert.equal(usernames.length, 6);
  for (const username of usernames) await signIn({ username, password: printed('Password') });
});

test('started again months later, the stays are current and there are times to book', async (t) => {
  const resort = await resortFor(t, file, { photos });
  resort.clock.advance(100 * DAY);
  await prepareDemo(resort.ctx, PASSWORD);
  await prepareDemo(resort.ctx, PASSWORD);

  const anna = await resort.as(demoId('guest', 'Anna Müller'));
  const { stay } = (await anna.get('/me').expect(200)).body;
  assert.deepEqual([stay.checkIn, stay.checkOut], [day(99), day(103)]);
  const { slots } = (await anna.get(`/slots?resourceId=${resources[0].id}`).expect(200)).body;
  assert.ok(slots.length > 0);
});

test('a real resort’s folder is refused and left byte for byte', async (t) => {
  const place = await emptyFolder(t);
  await initFrom(place, sampleResort());
  const contents = () => Promise.all([readdir(place.dataDir), readFile(sqliteFile(place.dataDir))]);
  const before = await contents();

  const { code, output } = await concierge(place, ['demo', '--port', '0']);
  assert.notEqual(code, 0);
  assert.match(output, /holds a real resort/);
  assert.deepEqual(await contents(), before);
});

test('a real resort made where a demo once was gets nothing from it', async (t) => {
  const resort = await resortFor(t);
  await assert.rejects(prepareDemo(resort.ctx, PASSWORD), /holds a real resort/);
});
