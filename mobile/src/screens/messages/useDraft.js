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
  const [comingPhoto, setComingPhoto] = useState(null);
  const isQueueing = useRef(false);

  const isEmpty = !text.trim() && !photo;
  const excess = bodyLength(text.trim()) - LONGEST_BODY;
  useLeaveGuard(Boolean(photo));

  async function attach(picking) {
    const coming = picking.catch((error) => void toastError(error));
    setComingPhoto(coming);
    const picked = await coming;
    setComingPhoto(null);
    if (picked) setPhoto(picked);
  }

  async function queueWith(attached) {
    const typed = draftText(place);
    // Cleared first, so that nothing typed in the meantime is wiped with it.
    setText('');
    setPhoto(null);
    try {
      await queue(kind, { ...fields, body: typed.trim(), photo: attached });
      haptics.tap();
    } catch (error) {
      setText(typed + draftText(place));
      setPhoto(attached);
      toastError(error);
    }
  }

  /** Waits for a photo that is being prepared. If that comes to nothing, the words stay unsent. */
  async function send() {
    if (isQueueing.current) return;
    isQueueing.current = true;
    const attached = comingPhoto ? await comingPhoto : photo;
    if (attached || !comingPhoto) await queueWith(attached);
    isQueueing.current = false;
  }

  const error = excess > 0 ? t('messages.tooLong', { count: excess }) : undefined;
  const isPreparing = Boolean(comingPhoto);
  return { text, setText, photo, setPhoto, attach, isPreparing, isEmpty, error, send };
}
