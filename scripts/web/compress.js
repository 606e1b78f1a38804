import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { filesUnder } from './paths.js';

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

const gains = (file) => /\.(js|json|css|html|ttf|wasm)$/.test(file);
const squeeze = (bytes, { smallest }) =>
  brotli(bytes, { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: smallest ? 11 : 4 } });

/** Writes `.br` and `.gz` beside each file that gains from it, for the server to choose from. */
export async function compress(folder, { smallest }) {
  const files = filesUnder(folder).filter(gains);
  await Promise.all(
    files.map(async (file) => {
      const bytes = await readFile(file);
      await writeFile(`${file}.br`, await squeeze(bytes, { smallest }));
      await writeFile(`${file}.gz`, await gzip(bytes));
    }),
  );
}

/** The bytes that a release build sends for this file, however this build was compressed. */
export async function releaseSize(file) {
  const bytes = await readFile(file);
  return (gains(file) ? await squeeze(bytes, { smallest: true }) : bytes).length;
}
