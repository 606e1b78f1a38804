import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Inline, Stack, Text } from '../../components';
import { MessageGuestButton } from '../../components/staff/MessageGuestButton';
import { useFormat } from '../../hooks/useFormat';
import { router } from '../../navigation';
import { usePerson } from '../../stores/session';
import { messageText } from '../../utils/messageText';
import { DEPARTMENT_ICONS } from '../messages/departmentIcons';
import { WaitingBadge } from '../messages/WaitingBadge';

/** Names the department whose work this is, unless it is the reader's. */
export function DepartmentBadge({ department }) {
  const { t } = useTranslation();
  if (department === usePerson().department) return null;
  return (
    <Badge icon={DEPARTMENT_ICONS[department]} label={t(`common.departments.${department}`)} />
  );
}

/** Another department's request, booking request or ticket, for the desk to chase. */
export function OverdueCard({ work, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, department, name, number, start } = work;
  const what = name
    ? t(`inbox.work.${kind}`, { name, number, when: start && format.dateTime(start) })
    : [t(`requests.kinds.${kind}`), messageText(t, work)].filter(Boolean).join(': ');

  return (
    <Card tone="alert">
      <Inline>
        <Stack gap="xxs" grow>
          <Text variant="strong">{t('inbox.who', work)}</Text>
          <Text variant="small" color="ink">
            {what}
          </Text>
        </Stack>
        <MessageGuestButton iconOnly guestId={work.guestId} />
      </Inline>
      <Inline wrap gap="xs">
        <DepartmentBadge department={department} />
        <WaitingBadge since={work.since} now={now} />
      </Inline>
      {kind === 'booking' && (
        <Button
          compact
          variant="secondary"
          label={t('common.staff.tools.calendar')}
          onPress={() => router.push('/staff/calendar', { department })}
        />
      )}
    </Card>
  );
}
