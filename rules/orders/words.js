// The few English words that an order carries, which the app knows and says in its reader's language.

const VILLA = 'Villa ';

export const villaLabel = (number) => VILLA + number;

export const isVillaLabel = (label) => label.startsWith(VILLA);

export const villaNumberIn = (label) => label.slice(VILLA.length);

export const OFFERED_VOID_REASONS = {
  soldOut: 'Sold out',
  guestAsked: 'As you asked',
  allergy: 'Not safe for your allergy',
};

export const USUAL_VOID_REASONS = { ...OFFERED_VOID_REASONS, erased: 'Voided' };
