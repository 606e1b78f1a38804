import { tagCodeIn } from '@concierge/rules/orders/spotTag';
import { useEffect } from 'react';
import { Loading } from '../../../components';
import { router, useParams } from '../../../navigation';
import { signedInCode } from '../../../split/signedInCode';
import { keepTagForSignIn } from '../../../stores/scannedTag';
import { currentPerson } from '../../../stores/session';

/** Resolves with where to go next. */
async function followTag(code) {
  const role = currentPerson()?.role;
  if (!role) await keepTagForSignIn(tagCodeIn(code));
  if (role !== 'guest') return '/';

  await signedInCode().deliverToTag(code);
  return '/order';
}

/** Where a tag's link leads when it is scanned with the phone's own camera. */
export function TagLinkScreen() {
  const { code } = useParams();
  useEffect(() => {
    followTag(code).then((path) => router.replace(path));
  }, [code]);
  return <Loading />;
}
