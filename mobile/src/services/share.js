import { Share } from 'react-native';

/** Opens the system's share sheet. Resolves to whether the text was copied instead. */
export async function shareText(message) {
  await Share.share({ message });
  return { copied: false };
}
