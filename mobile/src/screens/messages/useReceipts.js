import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { sendEvent } from '../../api/live';
import { useThreads } from '../../api/messages';
import { useLive } from '../../stores/connection';
import { usePerson } from '../../stores/session';

const useInForeground = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

/** Tells the other side that their messages have reached this device. */
export function useDeliveryReceipts() {
  const { role } = usePerson();
  const { data: threads } = useThreads();
  const live = useLive();

  useEffect(() => {
    if (!live) return;
    for (const { id, messageCount, lastMessage } of threads ?? []) {
      if (lastMessage.senderType !== role && !lastMessage.deliveredAt)
        sendEvent('message.delivered', { threadId: id, upTo: messageCount });
    }
  }, [threads, live, role]);
}

/** Marks the other side's messages as read up to a position, while someone can be looking at them. */
export function useReadReceipts(threadId, upTo) {
  const isWatched = [useLive(), useIsFocused(), useInForeground()].every(Boolean);

  useEffect(() => {
    if (isWatched && upTo) sendEvent('message.read', { threadId, upTo });
  }, [isWatched, threadId, upTo]);
}
