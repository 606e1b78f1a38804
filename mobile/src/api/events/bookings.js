export const bookingsEvents = {};
