import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { nameBundles } from '../../scripts/web/bundleNames.js';
import { scratchFor } from './support/scratch.js';

/** An export as Expo makes it, whose entry has one name whichever part it loads. */
async function build(t, partHash, partCode) {
  const { dataDir: folder } = await scratchFor(t, { embedded: true });
  const entry = `entry-${'0'.repeat(32)}.js`;
  const part = `part-${partHash.repeat(32)}.js`;
  writeFileSync(join(folder, 'index.html'), entry);
  writeFileSync(join(folder, entry), part);
  writeFileSync(join(folder, part), partCode);
  nameBundles(folder);

  const read = (name) => readFileSync(join(folder, name), 'utf8');
  return { entry: read('index.html'), partCode: read(read(read('index.html'))) };
}

test('the first bundle has a new name when only a later one has changed', async (t) => {
  const before = await build(t, 'a', 'old screens');
  const after = await build(t, 'b', 'new screens');

  assert.deepEqual([before.partCode, after.partCode], ['old screens', 'new screens']);
  assert.notEqual(after.entry, before.entry);
  assert.deepEqual(await build(t, 'a', 'old screens'), before);
});
