import { DAY, toInstant } from '@concierge/rules/resortTime';

import { photoBytesOfStay, photoBytesSince } from '../../models/photos.js';
import { tooLarge } from '../../refusal.js';

// Some two hundred photos from a phone: for a whole stay, or for a member of staff each day.
export const PHOTO_ALLOWANCE_BYTES = 100e6;

export async function requirePhotoAllowance({ db, actor, now }, bytes) {
  const used = actor.stay
    ? await photoBytesOfStay(db, actor.stay.id)
    : await photoBytesSince(db, actor.id, toInstant(now() - DAY));
  if (used + bytes > PHOTO_ALLOWANCE_BYTES) throw tooLarge('photo_limit');
}
