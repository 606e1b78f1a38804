// Each fixture is a backup of the sample resort, made by that release after Anna used every feature.
// They are never regenerated: every later release must open them whole.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fetchFile, rowsIn } from './support/bills.js';
import { signInGuest, signInStaff } from './support/generatedResort.js';
import { serveFixture } from './support/releasedData.js';
import { START } from './support/sampleResort.js';

for (const release of ['1.0.0', '1.1.0']) {
  test(`the data of release ${release} opens whole`, async (t) => {
    const url = await serveFixture(t, `release-${release}.db`, START + 60_000);
    const anna = await signInGuest(url, { code: 'K7MP4XQ2', lastName: 'Müller' });
    const read = async (path, client = anna) => (await client.get(path).expect(200)).body;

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
      exported.map((row) => [row.Villa, row['Amount IDR'], 'Outlet' in row]),
      [['12', 210_000, false]],
    );
    assert.equal((await read('/resort')).chargeBookings, false);
    assert.deepEqual((await read('/staff/charges', desk)).stays, []);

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
