import { isOverdue } from '@concierge/rules/waiting';
import { useEffect } from 'react';
import { useNow } from '../../../hooks/useNow';
import { stayAwake } from '../../../services/stayAwake';
import { useStaffAlerts } from '../../../stores/staffAlerts';
import { useCalls } from './useCalls';
import { useChime } from './useChime';

const REPEAT_MS = { urgent: 6000, overdue: 30_000 };
const CLOCK_TICK_MS = 10_000;

function repeatFor(calls, now) {
  if (calls.some(({ isUrgent }) => isUrgent)) return REPEAT_MS.urgent;
  const isLate = ({ since, canWait }) => !canWait && isOverdue(since, now);
  return calls.some(isLate) ? REPEAT_MS.overdue : null;
}

/** Keeps the device awake and calls staff to their work, whichever screen is open. */
export function StaffAlerts() {
  const { calls, isBehind } = useCalls();
  const now = useNow(CLOCK_TICK_MS);
  const ids = calls.map(({ id }) => id);
  const isSoundBlocked = useChime(ids, repeatFor(calls, now));

  useEffect(() => stayAwake(), []);
  useEffect(() => {
    useStaffAlerts.setState({ places: calls.map(({ place }) => place), isSoundBlocked, isBehind });
  }, [calls, isSoundBlocked, isBehind]);
  return null;
}
