import { z } from 'zod';

import * as imports from '../controllers/imports.js';
import { upload } from '../middleware/upload.js';
import { admins } from './roles.js';

const byKind = z.object({ kind: z.enum(imports.IMPORT_KINDS) });

const listOf = (item) =>
  z
    .string()
    .transform((items) => items.split(','))
    .pipe(z.array(item))
    .optional();

/** The id that a preview gives a question, or its consequences. */
const findingId = z.hex().length(8);
const answers = listOf(findingId.or(z.literal('')));

const fileToImport = {
  allow: admins,
  readBody: upload('file'),
  input: byKind.extend({
    file: z.object({ buffer: z.instanceof(Buffer) }),
    dates: z.enum(['dmy', 'mdy']).optional(),
    columns: listOf(z.string()),
    yes: answers,
    no: answers,
    accepted: findingId.optional(),
  }),
};

export const routes = [
  { route: 'POST /staff/imports/:kind/preview', ...fileToImport, run: imports.previewUpload },
  { route: 'POST /staff/imports/:kind', ...fileToImport, run: imports.importUpload },
  {
    route: 'GET /staff/imports/:kind/template',
    allow: admins,
    input: byKind,
    run: imports.importTemplate,
    send: (res, csv, req) => res.attachment(`${req.params.kind}.csv`).send(csv),
  },
];
