import { formatIdr } from '@concierge/rules/money';
import { fetchStatement } from '../../api/charges/staff';
import { confirm } from '../../components';
import { i18n } from '../../locales';

export const describeOpenOrders = (orders) =>
  i18n.t('charges.staff.openOrders', {
    count: orders.length,
    numbers: orders.map((order) => order.number).join(', '),
  });

/** Resolves with whether to go ahead, asking first if the stay has open orders or unposted charges. */
export async function confirmCheckOut(stay) {
  const { openOrders, unpostedCount, unpostedIdr } = await fetchStatement(stay.id);
  const warnings = [
    openOrders.length > 0 && describeOpenOrders(openOrders),
    unpostedCount > 0 &&
      i18n.t('charges.staff.unposted', {
        count: unpostedCount,
        amount: formatIdr(unpostedIdr, i18n.language),
      }),
  ].filter(Boolean);
  if (warnings.length === 0) return true;

  return confirm({
    title: i18n.t('charges.staff.checkOutQuestion'),
    message: warnings.join('\n'),
    confirmLabel: i18n.t('charges.staff.checkOutAnyway'),
  });
}
