// What has changed on a kitchen card. A `line` here is `{id, name, item, optionIds, forGuestId}`,
// where `item` is the menu item as it is now. A ticket keeps `seen`: what its card last showed.
import { createHash } from 'node:crypto';

import { needsOf, sortNeeds } from '@concierge/rules/dietary/needs';
import { hasNeeds, without } from '@concierge/rules/dietary/sync';
import { isMentioned, otherAllergiesIn, serving } from '@concierge/rules/dietary/verdict';

import { conflict } from '../../refusal.js';

/** What is on a line's plate. A word or an option that has since left the menu is still on it. */
export function servingOf(line, seen) {
  const dish = serving(line.item, line.optionIds);
  const earlier = seen?.dishes[line.id];
  if (!earlier) return dish;
  const lostAnOption = dish.options.length < new Set(line.optionIds).size;
  const keptTags = lostAnOption ? earlier.tags.filter((tag) => tag.includes('contain')) : [];
  return {
    ...dish,
    tags: [...new Set([...dish.tags, ...keptTags])],
    words: [...new Set([...earlier.words, ...dish.words])],
  };
}

const personSeen = (person) => ({
  name: person.name,
  needs: sortNeeds(needsOf(person)),
  note: person.dietaryNote,
  reported: [...person.unconfirmed.allergies, ...person.unconfirmed.notes],
});

const dishSeen = ({ tags, reviewed, words }) => ({ tags: tags.toSorted(), reviewed, words });

const NO_NEEDS = { needs: [], note: null, reported: [] };
const NO_CHANGE = {
  added: [],
  removed: [],
  noteChanged: false,
  reportChanged: false,
  changedAt: null,
};

export const snapshot = (party, lines, seen) => ({
  people: Object.fromEntries(party.map((person) => [person.id, personSeen(person)])),
  dishes: Object.fromEntries(lines.map((line) => [line.id, dishSeen(servingOf(line, seen))])),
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
    // Someone who leaves the stay is as allergic as before.
    if (!person) {
      const { name, ...leftWith } = before;
      return { guestId, name, ...NO_CHANGE, leftWith };
    }
    const changedAt = (edited && person.dietaryUpdatedAt) || null;
    return { guestId, name: person.name, ...change, changedAt };
  });
}

function changedDishes(seen, now, party, lines) {
  if (!party.some(hasNeeds)) return [];
  return lines.flatMap(({ id, name }) => {
    const [before, after] = [seen.dishes[id], now.dishes[id]];
    const added = without(after.tags, before.tags);
    const removed = without(before.tags, after.tags);
    const reviewChanged = before.reviewed !== after.reviewed;
    const mentioned = otherAllergiesIn(party).filter(
      (need) => isMentioned(need, after.words) && !isMentioned(need, before.words),
    );
    if (added.length + removed.length + mentioned.length === 0 && !reviewChanged) return [];
    return { lineId: id, name, added, removed, mentioned, reviewChanged, reviewed: after.reviewed };
  });
}

/** Null while the card shows what staff last saw; else `{version, people, dishes}`. */
export function dietaryAlert(party, lines, seen) {
  const now = snapshot(party, lines, seen);
  const people = changedPeople(seen, now, party);
  const dishes = changedDishes(seen, now, party, lines);
  if (people.length + dishes.length === 0) return null;
  const version = createHash('sha256').update(JSON.stringify(now)).digest('base64url').slice(0, 16);
  return { version, people, dishes };
}

/** Refuses with 409 while the card has an alert. */
export function requireNoAlert(party, lines, seen) {
  const alert = dietaryAlert(party, lines, seen);
  if (!alert) return;
  throw conflict('dietary_alert', { alert });
}

/** The ticket's next `seen`. An acknowledgement of any other version than today's is refused. */
export function seenAtAcknowledgement(party, lines, seen, version) {
  if (dietaryAlert(party, lines, seen)?.version !== version) requireNoAlert(party, lines, seen);
  return { ...seen, ...snapshot(party, lines, seen) };
}
