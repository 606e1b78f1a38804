import { inLanguage } from '@concierge/rules/translations';
import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { newId } from '../services/ids';
import { isOnline } from '../stores/connection';
import { useTranslating } from '../stores/glossary';
import { useGuest } from '../stores/guest';
import { api } from './client';
import { queryClient, refetch, refetchEach, updateCached, upsert } from './queryClient';
import { useRead } from './reading';
import { useReadingLanguage } from './translations';

const LISTS = { experience: 'experiences', treatment: 'treatments' };

// Other guests take places unannounced, so free times are fetched afresh and never saved.
const FRESH = { staleTime: 0, gcTime: 0, meta: { persist: false } };
const AHEAD_MS = 60_000;

/** The queries that depend on what is offered, when and by whom. */
export const BOOKING_OFFERS = [
  ['calendar'],
  ['slots'],
  ['experiences'],
  ['treatments'],
  ['bookings'],
];

export function onBookingChanged(booking) {
  updateCached(['bookings'], (bookings) => upsert(bookings, booking));
  refetch(['slots']);
  return refetch(['calendar']);
}

const fetchSlots = async (params) => (await api.get('/slots', { params })).data.slots;

export function useResources(type) {
  const language = useReadingLanguage();
  return useRead([LISTS[type]], `/${LISTS[type]}`, {
    field: LISTS[type],
    select: useCallback(
      (resources) => resources.map((each) => inLanguage('resources', each, language)),
      [language],
    ),
  });
}

export const fetchOwnSlots = (resourceId) => fetchSlots({ resourceId });

export const sendOwnBooking = async (booking) => (await api.post('/bookings', booking)).data;

export const fetchSlotsFor = (guestId, resourceId) => fetchSlots({ resourceId, guestId });

export const sendBookingFor = async (guestId, booking) =>
  (await api.post('/staff/bookings', { ...booking, guestId })).data;

export const useBookableParty = (guestId) =>
  useRead(['slots', 'party', guestId], `/staff/guests/${guestId}/party`, {
    field: 'party',
    ...FRESH,
  });

const slotsQuery = ({ id, fetchSlots }, resourceId) => ({
  queryKey: ['slots', resourceId, id],
  queryFn: () => fetchSlots(resourceId),
  ...FRESH,
});

export const useSlots = (resourceId) => useQuery(slotsQuery(useGuest(), resourceId));

/**
 * Fetches each one's times in turn while the guest reads their list. The one that is opened shows
 * these at once, and still asks afresh.
 */
export function useSlotsAhead(resources) {
  const { id, fetchSlots } = useGuest();
  useFocusEffect(
    useCallback(() => {
      const waiting = [...(resources ?? [])];
      async function fetchInTurn() {
        while (waiting.length > 0) {
          const query = slotsQuery({ id, fetchSlots }, waiting.shift().id);
          await queryClient.prefetchQuery({ ...query, staleTime: AHEAD_MS, gcTime: AHEAD_MS });
        }
      }
      fetchInTurn();
      return () => void waiting.splice(0);
    }, [id, fetchSlots, resources]),
  );
}

const translateBookings = (bookings, resortText) =>
  bookings.map((booking) => ({ ...booking, resourceName: resortText(booking.resourceName) }));

export const useBookings = (options) =>
  useRead(['bookings'], '/bookings', {
    field: 'bookings',
    params: { party: true },
    select: useTranslating(translateBookings),
    ...options,
  });

/** Sends again for as long as `ask` has an answer to the refusal. Null if the answer was no. */
async function sendAsking(send, body, ask) {
  try {
    return await send(body);
  } catch (refusal) {
    const answer = await ask(refusal, body);
    return answer && sendAsking(send, { ...body, ...answer }, ask);
  }
}

