import { tidyCode } from '@concierge/rules/codes';

import {
  findActiveSpot,
  findActiveSpotByTag,
  findVillaOfStay,
} from '../../models/orders/destinations.js';
import { Refusal } from '../../refusal.js';
import { requireVillaHeld } from '../guests/villaHolder.js';

const tagNotRecognised = (status) => new Refusal(status, 'tag_not_recognised');

export async function lookUpSpot({ db }, { tagCode }) {
  // A resort's own codes may hold dashes, so the code is tried as typed before it is tidied.
  const spot =
    (await findActiveSpotByTag(db, { upperCaseCode: tagCode.trim().toUpperCase() })) ??
    (await findActiveSpotByTag(db, { upperCaseCode: tidyCode(tagCode) }));
  if (!spot) throw tagNotRecognised(404);
  return spot;
}

export const villaDestination = (villaNumber) => ({ type: 'villa', villaNumber });

/** The desk can move a stay, so its villa is looked up afresh. */
export async function ownVilla({ db, guest }) {
  const { number } = await findVillaOfStay(db, { reservationId: guest.stay.id });
  return villaDestination(number);
}

/** The fields of an order that say where it goes, for a place that this guest may order to. */
export async function resolveDestination(tx, { destinationType, spotId }) {
  if (destinationType === 'villa') {
    await requireVillaHeld(tx);
    return { spotId: null, destination: await ownVilla(tx) };
  }

  const spot = await findActiveSpot(tx.db, { id: spotId });
  if (!spot) throw tagNotRecognised(422);
  return { spotId, destination: { type: 'spot', label: spot.label, area: spot.area } };
}
