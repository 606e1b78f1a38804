import { resortDate, shiftDate, toInstant } from '@concierge/rules/resortTime';

import { findResort } from '../../models/resort.js';
import { updateRow } from '../../models/rows.js';
import { to, whisper } from '../audiences.js';
import { isClockDoubted } from '../clock.js';
import { transaction } from '../transaction.js';
import { backupFolders, databaseBytes, freeBytes, lastGoodBackup } from './backupFolders.js';

const LITTLE_DISK_BYTES = 500e6;

async function backupProblems(ctx) {
  const yesterday = shiftDate(resortDate(ctx.now(), ctx.resort.utcOffset), -1);
  const problems = [];
  for (const folder of backupFolders(ctx)) {
    const last = await lastGoodBackup(ctx, folder).catch(() => undefined);
    if (!(last?.date >= yesterday)) problems.push({ code: 'no_recent_backup', folder });
  }
  return problems;
}

async function diskProblem({ dataDir }) {
  const free = await freeBytes(dataDir);
  const wanted = Math.max(LITTLE_DISK_BYTES, await databaseBytes(dataDir));
  return free < wanted && { code: 'little_disk', freeMb: Math.floor(free / 1e6) };
}

/** What needs a person, the most pressing first. PostgreSQL's disk and backups are out of our sight. */
export async function describeHealth(ctx) {
  const { missingSince } = ctx.resort;
  const problems = [
    missingSince && { code: 'restored', missingSince },
    isClockDoubted(ctx) && { code: 'clock_doubted', time: toInstant(ctx.now()) },
    ...(ctx.settings.databaseUrl ? [] : [await diskProblem(ctx), ...(await backupProblems(ctx))]),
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
