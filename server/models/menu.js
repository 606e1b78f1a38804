const selectInOrder = (db, table, columns) =>
  db
    .selectFrom(table)
    .select(['id', 'name', ...columns, 'archived'])
    .orderBy('position')
    .orderBy('id')
    .execute();

export const allOutlets = (db) =>
  selectInOrder(db, 'outlets', [
    'open',
    'close',
    'breaks',
    'department',
    'leadMin',
    'waitMin',
    'pausedUntil',
    'photoId',
  ]);

export const allMenuItems = (db) =>
  selectInOrder(db, 'menuItems', [
    'outletId',
    'priceIdr',
    'section',
    'description',
    'tags',
    'otherIngredients',
    'allergensReviewed',
    'available',
    'modifiers',
    'photoId',
  ]);

export const raiseMenuVersion = (db) =>
  db
    .updateTable('resort')
    .set((eb) => ({ menuVersion: eb('menuVersion', '+', 1) }))
    .returning('menuVersion')
    .executeTakeFirst();
