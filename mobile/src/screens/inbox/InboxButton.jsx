import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components';
import { Count } from '../../components/Count';
import { router } from '../../navigation';
import { spacing } from '../../theme';
import { useInbox } from './useInbox';

/** For the header of a board that staff keep open all day. It appears only while a guest waits. */
export function InboxButton() {
  const { t } = useTranslation();
  const count = useInbox().data?.waiting.length;
  if (!count) return null;

  return (
    <View>
      <IconButton
        variant="onNavy"
        icon="inbox-outline"
        label={t('inbox.open', { count })}
        onPress={() => router.push('/staff/inbox')}
      />
      <Count value={count} style={styles.count} />
    </View>
  );
}

const styles = StyleSheet.create({
  count: { top: -spacing.xs, marginLeft: spacing.xs, pointerEvents: 'none' },
});
