import { inLanguage } from '@concierge/rules/translations';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { newId } from '../services/ids';
import { isOnline } from '../stores/connection';
import { useTranslating } from '../stores/glossary';
import { useGuest } from '../stores/guest';
import { api } from './client';
import { onBookingChanged } from './events/bookings';
import { refetch } from './queryClient';
import { useReadingLanguage } from './translations';

const LISTS = { experience: 'experiences', treatment: 'treatments' };

// Other guests take places unannounced, so free times are fetched afresh and never saved.
const FRESH = { staleTime: 0, gcTime: 0, meta: { persist: false } };

const getList = async (path, name, params) => (await api.get(path, { params })).data[name];

export function useResources(type) {
  const language = useReadingLanguage();
  return useQuery({
    queryKey: [LISTS[type]],
    queryFn: () => getList(`/${LISTS[type]}`, LISTS[type]),
    select: useCallback(
      (resources) => resources.map((each) => inLanguage('resources', each, language)),
      [language],
    ),
  });
}

export const fetchOwnSlots = (resourceId) => getList('/slots', 'slots', { resourceId });

export const sendOwnBooking = async (booking) => (await api.post('/bookings', booking)).data;

export function useSlots(resourceId) {
  const { id, fetchSlots } = useGuest();
  return useQuery({
    queryKey: ['slots', resourceId, id],
    queryFn: () => fetchSlots(resourceId),
    ...FRESH,
  });
}

const translateBookings = (bookings, resortText) =>
  bookings.map((booking) => ({ ...booking, resourceName: resortText(booking.resourceName) }));

export const useBookings = (options) =>
  useQuery({
    queryKey: ['bookings'],
    queryFn: () => getList('/bookings', 'bookings'),
    select: useTranslating(translateBookings),
    ...options,
  });

/** A time is taken only when every therapist who was free for it is. */
async function bookFirstFree(send, [slot, ...others], booking) {
  try {
    return await send({ ...booking, slotId: slot.id });
  } catch (failure) {
    if (failure.error !== 'slot_taken' || others.length === 0) throw failure;
    return bookFirstFree(send, others, booking);
  }
}

/** `booking` is the one made: from the reply or, if that was lost, from the guest's list. */
export function useBookTime() {
  // One id for every try on a screen, so that a retry after a lost reply can't book twice.
  const [clientId] = useState(newId);
  const { isSelf, sendBooking } = useGuest();
  const { data: bookings } = useBookings({ enabled: isSelf });
  const attempt = useMutation({
    onMutate: () => ({ before: bookings }),
    mutationFn({ slots, ...booking }) {
      if (!isOnline()) throw Object.assign(new Error(), { status: 0, error: 'offline' });
      return bookFirstFree(sendBooking, slots, { ...booking, clientId });
    },
    onSuccess: (booking) => void onBookingChanged(booking),
    onError: ({ status }) => void (status && refetch(['slots'])),
  });

  const { data, error, variables, context } = attempt;
  const isFromAttempt = ({ id, slotId }) =>
    variables.slots.some((slot) => slot.id === slotId) &&
    context.before?.every((earlier) => earlier.id !== id);
  const unanswered = error?.status === 0 ? bookings?.find(isFromAttempt) : undefined;
  return { ...attempt, booking: data ?? unanswered };
}

const useBookingChange = (send) =>
  useMutation({
    mutationFn: async (change) => (await send(change)).data,
    onSuccess: onBookingChanged,
    onError: () => void refetch(['slots']),
  });

export const useCancelBooking = () => useBookingChange((id) => api.post(`/bookings/${id}/cancel`));

export const useCalendarDay = (date) =>
  useQuery({
    queryKey: ['calendar', date],
    queryFn: async () => (await api.get('/staff/calendar', { params: { date } })).data,
  });

export const useSlotsToMoveTo = (id) =>
  useQuery({
    queryKey: ['slots', 'move', id],
    queryFn: () => getList(`/staff/bookings/${id}/slots`, 'slots'),
    ...FRESH,
  });

export const useSetBookingStatus = (id) =>
  useBookingChange((status) => api.patch(`/staff/bookings/${id}`, { status }));

export const useMoveBooking = (id) =>
  useBookingChange((slotId) => api.post(`/staff/bookings/${id}/move`, { slotId }));
