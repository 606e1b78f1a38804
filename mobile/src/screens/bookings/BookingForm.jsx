import {
  cancelDeadline,
  freeTimes,
  givesEnoughNotice,
  hasEnded,
  isPastCutoff,
  newBookingSchema,
} from '@concierge/rules/bookings';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBookTime, useSlots } from '../../api/bookings';
import { describeError } from '../../api/describeError';
import { Button, EmptyState, Notice, QueryState, Text, toast } from '../../components';
import { useLeaveGuard, useZodForm } from '../../components/form';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { haptics } from '../../services/haptics';
import { useOnline } from '../../stores/connection';
import { useGuest } from '../../stores/guest';
import { BookingChoices } from './BookingChoices';
import { ResourceScreen } from './ResourceScreen';
import { useDeskAction } from './useDeskAction';
import { useSecondThoughts } from './useSecondThoughts';

function CancellationTerms({ resource, start, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const booking = { ...resource, start };

  return isPastCutoff(booking, now) ? (
    <Text variant="smallStrong" color="amber" center>
      {t('bookings.insideCutoff')}
    </Text>
  ) : (
    <Text variant="small" center>
      {t('bookings.cancelUntil', { when: format.dateTime(cancelDeadline(booking)) })}
    </Text>
  );
}

const detailsSchema = newBookingSchema.pick({ note: true });

function Failure({ error }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  if (error.isUnsent && isOnline) return null;

  const unanswered = t(isOnline ? 'bookings.unanswered' : 'bookings.needsConnection');
  const message = error.status === 0 ? unanswered : describeError(error);
  return <Notice role="alert" tone="danger" icon="alert-circle-outline" message={message} />;
}

/** Staff are shown who will take it, so they book that way or not at all. */
const wayWith = (staffId, ways) =>
  ways.find((way) => way.some((slot) => slot.staffId === staffId)) ?? ways[0];

/** `tapped` is the `{start, staffId}` that staff chose in the calendar. */
export function BookingForm({ resource, tapped = {}, ...frameProps }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { id, isSelf, party, onBooked } = useGuest();
  const query = useSlots(resource.id);
  const { mutate, isPending, error, variables, booking } = useBookTime(useSecondThoughts());
  const deskAction = useDeskAction(resource.type);
  const form = useZodForm(detailsSchema, {
    start: tapped.start ?? null,
    gender: '',
    attendeeIds: [id],
    others: 0,
    note: '',
  });
  const { start, gender, attendeeIds, others, note } = useWatch({ control: form.control });
  const allowLeaving = useLeaveGuard(Boolean(note));
  // The price and cutoff as they were when the time was chosen.
  const [seen, setSeen] = useState(resource);

  const goingIds =
    party.length > 1
      ? party.map((each) => each.id).filter((each) => attendeeIds.includes(each))
      : [id];
  const partySize = goingIds.length + others;
  const slots = (query.data ?? []).filter((slot) =>
    isSelf ? givesEnoughNotice(slot, now) : !hasEnded(slot, now),
  );
  const times = freeTimes(slots, { partySize, gender, isTreatment: resource.type === 'treatment' });
  const time = partySize > 0 && times.find((each) => each.start === start);
  const ways = time && (isSelf ? time.ways : [wayWith(tapped.staffId, time.ways)]);
  const hosts = ways ? ways[0].flatMap((slot) => slot.staffName ?? []).join(', ') : '';

  const book = form.handleSubmit((details) =>
    mutate({
      ...details,
      ways,
      partySize,
      attendeeIds: goingIds,
      therapistGender: gender || null,
      expectedTotalIdr: seen.priceIdr * partySize,
      expectedCutoffHours: seen.cancelCutoffHours,
    }),
  );
  const celebrate = useEffectEvent(() => {
    haptics.success();
    toast(t(`bookings.done.${booking.status}`, { when: format.dateTime(booking.start) }));
    allowLeaving();
    onBooked(booking);
  });
  useEffect(() => void (booking?.id && celebrate()), [booking?.id]);

  // A refusal is about the time that was tried, so it goes once another is chosen.
  const failure = variables?.ways[0][0].start === start && error;
  const missing = t(partySize > 0 ? 'bookings.chooseTime' : 'bookings.chooseWho');

  const footer = (
    <>
      {failure && <Failure error={failure} />}
      {hosts ? (
        <Text variant="smallStrong" center>
          {t('bookings.with', { name: hosts })}
        </Text>
      ) : null}
      {time && isSelf && <CancellationTerms resource={resource} start={start} now={now} />}
      {slots.length > 0 && (
        <Button
          label={time ? t('bookings.book', { when: format.dateTime(start) }) : missing}
          detail={
            time && resource.priceIdr > 0 ? format.money(resource.priceIdr * partySize) : undefined
          }
          disabled={!time}
          loading={isPending}
          onPress={book}
        />
      )}
    </>
  );

  return (
    <ResourceScreen resource={resource} footer={footer} onRefresh={query.refetch} {...frameProps}>
      {query.isPaused && !query.data ? (
        <EmptyState icon="wifi-off" title={t('bookings.needsConnection')} />
      ) : (
        <QueryState
          query={query}
          isEmpty={() => slots.length === 0}
          empty={
            <EmptyState
              icon="calendar-remove-outline"
              title={t(isSelf ? 'bookings.noTimes' : 'bookings.calendar.noTimes')}
              message={isSelf && t('bookings.deskCanArrange')}
              action={isSelf && deskAction}
            />
          }
        >
          {() => (
            <BookingChoices
              control={form.control}
              resource={resource}
              slots={slots}
              times={times}
              goingIds={goingIds}
              around={tapped.start}
              onTime={() => setSeen(resource)}
            />
          )}
        </QueryState>
      )}
    </ResourceScreen>
  );
}
