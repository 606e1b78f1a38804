import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useMessages } from '../../api/messages';
import { Button, QueryState, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useOutboxEntries } from '../../stores/outbox';
import { usePerson } from '../../stores/session';
import { spacing } from '../../theme';
import { SentBubble, UnsentBubble } from './Bubble';
import { invertedScrolling } from './invertedScrolling';
import { useNewestInView } from './useNewestInView';
import { useReadReceipts } from './useReceipts';

function isFor({ department, threadId, guestId }, { kind, payload }) {
  if (kind === 'request') return payload.kind === 'special' && department === 'front';
  if (payload.department) return payload.department === department;
  return payload.threadId ? payload.threadId === threadId : payload.guestId === guestId;
}

/** What waits in the outbox for this thread, newest first, less what the socket has confirmed. */
function useUnsent(thread, messages) {
  return useOutboxEntries('message', 'request')
    .filter((entry) => isFor(thread, entry))
    .filter((entry) => !messages.some(({ clientId }) => clientId === entry.id))
    .reverse();
}

function Earlier({ history }) {
  const { t } = useTranslation();
  if (!history.hasNextPage) return null;
  return (
    <Button
      variant="link"
      label={t('messages.thread.earlier')}
      loading={history.isFetchingNextPage && !history.isPaused}
      onPress={() => history.fetchNextPage()}
    />
  );
}

/**
 * A thread's messages. `placeholder` is shown for a thread that has not begun, and
 * `renderBadge(message)` under a message. `guestId` finds what staff have queued by that name.
 */
export function Conversation({ address, threadId, guestId, placeholder, renderBadge }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = usePerson();
  const history = useMessages(threadId);
  const messages = history.data ?? [];
  const unsent = useUnsent({ ...address, threadId, guestId }, messages);
  const { listProps, isAtNewest, showNewest } = useNewestInView(unsent[0]?.id);
  const unread = messages.find(({ senderType, readAt }) => senderType !== role && !readAt);
  useReadReceipts(threadId, isAtNewest && unread?.position);

  if (unsent.length + messages.length === 0) {
    return (
      <View style={styles.middle}>
        {threadId ? <QueryState query={history}>{() => placeholder}</QueryState> : placeholder}
      </View>
    );
  }

  function renderRow({ item, index }) {
    if (index < unsent.length) return <UnsentBubble entry={item} />;
    const previous = messages[index - unsent.length + 1];
    const day = format.relativeDay(item.sentAt);
    return (
      <View>
        {(!previous || format.relativeDay(previous.sentAt) !== day) && (
          <Text variant="eyebrow" center style={styles.day}>
            {day}
          </Text>
        )}
        <SentBubble message={item} isOurs={item.senderType === role} badge={renderBadge(item)} />
      </View>
    );
  }

  return (
    <>
      <FlatList
        inverted
        {...listProps}
        {...invertedScrolling}
        role="log"
        aria-label={t('messages.list.title')}
        tabIndex={0}
        data={[...unsent, ...messages]}
        keyExtractor={(item) => item.id}
        renderItem={renderRow}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        onEndReached={() => history.hasNextPage && !history.isFetching && history.fetchNextPage()}
        onEndReachedThreshold={0.5}
        ListFooterComponent={<Earlier history={history} />}
        contentContainerStyle={styles.list}
      />
      {unread && !isAtNewest && (
        <Button
          compact
          variant="navy"
          icon="arrow-down"
          label={t('messages.thread.newMessage')}
          onPress={showNewest}
          style={styles.cue}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  list: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  cue: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
  day: { marginTop: spacing.lg },
});
