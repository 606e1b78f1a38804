import { MESSAGE_DEPARTMENTS } from '@concierge/rules/departments';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useThreads } from '../../api/threads';
import { EmptyState, QueryState, Screen } from '../../components';
import { Composer } from './Composer';
import { Conversation } from './Conversation';
import { DEPARTMENT_ICONS } from './departmentIcons';
import { useOtherIsTyping } from './useTyping';

function Thread({ department }) {
  const { t } = useTranslation();
  const threads = useThreads();
  const threadId = threads.data?.find((thread) => thread.department === department)?.id;
  const typing = useOtherIsTyping(threadId);
  const thread = { address: { department }, threadId };

  return (
    <Screen
      scroll={false}
      title={t(`common.departments.${department}`)}
      subtitle={t(typing ? 'messaging.thread.typing' : 'messaging.replyHint')}
      footer={<Composer {...thread} />}
    >
      <Conversation
        {...thread}
        placeholder={
          <QueryState query={threads}>
            {() => (
              <EmptyState
                icon={DEPARTMENT_ICONS[department]}
                title={t('messaging.sayHello')}
                message={t(`messaging.about.${department}`)}
              />
            )}
          </QueryState>
        }
      />
    </Screen>
  );
}

export function ThreadScreen() {
  const { department } = useLocalSearchParams();
  if (!MESSAGE_DEPARTMENTS.includes(department)) return <Redirect href="/messages" />;
  return <Thread key={department} department={department} />;
}
