// The steps that guests, staff and a villa's change of stay share in changing a request.

import { randomUUID } from 'node:crypto';

import { toInstant } from '@concierge/rules/resortTime';

import { findRequest } from '../../models/requests.js';
import { insertRow, updateRow } from '../../models/rows.js';
import { to } from '../audiences.js';
import { audienceOf } from '../guests/concerned.js';
import { stayHolding } from '../guests/villaHolder.js';
import { endWait } from '../messages/waits.js';
import { withPhotoUrl } from '../photos/photos.js';
import { recordAction } from '../staffActions.js';

export const loadRequest = async (tx, id) => withPhotoUrl(await findRequest(tx.db, id));

/** Returns its id. The caller announces it. */
export async function insertRequest(tx, fields) {
  const id = randomUUID();
  const now = toInstant(tx.now());
  await insertRow(tx.db, 'requests', {
    id,
    status: 'open',
    createdAt: now,
    updatedAt: now,
    ...fields,
  });
  await recordAction(tx, 'request.create', [id]);
  return id;
}

/** A restock is the whole party's, for as long as they hold the villa. */
async function audienceOfRestock(tx, { villaId, reservationId, department }) {
  const isStillTheirs = (await stayHolding(tx, villaId))?.id === reservationId;
  return [to.department(department), ...(isStillTheirs ? [to.stay(reservationId)] : [])];
}

export async function announceRequest(tx, id) {
  const request = await loadRequest(tx, id);
  const audience = request.villaId ? await audienceOfRestock(tx, request) : audienceOf(request);
  tx.announce('request.update', request, audience);
  return request;
}

export async function moveRequest(tx, id, status) {
  await updateRow(tx.db, 'requests', id, { status, updatedAt: toInstant(tx.now()) });
  return announceRequest(tx, id);
}

/** Takes a request off the boards without calling it done. The caller announces it. */
export async function closeRequest(tx, id) {
  const closedAt = toInstant(tx.now());
  const request = await updateRow(tx.db, 'requests', id, { closedAt, updatedAt: closedAt });
  if (request.status === 'open' && !request.threadId)
    await endWait(tx, request, { startedAt: request.createdAt, isAnswered: false });
}
