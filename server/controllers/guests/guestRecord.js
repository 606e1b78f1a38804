import { dietaryFieldsOf } from '@concierge/rules/guests/person';

/** A guest's row as the API gives it. Others in the party don't see the contact details. */
export function presentGuest(row, actor) {
  const { id, reservationId, name, lastName, isChild, maySignIn, addedBy, email, phone } = row;
  const isCompanion = actor?.type === 'guest' && actor.id !== id;
  return {
    id,
    reservationId,
    name,
    lastName,
    isChild,
    maySignIn,
    language: row.language,
    ...(addedBy && { addedBy }),
    ...(!isCompanion && { email, phone }),
    ...dietaryFieldsOf(row),
  };
}
