import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { filesUnder } from './paths.js';

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

/** Writes `.br` and `.gz` beside each file that gains from it, for the server to choose from. */
export async function compress(folder, { smallest }) {
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: smallest ? 11 : 4 };
  const files = filesUnder(folder).filter((file) => /\.(js|json|css|html|ttf|wasm)$/.test(file));
  await Promise.all(
    files.map(async (file) => {
      const bytes = await readFile(file);
      await writeFile(`${file}.br`, await brotli(bytes, { params }));
      await writeFile(`${file}.gz`, await gzip(bytes));
    }),
  );
}
