import { totalOf } from '@concierge/rules/menu/pricing';
import { VOID_CODES, voidReasonSchema } from '@concierge/rules/orders/schemas';
import { unvoided } from '@concierge/rules/orders/status';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVoidTicket } from '../../../api/orders/tickets';
import {
  Button,
  Chip,
  ChipRow,
  ChoiceRow,
  Inline,
  Sheet,
  Stack,
  Stepper,
  Text,
  toast,
} from '../../../components';
import { quoted } from '../../../components/dietary/words';
import { FormError, showServerError, TextField, useZodForm } from '../../../components/form';
import { useFormat } from '../../../hooks/useFormat';
import { newId } from '../../../services/ids';
import { voidReasonLabel } from '../wording';
import { choicesOf, titleOf } from './ticketWords';

/** All that tells two lines of one dish apart. */
function detailsOf(t, line, party) {
  const diner = party.find(({ id }) => id === line.forGuestId);
  return [
    choicesOf(line),
    diner && t('orders.board.forGuest', { name: diner.name }),
    line.note && quoted(line.note),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function VoidSheet({ ticket, onClose }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const form = useZodForm(voidReasonSchema, { reason: '' });
  const voidTicket = useVoidTicket(ticket.id);
  const lines = unvoided(ticket.lines);
  const wholeTicket = {
    key: ticket.id,
    label: t('orders.board.void.whole'),
    amountIdr: totalOf(lines),
  };
  const singleLines = lines.map((line) => ({
    key: line.id,
    line,
    label: `${line.qty} × ${line.name}`,
    hint: detailsOf(t, line, ticket.party),
    amountIdr: totalOf([line]),
  }));
  const choices = lines.length > 1 ? [...singleLines, wholeTicket] : singleLines;
  // One `clientId` for each choice, so that sending it again after a lost reply voids nothing more.
  const choiceOf = ({ key, line }, qty = line?.qty) => ({
    key,
    qty,
    seenQty: line?.qty,
    clientId: newId(),
  });
  const [choice, setChoice] = useState(() => (choices.length === 1 ? choiceOf(choices[0]) : {}));
  // A line that has shrunk since it was chosen must be chosen again.
  const chosen = choices.find(
    ({ key, line }) => key === choice.key && line?.qty === choice.seenQty,
  );
  const refundIdr = chosen?.line
    ? totalOf([{ ...chosen.line, qty: choice.qty }])
    : chosen?.amountIdr;
  const offeredReasons = new Map(
    VOID_CODES.map((voidCode) => [voidReasonLabel(t, { voidCode }), voidCode]),
  );

  const submit = form.handleSubmit(async ({ reason }) => {
    const why = offeredReasons.has(reason)
      ? { reasonCode: offeredReasons.get(reason) }
      : { reason };
    try {
      const { clientId, qty, seenQty } = choice;
      await voidTicket.mutateAsync({ ...why, clientId, lineId: chosen.line?.id, qty, seenQty });
      toast(t('orders.board.void.done', { amount: money(refundIdr) }));
      onClose();
    } catch (error) {
      showServerError(form, error);
    }
  });

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('orders.board.void.open', { ticket: titleOf(ticket) })}
      footer={
        <>
          <FormError form={form} />
          <Button
            variant="danger"
            label={t('orders.board.void.confirm')}
            detail={chosen && money(-refundIdr)}
            disabled={!chosen}
            loading={voidTicket.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Stack gap="none" role="radiogroup" aria-label={t('orders.board.void.what')}>
        {choices.map((each) => (
          <ChoiceRow
            key={each.key}
            kind="radio"
            label={each.label}
            hint={each.hint}
            trailing={money(each.amountIdr)}
            checked={each === chosen}
            onPress={() => setChoice(choiceOf(each))}
          />
        ))}
      </Stack>
      {chosen?.line?.qty > 1 && (
        <Inline spread>
          <Text variant="strong">{t('orders.board.void.howMany', { qty: chosen.line.qty })}</Text>
          <Stepper
            label={chosen.line.name}
            value={choice.qty}
            max={chosen.line.qty}
            onChange={(qty) => setChoice(choiceOf(chosen, qty))}
          />
        </Inline>
      )}
      <TextField
        control={form.control}
        name="reason"
        label={t('orders.board.void.reason')}
        hint={t('orders.board.void.reasonHint')}
      />
      <ChipRow wrap>
        {[...offeredReasons.keys()].map((reason) => (
          <Chip
            key={reason}
            label={reason}
            selected={form.watch('reason') === reason}
            onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
