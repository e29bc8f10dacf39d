import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.75;
const MAX_SELECTION_COUNT = 10;

export async function requestCameraAccess() {
  return (await requestCameraPermissionsAsync()).granted;
}

/** Opens the "camera" or the "library", and returns the chosen image assets. */
export async function pickPhotos(source) {
  const result =
    source === 'camera'
      ? await launchCameraAsync({ mediaTypes: 'images' })
      : await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: true,
          selectionLimit: MAX_SELECTION_COUNT,
        });
  return result.assets ?? [];
}

/** Returns the assets that the picker delivered after Android had terminated the app. */
export async function getPendingPhotos() {
  return (await getPendingResultAsync())?.assets ?? [];
}

/** Returns the URI of a JPEG copy of the image that is small enough for a weak connection. */
export async function downscalePhoto({ uri, width, height }) {
  const manipulation = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    manipulation.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await manipulation.renderAsync();
  const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // The native bitmaps would otherwise stay in memory until a garbage collection.
  manipulation.release();
  image.release();
  return savedImage.uri;
}
