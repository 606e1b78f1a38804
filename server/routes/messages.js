import { byId, id } from '@concierge/rules/fields';
import { messageSchema, receiptSchema, savedReplySchema } from '@concierge/rules/messages';
import { z } from 'zod';

import {
  addSavedReply,
  editSavedReply,
  listSavedReplies,
  removeSavedReply,
} from '../controllers/messages/savedReplies.js';
import { sendMessage } from '../controllers/messages/send.js';
import {
  listDepartmentThreads,
  listGuestThreads,
  listMessages,
  markDelivered,
  markRead,
  settleThread,
  showTyping,
} from '../controllers/messages/threads.js';
import { admins, guests, signedIn, staff } from './roles.js';

// The app sends these by itself, so they must not use up a busy desk's writes.
const aboutAThread = { allow: signedIn, input: receiptSchema, noWriteLimit: true };

export const routes = [
  { route: 'GET /threads', allow: guests, run: listGuestThreads },
  { route: 'GET /staff/threads', allow: staff, run: listDepartmentThreads },
  {
    route: 'GET /threads/:id/messages',
    allow: signedIn,
    input: byId.extend({ before: id.optional() }),
    run: listMessages,
  },
  {
    route: 'POST /staff/threads/:id/settle',
    allow: staff,
    input: byId.extend({ messageCount: z.int32() }),
    run: settleThread,
  },
  { route: 'POST /messages', allow: signedIn, input: messageSchema, run: sendMessage },
  { route: 'WS message.send', allow: signedIn, input: messageSchema, run: sendMessage },
  { route: 'WS message.delivered', ...aboutAThread, run: markDelivered },
  { route: 'WS message.read', ...aboutAThread, run: markRead },
  { route: 'WS typing', ...aboutAThread, run: showTyping },

  { route: 'GET /staff/saved-replies', allow: staff, run: listSavedReplies },
  {
    route: 'POST /staff/saved-replies',
    allow: admins,
    input: savedReplySchema,
    run: addSavedReply,
  },
  {
    route: 'PATCH /staff/saved-replies/:id',
    allow: admins,
    input: byId.extend({ text: savedReplySchema.shape.text }),
    run: editSavedReply,
  },
  { route: 'DELETE /staff/saved-replies/:id', allow: admins, input: byId, run: removeSavedReply },
];
