export const kitchenEvents = {};
