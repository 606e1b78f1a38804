import { createHash } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { filesUnder } from './paths.js';

const HASH = /[0-9a-f]{32}(?=\.js$)/;

/**
 * Names every bundle by the contents of them all. Browsers keep a bundle for as long as its name
 * lasts, and Expo's name stays the same when only a part that the bundle loads has changed.
 */
export function nameBundles(folder) {
  const bundles = filesUnder(folder).filter((file) => HASH.test(file));
  const hash = createHash('md5');
  for (const file of bundles) hash.update(readFileSync(file));
  const digest = hash.digest('hex');
  const renamed = (file) => file.replace(HASH, digest);
  const oldNames = bundles.map((file) => path.basename(file));

  for (const file of [...bundles, path.join(folder, 'index.html')]) {
    const text = oldNames.reduce(
      (result, name) => result.replaceAll(name, renamed(name)),
      readFileSync(file, 'utf8'),
    );
    rmSync(file);
    writeFileSync(renamed(file), text);
  }
}
