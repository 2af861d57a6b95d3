import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { clean, openCropper } from 'react-native-image-crop-picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { COVER_FORMAT, type CoverCapture, type CoverPhotos, type PhotoSource } from '@/ports';
import { files } from './files';
import { toFileUri, toPath } from './fileUri';
import { isDiskFull, type NativeFailure } from './isDiskFull';
import { moveIntoCache } from './moveIntoCache';
import { requestCameraAccess } from './requestCameraAccess';

const { width, height, quality } = COVER_FORMAT;

// Each step about halves the picture. Android's scaling turns lettering jagged in one big jump.
const PICKING = { mediaType: 'photo', maxWidth: height * 4, maxHeight: height * 4 } as const;
const CROPPING = {
  mediaType: 'photo',
  width: width * 2,
  height: height * 2,
  compressImageQuality: 1,
  cropperToolbarTitle: 'Crop the cover',
} as const;

const OUTCOMES: Record<string, Exclude<CoverCapture['outcome'], 'captured'>> = {
  camera_unavailable: 'noCamera',
  permission: 'refused',
  E_NO_LIBRARY_PERMISSION: 'refused',
  E_PICKER_CANCELLED: 'cancelled',
};

async function explain(failure: NativeFailure): Promise<CoverCapture> {
  const known = OUTCOMES[failure.code ?? ''];
  return { outcome: known ?? ((await isDiskFull(failure)) ? 'storageFull' : 'unreadable') };
}

async function compress(path: string): Promise<string> {
  const context = ImageManipulator.manipulate(toFileUri(path)).resize({ width, height });
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: quality })
    .finally(() => image.release());
  return saved.uri;
}

async function makeCover(photo: string): Promise<string> {
  const remove = (location: string) => () => files.remove(toPath(location));
  const cleanUps = [remove(photo)];
  try {
    const cropped = await openCropper({ ...CROPPING, path: photo });
    // On Android the cropper keeps a second, full-size copy, which only its own clean() removes.
    cleanUps.push(remove(cropped.path), () => clean());
    const compressed = await compress(toPath(cropped.path));
    cleanUps.push(remove(compressed));
    return await moveIntoCache(compressed, '.jpg');
  } finally {
    for (const cleanUp of cleanUps) await cleanUp().catch(() => {});
  }
}

async function capture(source: PhotoSource): Promise<CoverCapture> {
  // The picker never asks for the camera itself.
  if (source === 'camera' && !(await requestCameraAccess())) return { outcome: 'refused' };

  const { didCancel, errorCode, errorMessage, assets } = await (source === 'camera'
    ? launchCamera({ ...PICKING, presentationStyle: 'fullScreen' })
    : launchImageLibrary(PICKING));
  if (didCancel) return { outcome: 'cancelled' };

  const photo = assets?.[0]?.uri;
  if (!photo) return explain({ code: errorCode, message: errorMessage });
  return { outcome: 'captured', path: await makeCover(photo) };
}

export const photos: CoverPhotos = { capture: (source) => capture(source).catch(explain) };
