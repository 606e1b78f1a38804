import { bodyLength, LONGEST_BODY } from '@concierge/rules/messages';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queue } from '../../api/outbox/messages';
import { toastError } from '../../components';
import { useLeaveGuard } from '../../components/form';
import { haptics } from '../../services/haptics';
import { draftText, setDraftText, useDraftText } from '../../stores/drafts';

/**
 * The text and photo of a `message` or `request` being written, until they are safely queued.
 * The text is saved on the device as it is typed. A photo lasts only as long as its screen.
 */
export function useDraft(kind, fields) {
  const { t } = useTranslation();
  const place = [kind, ...Object.values(fields)].join('.');
  const text = useDraftText(place);
  const setText = (typed) => setDraftText(place, typed);
  const [photo, setPhoto] = useState(null);
  const isQueueing = useRef(false);

  const body = text.trim();
  const isEmpty = !body && !photo;
  const excess = bodyLength(body) - LONGEST_BODY;
  useLeaveGuard(Boolean(photo));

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
      setText(text + draftText(place));
      setPhoto(photo);
      toastError(error);
    } finally {
      isQueueing.current = false;
    }
  }

  const error = excess > 0 ? t('messages.tooLong', { count: excess }) : undefined;
  return { text, setText, photo, setPhoto, isEmpty, error, send };
}
