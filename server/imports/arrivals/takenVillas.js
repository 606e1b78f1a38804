import { findVillaClashes } from '../../controllers/stays/stayChecks.js';

// A stay that is left where it was may be in the way of the next. A longer chain stops the import.
const MOST_ROUNDS = 20;

/** Stays that only a refused one is in the way of may yet fit. Two that want one villa both wait. */
function surestOf(clashes) {
  const refused = new Set(clashes.map(({ id }) => id));
  const sure = clashes.filter(({ inTheWay }) => !refused.has(inTheWay.id));
  return sure.length > 0 ? sure : clashes;
}

/** The steps but for those whose villa another stay has, which are named as left out. */
export async function withoutTakenVillas(ctx, allSteps, findings) {
  let steps = allSteps;
  for (let round = 0; round < MOST_ROUNDS; round++) {
    const edits = new Map(
      steps.filter(({ edit }) => edit).map((step) => [step.edit.stay.id, step]),
    );
    const inputs = [...edits.values()].map(({ edit }) => edit.stay);
    // Half of a guest's move between stays would lose or double them, so that row stops the import.
    const clashes = surestOf(await findVillaClashes(ctx, inputs)).filter(
      ({ id }) => !edits.get(id).movesGuest,
    );
    if (clashes.length === 0) break;

    for (const { id, inTheWay } of clashes) {
      const { row, title } = edits.get(id);
      const { lastName, villaNumber, checkIn, checkOut } = inTheWay;
      findings.leaveOut('villa_taken', row, title, { lastName, villaNumber, checkIn, checkOut });
    }
    const leftOut = new Set(clashes.map(({ id }) => edits.get(id)));
    steps = steps.filter((step) => !leftOut.has(step));
  }
  return steps;
}
