import { Created } from '../controllers/transaction.js';
import { admit } from '../middleware/admit.js';
import { toRefusal } from '../middleware/errors.js';
import { readInput } from '../middleware/readInput.js';
import { invalid } from '../refusal.js';
import { routes } from '../routes/index.js';

const routesByType = new Map(
  routes.filter(({ method }) => method === 'WS').map((route) => [route.path, route]),
);

function readFrame(bytes) {
  try {
    const { type, data } = JSON.parse(bytes);
    return { type, data };
  } catch {
    throw invalid('type', 'not_an_event');
  }
}

/** Runs a frame from a client as HTTP would run a call, and returns the frame to answer with, if any. */
export async function answerFrame(base, { token, bytes, hub }) {
  let clientId;
  try {
    const { type, data } = readFrame(bytes);
    if (type === 'ping') return { type: 'pong', data: { lastId: hub.lastId() } };
    clientId = typeof data?.clientId === 'string' ? data.clientId : undefined;

    const route = routesByType.get(type);
    if (!route) throw invalid('type', 'unknown_event');
    const result = await route.run(await admit(base, route, token), readInput(route, data));
    return result && { type: 'ack', data: result instanceof Created ? result.record : result };
  } catch (error) {
    return { type: 'error', data: { ...toRefusal(error, base.log).toJSON(), clientId } };
  }
}
