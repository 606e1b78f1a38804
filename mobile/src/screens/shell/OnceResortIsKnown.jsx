import { useTranslation } from 'react-i18next';
import { useResortRefresh } from '../../api/resort';
import { QueryState, Screen } from '../../components';
import { useDevice } from '../../stores/device';

function Waiting() {
  const { t } = useTranslation();
  return (
    <Screen back={false} title={t('signIn.guest.title')}>
      <QueryState query={useResortRefresh()}>{() => null}</QueryState>
    </Screen>
  );
}

/** Until a device has heard the resort's offset once, every time and opening hour would be wrong. */
export function OnceResortIsKnown({ children }) {
  return useDevice((device) => Boolean(device.resort)) ? children : <Waiting />;
}
