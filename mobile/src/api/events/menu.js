export const menuEvents = {};
