import { forbidden, notFound } from '../../refusal.js';
import { to } from '../audiences.js';

// A thread, a request and their photos concern one guest and one department.

export const concerns = (actor, { guestId, department }) =>
  actor.type === 'guest' ? actor.id === guestId : actor.department === department;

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
