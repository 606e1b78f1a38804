import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import readStrings from '../../mobile/readStrings.js';
import { withRefusals } from '../../rules/english/index.js';
import { languagesFor } from '../../rules/languages.js';

/** Writes a file for each language, and their version into the page, for locales/files.web.js. */
export function writeStrings(folder) {
  const strings = withRefusals(readStrings());
  const hash = createHash('md5');
  mkdirSync(path.join(folder, 'strings'));
  for (const { code } of languagesFor('guest')) {
    const text = JSON.stringify({ ...strings[code], mail: undefined });
    hash.update(text);
    writeFileSync(path.join(folder, 'strings', `${code}.json`), text);
  }

  const page = path.join(folder, 'index.html');
  const version = `<meta name="strings" content="${hash.digest('hex')}">`;
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${version}</head>`));
}
