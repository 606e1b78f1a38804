import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DEPARTMENTS } from '../departments.js';
import { PHRASES } from '../phrases.js';

test('every department that can have a thread has phrases', () => {
  assert.deepEqual(Object.keys(PHRASES), DEPARTMENTS);
});
