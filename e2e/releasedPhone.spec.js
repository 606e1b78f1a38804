// The fixture is what release 1.1.0's web app saved for Anna while the server took no writes: an
// outbox entry of every kind, their photos, and a cart. It is never regenerated.
import { readFileSync } from 'node:fs';

import { MINUTE } from '@concierge/rules/resortTime';

import { at, ids, sampleResort, START } from '../server/test/support/sampleResort.js';
import { expect, test } from './support/index.js';
import { ordersOf, placeCart } from './support/orders.js';
import { keptOn } from './support/pages.js';

const phone = JSON.parse(readFileSync(new URL('fixtures/phone-1.1.0.json', import.meta.url)));

function saveInBrowser({ texts, photos }) {
  const opening = indexedDB.open('keyval-store');
  opening.onupgradeneeded = () => {
    const store = opening.result.createObjectStore('keyval');
    for (const [key, text] of Object.entries(texts)) store.put(text, key);
    for (const [key, base64] of Object.entries(photos))
      store.put(Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)).buffer, key);
  };
  return new Promise((resolve) => (opening.onsuccess = () => resolve()));
}

/** An edit that loses leaves Jonas with the report that the phone has confirmed. */
async function reportSesame(client) {
  const edit = (dietary, time) =>
    client.patch(`/party/${ids.jonas}/dietary`, { dietary, dietaryUpdatedAt: at(0, time) });
  await edit([], '11:30').expect(200);
  await edit(['allergy_sesame'], '11:00').expect(200);
}

test('what release 1.1.0 left unsent arrives, and its cart can be ordered', async ({
  startResort,
}) => {
  const resort = await startResort(sampleResort(), { start: START + MINUTE });
  const anna = await resort.as('anna');
  const read = async (path) => (await anna.get(path).expect(200)).body;
  await reportSesame(anna);

  // An address that runs no code, so that the app first opens with everything saved.
  const page = await resort.open('anna', { path: '/../health' });
  await page.evaluate(saveInBrowser, phone);
  await page.clock.setSystemTime(resort.clock.now());
  await page.goto(`${resort.url}/app/cart`);

  const outbox = async () => JSON.parse(await keptOn(page, `person.${ids.anna}.unsent`));
  await expect.poll(outbox).toMatchObject({ entries: [] });

  expect((await read('/me')).party.slice(0, 2)).toMatchObject([
    { dietary: ['allergy_eggs'], dietaryNote: 'No coriander' },
    { dietary: ['allergy_sesame'], unconfirmed: { allergies: [] } },
  ]);
  const photoId = expect.any(String);
  const front = (await read('/threads')).threads.find(({ department }) => department === 'front');
  expect((await read(`/threads/${front.id}/messages`)).messages).toMatchObject([
    { body: 'A birthday cake like this one', photoId },
    { body: 'Photo', photoId },
    { body: 'Two more towels, please', photoId: null },
  ]);
  expect((await read('/requests')).requests).toMatchObject([
    { kind: 'minibar' },
    { kind: 'special', body: 'A birthday cake like this one', photoId },
  ]);

  await placeCart(page);
  expect(await ordersOf(resort, 'anna')).toMatchObject([
    {
      totalIdr: 175_000,
      destinationType: 'villa',
      lines: [
        { modifiers: [{ name: 'Prawns' }], note: 'Extra spicy', forGuestId: ids.jonas },
        { name: 'Mango lassi' },
      ],
    },
    {
      totalIdr: 135_000,
      spotId: ids.sunBed14,
      lines: [
        { modifiers: [{ name: 'Peanut sauce' }], note: 'Sauce on the side' },
        { name: 'Young coconut' },
      ],
    },
  ]);
});
