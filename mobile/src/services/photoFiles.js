import { File, Paths } from 'expo-file-system';

// Queued photos wait in the documents folder, because the system may empty the picker's cache.
// They are found by key each time: the folder's path changes when the app is updated.
const fileOf = (key) => new File(Paths.document, `unsent-${key}.jpg`);

export const keepPhoto = async (key, uri) => new File(uri).copy(fileOf(key));

export const keptPhotoUri = async (key) => (fileOf(key).exists ? fileOf(key).uri : null);

export async function dropPhoto(key) {
  if (fileOf(key).exists) fileOf(key).delete();
}

/** What `FormData` takes for this file. */
export const asFormPart = async ({ uri, mimeType }) => ({ uri, type: mimeType, name: 'photo' });
