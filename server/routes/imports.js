import { z } from 'zod';

import {
  IMPORT_KINDS,
  importTemplate,
  importUpload,
  previewUpload,
} from '../controllers/imports.js';
import { upload } from '../middleware/upload.js';
import { admins } from './roles.js';

const byKind = z.object({ kind: z.enum(IMPORT_KINDS) });

const list = z
  .string()
  .transform((items) => items.split(','))
  .optional();

const fileToImport = {
  allow: admins,
  readBody: upload('file'),
  input: byKind.extend({
    file: z.object({ buffer: z.instanceof(Buffer) }),
    dates: z.enum(['dmy', 'mdy']).optional(),
    columns: list,
    yes: list,
    no: list,
    accepted: z.string().optional(),
  }),
};

export const routes = [
  { route: 'POST /staff/imports/:kind/preview', ...fileToImport, run: previewUpload },
  { route: 'POST /staff/imports/:kind', ...fileToImport, run: importUpload },
  {
    route: 'GET /staff/imports/:kind/template',
    allow: admins,
    input: byKind,
    run: importTemplate,
    send: (res, csv, req) => res.attachment(`${req.params.kind}.csv`).send(csv),
  },
];
