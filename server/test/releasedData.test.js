// Each fixture is the sample resort as that release left it, after guests used every feature.
// They are never regenerated: every later release must open them whole.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import sharp from 'sharp';

import { exportAll, fetchFile, rowsIn } from './support/bills.js';
import { signInGuest, signInStaff } from './support/generatedResort.js';
import { serveFixture } from './support/releasedData.js';
import { at, day, ids, START } from './support/sampleResort.js';

/** The villa, amount and outlet of each row in a release's one export. */
const EXPORTED = {
  '1.0.0': [['12', 210_000, undefined]],
  '1.1.0': [['12', 210_000, undefined]],
  '1.2.0': [
    ['12', 210_000, 'Kitchen, Juice Bar'],
    ['7', 40_000, 'Juice Bar'],
    ['7', -15_000, 'Juice Bar'],
  ],
};

const serveRelease = (t, release) => serveFixture(t, `release-${release}.db`, START + 60_000);
const readerFor =
  (usual) =>
  async (path, client = usual) =>
    (await client.get(path).expect(200)).body;

for (const [release, exportedRows] of Object.entries(EXPORTED)) {
  test(`the data of release ${release} opens whole`, async (t) => {
    const url = await serveRelease(t, release);
    const anna = await signInGuest(url, { code: 'K7MP4XQ2', lastName: 'Müller' });
    const read = readerFor(anna);

    const { guest, party, stay } = await read('/me');
    assert.deepEqual([guest.dietary, guest.dietaryNote], [['gluten_free'], 'No coriander']);
    assert.deepEqual(party.find(({ isChild }) => isChild).dietary, ['allergy_peanuts']);
    assert.deepEqual([stay.villaNumber, stay.roomStatus], ['12', 'dnd']);
    assert.equal((await read('/menu')).items.length, 7);

    const [order] = (await read('/orders')).orders;
    assert.deepEqual([order.status, order.totalIdr], ['accepted', 210_000]);
    assert.equal((await read('/charges')).totalIdr, 210_000);
    assert.equal(
      (await read('/staff/tickets', await signInStaff(url, 'kitchen'))).tickets.length,
      2,
    );
    const desk = await signInStaff(url, 'front');
    const { postings } = await read('/staff/postings', desk);
    assert.equal(postings.length, 1);
    const exported = rowsIn(await fetchFile(desk, postings[0]));
    assert.deepEqual(
      exported.map((row) => [row.Villa, row['Amount IDR'], row.Outlet]),
      exportedRows,
    );
    assert.equal((await read('/resort')).chargeBookings, false);
    const unposted = (await read('/staff/charges', desk)).stays.map(({ id }) => id);
    assert.deepEqual(unposted, release === '1.2.0' ? [ids.tanakaStay] : []);

    const thread = (await read('/threads')).threads.find(
      ({ department }) => department === 'front',
    );
    const [message] = (await read(`/threads/${thread.id}/messages`)).messages;
    assert.equal(message.body, 'Two more towels, please');
    await anna.get(`/photos/${message.photoId}`).expect(200).expect('Content-Type', /image/);
    assert.equal((await read('/requests')).requests[0].kind, 'minibar');
    assert.equal((await read('/bookings')).bookings[0].partySize, 2);
  });
}

test('the kinds of record that 1.2.0 added open whole', async (t) => {
  const url = await serveRelease(t, '1.2.0');
  const ren = await signInGuest(url, { code: 'R4TN9WC6', lastName: 'Tanaka' });
  const read = readerFor(ren);

  assert.deepEqual((await read('/me')).guest.otherAllergies, ['kiwi']);
  const [notice] = (await read('/notices')).notices;
  assert.deepEqual([notice.kind, notice.details.needs], ['allergy_removed', ['allergy_milk']]);

  const [order] = (await read('/orders')).orders;
  assert.deepEqual([order.takenBy, order.deliverAt], ['Putu Ariani', at(1, '08:00')]);
  const { charges, totalIdr } = await read('/charges');
  assert.deepEqual([charges[1].kind, charges[1].orderId, totalIdr], ['credit', order.id, 146_000]);

  // Sold before the tax rose to 12%.
  const desk = await signInStaff(url, 'front');
  const [restock] = rowsIn(await fetchFile(desk, await exportAll(desk)));
  assert.deepEqual([restock['Net IDR'], restock['Tax IDR']], [100_000, 11_000]);

  assert.equal((await read('/guide')).sections[0].topic, 'wifi');
  assert.equal((await read('/announcement')).announcement.text, 'No boats this afternoon.');

  const spa = await signInStaff(url, 'spa');
  assert.equal((await read('/staff/saved-replies', spa)).replies[0].text, 'We will see you soon.');
  const [off] = (await read(`/staff/calendar?date=${day(1)}`, spa)).timeOff;
  assert.deepEqual([off.staffId, off.from, off.until], [ids.spa, at(1, '13:00'), at(1, '18:00')]);

  const { texts } = await read('/translations?language=ja');
  assert.deepEqual(texts, [['Young coconut', 'ヤングココナッツ']]);
  const { photoId } = (await read('/menu')).items.find(({ id }) => id === ids.coconut);
  const picture = await ren.get(`/photos/${photoId}?width=800`).expect(200);
  assert.equal((await sharp(picture.body).metadata()).width, 800);
});
