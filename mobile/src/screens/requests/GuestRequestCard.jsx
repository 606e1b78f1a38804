import { useTranslation } from 'react-i18next';
import { useRequests } from '../../api/requests';
import { Badge, Card, Inline, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useOutboxEntries } from '../../stores/outbox';
import { UnsentActions, useUnsentStatus } from '../messages/Unsent';
import { RequestStatus } from './RequestStatus';

/** A guest's requests of one kind, newest first: those the server has, and those still to send. */
export function useRequestsOfKind(kind) {
  const query = useRequests();
  const requests = query.data?.filter((request) => request.kind === kind) ?? [];
  const unsent = useOutboxEntries('request')
    .filter(({ payload }) => payload.kind === kind)
    .filter((entry) => !requests.some(({ clientId }) => clientId === entry.id))
    .reverse();
  return { query, requests, unsent };
}

export function GuestRequestCard({ request, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, createdAt, body, kind } = request;
  return (
    <Card onPress={onPress}>
      <Inline spread wrap>
        <RequestStatus status={status} />
        <Text variant="small">{format.relativeTime(createdAt)}</Text>
      </Inline>
      <Text numberOfLines={onPress && 3}>{body ?? t(`messaging.requests.kinds.${kind}`)}</Text>
    </Card>
  );
}

export function UnsentRequestCard({ entry }) {
  const { t } = useTranslation();
  const { body, kind } = entry.payload;
  return (
    <Card>
      <Badge {...useUnsentStatus(entry)} />
      <Text selectable>{body || t(`messaging.requests.kinds.${kind}`)}</Text>
      <UnsentActions entry={entry} />
    </Card>
  );
}
