import { fork } from 'node:child_process';
import { once } from 'node:events';

import { likeliest } from './columns.js';
import { refuseFile } from './limits.js';

const READER = new URL('workbookReader.js', import.meta.url);
// Nearly all that the reader makes is kept, so a large nursery only wastes memory.
const READER_FLAGS = ['--max-semi-space-size=1'];

export const isWorkbook = (bytes) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

/** Unpacking can take seconds and a hundred megabytes, so it has a process of its own. */
async function readSheets(bytes) {
  const reader = fork(READER, { serialization: 'advanced', execArgv: READER_FLAGS });
  reader.send(bytes);
  const [reply] = await Promise.race([once(reader, 'message'), once(reader, 'close')]);
  reader.kill();
  if (!reply?.sheets) throw refuseFile(reply?.reason ?? 'unreadable');
  return reply.sheets;
}

/** The sheet whose headings fit best. Date cells are `Date`s. */
export async function openWorkbook(bytes, fields) {
  const sheets = await readSheets(bytes);
  const { header, table } = likeliest(sheets, fields);
  const unread = sheets.filter((sheet) => sheet !== table && sheet.rows.length > 0);
  return {
    header,
    eachRow: (visit) => table.rows.forEach((cells, index) => visit(cells, index + 1)),
    name: table.name,
    unreadSheets: unread.map(({ name }) => name),
  };
}
