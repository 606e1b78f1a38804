import { keyBy } from '@concierge/rules/groupBy';

import { allMenuItems, allOutlets, raiseMenuVersion } from '../models/menu.js';
import { findResort } from '../models/resort.js';
import { to } from './audiences.js';
import { withTranslations } from './translations/texts.js';

const cacheByDatabase = new WeakMap();

const unarchived = (records) =>
  records.filter(({ archived }) => !archived).map(({ archived, ...record }) => record);

/** `outlets` and `items` are Maps that keep the archived, which old orders and carts still name. */
async function loadMenu(db) {
  const outlets = await withTranslations(db, 'outlets', await allOutlets(db));
  const items = await withTranslations(db, 'menuItems', await allMenuItems(db));
  const outletsById = keyBy(outlets);
  return {
    outlets: outletsById,
    items: keyBy(items),
    published: {
      outlets: unarchived(outlets),
      items: unarchived(
        items.filter(({ outletId }) => outletsById.get(outletId)?.archived === false),
      ),
    },
  };
}

/** The menu as committed when this call began, loaded once per version. Callers share it. */
function committedMenu({ database, resort }) {
  const cached = cacheByDatabase.get(database);
  if (cached?.version >= resort.menuVersion) return cached.menu;

  const menu = loadMenu(database.reader);
  cacheByDatabase.set(database, { version: resort.menuVersion, menu });
  menu.catch(() => cacheByDatabase.delete(database));
  return menu;
}

/** The menu as `ctx.db` has it now: it may have changed while the call waited its turn. */
export async function currentMenu(ctx) {
  const { menuVersion } = await findResort(ctx.db);
  return menuVersion === ctx.resort.menuVersion ? committedMenu(ctx) : loadMenu(ctx.db);
}

/** The same object until the menu changes. */
export const showMenu = async (ctx) => (await committedMenu(ctx)).published;

/** Outdates every cached copy of the menu, on the servers and on the phones. */
export async function announceMenuChange(tx) {
  tx.announce('menu.update', await raiseMenuVersion(tx.db), [to.everyone]);
}
