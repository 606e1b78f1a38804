import { byId } from '@concierge/rules/fields';
import {
  chosenGuestSchema,
  contactSchema,
  emailCodeRequestSchema,
  passwordChangeSchema,
  signInSchema,
} from '@concierge/rules/signIn';

import { requestEmailCode } from '../controllers/signIn/emailCodes.js';
import { chooseGuest, signInGuest } from '../controllers/signIn/guestSignIn.js';
import { signOut } from '../controllers/signIn/sessions.js';
import { changeOwnPassword, signInStaff } from '../controllers/signIn/staffSignIn.js';
import {
  describeMe,
  describeSession,
  listOwnDevices,
  signOutOwnDevice,
  updateContact,
} from '../controllers/stays/me.js';
import { anyone, guests, signedIn, staff } from './roles.js';

const signIn = (ctx, input) => ('username' in input ? signInStaff : signInGuest)(ctx, input);

export const routes = [
  { route: 'POST /auth/session', allow: anyone, input: signInSchema, run: signIn },
  {
    route: 'POST /auth/otp',
    allow: anyone,
    input: emailCodeRequestSchema,
    run: requestEmailCode,
    status: 202,
  },
  { route: 'POST /auth/choice', allow: guests, input: chosenGuestSchema, run: chooseGuest },
  { route: 'GET /auth/session', allow: signedIn, run: describeSession },
  {
    route: 'DELETE /auth/session',
    allow: signedIn,
    run: signOut,
    evenAfterStay: true,
    noWriteLimit: true,
  },

  { route: 'GET /me', allow: guests, run: describeMe },
  { route: 'PATCH /guest/contact', allow: guests, input: contactSchema, run: updateContact },
  { route: 'GET /guest/devices', allow: guests, run: listOwnDevices },
  { route: 'DELETE /guest/devices/:id', allow: guests, input: byId, run: signOutOwnDevice },

  {
    route: 'POST /staff/password',
    allow: staff,
    input: passwordChangeSchema,
    run: changeOwnPassword,
  },
];
