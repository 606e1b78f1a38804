import { i18n } from '../../locales';
import { confirm } from '../../stores/feedback';
import { allergenOf, shortName } from './words';

/** Resolves true if there are no conflicts, or once the guest has read and accepted them all. */
export async function confirmConflicts(conflicts, { party, items }) {
  if (conflicts.length === 0) return true;
  const { t } = i18n;
  const lines = conflicts.map(({ itemId, guestId, need }) => {
    const person = party.find(({ id }) => id === guestId);
    return t('dietary.confirm.line', {
      dish: items.find(({ id }) => id === itemId)?.name ?? t('dietary.confirm.aDish'),
      name: person ? shortName(person.name, party) : t('dietary.confirm.someone'),
      food: allergenOf(t, need),
    });
  });
  return confirm({
    title: t('dietary.confirm.title'),
    message: `${lines.join('\n')}\n\n${t('dietary.confirm.message')}`,
    confirmLabel: t('dietary.confirm.yes'),
    cancelLabel: t('dietary.confirm.no'),
    destructive: true,
  });
}
