import { randomUUID } from 'node:crypto';

import { BOOKING_DEPARTMENTS } from '@concierge/rules/bookings';
import { toInstant } from '@concierge/rules/resortTime';

import { archiveSlotsOfHost, bookedToCome } from '../../models/catalogue.js';
import { allRows, findRow, insertRow, updateRow } from '../../models/rows.js';
import { found } from '../../refusal.js';
import { announceCalendarChange } from '../bookings/bookingChanges.js';
import { hashPassword } from '../signIn/passwords.js';
import { endSessions } from '../signIn/sessions.js';
import { clearCounters, per } from '../signIn/throttles.js';
import { recordAction } from '../staffActions.js';
import { Created, once, transaction } from '../transaction.js';
import { inTheWay, uniqueField } from './saveRecords.js';

const SHOWN_IN_CALENDAR = ['name', 'gender', 'active', 'department'];

const withoutPassword = ({ passwordHash, ...member }) => member;

const isWorkingAdmin = (member) => member.active && member.isAdmin;

const claimUsername = (db, member, before) =>
  uniqueField(db, 'staff', { field: 'username', code: 'username_taken' })(member, before);

/** Hashing is slow, so it is done before the transaction starts. */
const hashingFirst =
  (save) =>
  async (ctx, { password, ...fields }) =>
    save(ctx, { ...fields, passwordHash: password && (await hashPassword(ctx, password)) });

const loadMember = async (tx, id) => withoutPassword(await findRow(tx.db, 'staff', id));

export const listStaff = async ({ db }) => ({
  staff: (await allRows(db, 'staff')).map(withoutPassword),
});

export const createStaffMember = hashingFirst(
  once('staff.create', {
    async work(tx, { clientId, ...fields }) {
      const member = { ...fields, id: randomUUID() };
      await claimUsername(tx.db, member);
      await insertRow(tx.db, 'staff', member);
      await recordAction(tx, 'staff.create', [member.id]);
      return new Created(await loadMember(tx, member.id));
    },
    reload: loadMember,
  }),
);

/** What they no longer host, having left the spa or the activities desk. */
const typeLeftBehind = (member, before) =>
  member.department !== before.department &&
  Object.keys(BOOKING_DEPARTMENTS).find((type) => BOOKING_DEPARTMENTS[type] === before.department);

async function requireNothingStranded({ db, now }, member, before) {
  if (isWorkingAdmin(before) && !(await allRows(db, 'staff')).some(isWorkingAdmin))
    throw inTheWay('last_admin');

  if ((before.active && !member.active) || typeLeftBehind(member, before)) {
    const { places } = await bookedToCome(db, toInstant(now()), { staffId: member.id });
    if (places === 0) return;
    throw inTheWay('therapist_booked', { count: places });
  }
}

export const editStaffMember = hashingFirst(
  transaction(async (tx, { id, ...changes }) => {
    const before = found(await findRow(tx.db, 'staff', id));
    if (changes.username) await claimUsername(tx.db, changes, before);
    const member = await updateRow(tx.db, 'staff', id, changes);
    await requireNothingStranded(tx, member, before);
    const fields = Object.keys(member).filter((field) => member[field] !== before[field]);
    if (fields.length > 0) await recordAction(tx, 'staff.change', [id], { fields });
    const type = typeLeftBehind(member, before);
    if (type) await archiveSlotsOfHost(tx.db, toInstant(tx.now()), { staffId: id, type });

    const changesRole =
      member.department !== before.department || member.isAdmin !== before.isAdmin;
    // The app keeps a person's role, and what it let them see, until they sign in again.
    if (!member.active || changesRole || changes.passwordHash)
      await endSessions(tx, { staffId: id });
    if (changes.passwordHash) await clearCounters(tx, [per.username(member.username)]);
    if (SHOWN_IN_CALENDAR.some((field) => member[field] !== before[field]))
      announceCalendarChange(tx);
    return withoutPassword(member);
  }),
);
