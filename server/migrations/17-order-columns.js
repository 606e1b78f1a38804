// Orders were each one JSON text, and every charge was an order's. SQLite can't change a column,
// so the three tables are made afresh and filled from the old ones.
import { sql } from 'kysely';

import {
  continueNumbering,
  index,
  mayPointTo,
  numberedTable,
  oneOf,
  pointsTo,
  recordTable,
  required,
  unique,
} from './columns.js';

const ORDERS_AT_ONCE = 100;
const OPEN = ['placed', 'accepted', 'preparing', 'on_the_way'];
const STATUSES = [...OPEN, 'delivered', 'cancelled'];
const STEPS = ['placed', 'accepted', 'preparing', 'onTheWay', 'delivered', 'cancelled'];
const DEBITS = ['order', 'booking', 'extra'];
const CREDITS = ['cancellation', 'void', 'credit'];
const VOID_CODES = new Map([
  ['Sold out', 'soldOut'],
  ['As you asked', 'guestAsked'],
  ['Not safe for your allergy', 'allergy'],
  ['Voided', 'erased'],
]);
const GUEST_ASKED = { code: 'guestAsked' };

const withTimes = (table) =>
  STEPS.reduce((built, step) => built.addColumn(`${step}At`, 'text'), table);

const withStaff = (table) =>
  STEPS.reduce((built, step) => built.addColumn(`${step}By`, 'text', mayPointTo('staff')), table);

