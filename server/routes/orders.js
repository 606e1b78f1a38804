import { byId } from '@concierge/rules/fields';
import {
  acceptConflictsSchema,
  acknowledgeSchema,
  advanceSchema,
  cancelSchema,
  dinerSchema,
  moveSchema,
  orderSchema,
  ordersQuerySchema,
  paceSchema,
  staffOrderSchema,
  tagSchema,
  voidSchema,
} from '@concierge/rules/orders/schemas';

import { listDoneToday, listTickets, showOrderToStaff } from '../controllers/orders/board.js';
import { acceptConflicts, listConflicts } from '../controllers/orders/conflicts.js';
import { lookUpSpot } from '../controllers/orders/destination.js';
import * as guestOrders from '../controllers/orders/guestOrders.js';
import { setPace } from '../controllers/orders/pace.js';
import { placeOrder } from '../controllers/orders/place.js';
import { describeDiner, takeOrder } from '../controllers/orders/staffOrders.js';
import { acknowledgeAlert, advanceTicket, voidTicket } from '../controllers/orders/tickets.js';
import { allowing, guests, staff } from './roles.js';

export const routes = [
  ...allowing(guests, [
    { route: 'GET /spots/:tagCode', input: tagSchema, run: lookUpSpot },
    { route: 'POST /orders', input: orderSchema, run: placeOrder },
    { route: 'GET /orders', input: ordersQuerySchema, run: guestOrders.listOrders },
    { route: 'GET /orders/:id', input: byId, run: guestOrders.showOrder },
    { route: 'POST /orders/:id/cancel', input: cancelSchema, run: guestOrders.cancelOrder },
    { route: 'PATCH /orders/:id/destination', input: moveSchema, run: guestOrders.moveOrder },
    { route: 'GET /orders/:id/conflicts', input: byId, run: listConflicts },
    {
      route: 'POST /orders/:id/conflicts/accept',
      input: acceptConflictsSchema,
      run: acceptConflicts,
    },
  ]),
  ...allowing(staff, [
    { route: 'GET /staff/diners/:guestId', input: dinerSchema, run: describeDiner },
    { route: 'POST /staff/orders', input: staffOrderSchema, run: takeOrder },
    { route: 'GET /staff/tickets', run: listTickets },
    { route: 'GET /staff/tickets/done', run: listDoneToday },
    { route: 'PATCH /staff/outlets/:id/pace', input: paceSchema, run: setPace },
    { route: 'GET /staff/orders/:id', input: byId, run: showOrderToStaff },
    { route: 'PATCH /staff/tickets/:id', input: advanceSchema, run: advanceTicket },
    {
      route: 'POST /staff/tickets/:id/acknowledge',
      input: acknowledgeSchema,
      run: acknowledgeAlert,
    },
    { route: 'POST /staff/tickets/:id/void', input: voidSchema, run: voidTicket },
  ]),
];
