import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { jpegPart } from './jpegPart';

const LONGEST_SIDE = 1600;
const QUALITY = 0.8;

/** A picked image as a JPEG form part, small enough for bad signal. HEIC is converted on the way. */
export async function photoFileOf({ uri, width, height }) {
  const editor = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    editor.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await editor.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
  return jpegPart(saved.uri);
}
