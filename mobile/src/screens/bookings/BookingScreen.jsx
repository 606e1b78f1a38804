import { freeTimes, givesEnoughNotice, newBookingSchema } from '@concierge/rules/bookings';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBookTime, useResources, useSlots } from '../../api/bookings';
import { describeError } from '../../api/describeError';
import { Button, Card, EmptyState, QueryState, Screen, Text, toast } from '../../components';
import { FormError, useLeaveGuard, useZodForm } from '../../components/form';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { haptics } from '../../services/haptics';
import { BookingChoices, BookingTerms } from './BookingChoices';
import { ResourceSummary } from './ResourceSummary';
import { useDeskAction } from './useDeskAction';

const detailsSchema = newBookingSchema.pick({ partySize: true, note: true });

function BookingForm({ resource }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const query = useSlots(resource.id);
  const booking = useBookTime();
  const deskAction = useDeskAction(resource.type);
  const form = useZodForm(detailsSchema, { start: null, gender: '', partySize: 1, note: '' });
  const choices = useWatch({ control: form.control });
  const allowLeaving = useLeaveGuard(Boolean(choices.note));

  const slots = query.data?.filter((slot) => givesEnoughNotice(slot, now)) ?? [];
  const times = freeTimes(slots, choices);
  const time = times.find(({ start }) => start === choices.start);
  const total = resource.priceIdr * choices.partySize;

  const confirm = form.handleSubmit(async (details) => {
    try {
      const { status, start } = await booking.mutateAsync({ ...details, slots: time.slots });
      haptics.success();
      toast(t(`bookings.done.${status}`, { when: format.dateTime(start) }));
      allowLeaving();
      router.dismissTo('/bookings');
    } catch (failure) {
      const message =
        failure.error === 'offline' ? t('bookings.needsConnection') : describeError(failure);
      form.setError('root.server', { message });
    }
  });

  const footer = (
    <>
      <FormError form={form} />
      {time && <BookingTerms resource={resource} start={time.start} now={now} />}
      {slots.length > 0 && (
        <Button
          label={t(time ? 'bookings.confirm' : 'bookings.chooseTime')}
          detail={time && total > 0 ? format.money(total) : undefined}
          disabled={!time}
          loading={booking.isPending}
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
              action={deskAction}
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
  const { id, type: asked } = useLocalSearchParams();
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
