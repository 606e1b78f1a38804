import { reason } from '@concierge/rules/bookings';
import { date as dateField, id, timeOfDay } from '@concierge/rules/fields';
import { resortMoment, shiftDate, toInstant } from '@concierge/rules/resortTime';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAddTimeOff, useReopenTimeOff } from '../../../api/bookings';
import { useResort } from '../../../api/resort';
import { Button, confirm, Row, Sheet, toast, toastError } from '../../../components';
import {
  FormError,
  SelectField,
  showServerError,
  TextField,
  TimeField,
  useZodForm,
} from '../../../components/form';
import { DateField } from '../../../components/form/DateField';
import { useFormat } from '../../../hooks/useFormat';
import { joined } from '../words';

const timeOrBlank = timeOfDay.or(z.literal(''));
const formSchema = z.object({
  staffId: id,
  firstDay: dateField,
  from: timeOrBlank,
  lastDay: dateField,
  until: timeOrBlank,
  note: reason,
});

export function TimeOffSheet({ date, hosts, onClose }) {
  const { t } = useTranslation();
  const { utcOffset } = useResort();
  const adding = useAddTimeOff();
  const form = useZodForm(formSchema, {
    firstDay: date,
    from: '',
    lastDay: date,
    until: '',
    note: '',
  });
  const field = (name) => ({ control: form.control, name, label: t(`bookings.timeOff.${name}`) });
  const at = (day, time) => toInstant(resortMoment(day, time || '00:00', utcOffset));

  const save = form.handleSubmit(async ({ firstDay, from, lastDay, until, ...rest }) => {
    const span = {
      from: at(firstDay, from),
      until: at(until ? lastDay : shiftDate(lastDay, 1), until),
    };
    try {
      const { length: count } = (await adding.mutateAsync({ ...rest, ...span })).bookings;
      toast(count > 0 ? t('bookings.timeOff.toMove', { count }) : t('bookings.timeOff.saved'));
      onClose();
    } catch (error) {
      showServerError(form, error);
    }
  });

  const footer = (
    <>
      <FormError form={form} />
      <Button label={t('bookings.timeOff.save')} loading={adding.isPending} onPress={save} />
    </>
  );

  return (
    <Sheet visible title={t('bookings.timeOff.title')} onClose={onClose} footer={footer}>
      <SelectField
        {...field('staffId')}
        options={hosts.map((host) => ({ value: host.id, label: host.name }))}
      />
      <DateField {...field('firstDay')} />
      <TimeField {...field('from')} />
      <DateField {...field('lastDay')} />
      <TimeField {...field('until')} />
      <TextField {...field('note')} hint={t('bookings.timeOff.noteHint')} />
    </Sheet>
  );
}

export function TimeOffRow({ name, timeOff: { id: timeOffId, from, until, note } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const reopening = useReopenTimeOff();
  const title = joined(name, t('bookings.timeOff.off'), note);

  const isWholeDays = [from, until].every((edge) => format.time(edge) === '00:00');
  const edges = isWholeDays
    ? [from, Date.parse(until) - 1].map(format.day)
    : [from, until].map(format.dateTime);
  const span = [...new Set(edges)].join(' – ');

  async function reopen() {
    const confirmLabel = t('bookings.calendar.reopen');
    if (
      await confirm({ title: t('bookings.timeOff.reopen', { name }), message: span, confirmLabel })
    )
      reopening
        .mutateAsync(timeOffId)
        .then(() => toast(t('bookings.calendar.reopened')), toastError);
  }

  return (
    <Row
      title={title}
      subtitle={span}
      trailing={
        <Button
          compact
          variant="secondary"
          label={t('bookings.calendar.reopen')}
          loading={reopening.isPending}
          onPress={reopen}
        />
      }
    />
  );
}
