import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stack, Text } from '../../../components';
import { CardBox, LineFlags } from '../../../components/dietary';
import { quoted } from '../../../components/dietary/words';
import { spacing } from '../../../theme';
import { voidReasonLabel } from '../wording';
import { choicesOf } from './ticketWords';

export function TicketLine({ line, party }) {
  const { t } = useTranslation();
  const diner = party.find(({ id }) => id === line.forGuestId);

  if (line.voidReason) {
    return (
      <Stack gap="none">
        <Text color="muted" style={styles.voided}>
          {line.qty} × {line.name}
        </Text>
        <Text variant="small">
          {t('orders.board.voided', { reason: voidReasonLabel(t, line) })}
        </Text>
      </Stack>
    );
  }
  return (
    <Stack gap="none">
      <Text>
        <Text variant="strong">{line.qty} ×</Text> {line.name}
      </Text>
      {line.modifiers.length > 0 && <Text variant="small">{choicesOf(line)}</Text>}
      {line.note ? (
        <CardBox tone="warning" style={styles.note}>
          <Text variant="smallStrong" color="amber">
            {quoted(line.note)}
          </Text>
        </CardBox>
      ) : null}
      {diner && <Text variant="small">{t('orders.board.forGuest', { name: diner.name })}</Text>}
      {line.forGuestId && !diner && (
        <Text variant="smallStrong" color="red">
          {t('orders.board.forLeaver')}
        </Text>
      )}
      <LineFlags flags={line.flags} party={party} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  note: { marginVertical: spacing.xxs, paddingVertical: spacing.xs },
  voided: { textDecorationLine: 'line-through' },
});
