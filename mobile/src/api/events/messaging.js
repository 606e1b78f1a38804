export const messagingEvents = {};
