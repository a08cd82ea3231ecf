import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { takeTemporaryFile } from '../storage/fileFolder';

export type PhotoSource = 'camera' | 'library';

const LONGEST_SIDE = 1600;
const JPEG_QUALITY = 0.8;

const urisOf = ({ assets }: ImagePicker.ImagePickerResult) => assets?.map(({ uri }) => uri) ?? [];

/** The system's photo picker needs no permission; only the camera does. */
export async function pickImages(
  source: PhotoSource,
  selectionLimit: number,
): Promise<string[] | 'denied'> {
  if (source === 'library') {
    return urisOf(
      await ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit }),
    );
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted ? urisOf(await ImagePicker.launchCameraAsync()) : 'denied';
}

/** What the picker gave while Android had killed the app behind it. */
export async function interruptedImages(): Promise<string[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? urisOf(result) : [];
}

/** Shrinks an image and encodes its pixels anew, which leaves its location and other tags behind. */
export async function toPlainJpeg(uri: string): Promise<Uint8Array> {
  const editor = ImageManipulator.manipulate(uri);
  let image = await editor.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) > LONGEST_SIDE) {
    image = await editor
      .resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE })
      .renderAsync();
  }
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  editor.release();
  return takeTemporaryFile(saved.uri);
}
