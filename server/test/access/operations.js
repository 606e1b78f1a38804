import { EVERYONE } from '../support/callers.js';

export const rows = [{ route: 'POST /diagnostics', allowed: EVERYONE, input: { platform: 'web' } }];
