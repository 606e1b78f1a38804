import { DEPARTMENTS } from '@concierge/rules/departments';

/** Who an event is for. An event has a list of these, and a socket hears it if it holds any. */
export const to = {
  guest: (id) => `guest:${id}`,
  stay: (id) => `stay:${id}`,
  staffMember: (id) => `staff:${id}`,
  department: (name) => `department:${name}`,
  admins: 'admins',
  everyone: 'everyone',
};

export const ALL_STAFF = DEPARTMENTS.map(to.department);

export function audiencesOf(actor) {
  if (actor.type === 'guest') return [to.everyone, to.guest(actor.id), to.stay(actor.stay.id)];
  return [
    to.everyone,
    to.staffMember(actor.id),
    to.department(actor.department),
    ...(actor.isAdmin ? [to.admins] : []),
  ];
}

export const ACCESS_CHANGED = 'access.changed';

/** After this write, each of these sockets signs in afresh, and closes if it no longer can. */
export const recheckSockets = (tx, audience) => tx.announce(ACCESS_CHANGED, {}, audience);

/** An event of the moment, such as typing: neither numbered nor kept. */
export const whisper = (ctx, type, data, audience) =>
  ctx.database.broadcast({ type, data, audience });
