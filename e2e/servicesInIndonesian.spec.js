// Messages, requests and bookings at their most crowded: the demo resort, long names, Indonesian.

import { DAY, MINUTE } from '@concierge/rules/resortTime';

import { demoId } from '../server/demo/ids.js';
import { demoResort } from '../server/demo/resort.js';
import { staffId } from '../server/demo/staff.js';
import { at, PASSWORD, START } from '../server/test/support/sampleResort.js';
import { buttonWith, expect, look, press, shown, test } from './support/index.js';
import { post, write } from './support/messages.js';

const guestId = (name) => demoId('guest', name);
const lucia = guestId('Lucía Núñez García');
const others = ['Anna Müller', 'Ren Tanaka', 'Lotte van der Berg'].map(guestId);

async function openDemo(startResort) {
  const { file, photos } = demoResort({ now: START, password: PASSWORD });
  const [guest] = file.reservations.find(({ guests }) => guests[0].id === lucia).guests;
  guest.name = 'María de los Ángeles Núñez García-Fernández';
  const resort = await startResort(file, { photos });

  const slotAt = (name, start) =>
    file.slots.filter(
      (slot) => slot.resourceId === demoId('resource', name) && slot.start === start,
    );
  return {
    resort,
    open: (who, path) => resort.open(who, { path, language: 'id' }),
    async book(who, name, start, more) {
      const slotId = slotAt(name, start)[0].id;
      return post(resort, who, '/bookings', { slotId, partySize: 1, ...more });
    },
  };
}

test('messages, requests and the room board fit', async ({ startResort }) => {
  const { resort, open } = await openDemo(startResort);
  const { threadId } = await write(resort, lucia, 'Bisakah perahu menjemput kami lebih siang?');
  await post(resort, staffId('front'), '/messages', { threadId, body: 'Tentu, pukul 14.00.' });
  await post(resort, lucia, '/requests', { kind: 'special', body: 'Makan malam di pantai' });
  await post(resort, lucia, '/requests', { kind: 'minibar', body: 'Air soda dan kacang mete' });
  for (const [index, who] of [lucia, ...others].entries()) {
    await write(resort, who, 'Tolong antar dua handuk lagi');
    const roomStatus = index % 2 ? 'clean_requested' : 'dnd';
    await (await resort.as(who)).patch('/villa/status', { roomStatus }).expect(200);
  }
  resort.clock.advance(DAY + 135 * MINUTE);

  for (const [who, path, words, name] of [
    [lucia, '/messages', '1 belum dibaca', 'messages'],
    [lucia, '/thread/front', 'Diajukan', 'thread'],
    [lucia, '/special-request', 'Permintaan Anda', 'special-request'],
    [lucia, '/restock', 'Air soda', 'restock'],
    [staffId('front'), '/staff/inbox', 'Makan malam', 'inbox'],
    [staffId('front'), `/staff/thread/${threadId}`, 'Makan malam', 'staff-thread'],
    [staffId('housekeeping'), '/staff/rooms', 'Air soda', 'room-board'],
  ]) {
    const page = await open(who, path);
    await expect(shown(page, words)).toBeVisible();
    await look(page, `id-${name}`);
    await page.close();
  }
});

test('the spa, experiences, bookings and the calendar fit', async ({ startResort }) => {
  const { resort, open, book } = await openDemo(startResort);
  await book(lucia, 'Warm stone massage', at(0, '14:00'), { note: 'Bahu kiri saya sedang sakit' });
  await book(lucia, 'Diving at Manta Point', at(2, '07:30'), { partySize: 2 });
  await book(lucia, 'Snorkelling at Turtle Reef', at(0, '14:00'), { partySize: 6 });
  await book(others[0], 'Lotus facial', at(0, '16:00'));
  await write(resort, lucia, 'Apakah ada sauna?', 'spa');

  const guest = await open(lucia, '/bookings');
  await expect(shown(guest, 'Menunggu konfirmasi')).toBeVisible();
  await look(guest, 'id-bookings');
  await buttonWith(guest, 'Pesan aktivitas').click();
  await expect(shown(guest, 'Jet ski')).toBeVisible();
  await look(guest, 'id-experiences');
  await buttonWith(guest, 'Menyelam di Manta Point').click();
  await buttonWith(guest, '07:30').click();
  await look(guest, 'id-book-experience');
  await guest.goto(`${resort.url}/app/spa`);
  await buttonWith(guest, 'Pijat Bali').click();
  await buttonWith(guest, '18:00').click();
  await look(guest, 'id-book-treatment');

  const desk = await open(staffId('activities'), '/staff/calendar');
  await expect(shown(desk, 'Menunggu konfirmasi')).toBeVisible();
  await look(desk, 'id-calendar-activities');

  const spa = await open(staffId('spa'), '/staff/calendar');
  const card = spa.getByRole('group', { name: 'María' });
  await expect(card).toBeVisible();
  await expect(buttonWith(spa, 'Kotak masuk, 1 menunggu')).toBeVisible();
  await look(spa, 'id-calendar-spa');
  await press(card, 'Pindahkan');
  await buttonWith(spa, '18:00 · Gede Surya').click();
  await look(spa, 'id-calendar-move');
});
