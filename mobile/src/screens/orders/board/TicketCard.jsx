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
import { MessageGuestButton } from '../../../components/staff/MessageGuestButton';
import { useFormat } from '../../../hooks/useFormat';
import { haptics } from '../../../services/haptics';
import { radii, spacing } from '../../../theme';
import { otherLanguageName } from '../../../utils/languageName';
import { placeLabel } from '../wording';
import { TicketLine } from './TicketLine';
import { takenOutLabel, titleOf } from './ticketWords';

function Head({ ticket, children }) {
  const { t } = useTranslation();
  const { time } = useFormat();
  const { destination, guest, deliverAt, movedAt, formerDestination } = ticket;

  return (
    <>
      <Stack gap="none">
        <Inline spread wrap gap="xxs">
          <Text variant="heading" role="heading" aria-level={3}>
            {placeLabel(t, destination)}
          </Text>
          {children}
        </Inline>
        <Text variant="small">
          {[guest.name, otherLanguageName(t, guest.language), destination.area, ticket.outletName]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {deliverAt ? (
          <Text variant="strong" color="orangeText">
            {t('orders.board.deliverAt', { time: time(deliverAt) })}
          </Text>
        ) : null}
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

/** Who else has a hand in the order. */
function Others({ ticket }) {
  const { t } = useTranslation();
  const outlets = ticket.otherTickets.map(({ outletName, status }) =>
    t('orders.board.alsoFrom', { outlet: outletName, status: t(`orders.status.${status}`) }),
  );
  const takenBy = ticket.takenBy && t('orders.board.takenBy', { name: ticket.takenBy });

  return [...outlets, takenBy, takenOutLabel(t, ticket)].filter(Boolean).map((words) => (
    <Text key={words} variant="small">
      {words}
    </Text>
  ));
}

/** A ticket that waits for `later` has no age, and can only be voided. */
export const TicketCard = memo(function TicketCard({
  ticket,
  minutesOld,
  overdue,
  readOnly,
  later,
  onVoid,
}) {
  const { t } = useTranslation();
  const advance = useAdvanceTicket(ticket.id);
  const acknowledge = useAcknowledgeAlert(ticket.id);
  const { dietaryAlert, party, orderNumber } = ticket;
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
  const pressable = !readOnly && !later && !busy && !dietaryAlert;

  return (
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      meaning={dietaryAlert?.version}
      onPress={pressable ? act : undefined}
    >
      <Card
        role="group"
        aria-label={title}
        tone={overdue || dietaryAlert ? 'alert' : undefined}
        style={styles.card}
      >
        <Head ticket={ticket}>
          {later ? (
            <Text variant="smallStrong">{orderNumber}</Text>
          ) : (
            <AgeBadge number={orderNumber} minutes={minutesOld} overdue={overdue} />
          )}
        </Head>
        {dietaryAlert && <DietaryAlert alert={dietaryAlert} party={party} />}
        <PartyNeeds party={party} style={styles.needs} />
        <Stack gap="xs">
          {ticket.lines.map((line) => (
            <TicketLine key={line.id} line={line} party={party} />
          ))}
        </Stack>
        <Others ticket={ticket} />
        {!readOnly && (
          <Inline gap="xs" style={styles.actions}>
            {!later && (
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
            )}
            <MessageGuestButton iconOnly guestId={ticket.guest.id} style={styles.tool} />
            <IconButton
              icon="playlist-remove"
              label={t('orders.board.void.open', { ticket: title })}
              onPress={() => onVoid(ticket.id)}
              style={styles.tool}
            />
          </Inline>
        )}
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm, borderRadius: radii.lg },
  needs: {
    gap: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.sm,
  },
  actions: { justifyContent: 'flex-end' },
  action: { flex: 1, paddingHorizontal: spacing.xs },
  tool: { borderRadius: radii.md },
});
