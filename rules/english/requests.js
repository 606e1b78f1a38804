export const requests = {
  request_changed: 'This request has changed in the meantime',
  restock_notes_full: 'This restock has no room for more notes. Please message the front desk',
};
