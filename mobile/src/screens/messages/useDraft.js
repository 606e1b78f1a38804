import { bodyLength, LONGEST_BODY } from '@concierge/rules/messages';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queue } from '../../api/outbox/messaging';
import { toastError } from '../../components';
import { useLeaveGuard } from '../../components/form';
import { haptics } from '../../services/haptics';

/** The text and photo of a `message` or `request` being written, until they are safely queued. */
export function useDraft(kind, fields) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [photo, setPhoto] = useState(null);
  const isQueueing = useRef(false);

  const body = text.trim();
  const isEmpty = !body && !photo;
  const excess = bodyLength(body) - LONGEST_BODY;
  useLeaveGuard(!isEmpty);

  async function send() {
    if (isQueueing.current) return;
    isQueueing.current = true;
    // Cleared first, so that nothing typed in the meantime is wiped with it.
    setText('');
    setPhoto(null);
    try {
      await queue(kind, { ...fields, body, photo });
      haptics.tap();
    } catch (error) {
      setText((typedSince) => text + typedSince);
      setPhoto(photo);
      toastError(error);
    } finally {
      isQueueing.current = false;
    }
  }

  const error = excess > 0 ? t('messaging.tooLong', { count: excess }) : undefined;
  return { text, setText, photo, setPhoto, isEmpty, error, send };
}
