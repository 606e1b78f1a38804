import { fetchStatement } from '../../api/charges/staff';
import { confirm } from '../../components';
import { i18n } from '../../locales';

/** What may yet change a statement, a sentence for each. */
export const describeUnsettled = ({ openOrders, unsettledBookings }, format) =>
  [
    openOrders.length > 0 &&
      i18n.t('charges.staff.openOrders', {
        count: openOrders.length,
        numbers: openOrders.map((order) => order.number).join(', '),
      }),
    ...unsettledBookings.map(({ resourceName, start }) =>
      i18n.t('charges.staff.unsettledBooking', {
        name: resourceName,
        when: format.dateTime(start),
      }),
    ),
  ].filter(Boolean);

/** Resolves with whether to go ahead, asking first if anything is unsettled or unposted. */
export async function confirmCheckOut(stay, format) {
  const statement = await fetchStatement(stay.id);
  const { unpostedCount, unpostedIdr } = statement;
  const warnings = [
    ...describeUnsettled(statement, format),
    unpostedCount > 0 &&
      i18n.t('charges.staff.unposted', {
        count: unpostedCount,
        amount: format.money(unpostedIdr),
      }),
  ].filter(Boolean);
  if (warnings.length === 0) return true;

  return confirm({
    title: i18n.t('charges.staff.checkOutQuestion'),
    message: warnings.join('\n'),
    confirmLabel: i18n.t('charges.staff.checkOutAnyway'),
  });
}
