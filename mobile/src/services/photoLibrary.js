import { launchImageLibraryAsync } from 'expo-image-picker';

/** Opens the system's photo picker, which needs no permission. Resolves to what was picked. */
export async function pickPhotos(most) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
    orderedSelection: true,
  });
  return assets ?? [];
}
