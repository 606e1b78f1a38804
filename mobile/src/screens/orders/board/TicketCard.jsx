import { nextStatus } from '@concierge/rules/orders/status';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAcknowledgeAlert, useAdvanceTicket } from '../../../api/orders/tickets';
import {
  Button,
  Card,
  IconButton,
  Inline,
  Stack,
  Text,
  toastError,
  Touchable,
} from '../../../components';
import { CardBox, DietaryAlert, PartyNeeds } from '../../../components/dietary';
import { AgeBadge } from '../../../components/staff/AgeBadge';
import { useFormat } from '../../../hooks/useFormat';
import { haptics } from '../../../services/haptics';
import { radii, spacing } from '../../../theme';
import { placeLabel } from '../wording';
import { TicketLine } from './TicketLine';

export const titleOf = (ticket) => `${ticket.orderNumber} · ${ticket.outletName}`;

function Destination({ ticket: { destination, guest, movedAt, formerDestination } }) {
  const { t } = useTranslation();
  const { time } = useFormat();

  return (
    <>
      <Stack gap="none">
        <Text variant="section">{placeLabel(t, destination)}</Text>
        <Text variant="small">{[guest.name, destination.area].filter(Boolean).join(' · ')}</Text>
      </Stack>
      {formerDestination ? (
        <CardBox tone="warning">
          <Text variant="smallStrong" color="amber">
            {t('orders.board.moved', { time: time(movedAt) })}
          </Text>
          <Text variant="small" color="amber">
            {t('orders.board.movedFrom', { place: placeLabel(t, formerDestination) })}
          </Text>
        </CardBox>
      ) : null}
    </>
  );
}

export const TicketCard = memo(function TicketCard({
  ticket,
  minutesOld,
  overdue,
  readOnly,
  onVoid,
}) {
  const { t } = useTranslation();
  const advance = useAdvanceTicket(ticket.id);
  const acknowledge = useAcknowledgeAlert(ticket.id);
  const { dietaryAlert, party } = ticket;
  const title = titleOf(ticket);
  const busy = advance.isPending || acknowledge.isPending;

  function act() {
    haptics.tap();
    const sent = dietaryAlert
      ? acknowledge.mutateAsync(dietaryAlert.version)
      : advance.mutateAsync(nextStatus(ticket));
    sent.catch(toastError);
  }

  // The whole card advances, for a cook with full hands. An alert takes its own button.
  const pressable = !readOnly && !busy && !dietaryAlert;

  return (
    <Touchable role="none" accessible={false} tabIndex={-1} onPress={pressable ? act : undefined}>
      <Card
        role="group"
        aria-label={title}
        tone={overdue || dietaryAlert ? 'alert' : undefined}
        style={styles.card}
      >
        <Inline spread wrap gap="xs">
          <Text variant="strong" role="heading" aria-level={3}>
            {title}
          </Text>
          <AgeBadge minutes={minutesOld} overdue={overdue} />
        </Inline>
        <Destination ticket={ticket} />
        {dietaryAlert && <DietaryAlert alert={dietaryAlert} party={party} />}
        <PartyNeeds party={party} />
        {ticket.lines.map((line) => (
          <TicketLine key={line.id} line={line} party={party} />
        ))}
        {!readOnly && (
          <Inline gap="xs">
            <Button
              compact
              variant={dietaryAlert || ticket.status === 'placed' ? 'primary' : 'secondary'}
              label={t(
                dietaryAlert
                  ? 'orders.board.acknowledge'
                  : `orders.board.advance.${nextStatus(ticket)}`,
              )}
              loading={busy}
              onPress={act}
              style={styles.action}
            />
            <IconButton
              icon="playlist-remove"
              label={t('orders.board.void.open', { ticket: title })}
              onPress={() => onVoid(ticket.id)}
              style={styles.void}
            />
          </Inline>
        )}
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  action: { flex: 1, paddingHorizontal: spacing.xs },
  void: { borderRadius: radii.md },
});
