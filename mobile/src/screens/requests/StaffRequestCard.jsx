import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdvanceRequest } from '../../api/requests';
import { Badge, Button, Card, Inline, Stack, Text } from '../../components';
import { MessageGuestButton } from '../../components/staff/MessageGuestButton';
import { useFormat } from '../../hooks/useFormat';
import { router } from '../../navigation';
import { otherLanguageName } from '../../utils/languageName';
import { messageText } from '../../utils/messageText';
import { SentPhoto } from '../messages/SentPhoto';
import { WaitingBadge, waitingTone } from '../messages/WaitingBadge';
import { ChargeRestockButton } from './ChargeRestockButton';
import { RequestStatus } from './RequestStatus';

/** Only a check-out closes a request, and the villa that this one names may have other guests by now. */
function GuestLeftBadge({ request: { checkOut } }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!(checkOut < format.today())) return null;
  return <Badge tone="warning" label={t('inbox.stayEnded', { day: format.day(checkOut) })} />;
}

export function StaffRequestCard({ request, now, children }) {
  const { t } = useTranslation();
  const advance = useAdvanceRequest(request);
  const { kind, status, createdAt, villaNumber, guestName, body, photoId, threadId } = request;
  const isOpen = status === 'open';
  const language = otherLanguageName(t, request.guestLanguage);

  return (
    <Card tone={waitingTone(isOpen && createdAt, now)}>
      <Inline spread wrap>
        <Text variant="eyebrow">{t(`requests.kinds.${kind}`)}</Text>
        {isOpen ? <WaitingBadge since={createdAt} now={now} /> : <RequestStatus status={status} />}
      </Inline>
      <Stack gap="xxs">
        <Text variant="strong">{t('inbox.who', { villaNumber, guestName })}</Text>
        {language && <Text variant="small">{language}</Text>}
        <GuestLeftBadge request={request} />
        {body && <Text selectable>{messageText(t, request)}</Text>}
      </Stack>
      {photoId && <SentPhoto photoId={photoId} />}
      {children}
      <Inline wrap>
        {threadId ? (
          <Button
            compact
            variant="secondary"
            icon="message-outline"
            label={t('inbox.reply')}
            onPress={() => router.push(`/staff/thread/${threadId}`)}
            style={styles.action}
          />
        ) : (
          <MessageGuestButton iconOnly guestId={request.guestId} />
        )}
        <Button
          compact
          variant={isOpen ? 'primary' : 'navy'}
          label={t(`requests.advance.${status}`)}
          loading={advance.isPending}
          onPress={() => advance.mutate()}
          style={styles.action}
        />
      </Inline>
      {kind === 'minibar' && !isOpen && <ChargeRestockButton request={request} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: '45%' },
});
