import { deleteRows, findRow, updateRows } from '../rows.js';

// For exports and the API's readers. The app goes by `isErased`.
const ERASED_NAME = 'Erased guest';

const NOBODY = {
  name: ERASED_NAME,
  lastName: ERASED_NAME,
  isErased: true,
  otherSpelling: null,
  signInEmail: null,
  email: null,
  phone: null,
  language: null,
  isChild: false,
  maySignIn: false,
  dietary: '[]',
  otherAllergies: '[]',
  dietaryNote: null,
  dietaryUpdatedAt: null,
  unconfirmed: JSON.stringify({ allergies: [], notes: [] }),
  pushToken: null,
};

/** The rows stay, since orders and bookings point to them, but say nothing of anyone. */
export async function blankParty(db, reservationId) {
  await updateRows(db, 'listings', { reservationId }, { people: '[]' });
  await updateRows(db, 'reservations', reservationId, { lastName: ERASED_NAME, isErased: true });
  await updateRows(db, 'guests', { reservationId }, NOBODY);
}

export async function deleteWordsAndPhotos(db, guestIds) {
  const threadIds = db.selectFrom('threads').select('id').where('guestId', 'in', guestIds);
  const messages = await db
    .deleteFrom('messages')
    .where('threadId', 'in', threadIds)
    .returning('photoId')
    .execute();

  for (const table of ['requests', 'threads', 'dietaryChanges', 'notices'])
    await deleteRows(db, table, { guestId: guestIds });
  await deleteRows(db, 'receipts', { actorId: guestIds });
  await updateRows(db, 'bookings', { guestId: guestIds }, { note: null, cancelReason: null });

  await deleteRows(db, 'photos', { uploadedBy: guestIds });
  // Staff may have sent one photo to several guests; it goes with the last thread that holds it.
  for (const { photoId } of messages.filter((message) => message.photoId)) {
    if (!(await findRow(db, 'messages', { photoId })))
      await deleteRows(db, 'photos', { id: photoId, isPublic: false });
  }
}

/** Deletes the logged events that were for, or speak of, any of these records. */
export const deleteEventsAbout = (db, ids) =>
  db
    .deleteFrom('events')
    .where((eb) =>
      eb.or(
        ids.flatMap((id) => [eb('audience', 'like', `%${id}%`), eb('data', 'like', `%${id}%`)]),
      ),
    )
    .execute();
