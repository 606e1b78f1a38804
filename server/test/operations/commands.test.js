import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';

import { createClient } from '../support/clients.js';
import { concierge, initFrom, spawnServer } from '../support/commands.js';
import { ids, PASSWORD, sampleResort } from '../support/sampleResort.js';
import { scratchFor } from '../support/scratch.js';

test('init asks until the answers are good, and the first admin can then sign in', async (t) => {
  const place = await scratchFor(t);
  const answers = ['Gili Kecil', '8', '+08:00', 'Dewi Lestari', 'Dewi', 'short', PASSWORD];
  const { code, output } = await concierge(place, ['init'], { input: answers.join('\n') });
  assert.equal(code, 0, output);
  assert.match(output, /Write the offset like \+08:00/);
  assert.match(output, /Use at least 10 characters/);

  const server = await spawnServer(place);
  const nobody = createClient(server.url);
  assert.equal((await nobody.get('/resort')).body.name, 'Gili Kecil');
  const { body } = await nobody.post('/auth/session', { username: 'dewi', password: PASSWORD });
  assert.equal(body.staff.isAdmin, true);
  await nobody.get('/').expect(302).expect('Location', '/app/');
  await server.stop();
});

test('init refuses to overwrite a resort, before it asks anything', async (t) => {
  const place = await scratchFor(t);
  await initFrom(place, sampleResort());
  await assert.rejects(
    initFrom(place, { resort: { name: 'Other', utcOffset: '+07:00' } }),
    /already a resort/,
  );

  const { code, output } = await concierge(place, ['init']);
  assert.deepEqual(
    [code, output],
    [1, 'There is already a resort here. It has been left as it is.\n'],
  );
});

test('init names what is wrong with a resort file, and creates nothing', async (t) => {
  const place = await scratchFor(t, { embedded: true });
  const file = sampleResort();
  file.menuItems[1].outletId = ids.nowhere;
  await assert.rejects(initFrom(place, file), /menuItems\.1\.outletId: Nothing in outlets/);
  assert.deepEqual(await readdir(place.dataDir), ['resort.json']);
});

test('init reads a file with a byte-order mark', async (t) => {
  const place = await scratchFor(t);
  const path = join(place.dataDir, 'notepad.json');
  await writeFile(
    path,
    `\uFEFF${JSON.stringify({ resort: { name: 'Île', utcOffset: '+08:00' } })}`,
  );
  assert.match((await concierge(place, ['init', '--from', path])).output, /Created Île/);
});

test('serve names a missing data folder, a bad setting and a busy port', async (t) => {
  const place = await scratchFor(t);
  const fails = async (where, args, env, message) => {
    const { code, output } = await concierge(where, ['serve', ...args], { env });
    assert.equal(code, 1);
    assert.match(output, message);
    assert.doesNotMatch(output, /\n\s+at /);
  };

  const nowhere = { dataDir: join(place.dataDir, 'typo') };
  await fails(nowhere, [], {}, /no resort in the data folder .*typo/);
  assert.equal(existsSync(nowhere.dataDir), false);

  await initFrom(place, sampleResort());
  await fails(
    place,
    [],
    { SMTP_URL: 'mail.example.com' },
    /SMTP_URL: expected an address like smtp:/,
  );
  await fails(place, [], { TRUST_PROXY: 'maybe' }, /TRUST_PROXY: expected/);
  await fails(place, ['--port', 'eighty'], {}, /--port/);

  const server = await spawnServer(place);
  await fails(place, ['--port', new URL(server.url).port], {}, /already in use/);
  await server.stop();
});

test('SIGTERM closes sockets and exits cleanly, leaving files that only their owner can read', async (t) => {
  const place = await scratchFor(t, { embedded: true });
  await initFrom(place, sampleResort());
  const server = await spawnServer(place);
  const { body } = await createClient(server.url).post('/auth/session', {
    username: 'kitchen',
    password: PASSWORD,
  });
  const socket = await createClient(server.url, body.token).socket();

  assert.equal(await server.stop('SIGTERM'), 0);
  assert.equal(await socket.closed, 1001);
  const written = (await readdir(place.dataDir, { recursive: true })).filter(
    (name) => name !== 'resort.json',
  );
  assert.ok(written.some((name) => /daily-.*\.db$/.test(name)));
  for (const name of written)
    assert.equal((await stat(join(place.dataDir, name))).mode & 0o077, 0, name);
});
