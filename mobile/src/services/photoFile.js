import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { filePart } from './filePart';

const LONGEST_SIDE = 1600;
const QUALITY = 0.8;

const MAY_BE_TRANSPARENT = /png|webp|gif|avif/;

/** A picked image as a form part, small enough for bad signal. HEIC is converted on the way. */
export async function photoFileOf({ uri, width, height, mimeType }) {
  // As a JPEG, what is transparent would turn black. The server lays it on white.
  const format = MAY_BE_TRANSPARENT.test(mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG;
  const editor = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    editor.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await editor.renderAsync();
  const saved = await image.saveAsync({ format, compress: QUALITY });
  return filePart(saved.uri, format);
}
