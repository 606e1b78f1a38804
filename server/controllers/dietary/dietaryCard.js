// The dietary side of orders and tickets. A `line` here is `{id, name, item, optionIds, forGuestId}`,
// where `item` is the menu item as it is now. A ticket keeps `seen`: what its card last showed.
import { createHash } from 'node:crypto';

import { sortNeeds } from '@concierge/rules/dietary';
import { without } from '@concierge/rules/dietarySync';
import {
  allergyConflicts,
  flagsFor,
  isSameConflict,
  needsConfirming,
  serving,
} from '@concierge/rules/verdict';

import { invalid, Refusal } from '../../refusal.js';

/** Refuses an order until the guest has accepted each of its allergy conflicts. */
export function requireConflictsAccepted(party, lines, acceptedConflicts = []) {
  const stranger = lines.findIndex(
    ({ forGuestId }) => forGuestId && !party.some(({ id }) => id === forGuestId),
  );
  if (stranger >= 0) throw invalid(`lines.${stranger}.forGuestId`, 'That guest isn’t on your stay');

  const conflicts = allergyConflicts(party, lines);
  const isAccepted = (conflict) => acceptedConflicts.some((each) => isSameConflict(each, conflict));
  if (conflicts.every(isAccepted)) return;
  throw new Refusal(409, 'dietary_conflict', 'This order conflicts with an allergy in your party', {
    conflicts,
  });
}

function servingOf(line, seen) {
  const dish = serving(line.item, line.optionIds);
  const lostAnOption = dish.options.length < new Set(line.optionIds).size;
  if (!lostAnOption) return dish;
  // The option has left the menu, but it is still on this plate.
  const wasOnPlate = seen?.dishes[line.id]?.tags.filter((tag) => tag.includes('contain')) ?? [];
  return { ...dish, tags: [...new Set([...dish.tags, ...wasOnPlate])] };
}

const needsOf = ({ name, dietary, dietaryNote, unconfirmed }) => ({
  name,
  needs: sortNeeds(dietary),
  note: dietaryNote,
  reported: [...unconfirmed.allergies, ...unconfirmed.notes],
});

const NO_NEEDS = { needs: [], note: null, reported: [] };

function snapshot(party, lines, seen) {
  const tagsOf = ({ tags, reviewed }) => ({ tags: tags.toSorted(), reviewed });
  return {
    people: Object.fromEntries(party.map((person) => [person.id, needsOf(person)])),
    dishes: Object.fromEntries(lines.map((line) => [line.id, tagsOf(servingOf(line, seen))])),
  };
}

/** A new ticket's `seen`. Call it after `requireConflictsAccepted`. */
export const seenAtPlacement = (party, lines) => ({
  ...snapshot(party, lines),
  confirmed: lines.flatMap((line) =>
    flagsFor(party, servingOf(line), line.forGuestId)
      .filter(needsConfirming)
      .map(({ guestId, need }) => `${line.id} ${guestId} ${need}`),
  ),
});

function changedPeople(seen, now, party) {
  return Object.keys({ ...now.people, ...seen.people }).flatMap((guestId) => {
    const before = seen.people[guestId] ?? NO_NEEDS;
    const after = now.people[guestId] ?? NO_NEEDS;
    const person = party.find(({ id }) => id === guestId);
    const change = {
      added: without(after.needs, before.needs),
      removed: without(before.needs, after.needs),
      noteChanged: before.note !== after.note,
      reportChanged: JSON.stringify(before.reported) !== JSON.stringify(after.reported),
    };
    const edited = change.added.length + change.removed.length > 0 || change.noteChanged;
    if (!edited && !change.reportChanged) return [];
    const changedAt = (edited && person?.dietaryUpdatedAt) || null;
    return { guestId, name: after.name ?? before.name, ...change, changedAt };
  });
}

function changedDishes(seen, now, lines) {
  return lines.flatMap(({ id, name }) => {
    const [before, after] = [seen.dishes[id], now.dishes[id]];
    const added = without(after.tags, before.tags);
    const removed = without(before.tags, after.tags);
    const reviewChanged = before.reviewed !== after.reviewed;
    if (added.length + removed.length === 0 && !reviewChanged) return [];
    return { lineId: id, name, added, removed, reviewChanged, reviewed: after.reviewed };
  });
}

/** Null while the card shows what staff last saw; else `{version, people, dishes}`. */
export function dietaryAlert(party, lines, seen) {
  const now = snapshot(party, lines, seen);
  const people = changedPeople(seen, now, party);
  const dishes = changedDishes(seen, now, lines);
  if (people.length + dishes.length === 0) return null;
  const version = createHash('sha256').update(JSON.stringify(now)).digest('base64url').slice(0, 16);
  return { version, people, dishes };
}

/** A line's flags on the card, each saying whether the guest `confirmed` it when ordering. */
export const lineFlags = (party, line, seen) =>
  flagsFor(party, servingOf(line, seen), line.forGuestId).map((flag) => ({
    ...flag,
    confirmed: seen.confirmed.includes(`${line.id} ${flag.guestId} ${flag.need}`),
  }));

/** Refuses with 409 while the card has an alert. */
export function requireNoAlert(party, lines, seen) {
  const alert = dietaryAlert(party, lines, seen);
  if (!alert) return;
  const message = 'Dietary details have changed. Read the change on the card first';
  throw new Refusal(409, 'dietary_alert', message, { alert });
}

/** The ticket's next `seen`. An acknowledgement of any other version than today's is refused. */
export function seenAtAcknowledgement(party, lines, seen, version) {
  if (dietaryAlert(party, lines, seen)?.version !== version) requireNoAlert(party, lines, seen);
  return { ...seen, ...snapshot(party, lines, seen) };
}
