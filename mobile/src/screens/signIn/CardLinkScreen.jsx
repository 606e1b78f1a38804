import { useEffect, useState } from 'react';
import { isOwnCard, isStayOver } from '../../api/signIn/signIn';
import { signOut } from '../../api/signIn/signOut';
import { confirm, Loading } from '../../components';
import { i18n } from '../../locales';
import { Redirect, useFragment } from '../../navigation';
import { currentPerson, usePerson } from '../../stores/session';
import { SignInScreen } from './SignInScreen';

async function questionFor(code) {
  if (await isStayOver()) return 'returning';
  return (await isOwnCard(code)) ? null : 'otherCard';
}

// It asks, because the card may be the old one, and signing out wipes what that stay saved.
async function offerNewStay(code) {
  const question = await questionFor(code);
  if (!question || !currentPerson()) return;
  const isWanted = await confirm({
    title: i18n.t(`signIn.${question}.title`),
    message: i18n.t(`signIn.${question}.message`, { name: currentPerson().name }),
    confirmLabel: i18n.t(`signIn.${question}.confirm`),
    cancelLabel: i18n.t(`signIn.${question}.keep`),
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
    if (mayBeReturning) offerNewStay(scanned).finally(() => setMayBeReturning(false));
  }, [mayBeReturning, scanned]);

  if (!person) return <SignInScreen scanned={scanned} />;
  return mayBeReturning ? <Loading /> : <Redirect href="/" />;
}
