import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api/guests';
import { Row, RowGroup, SectionHeading, Sheet } from '../../../components';
import { router } from '../../../navigation';
import { PartyMembers } from './PartyMembers';

export function AboutYou() {
  const { t } = useTranslation();
  const { guest, party } = useMe().data ?? {};
  const [showsParty, setShowsParty] = useState(false);

  return (
    <>
      <SectionHeading title={t('shell.profile.aboutYou')} />
      <RowGroup>
        <Row
          icon="card-account-details-outline"
          title={t('shell.profile.contact')}
          subtitle={[guest?.email, guest?.phone].filter(Boolean).join(' · ')}
          lines={1}
          onPress={() => router.push('/contact')}
        />
        <Row
          icon="account-multiple-outline"
          title={t('shell.profile.party')}
          subtitle={party && t('stays.guestCount', { count: party.length })}
          onPress={() => setShowsParty(true)}
        />
      </RowGroup>

      <Sheet
        title={t('shell.profile.party')}
        visible={showsParty}
        onClose={() => setShowsParty(false)}
      >
        <PartyMembers />
      </Sheet>
    </>
  );
}
