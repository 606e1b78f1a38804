import { byId, id } from '@concierge/rules/fields';
import { messageSchema, receiptSchema, savedReplySchema } from '@concierge/rules/messages';
import { z } from 'zod';

import * as replies from '../controllers/messages/savedReplies.js';
import { sendMessage } from '../controllers/messages/send.js';
import * as threads from '../controllers/messages/threads.js';
import { admins, allowing, guests, signedIn, staff } from './roles.js';

// The app sends these by itself, so they must not use up a busy desk's writes.
const aboutAThread = { input: receiptSchema, noWriteLimit: true };

export const routes = [
  { route: 'GET /threads', allow: guests, run: threads.listGuestThreads },
  ...allowing(staff, [
    { route: 'GET /staff/threads', run: threads.listDepartmentThreads },
    {
      route: 'POST /staff/threads/:id/settle',
      input: byId.extend({ messageCount: z.int32() }),
      run: threads.settleThread,
    },
    { route: 'GET /staff/saved-replies', run: replies.listSavedReplies },
  ]),
  ...allowing(signedIn, [
    {
      route: 'GET /threads/:id/messages',
      input: byId.extend({ before: id.optional() }),
      run: threads.listMessages,
    },
    { route: 'POST /messages', input: messageSchema, run: sendMessage },
    { route: 'WS message.send', input: messageSchema, run: sendMessage },
    { route: 'WS message.delivered', ...aboutAThread, run: threads.markDelivered },
    { route: 'WS message.read', ...aboutAThread, run: threads.markRead },
    { route: 'WS typing', ...aboutAThread, run: threads.showTyping },
  ]),
  ...allowing(admins, [
    { route: 'POST /staff/saved-replies', input: savedReplySchema, run: replies.addSavedReply },
    {
      route: 'PATCH /staff/saved-replies/:id',
      input: byId.extend({ text: savedReplySchema.shape.text }),
      run: replies.editSavedReply,
    },
    { route: 'DELETE /staff/saved-replies/:id', input: byId, run: replies.removeSavedReply },
  ]),
];
