/** A phone's system moves among choices by itself. */
export const keysFor = {};
