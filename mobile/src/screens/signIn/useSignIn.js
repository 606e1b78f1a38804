import { useState } from 'react';
import { Keyboard } from 'react-native';
import { abandonSession, requestSession } from '../../api/signIn/signIn';
import { startSession } from '../../stores/session';
import { showSignInError } from './showSignInError';

/**
 * Submits a sign-in form, along with `known` details. Where several adults match, `undecided` is
 * the server's reply, for <PartyChooser>.
 */
export function useSignIn(form, known) {
  const [undecided, setUndecided] = useState(null);

  const send = form.handleSubmit(async (details) => {
    Keyboard.dismiss();
    try {
      const reply = await requestSession({ ...known, ...details });
      if (reply.alsoMatches?.length > 0) setUndecided(reply);
      else await startSession(reply);
    } catch (error) {
      showSignInError(form, error);
    }
  });

  const { isSubmitting } = form.formState;
  return {
    undecided,
    isSubmitting,
    submit: () => isSubmitting || send(),
    startOver() {
      abandonSession(undecided);
      setUndecided(null);
    },
  };
}
