import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api/guests';
import { QueryState, Row, Text } from '../../../components';

function standingOf(member, guest) {
  if (member.id === guest.id) return 'you';
  if (member.isChild) return 'child';
  return member.maySignIn ? 'adult' : 'notAllowed';
}

export function PartyMembers() {
  const { t } = useTranslation();
  return (
    <QueryState query={useMe()}>
      {({ guest, party }) => (
        <>
          {party.map((member) => (
            <Row
              key={member.id}
              icon={member.isChild ? 'account-child-outline' : 'account-outline'}
              title={member.name}
              subtitle={t(`stays.party.${standingOf(member, guest)}`)}
            />
          ))}
          <Text variant="small">{t('stays.party.note')}</Text>
        </>
      )}
    </QueryState>
  );
}
