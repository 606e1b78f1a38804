import { bodyLength, LONGEST_BODY } from '@concierge/rules/messages';
import { nextRequestStatus } from '@concierge/rules/requests';
import { toInstant } from '@concierge/rules/resortTime';

import {
  findOpenRestock,
  findRequest,
  requestsOfStay,
  unfinishedRequests,
} from '../../models/requests.js';
import { findRow, updateRow } from '../../models/rows.js';
import { invalid, wrongStatus } from '../../refusal.js';
import { enterInLedger } from '../charges/ledger.js';
import { audienceOf, requireConcerned } from '../guests/concerned.js';
import { holdsVilla, requireVillaHeld } from '../guests/villaHolder.js';
import { appendMessage } from '../messages/send.js';
import { recountWait } from '../messages/waiting.js';
import { endWait } from '../messages/waits.js';
import { requireOwnPhoto, withPhotoUrl } from '../photos/photos.js';
import { recordAction } from '../staffActions.js';
import { Created, once } from '../transaction.js';
import { announceRequest, insertRequest, loadRequest, moveRequest } from './requestChanges.js';

const LONGEST_RESTOCK_NOTES = 3 * LONGEST_BODY;

const insertGuestRequest = (tx, { clientId, kind, body, photoId }, place) =>
  insertRequest(tx, {
    ...{ guestId: tx.guest.id, clientId, kind, photoId, ...place },
    body: body?.trim() ? body : null,
  });

/** A villa has one restock at a time, so a second adult's note joins the first's. */
async function addToRestock(tx, restock, input) {
  const note = input.body?.trim();
  const isNew = note && !`\n${restock.body ?? ''}\n`.includes(`\n${note}\n`);
  const body = isNew ? [restock.body, note].filter(Boolean).join('\n') : restock.body;
  const photoId = restock.photoId ?? input.photoId ?? null;
  if (!isNew && photoId === restock.photoId) return withPhotoUrl(restock);
  if (bodyLength(body ?? '') > LONGEST_RESTOCK_NOTES) throw invalid('body', 'restock_notes_full');

  await updateRow(tx.db, 'requests', restock.id, { body, photoId, updatedAt: toInstant(tx.now()) });
  return announceRequest(tx, restock.id);
}

async function requestRestock(tx, input) {
  await requireVillaHeld(tx);
  await requireOwnPhoto(tx, input.photoId);
  const { villaId } = tx.guest.stay;
  const open = await findOpenRestock(tx.db, villaId);
  if (open) return addToRestock(tx, open, input);

  const id = await insertGuestRequest(tx, input, { department: 'housekeeping', villaId });
  return new Created(await announceRequest(tx, id));
}

async function requestSpecial(tx, input) {
  const department = 'front';
  await requireOwnPhoto(tx, input.photoId);
  const id = await insertGuestRequest(tx, input, { department });
  const { threadId, body, isPhotoOnly } = await appendMessage(tx, { ...input, department }, id);
  await updateRow(tx.db, 'requests', id, { threadId, body: isPhotoOnly ? '' : body });
  return new Created(await announceRequest(tx, id));
}

export const createRequest = once('request', {
  work: (tx, input) => (input.kind === 'minibar' ? requestRestock : requestSpecial)(tx, input),
  reload: loadRequest,
});

function chargeRestock(tx, request, { status, charge }) {
  if (request.kind !== 'minibar' || status !== 'done')
    throw invalid('charge', 'restock_not_chargeable');
  if (request.status === 'done') throw wrongStatus('restock_already_done');
  return enterInLedger(tx, {
    kind: 'extra',
    reservationId: request.reservationId,
    description: charge.description,
    reason: { code: 'restock' },
    earliestAt: request.createdAt,
    parts: [charge],
  });
}

/** Acting on a request answers it. One with a thread may have had its reply there already. */
async function answerWait(tx, request) {
  const { threadId, status, createdAt } = request;
  if (!threadId) {
    if (status === 'open') await endWait(tx, request, { startedAt: createdAt, isAnswered: true });
    return;
  }
  const waitingSince = async () => (await findRow(tx.db, 'threads', threadId)).waitingSince;
  const startedAt = await waitingSince();
  await recountWait(tx, threadId);
  if (startedAt !== (await waitingSince()))
    await endWait(tx, request, { startedAt, isAnswered: true });
  tx.announce('thread.settled', { threadId }, audienceOf(request));
}

/** Finishing a restock may `charge` the room for what was used. */
export const advanceRequest = once('request.advance', {
  async work(tx, { id, status, charge }) {
    const request = requireConcerned(tx.actor, await findRequest(tx.db, id));
    if (charge) await chargeRestock(tx, request, { status, charge });
    if (status === request.status) return withPhotoUrl(request);
    if (status !== nextRequestStatus(request.status)) throw wrongStatus('request_changed');
    await recordAction(tx, 'request.change', [id], { status });
    const moved = await moveRequest(tx, id, status);
    await answerWait(tx, request);
    return moved;
  },
  reload: loadRequest,
});

export async function listGuestRequests(ctx) {
  const { id, stay } = ctx.guest;
  const heldVillaId = (await holdsVilla(ctx)) && stay.villaId;
  const isTheirs = ({ villaId, guestId }) => (villaId ? villaId === heldVillaId : guestId === id);
  return { requests: (await requestsOfStay(ctx.db, stay.id)).filter(isTheirs).map(withPhotoUrl) };
}

export async function listDepartmentRequests({ db, actor }) {
  return { requests: (await unfinishedRequests(db, actor.department)).map(withPhotoUrl) };
}
