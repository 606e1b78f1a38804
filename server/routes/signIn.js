import {
  cardSchema,
  chosenGuestSchema,
  emailCodeRequestSchema,
  passwordChangeSchema,
  signInSchema,
} from '@concierge/rules/signIn';

import { requestEmailCode } from '../controllers/signIn/emailCodes.js';
import { checkCard, chooseGuest, signInGuest } from '../controllers/signIn/guestSignIn.js';
import { signOut } from '../controllers/signIn/sessions.js';
import { changeOwnPassword, signInStaff } from '../controllers/signIn/staffSignIn.js';
import { describeSession } from '../controllers/stays/me.js';
import { allowing, guests, signedIn, staff } from './roles.js';

const signIn = (ctx, input) => ('username' in input ? signInStaff : signInGuest)(ctx, input);

function sendAccepted(res, { waitMs }) {
  if (waitMs) res.set('Retry-After', String(Math.ceil(waitMs / 1000)));
  res.json({});
}

export const routes = [
  { route: 'POST /auth/session', auth: 'none', input: signInSchema, run: signIn },
  {
    route: 'POST /auth/otp',
    auth: 'none',
    input: emailCodeRequestSchema,
    run: requestEmailCode,
    status: 202,
    send: sendAccepted,
  },
  ...allowing(guests, [
    { route: 'POST /auth/choice', input: chosenGuestSchema, run: chooseGuest },
    { route: 'POST /auth/card', input: cardSchema, run: checkCard },
  ]),
  ...allowing(signedIn, [
    { route: 'GET /auth/session', run: describeSession },
    { route: 'DELETE /auth/session', run: signOut, evenAfterStay: true, noWriteLimit: true },
  ]),
  {
    route: 'POST /staff/password',
    allow: staff,
    input: passwordChangeSchema,
    run: changeOwnPassword,
  },
];
