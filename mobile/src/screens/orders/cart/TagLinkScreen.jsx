import { tagCodeIn } from '@concierge/rules/orders/spotTag';
import { useEffect } from 'react';
import { readTag } from '../../../api/orders/spots';
import { Loading, toast, toastError } from '../../../components';
import { i18n } from '../../../locales';
import { router, useParams } from '../../../navigation';
import { ownCart } from '../../../stores/cart';
import { keepTagForSignIn } from '../../../stores/scannedTag';
import { currentPerson } from '../../../stores/session';
import { spotLabel } from '../wording';

/** Resolves with where to go next. */
async function followTag(code) {
  const role = currentPerson()?.role;
  if (!role) await keepTagForSignIn(tagCodeIn(code));
  if (role !== 'guest') return '/';

  await readTag(code).then((spot) => {
    ownCart.deliverTo(spot);
    toast(i18n.t('orders.scan.orderingTo', { place: spotLabel(i18n.t, spot) }));
  }, toastError);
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
