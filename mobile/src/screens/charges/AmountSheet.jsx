import { typedChargeSchema } from '@concierge/rules/charges';
import { priceOf } from '@concierge/rules/typed';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, toast } from '../../components';
import {
  FormError,
  NumberField,
  showServerError,
  TextField,
  useZodForm,
} from '../../components/form';
import { useFormat } from '../../hooks/useFormat';

export const useAmountForm = (amountIdr = null) =>
  useZodForm(typedChargeSchema, { amountIdr, description: '' });

/** Asks for an amount and what it is for. `send` gets both, the amount negative for a credit. */
export function AmountSheet(props) {
  const { form, title, isCredit, amountHint, descriptionLabel, send, onClose, children } = props;
  const { t } = useTranslation();
  const { money } = useFormat();
  const sign = isCredit ? -1 : 1;
  const typed = form.watch('amountIdr');

  const submit = form.handleSubmit(async ({ amountIdr, description }) => {
    try {
      // After a lost reply, the amount that counted is the first one sent.
      const entered = await send({ amountIdr: sign * amountIdr, description });
      const amount = money(Math.abs(entered.amountIdr));
      toast(t(isCredit ? 'charges.staff.credited' : 'charges.staff.charged', { amount }));
      onClose();
    } catch (error) {
      showServerError(form, error);
    }
  });

  const footer = (
    <>
      <FormError form={form} />
      <Button
        label={t(isCredit ? 'charges.staff.confirmCredit' : 'charges.staff.confirmCharge')}
        detail={Number.isInteger(typed) ? money(sign * typed) : undefined}
        loading={form.formState.isSubmitting}
        onPress={submit}
      />
    </>
  );

  return (
    <Sheet visible title={title} onClose={onClose} footer={footer}>
      {children}
      <NumberField
        control={form.control}
        name="amountIdr"
        numberOf={priceOf}
        label={t('charges.staff.amount')}
        hint={amountHint}
      />
      <TextField
        control={form.control}
        name="description"
        label={descriptionLabel ?? t('charges.staff.reason')}
        hint={t('charges.staff.reasonHint')}
      />
    </Sheet>
  );
}
