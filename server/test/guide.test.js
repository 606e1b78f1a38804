import assert from 'node:assert/strict';
import { test } from 'node:test';

import { resortFor } from './support/startResort.js';

test('guests read the guide in order and translated, and hear when it changes', async (t) => {
  const resort = await resortFor(t);
  const [admin, anna] = [await resort.as('admin'), await resort.as('anna')];
  const phone = await anna.socket();
  const add = async (section) =>
    (await admin.post('/staff/guide-sections', section).expect(201)).body;
  const read = async () => (await anna.get('/guide').expect(200)).body.sections;

  const wifi = await add({ topic: 'wifi', title: 'Wi-Fi', text: 'Senja Guest\nturtle-reef' });
  await add({ title: 'Boats', text: '09:00', translations: { id: { title: 'Kapal' } } });
  await phone.next('resort.update');
  assert.deepEqual(
    (await read()).map(({ text, translations }) => [text, translations?.id.title]),
    [
      ['Senja Guest\nturtle-reef', undefined],
      ['09:00', 'Kapal'],
    ],
  );

  await admin.patch(`/staff/guide-sections/${wifi.id}`, { archived: true }).expect(200);
  assert.equal((await read()).length, 1);
});
