const selectRooms = (db) =>
  db.selectFrom('villas').select(['id', 'number', 'roomStatus', 'roomStatusAt']);

export const findRoom = (db, id) => selectRooms(db).where('id', '=', id).executeTakeFirst();

export const allRooms = (db) => selectRooms(db).where('archived', '=', false).execute();
