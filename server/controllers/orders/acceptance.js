// Which allergy conflicts the guest has accepted. A ticket keeps them in `seen.accepted`, line by
// line. `line` and `seen` are as in dietaryCard.js.
import {
  allergyConflicts,
  distinctConflicts,
  flagsFor,
  isAccepted,
  isTraceFlag,
  markIfWasTrace,
  needsConfirming,
  toConflict,
} from '@concierge/rules/dietary/verdict';

import { conflict, invalid } from '../../refusal.js';
import { servingOf, snapshot } from './dietaryCard.js';

/** Refuses with 409, listing every conflict, until each is accepted. */
export function requireAccepted(conflicts, acceptedConflicts) {
  if (conflicts.every((each) => isAccepted(each, acceptedConflicts))) return;
  throw conflict('dietary_conflict', {
    conflicts: conflicts.map((each) => markIfWasTrace(each, acceptedConflicts)),
  });
}

/** Refuses a new order until the guest has accepted each of its allergy conflicts. */
export function requireConflictsAccepted(party, lines, acceptedConflicts) {
  const stranger = lines.findIndex(
    ({ forGuestId }) => forGuestId && !party.some(({ id }) => id === forGuestId),
  );
  if (stranger >= 0) throw invalid(`lines.${stranger}.forGuestId`, 'guest_not_on_stay');
  requireAccepted(allergyConflicts(party, lines), acceptedConflicts);
}

const acceptedFor = (line, seen) =>
  seen.accepted
    .filter(({ lineId }) => lineId === line.id)
    .map((accepted) => ({ itemId: line.item.id, ...accepted }));

/** A line's flags on the card, each saying whether the guest has `confirmed` it as it now stands. */
export const lineFlags = (party, line, seen) =>
  flagsFor(party, servingOf(line, seen), line.forGuestId).map((flag) => ({
    ...flag,
    confirmed:
      needsConfirming(flag) && isAccepted(toConflict(line.item, flag), acceptedFor(line, seen)),
  }));

const unansweredFlags = (party, line, seen) =>
  lineFlags(party, line, seen).filter((flag) => needsConfirming(flag) && !flag.confirmed);

/** The conflicts on these open tickets that the guest has yet to accept. */
export const unansweredConflicts = (tickets) =>
  distinctConflicts(
    tickets.flatMap(({ party, dishes, dietarySeen }) =>
      dishes.flatMap((line) =>
        unansweredFlags(party, line, dietarySeen).map((flag) =>
          markIfWasTrace(toConflict(line.item, flag), acceptedFor(line, dietarySeen)),
        ),
      ),
    ),
  );

/** A ticket's next `seen`. Call it after `requireAccepted`. */
export function seenAtAcceptance(party, lines, seen) {
  const added = lines.flatMap((line) =>
    unansweredFlags(party, line, seen).map((flag) => ({
      lineId: line.id,
      guestId: flag.guestId,
      need: flag.need,
      traceOnly: isTraceFlag(flag),
    })),
  );
  return { ...seen, accepted: [...seen.accepted, ...added] };
}

/** A new ticket's `seen`. Call it after `requireConflictsAccepted`. */
export const seenAtPlacement = (party, lines) =>
  seenAtAcceptance(party, lines, { ...snapshot(party, lines), accepted: [] });
