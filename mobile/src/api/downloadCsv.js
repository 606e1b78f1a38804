import { saveFile } from '../services/download';
import { api } from './client';

export async function downloadCsv(path, name) {
  const { data } = await api.get(path, { responseType: 'text' });
  // Decoding the reply drops the byte-order mark, without which Excel garbles accented names.
  await saveFile({ name, mimeType: 'text/csv', text: data.replace(/^\uFEFF?/, '\uFEFF') });
}
