import { setTimeout as sleep } from 'node:timers/promises';

import { resortDate, shiftDate, toInstant } from '@concierge/rules/resortTime';

import { backupFormatOf, embeddedBytes } from '../../models/database/backupFormats.js';
import { findResort } from '../../models/resort.js';
import { updateRow } from '../../models/rows.js';
import { to, whisper } from '../audiences.js';
import { isClockDoubted } from '../clock.js';
import { transaction } from '../transaction.js';
import { backupFolders, freeBytes, lastBackup } from './backupFolders.js';

const LITTLE_DISK_BYTES = 500e6;
const FOLDER_PATIENCE_MS = 3000;

// A look at a hung disk keeps one of Node's four file threads, so each folder gets one at a time.
const looks = new Map();

/** Undefined too if the folder is missing or doesn't answer. */
function lastBackupIn(ctx, folder) {
  if (!looks.has(folder)) {
    const look = lastBackup(ctx, folder, backupFormatOf(ctx).looksWhole)
      .catch(() => undefined)
      .finally(() => looks.delete(folder));
    looks.set(folder, Promise.race([look, sleep(FOLDER_PATIENCE_MS, undefined, { ref: false })]));
  }
  return looks.get(folder);
}

async function backupProblems(ctx) {
  const yesterday = shiftDate(resortDate(ctx.now(), ctx.resort.utcOffset), -1);
  const problems = [];
  for (const folder of backupFolders(ctx)) {
    const last = await lastBackupIn(ctx, folder);
    if (!(last?.date >= yesterday)) problems.push({ code: 'no_recent_backup', folder });
  }
  return problems;
}

async function diskProblem({ dataDir }) {
  const free = await freeBytes(dataDir);
  const wanted = Math.max(LITTLE_DISK_BYTES, await embeddedBytes(dataDir));
  return free < wanted && { code: 'little_disk', freeMb: Math.floor(free / 1e6) };
}

/** What needs a person, the most pressing first. PostgreSQL's disk is out of our sight. */
export async function describeHealth(ctx) {
  const { missingSince } = ctx.resort;
  const problems = [
    missingSince && { code: 'restored', missingSince },
    isClockDoubted(ctx) && { code: 'clock_doubted', time: toInstant(ctx.now()) },
    !ctx.settings.databaseUrl && (await diskProblem(ctx)),
    ...(await backupProblems(ctx)),
    ctx.mailStatus.isFailing && { code: 'mail_failing' },
  ];
  return { problems: problems.filter(Boolean) };
}

/** A chore that tells admins of a change. It logs no event, so that it works on a full disk. */
export function createHealthWatch() {
  let known = '';
  return async function watchHealth(ctx) {
    const codes = (await describeHealth(ctx)).problems.map(({ code }) => code).join();
    if (codes !== known) await whisper(ctx, 'health.update', {}, [to.admins]);
    known = codes;
  };
}

export const markRestoreSeen = transaction(async ({ db }, { missingSince }) => {
  if ((await findResort(db)).missingSince === missingSince)
    await updateRow(db, 'resort', 1, { missingSince: null });
});
