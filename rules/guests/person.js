import { hasAccessEnded } from './stay.js';

const TITLE =
  /^(mr|mrs|ms|miss|mx|mstr|dr|prof|sir|bapak|bpk|ibu|herr|frau|mme|madame|monsieur)\.?$/i;

/** Whether a word before a name is a form of address, such as "Mrs." or "Bapak". */
export const isTitle = (word) => TITLE.test(word);

/** Whether a stay's guests have gone, so that their personal data may be erased. */
export const hasDeparted = (stay, now, utcOffset) =>
  ['checked_out', 'cancelled'].includes(stay.status) || hasAccessEnded(stay, now, utcOffset);

export const dietaryFieldsOf = ({
  dietary,
  otherAllergies = [],
  dietaryNote,
  dietaryUpdatedAt,
  unconfirmed,
}) => ({ dietary, otherAllergies, dietaryNote, dietaryUpdatedAt, unconfirmed });
