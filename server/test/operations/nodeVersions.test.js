import assert from 'node:assert/strict';
import { test } from 'node:test';

import { concierge } from '../support/commands.js';
import { scratchFor } from '../support/scratch.js';

/** The settings of a process whose `process.versions` says otherwise. */
function pretending(name, value) {
  const change = `Object.defineProperty(process.versions, '${name}', { value: '${value}' })`;
  return { env: { NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(change)}` } };
}

test('a Node that is not supported gets one sentence, and the others go on', async (t) => {
  const place = await scratchFor(t, { embedded: true });
  const helpOn = (version) => concierge(place, ['--help'], pretending('node', version));

  for (const version of ['18.20.5', '20.18.1', '21.7.3', '22.13.0', '23.11.0']) {
    const { code, output } = await helpOn(version);
    assert.equal(code, 1);
    assert.match(output, new RegExp(`^The concierge needs Node .* this is ${version}: .*\\.\\n$`));
  }
  for (const version of ['20.19.0', '22.14.0', '24.0.0'])
    assert.equal((await helpOn(version)).code, 0, version);
});
