import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { test } from 'node:test';

import { DAY, toInstant } from '@concierge/rules/resortTime';
import sharp from 'sharp';

import { pruneUnsentPhotos } from '../models/photos.js';
import { picture, postPhoto, uploadSample } from './support/pictures.js';
import { ids } from './support/sampleResort.js';
import { resortFor } from './support/startResort.js';

const sendPhoto = (client, photoId) =>
  client.post('/messages', { clientId: randomUUID(), department: 'spa', photoId });

test('a photo comes back upright, smaller and without its location', async (t) => {
  const anna = await (await resortFor(t)).as('anna');
  const sideways = await picture(4000, 3000)
    .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '8/1 21/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(sideways).metadata()).exif);

  const { id } = (await postPhoto(anna, sideways).expect(201)).body;
  const reply = await anna.get(`/photos/${id}`).expect(200).expect('Content-Type', 'image/jpeg');

  const { width, height, exif, orientation } = await sharp(reply.body).metadata();
  assert.deepEqual([width, height, exif, orientation], [1536, 2048, undefined, undefined]);
  assert.equal(reply.headers['cache-control'], 'private, no-store');
});

test('what is not a photo, or is too large, is refused with the reason', async (t) => {
  const resort = await resortFor(t);
  const anna = await resort.as('anna');
  const whole = await picture(800, 600).png().toBuffer();
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  for (const bytes of ['', 'a shopping list', drawing, whole.subarray(0, whole.length / 2)]) {
    const { body } = await postPhoto(anna, Buffer.from(bytes)).expect(400);
    assert.equal(body.field, 'photo');
    assert.match(body.message, /isn’t a photo/);
  }
  const heavy = await postPhoto(anna, Buffer.alloc(10 * 1024 * 1024 + 1)).expect(413);
  assert.match(heavy.body.message, /10 MB/);
  const vast = await postPhoto(anna, await picture(8000, 7000).png().toBuffer()).expect(413);
  assert.match(vast.body.message, /50 megapixels/);

  assert.deepEqual(await resort.db.selectFrom('photos').select('id').execute(), []);
});

test('only the guest and the department concerned can fetch a photo', async (t) => {
  const resort = await resortFor(t);
  const anna = await resort.as('anna');
  const id = await uploadSample(anna);
  const statusFor = async (who) => (await (await resort.as(who)).get(`/photos/${id}`)).status;
  assert.equal(await statusFor('spa'), 403);

  const { body: message } = await sendPhoto(anna, id).expect(201);
  assert.deepEqual([message.body, message.photoUrl], ['Photo', `/photos/${id}`]);

  const expected = { anna: 200, spa: 200, jonas: 404, ren: 404, kitchen: 403, admin: 403 };
  for (const [who, status] of Object.entries(expected))
    assert.equal(await statusFor(who), status, who);
  await resort.nobody.get(`/photos/${id}`).expect(401);

  resort.clock.advance(10 * DAY);
  assert.equal((await anna.get(`/photos/${id}`).expect(403)).body.error, 'stay_ended');
});

test('nobody can attach another’s photo', async (t) => {
  const resort = await resortFor(t);
  const photoId = await uploadSample(await resort.as('anna'));
  const ren = await resort.as('ren');

  await sendPhoto(ren, photoId).expect(404);
  await sendPhoto(ren, randomUUID()).expect(404);
  for (const kind of ['special', 'minibar'])
    await ren.post('/requests', { clientId: randomUUID(), kind, photoId }).expect(404);
  assert.deepEqual((await ren.get('/threads')).body.threads, []);
});

test('a catalogue picture is bounded and stays transparent, and anyone may cache it', async (t) => {
  const resort = await resortFor(t);
  const cutOut = await picture(2400, 1600, { r: 0, g: 0, b: 0, alpha: 0 }).png().toBuffer();
  await postPhoto(await resort.as('kitchen'), cutOut, '/staff/photos').expect(403);

  const { body } = await postPhoto(await resort.as('admin'), cutOut, '/staff/photos').expect(201);
  const reply = await resort.nobody.get(`/photos/${body.id}`).expect(200);

  const { width, height } = await sharp(reply.body).metadata();
  assert.deepEqual([width, height], [1600, 1067]);
  assert.equal((await sharp(reply.body).stats()).isOpaque, false);
  assert.equal(reply.headers['cache-control'], 'public, max-age=31536000, immutable');
});

async function uploadPicture(admin, ...shape) {
  const bytes = await picture(...shape)
    .png()
    .toBuffer();
  return (await postPhoto(admin, bytes, '/staff/photos').expect(201)).body.id;
}

