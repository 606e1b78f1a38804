/** A guest's name or a stay's last name, unless it has been erased. */
export const guestLabel = (t, { name, lastName, isErased } = {}) =>
  isErased ? t('stays.stay.erased') : (name ?? lastName);
