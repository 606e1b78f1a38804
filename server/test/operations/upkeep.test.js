import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { test } from 'node:test';

import { MINUTE } from '@concierge/rules/resortTime';

import { backupFolder } from '../../controllers/operations/backupFolders.js';
import { startUpkeep } from '../../upkeep.js';
import { day } from '../support/sampleResort.js';
import { scratchFor } from '../support/scratch.js';
import { resortFor } from '../support/startResort.js';

/** Whatever lists `folder` waits until `answer()`. */
function hang(t, folder) {
  const { readdir } = fs;
  const disk = { waiting: 0 };
  const answered = new Promise((resolve) => (disk.answer = resolve));
  t.mock.method(fs, 'readdir', async (path) => {
    if (path === folder) {
      disk.waiting += 1;
      await answered;
    }
    return readdir(path);
  });
  return disk;
}

test('a hung backup folder holds up no alert, and nothing piles up behind it', async (t) => {
  const { dataDir: secondBackupDir } = await scratchFor(t, { embedded: true });
  const resort = await resortFor(t, undefined, { embedded: true, secondBackupDir });
  const [anna, admin] = await Promise.all(['anna', 'admin'].map(resort.as));
  const socket = await admin.socket();
  await anna.post('/requests', { clientId: randomUUID(), kind: 'minibar' }).expect(201);
  resort.clock.advance(11 * MINUTE);

  const disk = hang(t, secondBackupDir);
  const timers = t.mock.method(globalThis, 'setInterval');
  const stop = startUpkeep(resort.ctx);
  const turns = timers.mock.calls.map((call) => call.arguments);
  try {
    await socket.next('overdue.update');
    const { problems } = (await admin.get('/staff/health').expect(200)).body;
    assert.ok(problems.some(({ folder }) => folder === secondBackupDir));

    for (const [takeTurn] of turns) takeTurn();
    await admin.get('/staff/health').expect(200);
    assert.equal(disk.waiting, 2, 'one backup and one look at the folder');
  } finally {
    disk.answer();
    await stop();
  }
  for (const folder of [backupFolder(resort.dataDir), secondBackupDir])
    assert.deepEqual(await fs.readdir(folder), [`daily-${day(0)}.db`]);
});
