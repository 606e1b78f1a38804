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
import {
  cancelOrder,
  listOrders,
  moveOrder,
  showOrder,
} from '../controllers/orders/guestOrders.js';
import { setPace } from '../controllers/orders/pace.js';
import { placeOrder } from '../controllers/orders/place.js';
import { describeDiner, takeOrder } from '../controllers/orders/staffOrders.js';
import { acknowledgeAlert, advanceTicket, voidTicket } from '../controllers/orders/tickets.js';
import { guests, staff } from './roles.js';

export const routes = [
  { route: 'GET /spots/:tagCode', allow: guests, input: tagSchema, run: lookUpSpot },

  { route: 'POST /orders', allow: guests, input: orderSchema, run: placeOrder },
  { route: 'GET /orders', allow: guests, input: ordersQuerySchema, run: listOrders },
  { route: 'GET /orders/:id', allow: guests, input: byId, run: showOrder },
  { route: 'POST /orders/:id/cancel', allow: guests, input: cancelSchema, run: cancelOrder },
  { route: 'PATCH /orders/:id/destination', allow: guests, input: moveSchema, run: moveOrder },
  { route: 'GET /orders/:id/conflicts', allow: guests, input: byId, run: listConflicts },
  {
    route: 'POST /orders/:id/conflicts/accept',
    allow: guests,
    input: acceptConflictsSchema,
    run: acceptConflicts,
  },

  { route: 'GET /staff/diners/:guestId', allow: staff, input: dinerSchema, run: describeDiner },
  { route: 'POST /staff/orders', allow: staff, input: staffOrderSchema, run: takeOrder },

  { route: 'GET /staff/tickets', allow: staff, run: listTickets },
  { route: 'GET /staff/tickets/done', allow: staff, run: listDoneToday },
  { route: 'PATCH /staff/outlets/:id/pace', allow: staff, input: paceSchema, run: setPace },
  { route: 'GET /staff/orders/:id', allow: staff, input: byId, run: showOrderToStaff },
  { route: 'PATCH /staff/tickets/:id', allow: staff, input: advanceSchema, run: advanceTicket },
  {
    route: 'POST /staff/tickets/:id/acknowledge',
    allow: staff,
    input: acknowledgeSchema,
    run: acknowledgeAlert,
  },
  { route: 'POST /staff/tickets/:id/void', allow: staff, input: voidSchema, run: voidTicket },
];
