import { freeTimes, givesEnoughNotice, newBookingSchema } from '@concierge/rules/bookings';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBookTime, useResources, useSlots } from '../../api/bookings';
import { describeError } from '../../api/describeError';
import {
  Button,
  Card,
  EmptyState,
  Notice,
  QueryState,
  Screen,
  Text,
  toast,
} from '../../components';
import { useLeaveGuard, useZodForm } from '../../components/form';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { Redirect, useParams } from '../../navigation';
import { haptics } from '../../services/haptics';
import { useGuest } from '../../stores/guest';
import { BookingChoices } from './BookingChoices';
import { CancellationTerms } from './CancellationTerms';
import { ResourceSummary } from './ResourceSummary';
import { useDeskAction } from './useDeskAction';

const detailsSchema = newBookingSchema.pick({ partySize: true, note: true });

function Failure({ error }) {
  const { t } = useTranslation();
  const message = error.error === 'offline' ? t('bookings.needsConnection') : describeError(error);
  return <Notice role="alert" tone="danger" icon="alert-circle-outline" message={message} />;
}

export function BookingForm({ resource }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { isSelf, onBooked } = useGuest();
  const query = useSlots(resource.id);
  const { mutate, isPending, error, variables, booking } = useBookTime();
  const deskAction = useDeskAction(resource.type);
  const form = useZodForm(detailsSchema, { start: null, gender: '', partySize: 1, note: '' });
  const choices = useWatch({ control: form.control });
  const allowLeaving = useLeaveGuard(Boolean(choices.note));

  const slots = query.data?.filter((slot) => givesEnoughNotice(slot, now)) ?? [];
  const times = freeTimes(slots, choices);
  const time = times.find(({ start }) => start === choices.start);
  const total = resource.priceIdr * choices.partySize;

  const confirm = form.handleSubmit((details) => mutate({ ...details, slots: time.slots }));
  const celebrate = useEffectEvent(() => {
    haptics.success();
    toast(t(`bookings.done.${booking.status}`, { when: format.dateTime(booking.start) }));
    allowLeaving();
    onBooked(booking);
  });
  useEffect(() => void (booking?.id && celebrate()), [booking?.id]);

  // A refusal is about the time that was tried, so it goes once another is chosen.
  const failure = variables?.slots[0].start === choices.start && error;

  const footer = (
    <>
      {failure && <Failure error={failure} />}
      {time && <CancellationTerms resource={resource} start={time.start} now={now} />}
      {slots.length > 0 && (
        <Button
          label={t(time ? 'bookings.confirm' : 'bookings.chooseTime')}
          detail={time && total > 0 ? format.money(total) : undefined}
          disabled={!time}
          loading={isPending}
          onPress={confirm}
        />
      )}
    </>
  );

  return (
    <Screen title={resource.name} footer={footer} onRefresh={query.refetch}>
      <Card>
        <ResourceSummary resource={resource} />
        {resource.description ? <Text color="muted">{resource.description}</Text> : null}
        {resource.needsApproval && <Text variant="small">{t('bookings.needsApproval')}</Text>}
      </Card>
      {query.isPaused && !query.data ? (
        <EmptyState icon="wifi-off" title={t('bookings.needsConnection')} />
      ) : (
        <QueryState
          query={query}
          isEmpty={() => slots.length === 0}
          empty={
            <EmptyState
              icon="calendar-remove-outline"
              title={t('bookings.noTimes')}
              message={t('bookings.deskCanArrange')}
              action={isSelf && deskAction}
            />
          }
        >
          {() => <BookingChoices form={form} resource={resource} slots={slots} times={times} />}
        </QueryState>
      )}
    </Screen>
  );
}

export function BookingScreen() {
  const { t } = useTranslation();
  const { id, type: asked } = useParams();
  const type = asked === 'treatment' ? asked : 'experience';
  const query = useResources(type);
  const resource = query.data?.find((each) => each.id === id);

  if (resource) return <BookingForm resource={resource} />;
  return (
    <Screen title={t(`bookings.${type}.title`)}>
      <QueryState query={query}>
        {() => <Redirect href={type === 'treatment' ? '/spa' : '/experiences'} />}
      </QueryState>
    </Screen>
  );
}
