import { freeBytes } from '../controllers/operations/backupFolders.js';

// SQLite calls it an I/O error when it has no room even to open its files.
const MAY_BE_FULL = /^(SQLITE_(FULL|IOERR|CANTOPEN)|ENOSPC)/;
const NEXT_TO_NOTHING = 10e6;

/** A failure's own words, or the cause and the cure if the data folder's disk is full. */
export async function explainFailure(error, dataDir) {
  if (!MAY_BE_FULL.test(error.code)) return error.message;
  const free = await freeBytes(dataDir).catch(() => Infinity);
  if (free > NEXT_TO_NOTHING && error.code !== 'ENOSPC') return error.message;
  return `The disk is full (${error.message}). Free some space, for example by moving the oldest files in ${dataDir}/backups to another disk, then try again. Leave the resort.db files where they are.`;
}
