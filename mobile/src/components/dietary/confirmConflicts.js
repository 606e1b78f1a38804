import { i18n } from '../../locales';
import { confirm } from '../../stores/feedback';
import { currentPerson } from '../../stores/session';
import { allergenOf, shortName } from './words';

/** A line of text for each conflict. `lines` are the order's, which name its dishes. */
export const describeConflicts = (t, conflicts, { party, lines }) =>
  conflicts
    .map(({ itemId, guestId, need, traceOnly, wasTrace }) => {
      const person = party.find(({ id }) => id === guestId);
      const food = allergenOf(t, need);
      const sentences = [
        t('dietary.confirm.line', {
          dish: lines.find((line) => line.itemId === itemId)?.name ?? t('dietary.confirm.aDish'),
          name: person ? shortName(person.name, party) : t('dietary.confirm.someone'),
          food,
        }),
        traceOnly && t('orders.allergy.traceOnly', { food }),
        wasTrace && t('orders.allergy.wasTrace', { food }),
      ];
      return sentences.filter(Boolean).join(' ');
    })
    .join('\n');

/** Resolves true if there are no conflicts, or once the guest has read and accepted them all. */
export async function confirmConflicts(conflicts, about) {
  if (conflicts.length === 0) return true;
  const { t } = i18n;
  const isStaff = currentPerson()?.role === 'staff';
  const meaning = t(isStaff ? 'dietary.confirm.askGuest' : 'dietary.confirm.message');
  return confirm({
    title: t('dietary.confirm.title'),
    message: `${describeConflicts(t, conflicts, about)}\n\n${meaning}`,
    confirmLabel: t('dietary.confirm.yes'),
    cancelLabel: t('dietary.confirm.no'),
    destructive: true,
  });
}