test('a screen gets the narrowest copy that fills it, and never an enlarged one', async (t) => {
  const resort = await resortFor(t);
  const admin = await resort.as('admin');
  const [large, tiny] = [
    await uploadPicture(admin, 2400, 1600),
    await uploadPicture(admin, 40, 30),
  ];

  for (const [id, asked, given] of [
    [large, 24, 24],
    [large, 300, 480],
    [large, 1500, 1600],
    [tiny, 840, 40],
  ]) {
    const { body } = await resort.nobody.get(`/photos/${id}?width=${asked}`).expect(200);
    assert.equal((await sharp(body).metadata()).width, given);
  }
});

test('the resort and its outlets take an admin’s pictures, and never a guest’s', async (t) => {
  const resort = await resortFor(t);
  const [admin, anna] = [await resort.as('admin'), await resort.as('anna')];
  const [own, guests] = [await uploadPicture(admin, 300, 100), await uploadSample(anna)];
  await resort.nobody.get('/resort/icon').expect('Location', '/app/icon-512.png');

  for (const [path, field] of [
    ['/staff/resort', 'logoPhotoId'],
    ['/staff/resort', 'coverPhotoId'],
    [`/staff/outlets/${ids.juiceBar}`, 'photoId'],
  ]) {
    assert.equal((await admin.patch(path, { [field]: guests }).expect(400)).body.field, field);
    assert.equal((await admin.patch(path, { [field]: own }).expect(200)).body[field], own);
  }
  const { outlets } = (await anna.get('/menu')).body;
  assert.equal(outlets.find(({ id }) => id === ids.juiceBar).photoId, own);

  await admin.patch('/staff/resort', { name: 'Senja Retreat' }).expect(200);
  const { name, icons } = (await resort.nobody.get('/resort/manifest')).body;
  const icon = await sharp((await resort.nobody.get(icons[0].src).expect(200)).body).metadata();
  assert.deepEqual([name, icon.width, icon.height], ['Senja Retreat', 512, 512]);
});

test('a web app put on a home screen under 1.1.0 still finds its manifest', async (t) => {
  const { url } = await resortFor(t);
  const manifest = await (await fetch(`${url}/app/manifest.json`)).json();
  // With no `id`, a browser knows an installed app by where it starts.
  assert.deepEqual(
    [manifest.id, manifest.start_url, manifest.scope],
    [undefined, '/app/', '/app/'],
  );
});

test('pruning takes only the photos that were never sent', async (t) => {
  const resort = await resortFor(t);
  const anna = await resort.as('anna');
  const [sent, abandoned] = [await uploadSample(anna), await uploadSample(anna)];
  await sendPhoto(anna, sent).expect(201);

  await resort.ctx.database.write((db) => pruneUnsentPhotos(db, toInstant(resort.clock.now() + 1)));

  await anna.get(`/photos/${sent}`).expect(200);
  await anna.get(`/photos/${abandoned}`).expect(404);
});

test('a photo without words is told from a guest who types "Photo"', async (t) => {
  const anna = await (await resortFor(t)).as('anna');

  for (const [body, isPhotoOnly] of [
    ['', true],
    ['Photo', undefined],
  ]) {
    const sent = {
      clientId: randomUUID(),
      kind: 'special',
      body,
      photoId: await uploadSample(anna),
    };
    const { body: request } = await anna.post('/requests', sent).expect(201);
    const [message] = (await anna.get(`/threads/${request.threadId}/messages`)).body.messages;
    const [{ lastMessage }] = (await anna.get('/threads')).body.threads;
    for (const record of [request, message, lastMessage])
      assert.deepEqual([record.body, record.isPhotoOnly], ['Photo', isPhotoOnly]);
  }
});

test('a large upload that hangs holds up no small one, and gives way when it breaks', async (t) => {
  const resort = await resortFor(t);
  const anna = await resort.as('anna');
  const hanging = request(`${resort.url}/photos`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${anna.token}`,
      'content-type': 'multipart/form-data; boundary=x',
      'content-length': 9e6,
    },
  });
  hanging.on('error', () => {});
  await new Promise((resolve) => hanging.write('--x\r\n', resolve));
  await uploadSample(anna);

  const padded = Buffer.concat([await picture(40, 30).jpeg().toBuffer(), Buffer.alloc(2e6)]);
  const large = postPhoto(anna, padded).then(({ status }) => status);
  hanging.destroy();
  assert.equal(await large, 201);
});
