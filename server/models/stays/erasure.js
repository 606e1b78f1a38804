// For exports and the API's readers. The app goes by `isErased`.
const ERASED_NAME = 'Erased guest';

export const guestsEverOn = (db, reservationId) =>
  db.selectFrom('guests').select('id').where('reservationId', '=', reservationId).execute();

/** The rows stay, since orders and bookings point to them, but say nothing of anyone. */
export async function blankParty(db, reservationId) {
  await db
    .updateTable('listings')
    .set({ people: '[]' })
    .where('reservationId', '=', reservationId)
    .execute();
  await db
    .updateTable('reservations')
    .set({ lastName: ERASED_NAME, isErased: true })
    .where('id', '=', reservationId)
    .execute();
  await db
    .updateTable('guests')
    .set({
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
    })
    .where('reservationId', '=', reservationId)
    .execute();
}

export async function deleteWordsAndPhotos(db, guestIds) {
  const threadIds = db.selectFrom('threads').select('id').where('guestId', 'in', guestIds);
  const messages = await db
    .deleteFrom('messages')
    .where('threadId', 'in', threadIds)
    .returning('photoId')
    .execute();

  for (const table of ['requests', 'threads', 'dietaryChanges', 'notices'])
    await db.deleteFrom(table).where('guestId', 'in', guestIds).execute();
  await db.deleteFrom('receipts').where('actorId', 'in', guestIds).execute();
  await db
    .updateTable('bookings')
    .set({ note: null, cancelReason: null })
    .where('guestId', 'in', guestIds)
    .execute();

  await db.deleteFrom('photos').where('uploadedBy', 'in', guestIds).execute();
  // Staff may have sent one photo to several guests; it goes with the last thread that holds it.
  for (const { photoId } of messages.filter((message) => message.photoId)) {
    await db
      .deleteFrom('photos')
      .where('id', '=', photoId)
      .where('isPublic', '=', false)
      .where((eb) =>
        eb.not(eb.exists(eb.selectFrom('messages').select('id').where('photoId', '=', photoId))),
      )
      .execute();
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
