import { randomUUID } from 'node:crypto';

import { nextRequestStatus } from '@concierge/rules/requests';
import { toInstant } from '@concierge/rules/resortTime';

import {
  findOpenRestock,
  findRequest,
  requestsOfStay,
  unfinishedRequests,
} from '../../models/requests.js';
import { insertRows, updateRow } from '../../models/rows.js';
import { wrongStatus } from '../../refusal.js';
import { requireConcerned } from '../guests/concerned.js';
import { holdsVilla, requireVillaHeld } from '../guests/villaHolder.js';
import { appendMessage } from '../messages/send.js';
import { requireOwnPhoto, withPhotoUrl } from '../photos/photos.js';
import { recordAction } from '../staffActions.js';
import { Created, once, transaction } from '../transaction.js';
import { announceRequest, loadRequest, moveRequest } from './requestChanges.js';

async function insertRequest(tx, { clientId, kind, body, photoId }, place) {
  await requireOwnPhoto(tx, photoId);
  const id = randomUUID();
  const createdAt = toInstant(tx.now());
  await insertRows(tx.db, 'requests', [
    {
      id,
      guestId: tx.guest.id,
      clientId,
      kind,
      body: body?.trim() ? body : null,
      photoId,
      ...place,
      status: 'open',
      createdAt,
      updatedAt: createdAt,
    },
  ]);
  await recordAction(tx, 'request.create', [id]);
  return id;
}

async function requestRestock(tx, input) {
  await requireVillaHeld(tx);
  const { villaId } = tx.guest.stay;
  const open = await findOpenRestock(tx.db, villaId);
  if (open) return withPhotoUrl(open);

  const id = await insertRequest(tx, input, { department: 'housekeeping', villaId });
  return new Created(await announceRequest(tx, id));
}

async function requestSpecial(tx, input) {
  const department = 'front';
  const id = await insertRequest(tx, input, { department });
  const { threadId, body, isPhotoOnly } = await appendMessage(tx, { ...input, department }, id);
  await updateRow(tx.db, 'requests', id, { threadId, body: isPhotoOnly ? '' : body });
  return new Created(await announceRequest(tx, id));
}

export const createRequest = once('request', {
  work: (tx, input) => (input.kind === 'minibar' ? requestRestock : requestSpecial)(tx, input),
  reload: loadRequest,
});

export const advanceRequest = transaction(async (tx, { id, status }) => {
  const request = requireConcerned(tx.actor, await findRequest(tx.db, id));
  if (status === request.status) return withPhotoUrl(request);
  if (status !== nextRequestStatus(request.status)) throw wrongStatus('request_changed');
  await recordAction(tx, 'request.change', [id], { status });
  return moveRequest(tx, id, status);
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
