import { MINUTE, toInstant } from '@concierge/rules/resortTime';

import { updateRow } from '../../models/rows.js';
import { forbidden, found } from '../../refusal.js';
import { announceMenuChange, currentMenu } from '../menu.js';
import { recordAction } from '../staffActions.js';
import { once } from '../transaction.js';

// On the minute, as hours do, so that it ends when the screens say.
const endOfPause = (now, minutes) => toInstant((Math.floor(now / MINUTE) + minutes) * MINUTE);

async function showPace(tx, id) {
  const { waitMin, pausedUntil } = (await currentMenu(tx)).outlets.get(id);
  return { id, waitMin, pausedUntil };
}

/** Sets an outlet's present wait, or pauses it for `pauseMin`; 0 ends a pause. */
export const setPace = once('outlet.pace', {
  async work(tx, { id, waitMin, pauseMin }) {
    const outlet = found((await currentMenu(tx)).outlets.get(id));
    if (outlet.department !== tx.actor.department && !tx.actor.isAdmin) throw forbidden();

    const pace = { waitMin: outlet.waitMin, pausedUntil: outlet.pausedUntil };
    if (waitMin !== undefined) pace.waitMin = waitMin;
    if (pauseMin !== undefined)
      pace.pausedUntil = pauseMin > 0 ? endOfPause(tx.now(), pauseMin) : null;

    await updateRow(tx.db, 'outlets', id, pace);
    await recordAction(tx, 'outlet.pace', [id], pace);
    await announceMenuChange(tx);
    return { id, ...pace };
  },
  reload: showPace,
});
