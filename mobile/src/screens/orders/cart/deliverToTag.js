import { readTag } from '../../../api/orders/spots';
import { toast, toastError } from '../../../components';
import { i18n } from '../../../locales';
import { ownCart } from '../../../stores/cart';
import { spotLabel } from '../wording';

export const deliverToTag = (code) =>
  readTag(code).then((spot) => {
    ownCart.deliverTo(spot);
    toast(i18n.t('orders.scan.orderingTo', { place: spotLabel(i18n.t, spot) }));
  }, toastError);
