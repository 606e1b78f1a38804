import { groupBy, keyBy } from '@concierge/rules/groupBy';
import { canSignIn, isLive } from '@concierge/rules/guests/stay';
import { toInstant } from '@concierge/rules/resortTime';

import { mapInBatches } from '../../models/batches.js';
import { findGuestsOfStays } from '../../models/guests/guests.js';
import { findStay } from '../../models/guests/stays.js';
import { findRow, findRowsAmong, insertRows, updateMany } from '../../models/rows.js';
import { indexStays } from '../../models/stays/search.js';
import { found } from '../../refusal.js';
import { ALL_STAFF, recheckSockets, to } from '../audiences.js';
import { addNeeds } from '../dietary/needs.js';
import { notifyParty } from '../notices/notices.js';
import { followStay } from '../orders/stayChanges.js';
import { endSessions } from '../signIn/sessions.js';
import { recordAction } from '../staffActions.js';
import { transaction } from '../transaction.js';
import { handOverVillas } from '../villas/handOver.js';
import { applyConsequences, findConsequences, requireAccepted } from './consequences.js';
import { checkPlans } from './stayChecks.js';
import { hasAny, idsOf, planStay, plansWithRowsIn } from './stayPlans.js';

/** Tells these stays' phones to fetch again. Staff, whose boards show stays, aren't told which. */
export function announceStays(tx, ids) {
  for (const id of ids) tx.announce('stay.update', { id }, [to.stay(id)]);
  tx.announce('stay.update', {}, ALL_STAFF);
}

async function endLostSessions(tx, { changes, edited }, party = []) {
  const shutOut =
    changes.code || changes.status === 'cancelled'
      ? party
      : edited
          .map((edit) => ({ ...edit.guest, ...edit.changes }))
          .filter((guest) => !canSignIn(guest));
  for (const { id } of shutOut) await endSessions(tx, { guestId: id });
}

async function writeRows(tx, created, changed) {
  const now = toInstant(tx.now());
  const checkedOutAt = (status) => status && (status === 'checked_out' ? now : null);
  const stays = changed
    .filter(({ changes }) => hasAny(changes))
    .map(({ after, changes }) => [
      after.id,
      { ...changes, checkedOutAt: checkedOutAt(changes.status) },
    ]);
  const guests = changed.flatMap(({ edited }) =>
    edited.map((edit) => [edit.guest.id, edit.changes]),
  );
  const added = [...created, ...changed].flatMap((plan) => plan.added);

  await insertRows(
    tx.db,
    'reservations',
    created.map(({ after }) => after),
  );
  await insertRows(tx.db, 'guests', added);
  await updateMany(tx.db, 'reservations', stays);
  await updateMany(tx.db, 'guests', guests);
}

async function recordPlans(tx, created, changed) {
  await recordAction(tx, 'stay.create', idsOf(created));
  const fieldsOf = ({ changes, added, edited }) => ({
    fields: Object.keys(changes).concat([added, edited].some(hasAny) ? 'guests' : []),
    status: changes.status,
  });
  for (const alike of groupBy(changed, (plan) => JSON.stringify(fieldsOf(plan))).values())
    await recordAction(tx, 'stay.change', idsOf(alike), fieldsOf(alike[0]));
}

async function tellOfMove(tx, { before, after }) {
  if (after.villaId === before.villaId || !isLive(after)) return;
  const { villaNumber } = await findStay(tx.db, after);
  await notifyParty(tx, after.id, { kind: 'villa_moved', details: { villaNumber } });
}

async function applyPlans(tx, { created, changed, parties }, inputs) {
  const signedIn = await plansWithRowsIn(tx, 'sessions', changed);
  // First, so that a revoked socket hears nothing of this write.
  for (const plan of signedIn) await endLostSessions(tx, plan, parties.get(plan.after.id));
  // Before as well as after, so that a hold which nothing has recorded yet is seen to end.
  await handOverVillas(tx);
  const consequences = await findConsequences(tx, { created, changed });
  requireAccepted(consequences, inputs);
  await writeRows(tx, created, changed);
  await indexStays(tx.db, idsOf([...created, ...changed]));
  await recordPlans(tx, created, changed);

  for (const { before, after } of signedIn)
    if (after.checkOut < before.checkOut) recheckSockets(tx, [to.stay(after.id)]);
  await applyConsequences(tx, consequences);
  for (const { after, removedIds } of await plansWithRowsIn(tx, 'orders', changed))
    await followStay(tx, after, removedIds);
  await handOverVillas(tx);
  for (const plan of changed)
    if (plan.before.status === 'in_house' || signedIn.includes(plan)) await tellOfMove(tx, plan);
  announceStays(tx, idsOf(signedIn));
}

async function planStays(ctx, inputs, stored) {
  const storedById = keyBy(stored);
  const parties = groupBy(await findGuestsOfStays(ctx.db, [...storedById.keys()]), 'reservationId');
  const plans = await mapInBatches(inputs, (input) =>
    planStay(input, storedById.get(input.id), parties.get(input.id)),
  );
  await checkPlans(ctx, plans);

  const created = plans.filter(({ before }) => !before);
  const changed = plans.filter(
    ({ before, changes, added, edited }) => before && [changes, added, edited].some(hasAny),
  );
  return { plans, created, changed, parties };
}

async function save(tx, inputs, stored) {
  const { plans, ...planned } = await planStays(tx, inputs, stored);
  if (planned.created.length + planned.changed.length > 0) await applyPlans(tx, planned, inputs);
  for (const needs of plans.flatMap((plan) => plan.needs)) await addNeeds(tx, needs);
  return plans.map(({ after }) => after);
}

const findStored = (db, inputs) =>
  findRowsAmong(db, 'reservations', 'id', inputs.map(({ id }) => id).filter(Boolean));

/** Refuses as `saveStays` would, or returns its consequences. It writes nothing. */
export const previewStays = async (ctx, inputs) =>
  findConsequences(ctx, await planStays(ctx, inputs, await findStored(ctx.db, inputs)));

/**
 * Saves many stays at once, judged as they will be when all are saved, and returns their ids.
 * An input with a stored stay's `id` gives only what changes. Its `guests`, if given, are the whole
 * party: one with a known `id` is kept, any other is added, and whoever is left out is removed.
 * With `acceptedConsequences`, it refuses to cancel or close anything whose id is not among them.
 */
export const saveStays = transaction(async (tx, inputs) => {
  const saved = await save(tx, inputs, await findStored(tx.db, inputs));
  return saved.map(({ id }) => id);
});

export const createStay = transaction(async (tx, input) => (await save(tx, [input], []))[0]);

export const updateStay = transaction(async (tx, input) => {
  const stored = found(await findRow(tx.db, 'reservations', input.id));
  return (await save(tx, [input], [stored]))[0];
});