async function createTables(db) {
  await numberedTable(db, 'orders', 'sequence')
    .addColumn('id', 'text', unique)
    .addColumn('number', 'integer', required)
    .addColumn('version', 'integer', required)
    .addColumn('clientId', 'text', required)
    .addColumn('guestId', 'text', pointsTo('guests'))
    .addColumn('reservationId', 'text', pointsTo('reservations'))
    .addColumn('status', 'text', required)
    .addColumn('totalIdr', 'bigint', required)
    .addColumn('deliverAt', 'text')
    .addColumn('spotId', 'text', mayPointTo('spots'))
    .addColumn('destination', 'json', required)
    .addColumn('movedAt', 'text')
    .addColumn('movedFrom', 'json')
    .addColumn('lines', 'json', required)
    .$call(withTimes)
    .addColumn('placedBy', 'text', mayPointTo('staff'))
    .addColumn('cancelledBy', 'text', mayPointTo('staff'))
    .addColumn('cancelReason', 'json')
    .addCheckConstraint('orders_status', oneOf('status', STATUSES))
    .execute();

  await recordTable(db, 'tickets')
    .addColumn('orderId', 'text', pointsTo('orders'))
    .addColumn('position', 'integer', required)
    .addColumn('outletId', 'text', pointsTo('outlets'))
    .addColumn('outletName', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('isOpen', 'boolean', required)
    .addColumn('dietarySeen', 'json')
    .$call(withTimes)
    .$call(withStaff)
    .addCheckConstraint('tickets_status', oneOf('status', STATUSES))
    .addCheckConstraint('tickets_open', sql`"isOpen" = (${oneOf('status', OPEN)})`)
    .execute();

  await numberedTable(db, 'charges', 'sequence')
    .addColumn('id', 'text', unique)
    .addColumn('reservationId', 'text', pointsTo('reservations'))
    .addColumn('guestId', 'text', mayPointTo('guests'))
    .addColumn('orderId', 'text', mayPointTo('orders'))
    .addColumn('orderNumber', 'integer')
    .addColumn('bookingId', 'text', mayPointTo('bookings'))
    .addColumn('kind', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('amountIdr', 'bigint', required)
    .addColumn('reason', 'json')
    .addColumn('staffId', 'text', mayPointTo('staff'))
    .addColumn('createdAt', 'text', required)
    .addColumn('postingId', 'text', mayPointTo('postings'))
    .addCheckConstraint('charges_kind', oneOf('kind', [...DEBITS, ...CREDITS]))
    .addCheckConstraint('charges_sign', sql`(${oneOf('kind', DEBITS)}) = ("amountIdr" > 0)`)
    .addCheckConstraint('charges_source', sql`"orderId" is null or "bookingId" is null`)
    .execute();

  await db.schema
    .createTable('chargeParts')
    .addColumn('chargeId', 'text', pointsTo('charges'))
    .addColumn('position', 'integer', required)
    .addColumn('outletId', 'text', mayPointTo('outlets'))
    .addColumn('description', 'text', required)
    .addColumn('amountIdr', 'bigint', required)
    .addPrimaryKeyConstraint('chargeParts_key', ['chargeId', 'position'])
    .execute();
}

async function createIndexes(db) {
  await index(db, 'orders', 'guestId', 'sequence').execute();
  await index(db, 'tickets', 'orderId', 'position').execute();
  // Holds only what is on the board, so past orders cost the board nothing.
  await index(db, 'tickets', 'isOpen').where(sql.ref('isOpen'), '=', sql.lit(true)).execute();
  await index(db, 'charges', 'reservationId', 'sequence').execute();
  // Holds all that the list of unposted stays adds up.
  await index(db, 'charges', 'postingId', 'reservationId', 'createdAt', 'amountIdr').execute();
}

const timeColumns = (times) =>
  Object.fromEntries(STEPS.map((step, at) => [`${step}At`, times[STATUSES[at]] ?? null]));

const toReason = (words) =>
  words && (VOID_CODES.has(words) ? { code: VOID_CODES.get(words) } : { text: words });

const toVilla = (label) => ({ type: 'villa', villaNumber: label.slice('Villa '.length) });

const toFormerPlace = (label, spotLabels) =>
  label.startsWith('Villa ') && !spotLabels.has(label)
    ? toVilla(label)
    : { type: 'spot', label, area: null };

function toOrder(order, spotLabels) {
  const { id, number, version, clientId, guestId, reservationId, status, totalIdr } = order;
  const { spotId, destination, movedAt, movedFrom, lines } = order;
  const wasWithdrawn = status === 'cancelled' && lines.some((line) => !line.voidReason);
  return {
    ...{ id, number, version, clientId, guestId, reservationId, status, totalIdr, spotId, movedAt },
    ...timeColumns(order.times),
    destination: spotId ? destination : toVilla(destination.label),
    movedFrom: movedFrom && toFormerPlace(movedFrom, spotLabels),
    cancelReason: wasWithdrawn ? GUEST_ASKED : null,
    lines: lines.map((line) => ({ ...line, voidReason: toReason(line.voidReason) })),
  };
}

/** Only an order's own times were kept, which are also its ticket's when it has just one. */
const toTickets = ({ id, tickets, times }, oldTickets) =>
  tickets.map((ticket, position) => ({
    ...oldTickets.get(ticket.id),
    ...ticket,
    orderId: id,
    position,
    ...timeColumns(tickets.length === 1 ? times : { placed: times.placed }),
  }));

const describe = (lines) => lines.map(({ qty, name }) => `${qty} × ${name}`).join(', ');
const total = (lines) => lines.reduce((sum, line) => sum + line.qty * line.unitPriceIdr, 0);
const byOutlet = (lines) =>
  [...new Set(lines.map((line) => line.outletId))].map((outletId) =>
    lines.filter((line) => line.outletId === outletId),
  );

/** A void took one line, or all that was left of one ticket. Takes them out of `voided`. */
function takeLinesOfVoid({ description, amountIdr }, voided) {
  const candidates = [...voided].map((line) => [line]).concat(byOutlet([...voided]));
  const lines = candidates.find(
    (each) => describe(each) === description && total(each) === -amountIdr,
  );
  for (const line of lines ?? []) voided.delete(line);
  return lines ?? [];
}

/** An order's charges, each with its reason and its parts. */
function explainCharges({ lines }, charges) {
  // A free line's void made no charge, so it may or may not be in a later one's description.
  const voided = new Set(lines.filter((line) => line.voidReason));
  const partsOf = (charged, sign) =>
    byOutlet(charged)
      .filter((each) => total(each) > 0)
      .map((each) => [each[0].outletId, describe(each), sign * total(each)]);

  return charges.map((charge) => {
    if (charge.kind === 'order') return { charge, reason: null, parts: partsOf(lines, 1) };
    if (charge.kind === 'cancellation') {
      const live = lines.filter((line) => !line.voidReason);
      return { charge, reason: GUEST_ASKED, parts: partsOf(live, -1) };
    }
    const line =
      takeLinesOfVoid(charge, voided)[0] ??
      [...voided].find((each) => charge.description.includes(describe([each])));
    const parts = [[line?.outletId ?? null, charge.description, charge.amountIdr]];
    return { charge, reason: line ? toReason(line.voidReason) : null, parts };
  });
}

async function insert(db, table, rows) {
  for (let from = 0; from < rows.length; from += 500) {
    const values = rows.slice(from, from + 500);
    await db.insertInto(table).values(values).execute();
  }
}

async function copyOrders(db, rows, spotLabels) {
  const orders = rows.map(({ record, reservationId }) => ({
    ...JSON.parse(record),
    reservationId,
  }));
  const ids = orders.map(({ id }) => id);
  const among = (table, column, values) =>
    db.selectFrom(table).selectAll().where(column, 'in', values);
  const ticketIds = orders.flatMap(({ tickets }) => tickets.map(({ id }) => id));
  const tickets = await among('oldTickets', 'id', ticketIds).execute();
  const oldTickets = new Map(tickets.map((ticket) => [ticket.id, ticket]));
  const charges = await among('oldCharges', 'orderId', ids).orderBy('sequence').execute();
  const explained = orders.flatMap((order) =>
    explainCharges(
      order,
      charges.filter(({ orderId }) => orderId === order.id),
    ),
  );

  const newRows = {
    orders: orders.map((order) => toOrder(order, spotLabels)),
    tickets: orders.flatMap((order) => toTickets(order, oldTickets)),
    charges: explained.map(({ charge, reason }) => ({ ...charge, reason })),
    chargeParts: explained.flatMap(({ charge, parts }) =>
      parts.map(([outletId, description, amountIdr], position) => ({
        chargeId: charge.id,
        position,
        outletId,
        description,
        amountIdr,
      })),
    ),
  };
  for (const [table, values] of Object.entries(newRows)) await insert(db, table, values);
}

export async function up(db) {
  const renamed = { charges: 'oldCharges', tickets: 'oldTickets', orders: 'oldOrders' };
  for (const [name, old] of Object.entries(renamed))
    await db.schema.alterTable(name).renameTo(old).execute();
  await index(db, 'oldCharges', 'orderId').execute();
  await createTables(db);

  const spots = await db.selectFrom('spots').select('label').execute();
  const spotLabels = new Set(spots.map(({ label }) => label));
  const oldOrders = db.selectFrom('oldOrders').selectAll().orderBy('sequence');
  const ordersAfter = (sequence) =>
    oldOrders.where('sequence', '>', sequence).limit(ORDERS_AT_ONCE).execute();
  let rows = await ordersAfter(0);
  while (rows.length > 0) {
    await copyOrders(db, rows, spotLabels);
    rows = await ordersAfter(rows.at(-1).sequence);
  }
  await continueNumbering(db, 'charges', 'sequence');

  for (const old of Object.values(renamed)) await db.schema.dropTable(old).execute();
  await createIndexes(db);
}
