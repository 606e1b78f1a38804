import { useTranslation } from 'react-i18next';
import { Badge, Card, Inline, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { messageText } from '../../utils/messageText';
import { UnsentActions, useUnsentStatus } from '../messages/Unsent';
import { RequestStatus } from './RequestStatus';

export function GuestRequestCard({ request, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, createdAt, kind } = request;
  return (
    <Card onPress={onPress}>
      <Inline spread wrap>
        <RequestStatus status={status} />
        <Text variant="small">{format.relativeTime(createdAt)}</Text>
      </Inline>
      <Text numberOfLines={onPress && 3}>
        {messageText(t, request) ?? t(`requests.kinds.${kind}`)}
      </Text>
    </Card>
  );
}

export function UnsentRequestCard({ entry }) {
  const { t } = useTranslation();
  const { body, kind } = entry.payload;
  return (
    <Card>
      <Badge {...useUnsentStatus(entry)} />
      <Text selectable>{body || t(`requests.kinds.${kind}`)}</Text>
      <UnsentActions entry={entry} />
    </Card>
  );
}
