import { totalOf } from '@concierge/rules/menu/pricing';
import { VOID_CODES, voidReasonSchema } from '@concierge/rules/orders/schemas';
import { unvoided } from '@concierge/rules/orders/status';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVoidTicket } from '../../../api/orders/tickets';
import { Button, Chip, ChipRow, ChoiceRow, Sheet, Stack, toast } from '../../../components';
import { FormError, showServerError, TextField, useZodForm } from '../../../components/form';
import { useFormat } from '../../../hooks/useFormat';
import { voidReasonLabel } from '../wording';
import { titleOf } from './TicketCard';
import { choicesOf } from './TicketLine';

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
    lineId: line.id,
    label: `${line.qty} × ${line.name}`,
    hint: choicesOf(line),
    amountIdr: totalOf([line]),
  }));
  const choices = lines.length > 1 ? [...singleLines, wholeTicket] : singleLines;
  const [chosenKey, setChosenKey] = useState(choices.length === 1 ? choices[0].key : null);
  const chosen = choices.find(({ key }) => key === chosenKey);
  const offeredReasons = new Map(
    VOID_CODES.map((voidCode) => [voidReasonLabel(t, { voidCode }), voidCode]),
  );

  const submit = form.handleSubmit(async ({ reason }) => {
    const why = offeredReasons.has(reason)
      ? { reasonCode: offeredReasons.get(reason) }
      : { reason };
    try {
      await voidTicket.mutateAsync({ ...why, lineId: chosen.lineId });
      toast(t('orders.board.void.done', { amount: money(chosen.amountIdr) }));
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
            detail={chosen && money(-chosen.amountIdr)}
            disabled={!chosen}
            loading={voidTicket.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Stack gap="none" role="radiogroup" aria-label={t('orders.board.void.what')}>
        {choices.map(({ key, label, hint, amountIdr }) => (
          <ChoiceRow
            key={key}
            kind="radio"
            label={label}
            hint={hint}
            trailing={money(amountIdr)}
            checked={key === chosenKey}
            onPress={() => setChosenKey(key)}
          />
        ))}
      </Stack>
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
