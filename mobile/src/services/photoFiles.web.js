import { del, get, set } from 'idb-keyval';

// The picker's blob: addresses die with the page, so a queued photo's bytes wait in IndexedDB.
const nameOf = (key) => `unsent-photo.${key}`;
const addresses = new Map();

export const asFormPart = async ({ uri }) => (await fetch(uri)).blob();

// As an ArrayBuffer, since Safari cannot store a Blob in a private tab.
export const keepPhoto = async (key, uri) =>
  set(nameOf(key), await (await fetch(uri)).arrayBuffer());

export async function keptPhotoUri(key) {
  const bytes = await get(nameOf(key));
  if (bytes && !addresses.has(key))
    addresses.set(key, URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })));
  return addresses.get(key) ?? null;
}

export function dropPhoto(key) {
  URL.revokeObjectURL(addresses.get(key));
  addresses.delete(key);
  return del(nameOf(key));
}
