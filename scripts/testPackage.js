// Installs the package outside the checkout, as a resort would, and runs it from there.
// From a tarball by default; with --git, from this repository's last commit by its URL.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { createClient } from '../server/test/support/clients.js';
import { concierge, spawnServer } from '../server/test/support/commands.js';
import { PASSWORD } from '../server/test/support/sampleResort.js';
import { createScratch } from '../server/test/support/scratch.js';
import { root, step } from './steps.js';

function pack(folder) {
  step('Packing.', ['npm', 'pack', '--silent', '--pack-destination', folder]);
  return join(folder, readdirSync(folder)[0]);
}

async function checkServes(place, options) {
  const server = await spawnServer(place, options);
  const nobody = createClient(server.url);
  const page = await nobody.get('/').redirects(1).expect(200).expect('Content-Type', /html/);
  const [, script] = page.text.match(/<script src="([^"]+)"/);
  await nobody
    .get(script)
    .expect(200)
    .expect('Content-Type', /javascript/);
  const { body } = await nobody.get('/resort').expect(200);
  assert.equal(await server.stop(), 0);
  console.log(`concierge ${options.command} served ${body.name} with its web app.`);
}

const places = await Promise.all([1, 2, 3].map(() => createScratch({ embedded: true })));
const [home, demo, resort] = places;
try {
  const fromGit = process.argv.includes('--git');
  const source = fromGit ? `git+${pathToFileURL(root)}` : pack(home.dataDir);
  step(`Installing ${source}. This takes a few minutes.`, [
    'npm',
    'install',
    ...(fromGit ? [] : ['--global']),
    '--prefix',
    home.dataDir,
    source,
  ]);
  const launcher = [join(home.dataDir, fromGit ? 'node_modules/.bin' : 'bin', 'concierge')];

  await checkServes(demo, { launcher, command: 'demo' });
  const input = ['Gili Kecil', '+08:00', 'Dewi Lestari', 'dewi', PASSWORD].join('\n');
  const { code, output } = await concierge(resort, ['init'], { launcher, input });
  assert.equal(code, 0, output);
  await checkServes(resort, { launcher, command: 'serve' });
} finally {
  await Promise.all(places.map((place) => place.remove()));
}
