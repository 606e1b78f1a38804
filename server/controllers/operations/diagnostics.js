import { RateLimiterMemory } from 'rate-limiter-flexible';

import { tooManyAttempts } from '../../refusal.js';

const MOST_FRAMES = 20;
const PLACE_IN_CODE = /[\w.+[\]-]{1,80}\.(?:js|jsbundle|bundle|hbc):\d{1,7}:\d{1,9}/g;

// One count for all senders: counting by address would mean remembering addresses.
const reports = new RateLimiterMemory({ points: 60, duration: 60 });

const ifShaped = (text, shape) => text?.match(shape)?.[0];

/** Logs where the app crashed. An error's own words may quote a guest, so they are never kept. */
export async function recordCrash(ctx, { name, stack, platform, appVersion }) {
  await reports.consume('all').catch(({ msBeforeNext }) => {
    throw tooManyAttempts(msBeforeNext);
  });
  const crash = {
    name: ifShaped(name, /^[A-Za-z]*Error$/),
    frames: stack?.match(PLACE_IN_CODE)?.slice(0, MOST_FRAMES),
    platform: ifShaped(platform, /^(ios|android|web)$/),
    appVersion: ifShaped(appVersion, /^\d+\.\d+\.\d+$/),
  };
  ctx.log.warn({ crash }, 'the app crashed');
}
