import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createClient } from '../support/clients.js';
import { placeOrder } from '../support/orders.js';
import { ids, PASSWORD } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

async function asAdmin(t) {
  const resort = await resortFor(t);
  return { resort, admin: await resort.as('admin') };
}

const reasonOf = async (request) => (await request.expect(409)).body.reason;

const NEW_RECORDS = [
  ['villas', 'villas', { number: '21' }, { number: '21A' }],
  ['spots', 'spots', { label: 'Table 1', area: 'Deck' }, { area: 'Upper deck' }],
  [
    'outlets',
    'outlets',
    { name: 'Grill', open: '18:00', close: '02:00', breaks: [{ from: '21:00', to: '21:30' }] },
    { close: '23:00' },
  ],
  [
    'menu-items',
    'menuItems',
    { outletId: ids.juiceBar, name: 'Es teh', priceIdr: 25_000, tags: ['vegan'] },
    { priceIdr: 30_000 },
  ],
  [
    'resources',
    'resources',
    {
      type: 'experience',
      name: 'Jet ski',
      durationMin: 30,
      priceIdr: 1,
      capacity: 2,
      cancelCutoffHours: 2,
      needsApproval: true,
    },
    { name: 'Jet ski safari' },
  ],
  [
    'members',
    'staff',
    { name: 'Nyoman', username: 'nyoman', password: PASSWORD, department: 'spa', isAdmin: true },
    { name: 'Nyoman Rai' },
  ],
];

for (const [path, list, fields, change] of NEW_RECORDS) {
  test(`${path}: made once, edited without resetting the rest, and kept when archived`, async (t) => {
    const { admin } = await asAdmin(t);
    const url = `/staff/${path}`;
    const body = { ...fields, clientId: randomUUID() };

    const made = (await admin.post(url, body).expect(201)).body;
    assert.deepEqual((await admin.post(url, body).expect(200)).body, made);
    assert.deepEqual((await admin.patch(`${url}/${made.id}`, change).expect(200)).body, {
      ...made,
      ...change,
    });

    const archiving = 'active' in made ? { active: false } : { archived: true };
    await admin.patch(`${url}/${made.id}`, archiving).expect(200);
    const records = (await admin.get(url).expect(200)).body[list];
    assert.deepEqual(
      records.find(({ id }) => id === made.id),
      { ...made, ...change, ...archiving },
    );
    assert.doesNotMatch(JSON.stringify(records), /password/i);
    await admin.patch(`${url}/${ids.nothing}`, change).expect(404);
  });
}

test('a name, number or code that is taken is refused beside its field', async (t) => {
  const { admin } = await asAdmin(t);
  const attempts = [
    ['number', () => admin.post('/staff/villas', { number: '12' })],
    ['name', () => admin.patch(`/staff/outlets/${ids.juiceBar}`, { name: 'KITCHEN' })],
    ['name', () => admin.patch(`/staff/menu-items/${ids.lassi}`, { name: 'young coconut' })],
    ['tagCode', () => admin.post('/staff/spots', { label: 'A', area: 'B', tagCode: 'tag14xq7' })],
    ['username', () => admin.patch(`/staff/members/${ids.spa}`, { username: 'Kitchen' })],
  ];
  for (const [field, attempt] of attempts) {
    const { body } = await attempt().expect(400);
    assert.deepEqual([body.field, body.reason], [field, 'taken']);
  }
});

test('an id in a new record’s body never overwrites another record', async (t) => {
  const { admin } = await asAdmin(t);
  const { body } = await admin.post('/staff/villas', { id: ids.villa12, number: '99' }).expect(201);
  assert.notEqual(body.id, ids.villa12);
});

test('guests see an archived dish or outlet leave the menu, and come back', async (t) => {
  const { resort, admin } = await asAdmin(t);
  const anna = await resort.as('anna');
  const onMenu = async (id) => (await anna.get('/menu')).body.items.some((item) => item.id === id);

  await admin.patch(`/staff/menu-items/${ids.satay}`, { archived: true }).expect(200);
  await admin.patch(`/staff/outlets/${ids.juiceBar}`, { archived: true }).expect(200);
  assert.deepEqual([await onMenu(ids.satay), await onMenu(ids.coconut)], [false, false]);

  await admin.patch(`/staff/outlets/${ids.juiceBar}`, { archived: false }).expect(200);
  assert.equal(await onMenu(ids.coconut), true);
});

test('an outlet with open orders and a villa with a stay to come say what is in the way', async (t) => {
  const { resort, admin } = await asAdmin(t);
  await placeOrder(await resort.as('anna'));

  for (const change of [{ archived: true }, { department: 'front' }])
    assert.equal(
      await reasonOf(admin.patch(`/staff/outlets/${ids.juiceBar}`, change)),
      'outletHasOrders',
    );

  const { body } = await admin
    .patch(`/staff/villas/${ids.villa12}`, { archived: true })
    .expect(409);
  assert.match(body.message, /Müller/);
  await admin.patch(`/staff/villas/${ids.villa3}`, { archived: true }).expect(200);
});

