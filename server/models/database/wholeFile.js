import { open, rename, rm } from 'node:fs/promises';

/** Has `write(path)` make a file, which then appears as `file` whole and durable, or not at all. */
export async function writeWhole(file, write) {
  // A killed server's helper process may still be writing its own.
  const partial = `${file}.partial-${process.pid}`;
  try {
    await rm(partial, { force: true });
    await write(partial);
    const written = await open(partial, 'r+');
    await written.sync().finally(() => written.close());
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}
