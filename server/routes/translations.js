import { LANGUAGE_CODES } from '@concierge/rules/languages';
import { z } from 'zod';

import { showGlossary } from '../controllers/translations/glossary.js';
import { showProgress } from '../controllers/translations/overview.js';
import { admins, signedIn } from './roles.js';

export const routes = [
  {
    route: 'GET /translations',
    allow: signedIn,
    input: z.object({ language: z.enum(LANGUAGE_CODES) }),
    run: showGlossary,
  },
  { route: 'GET /staff/translations', allow: admins, run: showProgress },
];
