import { randomUUID } from 'node:crypto';

import { EVERYONE, GUESTS, STAFF } from '../support/callers.js';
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

export const rows = [
  { route: 'GET /threads', allowed: GUESTS },
  { route: 'GET /staff/threads', allowed: STAFF },
  {
    route: 'GET /threads/:id/messages',
    ...annaAndTheSpa,
    input: async (resort) => ({ id: (await annasMessage(resort)).threadId }),
  },
  {
    route: 'POST /staff/threads/:id/settle',
    allowed: ['spa'],
    input: async (resort) => ({ id: (await annasMessage(resort)).threadId, messageCount: 1 }),
  },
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
