import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSettleThread, useThreads } from '../../api/messages';
import { Button, StaffScreen } from '../../components';
import { useParams } from '../../navigation';
import { languageName } from '../../utils/languageName';
import { Composer } from '../messages/Composer';
import { useOtherIsTyping } from '../messages/useTyping';
import { CannotReadNotice } from './CannotReadNotice';
import { ConversationWithRequests } from './ConversationWithRequests';

function NoReplyNeeded({ thread }) {
  const { t } = useTranslation();
  const settle = useSettleThread();
  return (
    <Button
      compact
      variant="secondary"
      style={styles.centred}
      label={t('messages.thread.settle')}
      loading={settle.isPending}
      onPress={() => settle.mutate(thread)}
    />
  );
}

export function StaffThreadScreen() {
  const { t } = useTranslation();
  const { id: threadId } = useParams();
  const listed = useThreads().data?.find(({ id }) => id === threadId);
  const villa = listed && t('common.villa', { number: listed.villaNumber });
  const about = [villa, languageName(t, listed?.guestLanguage)].filter(Boolean).join(' · ');
  const typing = useOtherIsTyping(threadId);
  const thread = { address: { threadId }, threadId };

  return (
    <StaffScreen
      key={threadId}
      scroll={false}
      title={listed?.guestName ?? t('messages.list.title')}
      subtitle={typing ? t('messages.thread.typing') : about}
      footer={
        <>
          {listed?.waitingSince && <NoReplyNeeded thread={listed} />}
          <CannotReadNotice thread={listed} />
          <Composer {...thread} />
        </>
      }
    >
      <ConversationWithRequests {...thread} />
    </StaffScreen>
  );
}

const styles = StyleSheet.create({
  centred: { alignSelf: 'center' },
});
