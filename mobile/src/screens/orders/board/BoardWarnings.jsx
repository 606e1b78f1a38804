import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice, Touchable } from '../../../components';
import { useLive } from '../../../stores/connection';
import { spacing } from '../../../theme';
import { useChime } from './useChime';

// Long enough for the socket to open when the board does.
const CONNECTING_MS = 2000;

function NotLive() {
  const { t } = useTranslation();
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setDue, CONNECTING_MS, true);
    return () => clearTimeout(timer);
  }, []);

  if (!due) return null;
  return (
    <Notice
      tone="alert"
      icon="wifi-off"
      title={t('orders.board.notLive.title')}
      message={t('orders.board.notLive.message')}
      style={styles.warning}
    />
  );
}

function Chime({ tickets }) {
  const { t } = useTranslation();
  const calling = tickets.filter((ticket) => ticket.status === 'placed' || ticket.dietaryAlert);
  if (!useChime(calling.at(-1)?.id)) return null;

  // Any touch of the page unblocks the sound, so the button needs no handler of its own.
  return (
    <Touchable style={styles.warning}>
      <Notice
        tone="alert"
        icon="volume-off"
        title={t('orders.board.soundBlocked.title')}
        message={t('orders.board.soundBlocked.message')}
      />
    </Touchable>
  );
}

/** The ways in which the board could let an order pass unnoticed. It rings for `chimeFor`, if given. */
export function BoardWarnings({ chimeFor, fetchFailed }) {
  const live = useLive() && !fetchFailed;
  return (
    <View role="alert">
      {!live && <NotLive />}
      {chimeFor && <Chime tickets={chimeFor} />}
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { marginHorizontal: spacing.xl, marginVertical: spacing.sm },
});
