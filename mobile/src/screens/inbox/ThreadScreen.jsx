import { DEPARTMENTS, MESSAGE_DEPARTMENTS } from '@concierge/rules/departments';
import { shouldOfferCall } from '@concierge/rules/waiting';
import { useTranslation } from 'react-i18next';
import { useThreads } from '../../api/messages';
import { useResort } from '../../api/resort';
import { EmptyState, Notice, QueryState, Screen } from '../../components';
import { useNow } from '../../hooks/useNow';
import { Redirect, useParams } from '../../navigation';
import { Composer } from '../messages/Composer';
import { DEPARTMENT_ICONS } from '../messages/departmentIcons';
import { Phrases } from '../messages/Phrases';
import { useOtherIsTyping } from '../messages/useTyping';
import { CallDeskButton } from '../signIn/CallDeskButton';
import { ConversationWithRequests } from './ConversationWithRequests';

function CallOffer({ thread }) {
  const { t } = useTranslation();
  const { frontDeskPhone } = useResort();
  const now = useNow();
  if (!frontDeskPhone || !shouldOfferCall(thread?.waitingSince, now)) return null;
  return (
    <Notice message={t('inbox.keptWaiting')}>
      <CallDeskButton compact variant="secondary" />
    </Notice>
  );
}

function Thread({ department }) {
  const { t } = useTranslation();
  const threads = useThreads();
  const listed = threads.data?.find((thread) => thread.department === department);
  const threadId = listed?.id;
  const typing = useOtherIsTyping(threadId);
  const thread = { address: { department }, threadId };
  const isClosed = !listed && !MESSAGE_DEPARTMENTS.includes(department);
  if (isClosed && threads.data && !threads.isFetching) return <Redirect href="/messages" />;

  return (
    <Screen
      scroll={false}
      title={t(`common.departments.${department}`)}
      subtitle={t(typing ? 'messages.thread.typing' : 'messages.replyHint')}
      footer={
        <>
          <CallOffer thread={listed} />
          <Phrases department={department} />
          <Composer {...thread} />
        </>
      }
    >
      <ConversationWithRequests
        {...thread}
        placeholder={
          <QueryState query={threads}>
            {() => (
              <EmptyState
                icon={DEPARTMENT_ICONS[department]}
                title={t('messages.sayHello')}
                message={t(`messages.about.${department}`)}
              />
            )}
          </QueryState>
        }
      />
    </Screen>
  );
}

export function ThreadScreen() {
  const { department } = useParams();
  if (!DEPARTMENTS.includes(department)) return <Redirect href="/messages" />;
  return <Thread key={department} department={department} />;
}
