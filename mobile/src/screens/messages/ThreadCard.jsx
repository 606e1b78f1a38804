import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, IconPlate, Inline, Stack, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { usePerson } from '../../stores/session';
import { spacing } from '../../theme';
import { messageText } from '../../utils/messageText';
import { passing } from './passing';

function LastMessageTime({ at }) {
  const format = useFormat();
  const isToday = format.date(at) === format.date(format.today());
  return (
    <Text variant="small" style={styles.whole}>
      {isToday ? format.time(at) : format.relativeDay(at)}
    </Text>
  );
}

/** One thread in a list. `hint` stands in for the last message of a thread that has none. */
export function ThreadCard({ icon, title, at, lastMessage, hint, unread, children, ...props }) {
  const { t } = useTranslation();
  const isOurs = lastMessage?.senderType === usePerson().role;
  const body = messageText(t, lastMessage);
  const said = isOurs ? t('messages.list.you', { body }) : (body ?? hint);
  const preview = lastMessage?.passedTo ? passing(t, lastMessage) : said;

  return (
    <Card {...props}>
      <Inline gap="md">
        {icon && <IconPlate icon={icon} />}
        <Stack gap="xxs" grow>
          <Inline wrap gap="xs" style={styles.top}>
            <Text variant="strong" style={styles.title}>
              {title}
            </Text>
            {at && <LastMessageTime at={at} />}
          </Inline>
          <Text variant="small" color={unread ? 'ink' : 'muted'} numberOfLines={2}>
            {preview}
          </Text>
          {(unread > 0 || Boolean(children)) && (
            <Inline wrap gap="xs" style={styles.badges}>
              {children}
              {unread > 0 && (
                <Badge icon="circle-medium" label={t('messages.list.unread', { count: unread })} />
              )}
            </Inline>
          )}
        </Stack>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'baseline' },
  title: { flexGrow: 1, flexBasis: '65%' },
  whole: { flexShrink: 0 },
  badges: { marginTop: spacing.xs },
});
