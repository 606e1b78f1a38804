import { readFileSync } from 'node:fs';
import path from 'node:path';

import { languagesFor } from '@concierge/rules/languages';

import { releaseSize } from '../scripts/web/compress.js';
import { filesUnder, root } from '../scripts/web/paths.js';
import { expect, test } from './support/index.js';

const MOST_BYTES = 340_000;
const WEB = path.join(root, 'web');
// What the sign-in form shows and the page does not name, and where /resort/icon leads.
const SIGN_IN_ASSETS = /(MaterialCommunityIcons\.\w+\.ttf|mark-small\.\w+\.png|icon-512\.png)$/;

test('a cold start’s download stays within its limit, in every language', async () => {
  const page = path.join(WEB, 'index.html');
  const named = readFileSync(page, 'utf8').match(/(?<=\/app\/)[\w./-]+/g);
  const assets = filesUnder(WEB).filter((file) => SIGN_IN_ASSETS.test(file));
  expect(named.join()).toContain('/entry-');
  expect(assets).toHaveLength(3);

  const files = [page, ...assets, ...named.map((name) => path.join(WEB, name))];
  const sizes = await Promise.all(files.map(releaseSize));
  const shared = sizes.reduce((sum, size) => sum + size);
  for (const { code } of languagesFor('guest')) {
    const strings = await releaseSize(path.join(WEB, 'strings', `${code}.json`));
    expect(shared + strings, `Bytes in “${code}”`).toBeLessThanOrEqual(MOST_BYTES);
  }
});
