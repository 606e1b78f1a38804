// The few English words that an order carries, which the app knows and says in its reader's language.

const VILLA = 'Villa ';

export const villaLabel = (number) => VILLA + number;

export const villaNumberIn = (label) => label.slice(VILLA.length);

export const USUAL_VOID_REASONS = {
  soldOut: 'Sold out',
  guestAsked: 'As you asked',
  allergy: 'Not safe for your allergy',
};
