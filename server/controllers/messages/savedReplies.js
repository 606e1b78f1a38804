import { randomUUID } from 'node:crypto';

import { toInstant } from '@concierge/rules/resortTime';

import { deleteRows, findRow, findRows, insertRow, updateRow } from '../../models/rows.js';
import { found } from '../../refusal.js';
import { ALL_STAFF } from '../audiences.js';
import { recordAction } from '../staffActions.js';
import { Created, once, transaction } from '../transaction.js';

async function noteChange(tx, action, id) {
  await recordAction(tx, action, [id]);
  tx.announce('savedReply.update', {}, ALL_STAFF);
}

export async function listSavedReplies({ db, actor }) {
  const theirs = actor.isAdmin ? {} : { department: actor.department };
  return { replies: await findRows(db, 'savedReplies', theirs, 'createdAt') };
}

export const addSavedReply = once('savedReply', {
  async work(tx, { department, text }) {
    const reply = { id: randomUUID(), department, text, createdAt: toInstant(tx.now()) };
    await insertRow(tx.db, 'savedReplies', reply);
    await noteChange(tx, 'savedReply.add', reply.id);
    return new Created(reply);
  },
  reload: async (tx, id) => found(await findRow(tx.db, 'savedReplies', id)),
});

export const editSavedReply = transaction(async (tx, { id, text }) => {
  const reply = found(await updateRow(tx.db, 'savedReplies', id, { text }));
  await noteChange(tx, 'savedReply.edit', id);
  return reply;
});

export const removeSavedReply = transaction(async (tx, { id }) => {
  found(await findRow(tx.db, 'savedReplies', id));
  await deleteRows(tx.db, 'savedReplies', id);
  await noteChange(tx, 'savedReply.remove', id);
});
