import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers a text file to the phone's other apps. */
export async function handOverFile({ name, mimeType, text }) {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
