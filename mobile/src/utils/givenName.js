// Titles, and the "I" and "Ni" that begin a Balinese name.
const BEFORE_THE_NAME = /^((mr|mrs|ms|miss|dr|prof|sir|bapak|pak|ibu|i|ni)\.?\s+)+/i;

/** What to call someone, from their full name. */
export const givenName = (name) => name.trim().replace(BEFORE_THE_NAME, '').split(/\s/)[0];
