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

async function bytesOf(photos) {
  const { total } = await photos
    .select(({ fn }) => fn.sum(fn('length', ['bytes'])).as('total'))
    .executeTakeFirst();
  return total ?? 0;
}

const privatePhotos = (db) => db.selectFrom('photos').where('isPublic', '=', false);

export const photoBytesOfStay = (db, reservationId) =>
  bytesOf(
    privatePhotos(db).where('uploadedBy', 'in', (eb) =>
      eb.selectFrom('guests').select('guests.id').where('reservationId', '=', reservationId),
    ),
  );

export const photoBytesSince = (db, uploadedBy, instant) =>
  bytesOf(privatePhotos(db).where('uploadedBy', '=', uploadedBy).where('createdAt', '>', instant));
