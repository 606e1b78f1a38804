/** A charge's kind, or its reason where that names it more exactly. */
export const lineKind = ({ kind, reasonCode }) =>
  ['noShow', 'lateCancellation', 'restock'].includes(reasonCode) ? reasonCode : kind;

export const guestLineTitle = (t, charge) =>
  t(`charges.guest.kind.${lineKind(charge)}`, { number: charge.orderNumber });
