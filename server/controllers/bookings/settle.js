import { cancelDeadline, isPastCutoff } from '@concierge/rules/bookings';
import { toInstant } from '@concierge/rules/resortTime';

import { invalid } from '../../refusal.js';
import { enterInLedger } from '../charges/ledger.js';

function chargeBooking(tx, booking, reason) {
  const { id: bookingId, reservationId, guestId, resourceName, partySize, unitPriceIdr } = booking;
  const description = `${partySize} × ${resourceName}`;
  const owedFrom =
    reason?.code === 'lateCancellation' ? cancelDeadline(booking) : Date.parse(booking.start);
  return enterInLedger(tx, {
    ...{ kind: 'booking', bookingId, reservationId, guestId, description, reason },
    earliestAt: toInstant(Math.max(owedFrom, Date.parse(booking.createdAt))),
    parts: [{ description, amountIdr: unitPriceIdr * partySize }],
  });
}

/**
 * Charges an open booking, at the price agreed, as staff close it: always when it is completed, and
 * for a no-show or a late cancellation if they choose to `charge`.
 */
export async function settleBooking(tx, booking, { status, isNoShow, charge }) {
  const { chargeBookings } = tx.resort;
  if (status === 'completed' && chargeBookings) await chargeBooking(tx, booking);
  if (status !== 'cancelled' || !charge) return;

  const isOwed = isNoShow || isPastCutoff(booking, tx.now());
  if (!chargeBookings || !isOwed) throw invalid('charge', 'booking_not_chargeable');
  await chargeBooking(tx, booking, { code: isNoShow ? 'noShow' : 'lateCancellation' });
}
