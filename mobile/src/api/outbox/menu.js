export const menuKinds = {};
