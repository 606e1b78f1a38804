import { raiseMenuVersion } from '../../models/catalogue.js';
import { to } from '../audiences.js';

/** Outdates every cached copy of the menu, on the servers and on the phones. */
export async function announceMenuChange(tx) {
  tx.announce('menu.update', await raiseMenuVersion(tx.db), [to.everyone]);
}
