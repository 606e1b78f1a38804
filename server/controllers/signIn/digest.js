import { hash } from 'node:crypto';

/** What is stored in place of a token, a code or something that a stranger typed. */
export const digest = (text) => hash('sha256', text);
