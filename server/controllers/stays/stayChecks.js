import { inEnglish } from '@concierge/rules/faults';
import { isLive, nightsAhead, shareANight } from '@concierge/rules/guests/stay';
import { resortDate } from '@concierge/rules/resortTime';

import { findTakenGuestIds } from '../../models/guests/guests.js';
import { findLiveStays, findStaysBy, findVillas } from '../../models/guests/stays.js';
import { Refusal } from '../../refusal.js';
import { groupBy } from '../../models/groupBy.js';

const takesNewNights = ({ before, after }) =>
  isLive(after) &&
  (!before ||
    !isLive(before) ||
    after.villaId !== before.villaId ||
    after.checkIn < before.checkIn ||
    after.checkOut > before.checkOut);

/** The stored stays with the planned ones laid over them: how things will be after the write. */
const afterWrite = (stored, plans) => [
  ...new Map([...stored, ...plans.map(({ after }) => after)].map((s) => [s.id, s])).values(),
];

function checkFields({ after, changes, problems }, villa) {
  if (after.checkOut < after.checkIn) {
    problems.push({ field: 'checkOut', code: 'check_out_before_check_in' });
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
  const owners = groupBy(
    [...(await findStaysBy(db, field, values)), ...claiming.map(({ after }) => after)],
    field,
  );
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

async function checkNights({ db, now, resort }, plans, villas) {
  const moving = plans.filter((plan) => takesNewNights(plan) && villas.has(plan.after.villaId));
  if (moving.length === 0) return;
  const villaIds = [...new Set(moving.map(({ after }) => after.villaId))];
  const [from] = moving.map(({ after }) => after.checkIn).sort();
  const stays = afterWrite(await findLiveStays(db, villaIds, from), plans);
  const spans = stays
    .filter(isLive)
    .map((stay) => ({ stay, villaId: stay.villaId, nights: inNumbers(stay) }));
  const byVilla = groupBy(spans, 'villaId');
  const today = resortDate(now(), resort.utcOffset);

  for (const { before, after, problems } of moving) {
    const wanted = inNumbers(before?.checkIn === after.checkIn ? nightsAhead(after, today) : after);
    const other = byVilla
      .get(after.villaId)
      .find(({ stay, nights }) => shareANight(nights, wanted) && stay !== after);
    if (!other) continue;
    const { id, lastName, checkIn, checkOut } = other.stay;
    const villaNumber = villas.get(after.villaId).number;
    const inTheWay = { id, lastName, villaNumber, checkIn, checkOut };
    problems.push({ field: 'villaId', code: 'villa_taken', ...inTheWay, inTheWay });
  }
}

/** Refuses with the first problem, and lists all in `problems`, each with its plan's `index`. */
export async function checkPlans(ctx, plans) {
  const { db } = ctx;
  const villas = new Map((await findVillas(db)).map((villa) => [villa.id, villa]));
  for (const plan of plans) checkFields(plan, villas.get(plan.after.villaId));
  for (const field of ['id', 'code', 'reference']) await checkUnique(db, plans, field);
  await checkGuestIds(db, plans);
  await checkNights(ctx, plans, villas);

  const problems = plans.flatMap((plan, index) =>
    plan.problems.map((each) => ({ index, ...each, message: inEnglish(each.code, each) })),
  );
  if (problems.length === 0) return;
  const [{ index, code, ...first }] = problems;
  const [status, error] = first.inTheWay ? [409, 'villa_taken'] : [400, 'invalid_request'];
  throw new Refusal(status, error, code, { ...first, problems });
}
