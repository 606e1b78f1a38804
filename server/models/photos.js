export const findPhotoOwner = (db, id) =>
  db
    .selectFrom('photos')
    .select(['uploadedBy', 'isPublic'])
    .where('id', '=', id)
    .executeTakeFirst();

/** The narrowest stored copy that is at least this wide. */
export const findPhotoCopy = (db, id, width) =>
  db
    .selectFrom('photoSizes')
    .innerJoin('photos', 'photos.id', 'photoSizes.photoId')
    .select(['isPublic', 'contentType', 'photoSizes.bytes'])
    .where('photoId', '=', id)
    .where('width', '>=', width)
    .orderBy('width')
    .limit(1)
    .executeTakeFirst();

/** Each thread and request that holds this photo. */
export async function photoHolders(db, id) {
  const holding = (table) => db.selectFrom(table).where('photoId', '=', id);
  const threads = holding('messages').innerJoin('threads', 'threads.id', 'threadId');
  return [
    ...(await threads.selectAll('threads').execute()),
    ...(await holding('requests').select(['guestId', 'department']).execute()),
  ];
}

const heldBy = (db, table) =>
  db.selectFrom(table).select('photoId').where('photoId', 'is not', null);

/** Private photos uploaded before this instant that no message or request came to hold. */
export const pruneUnsentPhotos = (db, before) =>
  db
    .deleteFrom('photos')
    .where('isPublic', '=', false)
    .where('createdAt', '<', before)
    .where('id', 'not in', heldBy(db, 'messages'))
    .where('id', 'not in', heldBy(db, 'requests'))
    .execute();