test('a guest’s photo cannot become a catalogue picture', async (t) => {
  const photo = (key, isPublic) => ({
    id: ids[key],
    isPublic,
    contentType: 'image/png',
    createdAt: '',
    bytes: Buffer.of(1),
  });
  const resort = await resortFor(t, undefined, {
    photos: [photo('selfie', false), photo('plate', true)],
  });
  const admin = await resort.as('admin');

  await admin.patch(`/staff/menu-items/${ids.satay}`, { photoId: ids.selfie }).expect(400);
  await admin.patch(`/staff/resources/${ids.massage}`, { photoId: ids.selfie }).expect(400);
  await admin.patch(`/staff/menu-items/${ids.satay}`, { photoId: ids.plate }).expect(200);
});

test('the last admin can be neither deactivated nor demoted', async (t) => {
  const { admin } = await asAdmin(t);
  const self = `/staff/members/${ids.admin}`;

  assert.equal(await reasonOf(admin.patch(self, { active: false })), 'lastAdmin');
  assert.equal(await reasonOf(admin.patch(self, { isAdmin: false })), 'lastAdmin');

  await admin.patch(`/staff/members/${ids.front}`, { isAdmin: true }).expect(200);
  await admin.patch(self, { active: false }).expect(200);
});

for (const change of [
  { active: false },
  { department: 'spa' },
  { isAdmin: true },
  { password: 'a brand new secret' },
]) {
  test(`changing a staff member’s ${Object.keys(change)} ends their sessions and sockets`, async (t) => {
    const { resort, admin } = await asAdmin(t);
    const cook = await resort.as('kitchen');
    const socket = await cook.socket();

    await admin.patch(`/staff/members/${ids.kitchen}`, { name: 'Made W.' }).expect(200);
    await cook.get('/staff/tickets').expect(200);

    await admin.patch(`/staff/members/${ids.kitchen}`, change).expect(200);
    await socket.closed;
    await admin.patch(`/staff/members/${ids.kitchen}`, { active: true }).expect(200);
    await cook.get('/staff/tickets').expect(401);
    await resort.nobody
      .post('/auth/session', { username: 'kitchen', password: change.password ?? PASSWORD })
      .expect(200);
  });
}

test('a new password lets in someone who was locked out', async (t) => {
  const { resort, admin } = await asAdmin(t);
  const signIn = (password) =>
    createClient(resort.url).post('/auth/session', { username: 'kitchen', password });
  for (let tries = 0; tries < 10; tries += 1) await signIn('forgotten').expect(401);
  await signIn(PASSWORD).expect(429);

  await admin.patch(`/staff/members/${ids.kitchen}`, { password: 'a fresh password' }).expect(200);
  await signIn('a fresh password').expect(200);
});

test('a range of villas adds only the numbers that are missing', async (t) => {
  const { admin } = await asAdmin(t);
  const add = (first, last) => admin.post('/staff/villas/range', { first, last });
  await admin.post('/staff/villas', { number: '08' }).expect(201);

  await add(6, 10).expect(200, { changed: 2, skipped: 3 });
  await add(6, 10).expect(200, { changed: 0, skipped: 5 });
  for (const last of [5, 206]) assert.equal((await add(6, last).expect(400)).body.field, 'last');
  const { villas } = (await admin.get('/staff/villas')).body;
  assert.deepEqual(villas.map(({ number }) => number).sort(), [
    '08',
    '10',
    '12',
    '3',
    '6',
    '7',
    '9',
  ]);
});

test('spot tags have random codes, and print as links that end in them', async (t) => {
  const { resort, admin } = await asAdmin(t);
  for (const label of ['Table 10', 'Table 2'])
    await admin.post('/staff/spots', { label, area: 'Deck' }).expect(201);

  const { tags } = (await admin.get('/staff/spot-tags?area=Deck').expect(200)).body;

  assert.deepEqual(
    tags.map((tag) => tag.label),
    ['Table 2', 'Table 10'],
  );
  assert.notEqual(tags[0].tagCode, tags[1].tagCode);
  assert.match(tags[0].tagCode, /^[A-Z2-9]{8}$/);
  assert.equal(tags[0].link, `${resort.url}/app/spot/${tags[0].tagCode}`);
  await (await resort.as('anna')).get(`/spots/${tags[0].tagCode}`).expect(200);

  const all = (await admin.get('/staff/spot-tags')).body.tags;
  assert.equal(all.length, 4, 'the retired spot is left out');
});

test('the resort’s details change for everyone', async (t) => {
  const { resort, admin } = await asAdmin(t);
  const anna = await (await resort.as('anna')).socket();

  await admin.patch('/staff/resort', { name: 'Senja Retreat' }).expect(200);

  await anna.next('resort.update');
  const { name, utcOffset, frontDeskPhone } = (await resort.nobody.get('/resort')).body;
  assert.deepEqual(
    [name, utcOffset, frontDeskPhone],
    ['Senja Retreat', '+08:00', '+62 370 555 0100'],
  );
});
