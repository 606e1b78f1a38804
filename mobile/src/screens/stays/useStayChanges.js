import { useTranslation } from 'react-i18next';
import { removeGuest, updateStay } from '../../api/stays';
import { askingConsequences } from '../../components/staff/consequences';
import { useFormat } from '../../hooks/useFormat';

/** The changes that may cancel or close something. Each resolves with null if the desk declines. */
export function useStayChanges({ id }) {
  const words = { t: useTranslation().t, format: useFormat() };
  return {
    update: (changes) =>
      askingConsequences((accepted) => updateStay(id, { ...changes, ...accepted }), words),
    remove: (guestId) =>
      askingConsequences((accepted) => removeGuest(id, guestId, accepted), words),
  };
}
