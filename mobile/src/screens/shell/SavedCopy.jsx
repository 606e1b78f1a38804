import { useTranslation } from 'react-i18next';
import { useSavedAsOf } from '../../api/shell/savedRecord';
import { Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useStayEnded } from '../../stores/session';
import { CallDeskButton } from '../signIn/CallDeskButton';

/** How old the saved record is and, after the stay, whom to ask for the rest. */
export function SavedCopy() {
  const { t } = useTranslation();
  const format = useFormat();
  const stayEnded = useStayEnded();
  const asOf = useSavedAsOf();
  const age = asOf
    ? t('stays.saved.asOf', { time: format.dateTime(asOf) })
    : t('stays.saved.mayBeOld');

  return (
    <>
      <Text variant="small" color="ink">
        {age}
      </Text>
      {stayEnded && <CallDeskButton variant="secondary" compact />}
    </>
  );
}
