import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import {
  EmptyState,
  IconButton,
  listPadding,
  QueryState,
  SectionHeading,
  StaffScreen,
} from '../../components';
import { useNow } from '../../hooks/useNow';
import { router } from '../../navigation';
import { usePerson } from '../../stores/session';
import { spacing } from '../../theme';
import { ThreadCard } from '../messages/ThreadCard';
import { WaitingBadge, waitingTone } from '../messages/WaitingBadge';
import { StaffRequestCard } from '../requests/StaffRequestCard';
import { DepartmentBadge, OverdueCard } from './OverdueCard';
import { useInbox } from './useInbox';

const CLOCK_TICK_MS = 10_000;

function InboxThread({ thread, now }) {
  const { t } = useTranslation();
  const { id, waitingSince, lastMessageAt, lastMessage, unreadStaff } = thread;
  return (
    <ThreadCard
      title={t('inbox.who', thread)}
      tone={waitingTone(waitingSince, now)}
      at={lastMessageAt}
      lastMessage={lastMessage}
      unread={unreadStaff}
      onPress={() => router.push(`/staff/thread/${id}`)}
    >
      <DepartmentBadge department={thread.department} />
      {waitingSince && <WaitingBadge since={waitingSince} now={now} />}
    </ThreadCard>
  );
}

function InboxList({ inbox }) {
  const { t } = useTranslation();
  const now = useNow(CLOCK_TICK_MS);
  const sections = Object.entries(inbox).map(([key, data]) => ({ key, data }));

  return (
    <SectionList
      tabIndex={0}
      sections={sections.filter(({ data }) => data.length > 0)}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[listPadding, styles.list]}
      ListHeaderComponent={
        inbox.overdue.length + inbox.waiting.length + inbox.inProgress.length === 0 ? (
          <EmptyState
            icon="inbox-outline"
            title={t('inbox.empty')}
            message={t('inbox.emptyHint')}
          />
        ) : null
      }
      renderSectionHeader={({ section: { key, data } }) => (
        <SectionHeading title={`${t(`inbox.${key}`)} · ${data.length}`} />
      )}
      renderItem={({ item: { thread, request, work } }) => {
        if (thread) return <InboxThread thread={thread} now={now} />;
        if (request) return <StaffRequestCard request={request} now={now} />;
        return <OverdueCard work={work} now={now} />;
      }}
    />
  );
}

export function InboxScreen() {
  const { t } = useTranslation();
  const { department } = usePerson();
  return (
    <StaffScreen
      watched
      scroll={false}
      title={t('common.staff.tools.inbox')}
      subtitle={t(`common.departments.${department}`)}
      action={
        <IconButton
          variant="onNavy"
          icon="message-plus-outline"
          label={t('inbox.messageGuest')}
          onPress={() => router.push('/staff/message')}
        />
      }
    >
      <QueryState query={useInbox()}>{(inbox) => <InboxList inbox={inbox} />}</QueryState>
    </StaffScreen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
