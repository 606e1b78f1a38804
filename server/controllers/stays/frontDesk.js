import { randomInt } from 'node:crypto';

import { randomCode } from '@concierge/rules/codes';
import { groupBy } from '@concierge/rules/groupBy';
import { earliestOpenCheckOut, villaOccupant } from '@concierge/rules/guests/stay';
import { resortDate, resortMoment, toInstant } from '@concierge/rules/resortTime';
import { byText } from '@concierge/rules/sorting';
import { PAST_STAYS_LISTED, readSearch } from '@concierge/rules/stays/search';

import { findGuests, findGuestsOfStays } from '../../models/guests/guests.js';
import {
  findOverdueStays,
  findStay,
  findStaysBefore,
  findStaysFrom,
} from '../../models/guests/stays.js';
import { allRows, updateRows } from '../../models/rows.js';
import { findDevices } from '../../models/signIn/sessions.js';
import { searchStaysBefore } from '../../models/stays/search.js';
import { found } from '../../refusal.js';
import { presentGuest } from '../guests/guestRecord.js';
import { claimsOn } from '../guests/villaHolder.js';
import { voidEmailCode } from '../signIn/emailCodes.js';
import { endSessions } from '../signIn/sessions.js';
import { clearCounters, per, timeToWait, unlockSignIn } from '../signIn/throttles.js';
import { recordAction } from '../staffActions.js';
import { Created, once, transaction } from '../transaction.js';
import { refuseTwin } from './companions.js';
import { createStay, saveStays } from './saveStays.js';

// To the desk `email` is the address that it recorded, so saving a record back changes nothing.
const presentToDesk = (guest) => ({
  ...presentGuest(guest),
  email: guest.signInEmail,
  contactEmail: guest.email,
  otherSpelling: guest.otherSpelling,
  mayUseEmail: guest.mayUseEmail,
  isErased: guest.isErased,
});

const countersOf = (stay, party) => [
  per.code(stay.code),
  ...party
    .filter(({ signInEmail }) => signInEmail)
    .flatMap(({ signInEmail }) => [per.email(signInEmail), per.mailTo(signInEmail)]),
];

async function loadStay(db, id) {
  const { roomStatus, ...stay } = found(await findStay(db, { id }));
  return { stay, party: await findGuests(db, { reservationId: id }) };
}

async function withGuests(db, stays) {
  const guests = await findGuestsOfStays(
    db,
    stays.map(({ id }) => id),
  );
  const parties = groupBy(guests.map(presentToDesk), 'reservationId');
  return stays.map((stay) => ({ ...stay, guests: parties.get(stay.id) ?? [] }));
}

async function findPastStays(db, day, search) {
  if (!search.trim()) return findStaysBefore(db, day, PAST_STAYS_LISTED);
  const { isVilla, termLists } = readSearch(search);
  const villaIds = (await allRows(db, 'villas'))
    .filter(({ number }) => isVilla(number))
    .map(({ id }) => id);
  return searchStaysBefore(db, day, { villaIds, termLists }, PAST_STAYS_LISTED);
}

/**
 * Every stay that has not ended, and as `overdue` those that have but were never checked out.
 * With `past`, the latest that have ended, or those that `search` finds.
 */
export async function listStays({ db, now, resort }, { past, search = '' }) {
  const date = earliestOpenCheckOut(now(), resort.utcOffset);
  const from = { date, start: toInstant(resortMoment(date, '00:00', resort.utcOffset)) };
  if (!past) {
    return {
      reservations: await withGuests(db, await findStaysFrom(db, from)),
      overdue: await withGuests(db, await findOverdueStays(db, date)),
    };
  }

  return { reservations: await withGuests(db, await findPastStays(db, from, search)) };
}

/** The other stay that the desk has yet to check out of this one's villa, if any. */
async function stillInVilla(ctx, stay) {
  const occupant = villaOccupant(
    await claimsOn(ctx, stay.villaId),
    ctx.now(),
    ctx.resort.utcOffset,
  );
  if (occupant?.status !== 'in_house' || occupant.id === stay.id) return null;
  const { id, lastName, checkOut } = await findStay(ctx.db, occupant);
  return { id, lastName, checkOut };
}

export async function describeStay(ctx, { id }) {
  const { stay, party } = await loadStay(ctx.db, id);
  return {
    ...stay,
    guests: party.map(presentToDesk),
    devices: await findDevices(
      ctx.db,
      party.map((guest) => guest.id),
    ),
    isLocked: (await timeToWait(ctx, countersOf(stay, party))) > 0,
    stillInVilla: await stillInVilla(ctx, stay),
  };
}

