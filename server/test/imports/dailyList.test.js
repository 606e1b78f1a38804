import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';

import { arrivalsDesk, list } from '../support/arrivals.js';
import { book } from '../support/bills.js';
import { concierge, FROM_CHECKOUT } from '../support/commands.js';
import { day, ids } from '../support/sampleResort.js';

const JOHN = { ref: 'R1', name: 'SMYTH,JOHN', email: 'john@example.com', from: 0 };
const SARA = { ...JOHN, name: 'SMYTH,SARA', email: '' };

async function changedAtDesk(t) {
  const desk = await arrivalsDesk(t);
  await desk.apply(list(JOHN, SARA));
  const [{ id, guests }] = await desk.stays();
  const path = `/staff/reservations/${id}`;
  const john = { name: 'John Smith', lastName: 'Smith', email: 'js@example.com' };
  await desk.admin.patch(`${path}/guests/${guests[0].id}`, john).expect(200);
  await desk.admin.delete(`${path}/guests/${guests[1].id}`).expect(200);
  await desk.admin.patch(path, { villaId: ids.villa3, checkOut: day(26) }).expect(200);
  return desk;
}

test('yesterday’s file undoes nothing that the desk did, and today’s news still goes in', async (t) => {
  const { apply, stays } = await changedAtDesk(t);
  const before = await stays();

  const { counts, notes } = await apply(list(JOHN, SARA));
  assert.deepEqual([counts.unchanged, notes[0].names], [1, 'Sara Smyth']);
  assert.deepEqual(await stays(), before);

  await apply(list({ ...JOHN, until: 28, needs: 'egg' }));
  const [{ villa, checkOut, guests }] = await stays();
  assert.deepEqual(
    [villa, checkOut, guests.map(({ name, dietary }) => [name, dietary])],
    ['3', day(28), [['John Smith', ['allergy_eggs']]]],
  );
});

test('where nothing recorded what the last file said, a difference is asked about once', async (t) => {
  for (const [answer, expected] of [
    [false, ['3', day(26), 'John Smith', 'js@example.com']],
    [true, ['9', day(24), 'John Smyth', 'john@example.com']],
  ]) {
    const { resort, apply, asked, answering, stays } = await changedAtDesk(t);
    await resort.ctx.database.write((db) =>
      db.updateTable('listings').set({ bookings: '[]', people: '[]' }).execute(),
    );
    assert.deepEqual(await asked(list(JOHN, SARA)), [[2, 'file_is_newer']]);
    await answering(list(JOHN, SARA), () => answer);
    await apply(list(JOHN, SARA));

    const [{ villa, checkOut, guests }] = await stays();
    assert.deepEqual(
      [villa, checkOut, ...guests.flatMap((each) => [each.name, each.signInEmail])],
      expected,
    );
  }
});

test('a stay that the desk made and then changed is asked about too', async (t) => {
  const { admin, asked } = await arrivalsDesk(t);
  await admin.patch(`/staff/reservations/${ids.mullerStay}`, { checkOut: day(5) }).expect(200);
  const file = list({ name: 'Müller, Anna', villa: 12, from: -1, until: 3 });
  assert.deepEqual(await asked(file), [[2, 'file_is_newer']]);
});

test('a need that its guest took off is not put back by the same list', async (t) => {
  const { resort, apply, stays, parties } = await arrivalsDesk(t);
  await apply(list({ ...JOHN, needs: 'egg, kosher' }));
  const john = await resort.as((await stays())[0].guests[0].id);
  const dietaryUpdatedAt = new Date(resort.clock.now()).toISOString();
  await john
    .patch('/guest/dietary', { dietary: [], dietaryNote: null, dietaryUpdatedAt })
    .expect(200);

  assert.equal((await apply(list({ ...JOHN, needs: 'egg, kosher' }))).counts.unchanged, 1);
  await apply(list({ ...JOHN, needs: 'egg, strawberries' }));
  assert.deepEqual(await parties(), ['9: John Smyth other:strawberry']);
});

test('the preview names a massage that would be lost, and an import cancels no more than it showed', async (t) => {
  const { resort, preview, apply, problems } = await arrivalsDesk(t);
  const anna = await resort.as('anna');
  const file = list({ name: 'Müller, Anna', villa: 12, from: -1, until: 0 });
  const earlier = await preview(file);
  const booking = await anna
    .post('/bookings', { clientId: randomUUID(), slotId: ids.massageTomorrow, partySize: 1 })
    .expect(201);

  const [[, , code]] = await problems(file, { accepted: earlier.consequencesId });
  assert.equal(code, 'more_consequences');
  const { consequences, consequencesId } = await preview(file);
  assert.deepEqual(
    consequences.map(({ id }) => id),
    [booking.body.id],
  );
  assert.match(consequences[0].name, /massage/i);
  assert.deepEqual((await apply(file, { accepted: consequencesId })).consequences, consequences);
});

