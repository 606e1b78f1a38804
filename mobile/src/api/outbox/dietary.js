export const dietaryKinds = {};
