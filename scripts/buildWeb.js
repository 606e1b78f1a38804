// Builds the web app into web/, unless it was already built from these same files.
// With --release the files are compressed as far as they go, which takes several seconds more.
import { createHash } from 'node:crypto';
import { copyFileSync, existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { nameBundles } from './web/bundleNames.js';
import { expoExport } from './web/expoExport.js';
import { filesUnder, mobile, resolveFromApp, root } from './web/paths.js';

const INPUT_FOLDERS = ['mobile/assets', 'mobile/src', 'mobile/public', 'rules', 'scripts/web'];
const INPUT_FILES = [
  'mobile/app.config.js',
  'mobile/babel.config.js',
  'mobile/entry.js',
  'mobile/metro.config.js',
  'mobile/package.json',
  'mobile/readStrings.js',
  'mobile/webTrims.js',
  'scripts/buildWeb.js',
];

const { release } = parseArgs({ options: { release: { type: 'boolean' } } }).values;
const output = path.join(root, 'web');
const stampFile = path.join(output, '.inputs');

function hashInputs() {
  const files = [
    ...INPUT_FOLDERS.flatMap((folder) => filesUnder(path.join(root, folder))),
    ...INPUT_FILES.map((file) => path.join(root, file)),
  ].filter((file) => !/\.test\.jsx?$/.test(file));
  const hash = createHash('sha256');
  for (const file of files) hash.update(path.relative(root, file)).update(readFileSync(file));
  return hash.digest('hex');
}

async function build(stamp) {
  const { writeIconSubset, writeTextFonts } = await import('./web/fonts.js');
  const { compress } = await import('./web/compress.js');
  const { writeServiceWorker } = await import('./web/serviceWorker.js');
  const { writeStrings } = await import('./web/strings.js');
  const draft = path.join(mobile, 'dist/web');

  console.log('Building the web app. The first time takes a minute or two…');
  await writeIconSubset();
  expoExport(['--platform', 'web', '--output-dir', draft], { WEB_EXPORT: '1' });
  nameBundles(draft);
  writeStrings(draft);
  await writeTextFonts(path.join(draft, 'fonts'));
  // The scanner would otherwise fetch its QR decoder from a CDN.
  const decoder = 'zxing_reader.wasm';
  copyFileSync(resolveFromApp(`zxing-wasm/reader/${decoder}`), path.join(draft, decoder));
  await writeServiceWorker(draft);
  await compress(draft, { smallest: release });

  rmSync(output, { recursive: true, force: true });
  renameSync(draft, output);
  writeFileSync(stampFile, stamp);
  console.log('The web app is built.');
}

const stamp = `${hashInputs()}${release ? ' release' : ''}`;
const isFresh = existsSync(stampFile) && readFileSync(stampFile, 'utf8').startsWith(stamp);
if (!isFresh) await build(stamp);
