import { useTranslation } from 'react-i18next';
import { useMessages, useThreads } from '../../api/messages';
import { useInHouseGuests } from '../../api/stays';
import { EmptyState, Notice, StaffScreen } from '../../components';
import { useParams } from '../../navigation';
import { usePerson } from '../../stores/session';
import { languageName } from '../../utils/languageName';
import { Composer } from '../messages/Composer';
import { SavedReplyChips } from '../messages/SavedReplyChips';
import { useOtherIsTyping } from '../messages/useTyping';
import { AboutGuest } from './AboutGuest';
import { ConversationWithRequests } from './ConversationWithRequests';
import { WaitingActions } from './WaitingActions';

/** Warns staff before they write to a guest whose app no longer receives anything. */
function CannotReadNotice({ thread }) {
  const { t } = useTranslation();
  if (thread?.canGuestRead !== false) return null;
  return <Notice tone="warning" icon="cellphone-off" message={t('stays.cannotRead')} />;
}

function Thread({ address, listed, title, villaNumber }) {
  const { t } = useTranslation();
  const threadId = address.threadId ?? listed?.id;
  const typing = useOtherIsTyping(threadId);
  const { department } = usePerson();
  const isOthers = Boolean(listed) && listed.department !== department;
  const isOutOfReach = useMessages(threadId).error?.status === 403;
  const about = [
    villaNumber && t('common.villa', { number: villaNumber }),
    languageName(t, listed?.guestLanguage),
    isOthers && t(`common.departments.${listed.department}`),
  ];

  if (isOutOfReach) {
    return (
      <StaffScreen title={title}>
        <EmptyState icon="check" title={t('inbox.withItsDepartment')} />
      </StaffScreen>
    );
  }
  return (
    <StaffScreen
      scroll={false}
      title={title}
      subtitle={typing ? t('messages.thread.typing') : about.filter(Boolean).join(' · ')}
      action={listed && <AboutGuest thread={listed} />}
      footer={
        <>
          {listed?.waitingSince && <WaitingActions thread={listed} />}
          <CannotReadNotice thread={listed} />
          <Composer
            address={address}
            threadId={threadId}
            renderTools={(draft) => <SavedReplyChips draft={draft} />}
          />
        </>
      }
    >
      <ConversationWithRequests
        address={address}
        threadId={threadId}
        guestId={isOthers ? undefined : (address.guestId ?? listed?.guestId)}
        placeholder={
          <EmptyState
            icon="message-outline"
            title={t('inbox.messageGuest')}
            message={t('inbox.firstMessage')}
          />
        }
      />
    </StaffScreen>
  );
}

export function StaffThreadScreen() {
  const { t } = useTranslation();
  const { id: threadId } = useParams();
  const listed = useThreads().data?.find(({ id }) => id === threadId);
  return (
    <Thread
      key={threadId}
      address={{ threadId }}
      listed={listed}
      title={listed?.guestName ?? t('messages.list.title')}
      villaNumber={listed?.villaNumber}
    />
  );
}

/** The department's thread with one guest, which their first message may have yet to start. */
export function MessageGuestScreen() {
  const { t } = useTranslation();
  const { guestId } = useParams();
  const { department } = usePerson();
  const guest = useInHouseGuests().data?.find(({ id }) => id === guestId);
  const listed = useThreads().data?.find(
    (thread) => thread.guestId === guestId && thread.department === department,
  );
  return (
    <Thread
      key={guestId}
      address={{ guestId }}
      listed={listed}
      title={listed?.guestName ?? guest?.name ?? t('inbox.messageGuest')}
      villaNumber={(listed ?? guest)?.villaNumber}
    />
  );
}
