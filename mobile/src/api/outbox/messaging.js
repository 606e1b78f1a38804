export const messagingKinds = {};
