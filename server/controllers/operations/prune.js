import { DAY, toInstant } from '@concierge/rules/resortTime';

import { deleteEventsBefore } from '../../models/events.js';
import { pruneUnsentPhotos } from '../../models/photos.js';
import { pruneSignIns } from '../signIn/sessions.js';
import { transaction } from '../transaction.js';

const EVENTS_KEPT_MS = 2 * DAY;
const UNSENT_PHOTOS_KEPT_MS = 7 * DAY;

export const prune = transaction(async (tx) => {
  await pruneSignIns(tx);
  await deleteEventsBefore(tx.db, toInstant(tx.now() - EVENTS_KEPT_MS));
  await pruneUnsentPhotos(tx.db, toInstant(tx.now() - UNSENT_PHOTOS_KEPT_MS));
  tx.database.scrub();
});
