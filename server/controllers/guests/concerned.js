import { coversForOthers, isOpenToCover } from '@concierge/rules/waiting';

import { forbidden, notFound } from '../../refusal.js';
import { to } from '../audiences.js';

// A thread, a request and their photos concern one guest and one department.

export const concerns = (actor, { guestId, department }) =>
  actor.type === 'guest' ? actor.id === guestId : actor.department === department;

/** Whether the actor may step into this thread because its own department has left it waiting. */
export const mayCover = ({ actor, now }, thread) =>
  coversForOthers(actor) && isOpenToCover(thread, now());

export const audienceOf = ({ guestId, department }) => [
  to.guest(guestId),
  to.department(department),
];

/** A guest is not even told that another's record exists. */
export const notTheirs = (actor) => (actor.type === 'guest' ? notFound() : forbidden());

export function requireConcerned(actor, record) {
  if (!record) throw notFound();
  if (!concerns(actor, record)) throw notTheirs(actor);
  return record;
}
