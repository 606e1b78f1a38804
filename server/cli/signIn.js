import { newPassword } from '@concierge/rules/signIn';

import { resetPassword } from '../controllers/signIn/staffSignIn.js';
import { unlockSignIn } from '../controllers/signIn/throttles.js';
import { withQuestions } from './questions.js';
import { onResort, resortCommand } from './resortCommand.js';

const askPassword = () =>
  withQuestions((ask) =>
    ask('New password (10 characters or more)', newPassword, { secret: true }),
  );

export function addSignInCommands(program) {
  resortCommand(
    program,
    'reset-password <username>',
    'give a staff member, such as a locked-out admin, a new password',
  ).action(async (username, { data }) => {
    await onResort(data, (ctx) => resetPassword(ctx, { username, askPassword }));
    console.log(`The password is changed, and ${username} is signed out everywhere.`);
  });

  resortCommand(
    program,
    'unlock [who]',
    'lift the sign-in throttle on every network, and on one code, email address or username',
  ).action(async (who, { data }) => {
    await onResort(data, (ctx) => unlockSignIn(ctx, { who }));
    console.log('Unlocked. Signing in can be tried again now.');
  });
}
