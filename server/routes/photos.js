import { byId } from '@concierge/rules/fields';
import { z } from 'zod';

import { getPhoto, uploadCataloguePicture, uploadPhoto } from '../controllers/photos/photos.js';
import { upload } from '../middleware/upload.js';
import { admins, signedIn } from './roles.js';

const onePhoto = { readBody: upload('photo'), input: z.object({ file: z.any() }) };

// A photo never changes, but a guest's own must not outlive their session on a browser's disk.
function sendPhoto(res, { isPublic, contentType, bytes }) {
  res.set('Cache-Control', isPublic ? 'public, max-age=31536000, immutable' : 'private, no-store');
  res.type(contentType).send(bytes);
}

export const routes = [
  { route: 'POST /photos', allow: signedIn, ...onePhoto, run: uploadPhoto },
  { route: 'POST /staff/photos', allow: admins, ...onePhoto, run: uploadCataloguePicture },
  {
    route: 'GET /photos/:id',
    auth: 'optional',
    input: byId,
    run: getPhoto,
    send: sendPhoto,
  },
];