export async function listVillaChoices({ db }) {
  const villas = (await allRows(db, 'villas')).filter(({ archived }) => !archived);
  return { villas: villas.sort(byText('number')).map(({ id, number }) => ({ id, number })) };
}

const reload = (tx, id) => describeStay(tx, { id });

export const addStay = once('stay.create', {
  work: async (tx, input) => new Created(await describeStay(tx, await createStay(tx, input))),
  reload,
});

/** The other half of a swap. Once that stay has left the villa, a repeat moves it no further. */
async function moveOutFor(tx, stay, { villaId, swapWith, acceptedConsequences }) {
  const other = swapWith && found(await findStay(tx.db, { id: swapWith }));
  if (!other || other.id === stay.id || other.villaId !== villaId) return [];
  return [{ id: other.id, villaId: stay.villaId, acceptedConsequences }];
}

export const editStay = transaction(async (tx, input) => {
  const stay = found(await findStay(tx.db, input));
  const today = resortDate(tx.now(), tx.resort.utcOffset);
  const checksInEarly =
    input.status === 'in_house' && stay.status !== 'in_house' && stay.checkIn > today;
  const checkIn = input.checkIn ?? (checksInEarly ? today : undefined);
  await saveStays(tx, [{ ...input, checkIn }, ...(await moveOutFor(tx, stay, input))]);
  return describeStay(tx, stay);
});

/** Signs the whole party out; the old card stops working. */
export const reissueCode = (ctx, { id }) => editStay(ctx, { id, code: randomCode(randomInt) });

/** Whoever has the phone has the card's link and perhaps the party's mail, so neither signs in. */
export const shutOutLostPhone = transaction(async (tx, { id }) => {
  const { party } = await loadStay(tx.db, id);
  for (const { signInEmail } of party.filter((guest) => guest.signInEmail)) {
    // On every stay that has the address, since a party's next booking may start tomorrow.
    await updateRows(tx.db, 'guests', { signInEmail }, { mayUseEmail: false });
    await voidEmailCode(tx, signInEmail);
  }
  await recordAction(tx, 'stay.lostPhone', [id]);
  return reissueCode(tx, { id });
});

/** Changes the party as it is now, so that a companion whom a guest has just added is not lost. */
async function editParty(tx, input, change) {
  const { party } = await loadStay(tx.db, input.id);
  const unchanged = party.map(({ id }) => ({ id }));
  return editStay(tx, { ...input, guests: change(unchanged, party) });
}

const placeOf = (party, guestId) => party.indexOf(found(party.find(({ id }) => id === guestId)));

export const addGuest = once('stay.addGuest', {
  async work(tx, { id, ...guest }) {
    const stay = await editParty(tx, { id }, (unchanged, party) => {
      refuseTwin(party, guest.name);
      return [...unchanged, guest];
    });
    return new Created({ ...stay, addedGuestId: stay.guests.at(-1).id });
  },
  recordIdOf: (stay) => stay.addedGuestId,
  reload: async (tx, addedGuestId, { id }) => ({ ...(await reload(tx, id)), addedGuestId }),
});

export const editGuest = transaction((tx, { id, guestId, ...changes }) =>
  editParty(tx, { id }, (unchanged, party) => {
    const place = placeOf(party, guestId);
    if (changes.name && changes.name !== party[place].name)
      refuseTwin(party.toSpliced(place, 1), changes.name);
    return unchanged.with(place, { id: guestId, ...changes });
  }),
);

export const removeGuest = transaction((tx, { guestId, ...input }) =>
  editParty(tx, input, (party) => party.toSpliced(placeOf(party, guestId), 1)),
);

export const revokeDevice = transaction(async (tx, { id, deviceId }) => {
  const { devices } = await describeStay(tx, { id });
  await endSessions(tx, { id: found(devices.find((device) => device.id === deviceId)).id });
  await recordAction(tx, 'stay.signOutDevice', [id]);
  return describeStay(tx, { id });
});

export const unlockStay = transaction(async (tx, { id }) => {
  const { stay, party } = await loadStay(tx.db, id);
  await clearCounters(tx, countersOf(stay, party));
  await unlockSignIn(tx, {});
  await recordAction(tx, 'stay.unlock', [id]);
  return describeStay(tx, { id });
});

/** The code rides in the link's fragment, which no browser sends to a server or a proxy's log. */
export async function makeWelcomeCard({ db, origin }, { id }) {
  const { code } = found(await findStay(db, { id }));
  const address = `${origin}/app`;
  const link = `${address}/sign-in#${code}`;
  const { toString: drawQr } = await import('qrcode');
  return { code, address, link, qrSvg: await drawQr(link, { type: 'svg', margin: 0 }) };
}