test('at a terminal the command asks before it cancels a booking', async (t) => {
  const { resort } = await arrivalsDesk(t);
  const anna = await resort.as('anna');
  await book(anna, ids.massageTomorrow);
  const path = join(resort.dataDir, 'arrivals.txt');
  await writeFile(path, list({ name: 'Müller, Anna', villa: 12, from: -1, until: 0 }).join('\n'));
  const atTerminal = `process.stdin.isTTY = true; Date.now = () => ${resort.clock.now()}`;
  const launcher = FROM_CHECKOUT.toSpliced(1, 0, `--import=data:text/javascript,${atTerminal}`);

  async function answer(input) {
    const { code, output } = await concierge(resort, ['import', 'reservations', path], {
      input,
      launcher,
    });
    assert.match(output, /Cancels booking: .*massage.*Go on/is);
    return [code, (await anna.get('/bookings')).body.bookings[0].status];
  }
  assert.deepEqual(await answer('no\n'), [1, 'confirmed']);
  assert.deepEqual(await answer('yes\n'), [0, 'cancelled']);
});

test('a couple who share a row and a last name are two guests, each with the row’s needs', async (t) => {
  const { apply, asked, parties } = await arrivalsDesk(t);
  const file = list(
    { ref: 'R1', name: 'John and Jane Doe', needs: 'eggs' },
    { ref: 'R2', name: 'LIND,EVA & ERIK', villa: 3 },
  );
  await apply(file);
  assert.equal((await apply(file)).counts.unchanged, 2);
  assert.deepEqual(await parties(), [
    '3: Eva Lind, Erik Lind',
    '9: John Doe allergy_eggs, Jane Doe allergy_eggs',
  ]);
  assert.deepEqual(await asked(list({ name: 'Budi dan Sari Wijaya', from: 30, until: 32 })), [
    [2, 'several_people'],
  ]);
});

test('a row that can’t be used yet is left out and named, and the rest goes in', async (t) => {
  const { apply, parties } = await arrivalsDesk(t);
  const { leftOut, notes } = await apply(
    list(
      { ref: 'R1', name: 'Eva Lind', villa: '' },
      { ref: 'R2', name: 'Bo Holm', villa: 'TBA' },
      { name: 'Omar Said', villa: 7 },
      { ref: 'R3', name: 'Cai Tan', villa: 7, status: 'Waitlist' },
      { ref: 'R4', name: 'Ana Reyes', email: 'a@example.com; b@example.com' },
    ),
  );
  assert.deepEqual(
    leftOut.map(({ row, code }) => [row, code]),
    [
      [2, 'no_villa'],
      [3, 'no_villa'],
      [4, 'no_reference'],
      [5, 'waitlisted'],
    ],
  );
  assert.deepEqual([notes[0].code, notes[0].names], ['several_emails', '6']);

  await apply(list({ ref: 'R4', name: 'Ana Reyes', villa: '', needs: 'egg' }));
  assert.deepEqual(await parties(), ['9: Ana Reyes allergy_eggs']);
});

test('a column of statuses is read whatever its heading, and an address’s state is not', async (t) => {
  const { preview } = await arrivalsDesk(t);
  for (const [heading, cell, status] of [
    ['Reservation state', 'cancelled by guest', 'cancelled'],
    ['State', 'cancelled_by_guest', 'cancelled'],
    ['State', 'Victoria', 'booked'],
  ]) {
    const file = [
      `Name,Villa,Arrival,Departure,${heading}`,
      `Eva Lind,9,${day(20)},${day(22)},${cell}`,
    ];
    const [{ changes }] = (await preview(file)).added;
    assert.equal(changes.find(({ field }) => field === 'status').to, status);
  }
});

test('erasure takes what the list said of a party', async (t) => {
  const { resort, admin, apply, stays } = await arrivalsDesk(t);
  const file = list({ ...JOHN, from: -9, until: -5, needs: 'egg' });
  await apply(file);
  await admin.post(`/staff/reservations/${(await stays())[0].id}/erase`).expect(204);
  await apply(file);
  const listings = await resort.db.selectFrom('listings').selectAll().execute();
  assert.doesNotMatch(JSON.stringify(listings), /smyth|john|egg/i);
});

test('a list of over 5,000 rows is refused', async (t) => {
  const { send } = await arrivalsDesk(t);
  const rows = Array.from({ length: 5001 }, (_, n) => ({ ref: `R${n}`, name: 'Eva Lind' }));
  const { body } = await send(list(...rows)).expect(413);
  assert.deepEqual([body.code, body.reason], ['too_many_arrivals', 'too_many_rows']);
});
