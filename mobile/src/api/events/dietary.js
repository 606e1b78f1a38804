export const dietaryEvents = {};
