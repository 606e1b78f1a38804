import { canSignIn, isOpenForSignIn } from '@concierge/rules/guests/stay';
import { MINUTE } from '@concierge/rules/resortTime';

import { findGuests } from '../../models/guests/guests.js';
import { findRow, updateRow } from '../../models/rows.js';
import { notFound, Refusal } from '../../refusal.js';
import { recheckSockets, to } from '../audiences.js';
import { presentGuest } from '../guests/guestRecord.js';
import { transaction } from '../transaction.js';
import { adultsWithEmail, spendEmailCode } from './emailCodes.js';
import { namesGuest } from './lastNames.js';
import { announceDevices, openSession } from './sessions.js';
import { per, throttled } from './throttles.js';

const TIME_TO_CHOOSE = 10 * MINUTE;

const noActiveStay = () => new Refusal(401, 'no_active_stay');

async function adultsWithName(tx, { code, lastName }) {
  const stay = await findRow(tx.db, 'reservations', { code });
  if (!stay || !isOpenForSignIn(stay, tx.now(), tx.resort.utcOffset)) return [];

  const adults = (await findGuests(tx.db, { reservationId: stay.id })).filter(canSignIn);
  const named = adults.filter((guest) => namesGuest(lastName, guest));
  // A stay booked in a name that none of its adults has could be any of them.
  return named.length === 0 && namesGuest(lastName, stay) ? adults : named;
}

async function adultsWithEmailCode(tx, { email, otp }) {
  return (await spendEmailCode(tx, email, otp)) ? adultsWithEmail(tx, email) : [];
}

async function admitOneOf(tx, adults, guestId) {
  const guest = guestId == null ? adults[0] : adults.find(({ id }) => id === guestId);
  if (!guest) return undefined;

  const alsoMatches = adults.filter((each) => each !== guest).map(({ id, name }) => ({ id, name }));
  const alsoMatched = guestId == null ? alsoMatches.map(({ id }) => id) : [];
  const token = await openSession(tx, { guestId: guest.id, alsoMatched });
  announceDevices(tx, [guest.id]);
  return { token, guest: presentGuest(guest), alsoMatches };
}

/** By `{code, lastName}` or `{email, otp}`. Every kind of mismatch gets the same answer. */
export function signInGuest(ctx, input) {
  const [counter, findAdults] =
    'code' in input
      ? [per.code(input.code), adultsWithName]
      : [per.email(input.email), adultsWithEmailCode];

  return throttled(ctx, {
    counters: [counter, per.guestNetwork(ctx.client.address)],
    attempt: async (tx) => admitOneOf(tx, await findAdults(tx, input), input.guestId),
    refusal: noActiveStay(),
  });
}

/**
 * Answers "Which of you is this?" for a new session, once. An emailed code is spent by then, so
 * signing in again with a `guestId` would not do.
 */
export const chooseGuest = transaction(async (tx, { guestId }) => {
  const session = await findRow(tx.db, 'sessions', tx.actor.sessionId);
  const mayChoose =
    guestId === session?.guestId ||
    (session?.alsoMatched.includes(guestId) &&
      tx.now() - Date.parse(session.createdAt) < TIME_TO_CHOOSE);
  const guest = mayChoose && (await findRow(tx.db, 'guests', guestId));
  if (!guest || !canSignIn(guest)) throw notFound();

  await updateRow(tx.db, 'sessions', session.id, { guestId, alsoMatched: [] });
  recheckSockets(tx, [to.guest(session.guestId)]);
  announceDevices(tx, [session.guestId, guestId]);
  return { guest: presentGuest(guest) };
});

/** Whether a scanned welcome card is the guest's own. It says nothing of any other code. */
export const checkCard = async ({ db, actor }, { code }) => ({
  isOwn: (await findRow(db, 'reservations', actor.stay.id)).code === code,
});
