import { otherLanguageName } from '../../../utils/languageName';
import { guestsOf, joined } from '../words';

/** Full names, the villa and the language of whoever booked. */
export const guestsInFull = (t, booking) =>
  joined(guestsOf(t, booking, { inFull: true }), otherLanguageName(t, booking.guestLanguage));
