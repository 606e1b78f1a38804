import { useEffect, useState } from 'react';
import { isStayOver } from '../../api/signIn/signIn';
import { signOut } from '../../api/signIn/signOut';
import { confirm, Loading } from '../../components';
import { i18n } from '../../locales';
import { Redirect, useFragment } from '../../navigation';
import { usePerson } from '../../stores/session';
import { SignInScreen } from './SignInScreen';

// It asks, because the card may be the old one, and signing out wipes what that stay saved.
async function offerNewStay() {
  if (!(await isStayOver())) return;
  const isWanted = await confirm({
    title: i18n.t('signIn.returning.title'),
    message: i18n.t('signIn.returning.message'),
    confirmLabel: i18n.t('signIn.returning.confirm'),
    cancelLabel: i18n.t('signIn.returning.keep'),
  });
  if (isWanted) await signOut();
}

/**
 * Where a welcome card's link, which ends in "#CODE", leads. No guard covers it, since a returning
 * guest's phone may still be signed in to their last stay.
 */
export function CardLinkScreen() {
  const person = usePerson();
  const scanned = useFragment();
  const [mayBeReturning, setMayBeReturning] = useState(
    Boolean(scanned) && person?.role === 'guest',
  );

  useEffect(() => {
    if (mayBeReturning) offerNewStay().finally(() => setMayBeReturning(false));
  }, [mayBeReturning]);

  if (!person) return <SignInScreen scanned={scanned} />;
  return mayBeReturning ? <Loading /> : <Redirect href="/" />;
}
