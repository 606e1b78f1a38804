import { useTranslation } from 'react-i18next';
import { signOut } from '../../../api/signIn/signOut';
import { Button, Card, Row, RowGroup, Screen, SectionHeading, Toggle } from '../../../components';
import { router } from '../../../navigation';
import { setNotificationsEnabled, useNotificationsEnabled } from '../../../stores/notifications';
import { usePerson } from '../../../stores/session';
import { NeedsOfParty } from '../../dietary/NeedsOfParty';
import { LanguageChoice } from '../../signIn/LanguageChoice';
import { AboutYou } from './AboutYou';
import { OwnDevices } from './OwnDevices';

function NotificationToggle() {
  const { t } = useTranslation();
  return (
    <Card>
      <Toggle
        label={t('shell.banners.toggle')}
        hint={t('shell.banners.toggleHint')}
        value={useNotificationsEnabled()}
        onChange={setNotificationsEnabled}
      />
    </Card>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const person = usePerson();

  return (
    <Screen title={t('common.profile.title')} subtitle={person?.name}>
      <SectionHeading title={t('dietary.title')} />
      <NeedsOfParty />
      <SectionHeading title={t('common.profile.yourStay')} />
      <RowGroup>
        <Row
          icon="silverware-fork-knife"
          title={t('common.profile.orders')}
          onPress={() => router.push('/orders')}
        />
        <Row
          icon="receipt-text-outline"
          title={t('common.profile.charges')}
          onPress={() => router.push('/charges')}
        />
      </RowGroup>
      <AboutYou />
      <SectionHeading title={t('shell.profile.preferences')} />
      <LanguageChoice />
      <NotificationToggle />
      <Button
        variant="secondary"
        icon="logout"
        label={t('common.signOut.label')}
        onPress={signOut}
      />
      <OwnDevices />
    </Screen>
  );
}
