import { randomUUID } from 'node:crypto';

import { MINUTE } from '@concierge/rules/resortTime';

import { DESK, EVERYONE, GUESTS, STAFF } from '../support/callers.js';
import { picture, postPhoto, uploadSample } from '../support/pictures.js';
import { ids } from '../support/sampleResort.js';

const attach = ['photo', await picture(40, 30).png().toBuffer(), 'photo.png'];
const SIGNED_IN = [...GUESTS, ...STAFF];
const annaAndTheSpa = { allowed: ['owner', 'spa'], hidden: ['companion', 'otherGuest'] };

const asAnna = async (resort, path, fields) =>
  (await (await resort.as('anna')).post(path, { clientId: randomUUID(), ...fields }).expect(201))
    .body;

const annasMessage = (resort, photoId) =>
  asAnna(resort, '/messages', { department: 'spa', body: 'Hello', photoId });

const annasThread = async (resort) => ({ threadId: (await annasMessage(resort)).threadId });

// A guest writes to their own thread with the department; staff answer in Anna's.
const sending = (route) => ({
  route,
  allowed: [...GUESTS, 'spa'],
  input: async (resort) => ({
    ...(await annasThread(resort)),
    clientId: randomUUID(),
    department: 'spa',
    body: 'Hi',
  }),
});

const advancing = (kind, allowed) => ({
  route: 'PATCH /staff/requests/:id',
  allowed,
  input: async (resort) => ({
    id: (await asAnna(resort, '/requests', { kind, body: 'Water' })).id,
    status: 'in_progress',
  }),
});

async function overdueThread(resort, photoId) {
  const { threadId } = await annasMessage(resort, photoId);
  resort.clock.advance(6 * MINUTE);
  return threadId;
}

/** A route of the spa's thread, before and after the desk may step in. */
const onAThread = (route, fields) => [
  {
    route,
    allowed: ['spa'],
    input: async (resort) => ({ id: (await annasMessage(resort)).threadId, ...fields }),
  },
  {
    route,
    allowed: [...DESK, 'spa'],
    input: async (resort) => ({ id: await overdueThread(resort), ...fields }),
  },
];

const REPLY = { department: 'spa', text: 'On our way' };

async function savedReply(resort) {
  const admin = await resort.as('admin');
  const { id } = (await admin.post('/staff/saved-replies', REPLY).expect(201)).body;
  return { id, text: 'One moment' };
}

export const rows = [
  { route: 'GET /threads', allowed: GUESTS },
  { route: 'GET /staff/threads', allowed: STAFF },
  {
    route: 'GET /threads/:id/messages',
    ...annaAndTheSpa,
    input: async (resort) => ({ id: (await annasMessage(resort)).threadId }),
  },
  {
    route: 'GET /threads/:id/messages',
    ...annaAndTheSpa,
    allowed: ['owner', 'spa', ...DESK],
    input: async (resort) => ({ id: await overdueThread(resort) }),
  },
  ...onAThread('GET /staff/threads/:id/guest'),
  ...onAThread('POST /staff/threads/:id/settle', { messageCount: 1 }),
  ...onAThread('POST /staff/threads/:id/pass', { department: 'housekeeping' }),
  { route: 'GET /staff/waiting', allowed: STAFF },
  { route: 'GET /staff/saved-replies', allowed: STAFF },
  { route: 'POST /staff/saved-replies', allowed: ['admin'], input: REPLY },
  { route: 'PATCH /staff/saved-replies/:id', allowed: ['admin'], input: savedReply },
  { route: 'DELETE /staff/saved-replies/:id', allowed: ['admin'], input: savedReply },
  sending('POST /messages'),
  sending('WS message.send'),
  { route: 'WS message.delivered', ...annaAndTheSpa, input: annasThread },
  { route: 'WS message.read', ...annaAndTheSpa, input: annasThread },
  { route: 'WS typing', ...annaAndTheSpa, input: annasThread },
  { route: 'PATCH /guest/push-token', allowed: GUESTS, input: { pushToken: 'local:1' } },

  { route: 'POST /photos', allowed: SIGNED_IN, attach },
  { route: 'POST /staff/photos', allowed: ['admin'], attach },
  {
    route: 'GET /photos/:id',
    ...annaAndTheSpa,
    async input(resort) {
      const id = await uploadSample(await resort.as('anna'));
      await annasMessage(resort, id);
      return { id };
    },
  },
  {
    route: 'GET /photos/:id',
    allowed: EVERYONE,
    input: async (resort) =>
      (await postPhoto(await resort.as('admin'), attach[1], '/staff/photos')).body,
  },

  { route: 'GET /requests', allowed: GUESTS },
  { route: 'POST /requests', allowed: GUESTS, input: { clientId: randomUUID(), kind: 'minibar' } },
  { route: 'GET /staff/requests', allowed: STAFF },
  advancing('minibar', ['housekeeping']),
  advancing('special', ['front', 'admin']),

  { route: 'PATCH /villa/status', allowed: GUESTS, input: { roomStatus: 'dnd' } },
  { route: 'GET /staff/rooms', allowed: ['housekeeping'] },
  { route: 'POST /staff/rooms/:id/done', allowed: ['housekeeping'], input: { id: ids.villa12 } },
];
