import { byId } from '@concierge/rules/fields';
import { z } from 'zod';

import { describeWebApp, getAppIcon } from '../controllers/photos/appIcon.js';
import { getPhoto, uploadCataloguePicture, uploadPhoto } from '../controllers/photos/photos.js';
import { upload } from '../middleware/upload.js';
import { admins, signedIn } from './roles.js';

const onePhoto = { readBody: upload('photo'), input: z.object({ file: z.any() }) };

// A photo never changes, but a guest's own must not outlive their session on a browser's disk.
function sendPhoto(res, { isPublic, contentType, bytes }) {
  res.set('Cache-Control', isPublic ? 'public, max-age=31536000, immutable' : 'private, no-store');
  res.type(contentType).send(bytes);
}

// Chromium asks for a page's icon again at every change of screen, unless it may keep it.
function sendIcon(res, png) {
  res.set('Cache-Control', 'public, max-age=600');
  if (png) res.type('png').send(png);
  else res.redirect('/app/icon-512.png');
}

export const routes = [
  { route: 'POST /photos', allow: signedIn, ...onePhoto, run: uploadPhoto },
  { route: 'POST /staff/photos', allow: admins, ...onePhoto, run: uploadCataloguePicture },
  {
    route: 'GET /photos/:id',
    auth: 'optional',
    input: byId.extend({ width: z.coerce.number().int().min(1).max(10_000).optional() }),
    run: getPhoto,
    send: sendPhoto,
  },
  { route: 'GET /resort/manifest', auth: 'none', run: describeWebApp },
  { route: 'GET /resort/icon', auth: 'none', run: getAppIcon, send: sendIcon },
];