/** One slot takes the whole party. Side by side, each has one guest. */
function seatedIn(way, { partySize, attendeeIds }) {
  if (way.length === 1) return { slotId: way[0].id, partySize, attendeeIds };
  const [first, ...alongside] = way.map(({ id }, at) => ({
    slotId: id,
    attendeeIds: attendeeIds.slice(at, at + 1),
  }));
  return { ...first, partySize: 1, alongside };
}

/** A time is taken only when every therapist who was free for it is. */
async function bookFirstFree(send, [way, ...others], booking) {
  try {
    return await send({ ...booking, ...seatedIn(way, booking) });
  } catch (failure) {
    const isGone = failure.error === 'slot_taken' || failure.reason === 'withdrawn';
    if (!isGone || others.length === 0) throw failure;
    return bookFirstFree(send, others, booking);
  }
}

/** `booking` is the one made: from the reply or, if that was lost, from the guest's list. */
export function useBookTime(ask) {
  // One id for every try on a screen, so that a retry after a lost reply can't book twice.
  const [clientId] = useState(newId);
  const { id: guestId, isSelf, sendBooking } = useGuest();
  const { data: bookings } = useBookings({ enabled: isSelf });
  const attempt = useMutation({
    onMutate: () => ({ before: bookings }),
    mutationFn({ ways, ...booking }) {
      if (!isOnline()) throw Object.assign(new Error(), { status: 0, isUnsent: true });
      const send = (body) => bookFirstFree(sendBooking, ways, body);
      return sendAsking(send, { ...booking, clientId, acceptedClashes: [] }, ask);
    },
    onSuccess: (booking) =>
      void (booking ? onBookingChanged(booking) : refetchEach(...BOOKING_OFFERS)),
    onError: ({ status }) => void (status && refetch(['slots'])),
  });

  const { data, error, variables, context } = attempt;
  const isFromAttempt = (booking) =>
    booking.guestId === guestId &&
    variables.ways.flat().some((slot) => slot.id === booking.slotId) &&
    context.before?.every((earlier) => earlier.id !== booking.id);
  const unanswered = error?.status === 0 ? bookings?.find(isFromAttempt) : undefined;
  return { ...attempt, booking: data ?? unanswered };
}

const useBookingChange = (send) =>
  useMutation({
    mutationFn: async (change) => (await send(change))?.data,
    onSuccess: (booking) => booking && onBookingChanged(booking),
    onError: () => void refetch(['slots']),
  });

export const useCancelBooking = () => useBookingChange((id) => api.post(`/bookings/${id}/cancel`));

export const useCalendarDay = (date) =>
  useRead(['calendar', 'day', date], '/staff/calendar', { params: { date } });

export const useSlotsToMoveTo = (id) =>
  useRead(['slots', 'move', id], `/staff/bookings/${id}/slots`, { field: 'slots', ...FRESH });

export const useSetBookingStatus = (id) =>
  useBookingChange((change) => api.patch(`/staff/bookings/${id}`, change));

export function useMoveBooking(id, ask) {
  const send = (body) => api.post(`/staff/bookings/${id}/move`, body);
  return useBookingChange((move) => sendAsking(send, { ...move, acceptedClashes: [] }, ask));
}

const useCalendarChange = (send) =>
  useMutation({
    mutationFn: async (change) => (await send(change)).data,
    // Awaited, so that a sheet doesn't close onto the calendar as it was before.
    onSuccess: () => refetch(['calendar']),
    onError: () => void refetch(['calendar']),
  });

/** For a form, whose retries count once. */
function usePostOnce(path) {
  const [clientId] = useState(newId);
  return useCalendarChange((body) => api.post(path, { ...body, clientId }));
}

export const useCloseSlots = () => usePostOnce('/staff/slots/close');

export const useAddTimeOff = () => usePostOnce('/staff/time-off');

export const useReopenSlots = () =>
  useCalendarChange((body) => api.post('/staff/slots/reopen', body));

export const useReopenTimeOff = () =>
  useCalendarChange((id) => api.delete(`/staff/time-off/${id}`));
