import { byText } from '@concierge/rules/sorting';

import { findParty } from '../../models/guests/parties.js';
import { activeSpots } from '../../models/orders/destinations.js';
import { forbidden } from '../../refusal.js';
import { forGuest } from '../guests/forGuest.js';
import { holdsVilla } from '../guests/villaHolder.js';
import { showMenu } from '../menu.js';
import { ownVilla } from './destination.js';
import { placeOrder } from './place.js';

/** Front of house, admins and any department with an outlet. */
const byOrderTaker = (controller) => async (ctx, input) => {
  const { isAdmin, department } = ctx.actor;
  const { outlets } = await showMenu(ctx);
  const runsAnOutlet = outlets.some((outlet) => outlet.department === department);
  if (!isAdmin && department !== 'front' && !runsAnOutlet) throw forbidden();
  return controller(ctx, input);
};

export const takeOrder = byOrderTaker(placeOrder);

/** All that the menu and cart need to know of a guest, and the spots to pick from. */
export const describeDiner = byOrderTaker(
  forGuest(async (ctx) => {
    const { id, name, stay } = ctx.guest;
    const { checkIn, checkOut, status } = stay;
    const { villaNumber } = await ownVilla(ctx);
    return {
      guest: { id, name },
      party: await findParty(ctx.db, { reservationId: stay.id }),
      stay: { checkIn, checkOut, status, villaNumber, villaHeld: await holdsVilla(ctx) },
      spots: (await activeSpots(ctx.db)).sort(byText('label')),
    };
  }),
);
