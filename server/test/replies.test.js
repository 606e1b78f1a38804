import assert from 'node:assert/strict';
import { test } from 'node:test';

import { generateResort } from './support/generatedResort.js';
import { resortFor } from './support/startResort.js';

test('a long reply is compressed as the caller allows, and reads the same', async (t) => {
  const resort = await resortFor(t, generateResort({ villas: 1, dishes: 200 }));
  const admin = await resort.as('admin');
  const fetchAs = (path, encoding) => admin.get(path).set('Accept-Encoding', encoding).expect(200);

  const plain = await fetchAs('/staff/menu-items', 'identity');
  assert.equal(plain.headers['content-encoding'], undefined);
  const { headers, body } = await fetchAs('/staff/menu-items', 'gzip');
  assert.deepEqual([headers['content-encoding'], headers['cache-control']], ['gzip', 'no-store']);
  assert.deepEqual(body, plain.body);
  assert.equal((await fetchAs('/resort', 'gzip')).headers['content-encoding'], undefined);
});
