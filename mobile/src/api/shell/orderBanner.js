import { voided } from '@concierge/rules/orders/status';
import { i18n } from '../../locales';
import { resortText } from '../../stores/glossary';

const TOLD_STATUSES = ['on_the_way', 'delivered', 'cancelled'];

function afterVoid({ status }, lost) {
  const names = [...new Set(lost.map(({ name }) => resortText(name)))].join(', ');
  const sorry = i18n.t('orders.news.voided', { names });
  if (status === 'on_the_way') return `${i18n.t('shell.banners.order.on_the_way')} ${sorry}`;
  return status === 'delivered' ? `${sorry}. ${i18n.t('orders.news.restArrived')}` : sorry;
}

/** An order that lost a dish never simply "has arrived". */
export function orderBanner(order) {
  const { id, number, status } = order;
  const lost = voided(order.lines);
  const toldStatus = TOLD_STATUSES.includes(status) ? status : null;
  if (!toldStatus && lost.length === 0) return null;

  // Home and the menu show the void's own notice.
  const hasNotice = lost.length > 0 && status !== 'on_the_way';
  return {
    id,
    gist: `${toldStatus} ${lost.length}`,
    title: i18n.t('shell.banners.order.title', { number }),
    body: lost.length > 0 ? afterVoid(order, lost) : i18n.t(`shell.banners.order.${status}`),
    path: `/orders/${id}`,
    alsoShownOn: hasNotice ? /^\/(orders?|home)$/ : /^\/orders$/,
  };
}
