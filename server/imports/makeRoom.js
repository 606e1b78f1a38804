import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

const LARGE_FILE_BYTES = 256 * 1024;

/** A large file's preview leaves 100 MB of garbage, which V8 would still hold during its import. */
export function makeRoomFor(bytes) {
  if (bytes.length < LARGE_FILE_BYTES) return;
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
}
