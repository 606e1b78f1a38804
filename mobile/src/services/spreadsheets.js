import { getDocumentAsync } from 'expo-document-picker';

/** Resolves with `{ name, part }`, where `part` is what `FormData` takes, or null if none was chosen. */
export async function pickSpreadsheet() {
  // Phones disagree on a CSV file's type, so any file may be chosen.
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const [{ name, uri, file }] = assets;
  return { name, part: file ?? { uri, name, type: 'application/octet-stream' } };
}
