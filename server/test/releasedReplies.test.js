// busy-1.1.0.db is the sample resort as release 1.1.0 left it after a busy morning: orders that were
// delivered, moved, cancelled and voided (for offered and typed reasons), dishes and places renamed
// since, exports, photos without words and a guest who typed "Photo", requests, bookings, a dietary
// alert and report, and an erased stay. The replies are what that release's server said of it, to
// every read and to repeated writes. Neither file is ever regenerated.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createClient } from './support/clients.js';
import { readFixture, serveFixture } from './support/releasedData.js';

const isObject = (value) => typeof value === 'object' && value !== null;

/** A reply may gain fields, at any depth. A list may not gain or lose entries. */
function withoutAddedFields(value, recorded) {
  if (!isObject(value) || !isObject(recorded)) return value;
  if (Array.isArray(value)) return value.map((each, at) => withoutAddedFields(each, recorded[at]));
  const kept = Object.keys(value).filter((key) => key in recorded);
  return Object.fromEntries(
    kept.map((key) => [key, withoutAddedFields(value[key], recorded[key])]),
  );
}

/** An alert's version is only for sending back, so any text will do. */
const parse = (text) =>
  JSON.parse(text, (key, value) =>
    key === 'dietaryAlert' && value ? { ...value, version: typeof value.version } : value,
  );

test('a resort used under 1.1.0 gives the replies that it gave then', async (t) => {
  const { now, tokens, calls } = parse(await readFixture('busy-1.1.0.replies.json'));
  const url = await serveFixture(t, 'busy-1.1.0.db', Date.parse(now));

  for (const { who, method, path, body, reply } of calls) {
    await t.test(`${method.toUpperCase()} ${path} as ${who}`, async () => {
      const given = await createClient(url, tokens[who])[method](path, body).expect(200);
      assert.deepEqual(
        isObject(reply) ? withoutAddedFields(parse(given.text), reply) : given.text,
        reply,
      );
    });
  }
});
