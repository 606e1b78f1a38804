import { byId } from '@concierge/rules/fields';
import { z } from 'zod';

import { getPhoto, uploadCataloguePicture, uploadPhoto } from '../controllers/photos/photos.js';
import { upload } from '../middleware/upload.js';
import { admins, anyoneOrSignedIn, signedIn } from './roles.js';

const onePhoto = { readBody: upload('photo'), input: z.object({ file: z.any() }) };

// A photo never changes. A private one is kept per token, for the next person on that phone.
function sendPhoto(res, { isPublic, contentType, bytes }) {
  if (!isPublic) res.vary('Authorization');
  res.set('Cache-Control', `${isPublic ? 'public' : 'private'}, max-age=31536000, immutable`);
  res.type(contentType).send(bytes);
}

export const routes = [
  { route: 'POST /photos', allow: signedIn, ...onePhoto, run: uploadPhoto },
  { route: 'POST /staff/photos', allow: admins, ...onePhoto, run: uploadCataloguePicture },
  {
    route: 'GET /photos/:id',
    allow: anyoneOrSignedIn,
    input: byId,
    run: getPhoto,
    send: sendPhoto,
  },
];
