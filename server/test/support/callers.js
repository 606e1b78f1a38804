/** Everyone whom the access tests call as, each with their key in `ids`. */
const CALLERS = {
  nobody: null,
  owner: 'anna',
  companion: 'jonas',
  otherGuest: 'ren',
  endedStay: 'giulia',
  front: 'front',
  kitchen: 'kitchen',
  spa: 'spa',
  activities: 'activities',
  housekeeping: 'housekeeping',
  admin: 'admin',
};

export const EVERYONE = Object.keys(CALLERS);
export const PARTY = ['owner', 'companion'];
export const GUESTS = [...PARTY, 'otherGuest'];
/** The sample resort's admin works at the front. */
export const DESK = ['front', 'admin'];
export const STAFF = [...DESK, 'kitchen', 'spa', 'activities', 'housekeeping'];

export const clientFor = (resort, caller) =>
  CALLERS[caller] ? resort.as(CALLERS[caller]) : resort.nobody;
