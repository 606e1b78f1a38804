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
import { useReadReceipts } from './useReceipts';

const isFor = ({ department, threadId }, { kind, payload }) =>
  kind === 'request'
    ? payload.kind === 'special' && department === 'front'
    : payload.department === department && payload.threadId === threadId;

/** What waits in the outbox for this thread, newest first, less what the socket has confirmed. */
function useUnsent(address, messages) {
  return useOutboxEntries('message', 'request')
    .filter((entry) => isFor(address, entry))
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
 * `renderBadge(message)` under a message.
 */
export function Conversation({ address, threadId, placeholder, renderBadge }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = usePerson();
  const history = useMessages(threadId);
  const messages = history.data ?? [];
  const unsent = useUnsent(address, messages);
  useReadReceipts(threadId, messages);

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
    <FlatList
      inverted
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
      ListFooterComponent={<Earlier history={history} />}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  list: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  day: { marginTop: spacing.lg },
});
