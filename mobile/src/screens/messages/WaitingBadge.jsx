import { isOverdue } from '@concierge/rules/waiting';
import { AgeBadge, minutesSince } from '../../components/staff/AgeBadge';

/** A card's `tone` for something that has waited since then, if at all. */
export const waitingTone = (since, now) => (isOverdue(since, now) ? 'alert' : undefined);

export function WaitingBadge({ since, now }) {
  return <AgeBadge minutes={minutesSince(since, now)} overdue={isOverdue(since, now)} />;
}
