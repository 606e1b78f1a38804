import { MESSAGE_DEPARTMENTS } from '@concierge/rules/departments';
import { useTranslation } from 'react-i18next';
import { useThreads } from '../../api/messages';
import { Badge, QueryState, Screen, SectionHeading } from '../../components';
import { router } from '../../navigation';
import { useOutboxEntries } from '../../stores/outbox';
import { DEPARTMENT_ICONS } from './departmentIcons';
import { ThreadCard } from './ThreadCard';
import { useUnsentStatus } from './Unsent';

function UnsentBadge({ entry }) {
  return <Badge {...useUnsentStatus(entry)} />;
}

function DepartmentCard({ department, thread }) {
  const { t } = useTranslation();
  const unsent = useOutboxEntries('message').filter(
    ({ payload }) => payload.department === department,
  );
  const newest = unsent.at(-1);

  return (
    <ThreadCard
      icon={DEPARTMENT_ICONS[department]}
      title={t(`common.departments.${department}`)}
      at={!newest && thread?.lastMessageAt}
      lastMessage={
        newest ? { senderType: 'guest', body: newest.payload.body } : thread?.lastMessage
      }
      hint={t(`messages.about.${department}`)}
      unread={thread?.unreadGuest}
      onPress={() => router.push(`/thread/${department}`)}
    >
      {newest && <UnsentBadge entry={unsent[0]} />}
    </ThreadCard>
  );
}

/** Housekeeping is listed once it has written, or has been passed a message. */
const departmentsWith = (threads) => [
  ...new Set([...MESSAGE_DEPARTMENTS, ...threads.map(({ department }) => department)]),
];

export function MessagesScreen() {
  const { t } = useTranslation();
  const threads = useThreads();
  // A guest can write with no signal, even before any thread has been fetched.
  const query = threads.isPaused ? { data: threads.data ?? [] } : threads;

  return (
    <Screen
      title={t('messages.list.title')}
      subtitle={t('messages.replyHint')}
      onRefresh={threads.refetch}
    >
      <QueryState query={query}>
        {(started) => (
          <>
            {started.length === 0 && <SectionHeading title={t('messages.sayHello')} />}
            {departmentsWith(started).map((department) => (
              <DepartmentCard
                key={department}
                department={department}
                thread={started.find((thread) => thread.department === department)}
              />
            ))}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
