import { whenReady } from '../controllers/operations/readiness.js';
import { authenticate } from '../controllers/signIn/sessions.js';
import { forbidden, Refusal } from '../refusal.js';

/** The context for one call, over HTTP or the socket, once its caller is known to be allowed. */
export async function admit(base, route, token) {
  const ctx = await whenReady(base);
  if (route.auth === 'none') return ctx;

  try {
    ctx.actor = await authenticate(ctx, token, route);
  } catch (error) {
    if (route.auth === 'optional' && error instanceof Refusal)
      return { ...ctx, signInRefusal: error };
    throw error;
  }
  if (route.auth !== 'optional' && !route.allow(ctx.actor)) throw forbidden();
  if (ctx.actor.type === 'guest') ctx.guest = ctx.actor;
  if (route.method !== 'GET' && !route.noWriteLimit) await base.countWrite(ctx.actor.sessionId);
  return ctx;
}
