import { inEnglish } from '@concierge/rules/faults';
import { groupBy, keyBy } from '@concierge/rules/groupBy';
import { isLive, nightsAhead, shareANight } from '@concierge/rules/guests/stay';
import { resortDate } from '@concierge/rules/resortTime';

import { findTakenGuestIds } from '../../models/guests/guests.js';
import { findLiveStays } from '../../models/guests/stays.js';
import { allRows, findRowsAmong } from '../../models/rows.js';
import { Refusal } from '../../refusal.js';
import { afterWrite, planTerms } from './stayPlans.js';

const takesNewNights = ({ before, after }) =>
  isLive(after) &&
  (!before ||
    !isLive(before) ||
    after.villaId !== before.villaId ||
    after.checkIn < before.checkIn ||
    after.checkOut > before.checkOut);

const movesIn = ({ after, changes }) =>
  after.status === 'in_house' && Boolean(changes.status || changes.villaId);

function checkFields({ after, changes, problems }, villa, today) {
  if (after.checkOut < after.checkIn) {
    problems.push({ field: 'checkOut', code: 'check_out_before_check_in' });
  }
  if (after.status === 'in_house' && after.checkIn > today && (changes.checkIn || changes.status)) {
    problems.push({ field: 'checkIn', code: 'in_house_before_check_in' });
  }
  if (changes.villaId && (!villa || villa.archived)) {
    problems.push({ field: 'villaId', code: 'unknown_villa' });
  }
}

async function checkUnique(db, plans, field) {
  const claiming = plans.filter(
    ({ before, after }) => after[field] && after[field] !== before?.[field],
  );
  if (claiming.length === 0) return;
  const values = claiming.map(({ after }) => after[field]);
  const stored = await findRowsAmong(db, 'reservations', field, values);
  const owners = groupBy([...stored, ...claiming.map(({ after }) => after)], field);
  for (const { after, problems } of claiming) {
    if (owners.get(after[field])[0] !== after) {
      problems.push({ field, code: `stay_${field}_taken` });
    }
  }
}

async function checkGuestIds(db, plans) {
  const ids = plans.flatMap(({ added }) => added.map(({ id }) => id));
  const taken = new Set(await findTakenGuestIds(db, ids));
  for (const { added, problems } of plans) {
    for (const { id, position } of added) {
      if (taken.has(id)) {
        problems.push({ field: `guests.${position}.id`, code: 'guest_id_taken' });
      }
      taken.add(id);
    }
  }
}

// Every pair of a villa's stays is compared, which is far quicker in numbers than in text.
const inNumbers = ({ checkIn, checkOut }) => ({
  checkIn: Date.parse(checkIn),
  checkOut: Date.parse(checkOut),
});

function villaTaken({ id, lastName, checkIn, checkOut, villaId }, villas) {
  const inTheWay = { id, lastName, villaNumber: villas.get(villaId).number, checkIn, checkOut };
  return { field: 'villaId', code: 'villa_taken', ...inTheWay, inTheWay };
}

async function checkNights(db, plans, villas, today) {
  const moving = plans.filter((plan) => takesNewNights(plan) && villas.has(plan.after.villaId));
  if (moving.length === 0) return;
  const villaIds = [...new Set(moving.map(({ after }) => after.villaId))];
  const [from] = moving.map(({ after }) => after.checkIn).sort();
  const stays = afterWrite(await findLiveStays(db, villaIds, from), plans);
  const spans = stays
    .filter(isLive)
    .map((stay) => ({ stay, villaId: stay.villaId, nights: inNumbers(stay) }));
  const byVilla = groupBy(spans, 'villaId');

  for (const { before, after, problems } of moving) {
    const wanted = inNumbers(before?.checkIn === after.checkIn ? nightsAhead(after, today) : after);
    const other = byVilla
      .get(after.villaId)
      .find(({ stay, nights }) => shareANight(nights, wanted) && stay !== after);
    if (other) problems.push(villaTaken(other.stay, villas));
  }
}

/**
 * A party on its last day needs no night, yet would take the villa from those who are in it.
 * One that leaves later than they do just waits for their check-out.
 */
async function checkOccupants(db, plans, villas, today) {
  const entering = plans.filter((plan) => movesIn(plan) && plan.problems.length === 0);
  if (entering.length === 0) return;
  const villaIds = [...new Set(entering.map(({ after }) => after.villaId))];
  const isThere = (stay) => stay.status === 'in_house' || (isLive(stay) && stay.checkIn < today);
  const stored = (await findLiveStays(db, villaIds, today)).filter(isThere);
  const villaBefore = new Map(stored.map(({ id, villaId }) => [id, villaId]));
  const remaining = afterWrite(stored, plans).filter(
    (stay) => isThere(stay) && stay.villaId === villaBefore.get(stay.id),
  );

  for (const { after, problems } of entering) {
    const occupant = remaining.find(
      (stay) => stay !== after && stay.villaId === after.villaId && stay.checkOut >= after.checkOut,
    );
    if (occupant) problems.push(villaTaken(occupant, villas));
  }
}

const todayOf = ({ now, resort }) => resortDate(now(), resort.utcOffset);

const villasById = async (db) => keyBy(await allRows(db, 'villas'));

async function checkVillas(db, plans, villas, today) {
  await checkNights(db, plans, villas, today);
  await checkOccupants(db, plans, villas, today);
}

/** Those of `saveStays`' inputs that it would refuse for a taken villa, as `{id, inTheWay}`. */
export async function findVillaClashes(ctx, inputs) {
  const { db } = ctx;
  const ids = inputs.map(({ id }) => id);
  const stored = keyBy(await findRowsAmong(db, 'reservations', 'id', ids));
  const plans = inputs.map((input) => ({
    problems: [],
    ...planTerms(input, stored.get(input.id)),
  }));
  await checkVillas(db, plans, await villasById(db), todayOf(ctx));
  return plans.flatMap(({ after: { id }, problems }) =>
    problems.map(({ inTheWay }) => ({ id, inTheWay })),
  );
}

/** Refuses with the first problem, and lists all in `problems`, each with its plan's `index`. */
export async function checkPlans(ctx, plans) {
  const { db } = ctx;
  const today = todayOf(ctx);
  const villas = await villasById(db);
  for (const plan of plans) checkFields(plan, villas.get(plan.after.villaId), today);
  for (const field of ['id', 'code', 'reference']) await checkUnique(db, plans, field);
  await checkGuestIds(db, plans);
  await checkVillas(db, plans, villas, today);

  const problems = plans.flatMap((plan, index) =>
    plan.problems.map((each) => ({ index, ...each, message: inEnglish(each.code, each) })),
  );
  if (problems.length === 0) return;
  const [{ index, code, ...first }] = problems;
  const [status, error] = first.inTheWay ? [409, 'villa_taken'] : [400, 'invalid_request'];
  throw new Refusal(status, error, code, { ...first, problems });
}
