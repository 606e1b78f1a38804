import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function saveFile({ name, mimeType, text }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
