import { useEffect, useRef } from 'react';
import { api } from '../../api/client';
import { useMe } from '../../api/guests';
import { useOnline } from '../../stores/connection';
import { useLanguage } from '../../stores/language';

/**
 * Tells the server a guest's language, for mail and for staff. It does so once for each choice, or
 * two of their devices in different languages would answer each other for ever.
 */
export function OwnLanguage() {
  const language = useLanguage();
  const isOnline = useOnline();
  const guest = useMe().data?.guest;
  const told = useRef();

  useEffect(() => {
    if (!guest || !isOnline || told.current === language) return;
    told.current = language;
    if (guest.language !== language)
      api.patch('/guest/contact', { language }).catch(() => (told.current = undefined));
  }, [guest, isOnline, language]);

  return null;
}
