import fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { ImageManipulator } from 'expo-image-manipulator';
import { VisionCamera } from 'react-native-vision-camera';
import { disk, nativeFs } from './support/disk';
import { nativeError } from './support/nativeError';
import { native } from './support/nativeModules';
import { files } from '@/device/files';
import { photos } from '@/device/photos';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('react-native-vision-camera', () => ({ VisionCamera: {} }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {},
  SaveFormat: { JPEG: 'jpeg' },
}));

const { launchCamera, launchImageLibrary } = native.ImagePicker;
const { openCropper, clean } = native.RNCImageCropPicker;
const CROPPER_DIR = `${disk.caches}/react-native-image-crop-picker`;
const read = (uri) => fs.readFileSync(fileURLToPath(uri), 'utf8');
const write = (name, text) => pathToFileURL(disk.put(`${disk.caches}/${name}`, text)).href;
const answer = (launch, response) => launch.mockImplementation((_, done) => done(response()));

let context;
let image;

// A "picture" here is text, and each step adds what it did.
beforeEach(() => {
  VisionCamera.cameraPermissionStatus = 'authorized';
  answer(launchCamera, () => ({ assets: [{ uri: write('picker.jpg', 'camera') }] }));
  answer(launchImageLibrary, () => ({ assets: [{ uri: write('picker.jpg', 'library') }] }));

  clean.mockImplementation(async () => fs.rmSync(CROPPER_DIR, { recursive: true }));
  openCropper.mockImplementation(async ({ path, width, height }) => {
    const cropped = `${read(path)}, cropped 2:${(height / width) * 2}`;
    const plainPath = disk.put(`${CROPPER_DIR}/crop.jpg`, cropped);
    if (disk.platform === 'ios') return { path: plainPath };
    return { path: `file://${disk.put(`${disk.documents}/Pictures/crop.jpg`, cropped)}` };
  });

  ImageManipulator.manipulate = (uri) => {
    let picture = read(uri);
    image.saveAsync ??= async ({ format, compress }) => ({
      uri: write('ImageManipulator/out.jpg', `${picture}, ${format} ${compress}`),
    });
    context.resize = ({ width, height }) => {
      picture += `, ${width}x${height}`;
      return context;
    };
    return context;
  };
  image = { release: jest.fn() };
  context = { renderAsync: async () => image, release: jest.fn() };
});

async function expectNoCover(source, outcome) {
  expect(await photos.capture(source)).toEqual({ outcome });
  expect(disk.allFiles()).toEqual([]);
}

test.each([
  ['ios', 'camera'],
  ['ios', 'library'],
  ['android', 'camera'],
  ['android', 'library'],
])('on %s the %s leaves one small JPEG in the cache folder', async (platform, source) => {
  disk.platform = platform;
  const { outcome, path } = await photos.capture(source);

  expect(outcome).toBe('captured');
  expect(path.replace(/[\w-]{36}/, 'id')).toBe(`${files.cacheDir}/id.jpg`);
  expect(fs.readFileSync(path, 'utf8')).toBe(`${source}, cropped 2:3, 400x600, jpeg 0.7`);
  expect(disk.allFiles()).toEqual([path]);
  expect(context.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalled();
});

test('a denied camera is refused without opening it, and the library still works', async () => {
  VisionCamera.cameraPermissionStatus = 'denied';

  await expectNoCover('camera', 'refused');
  expect(launchCamera).not.toHaveBeenCalled();
  expect(await photos.capture('library')).toMatchObject({ outcome: 'captured' });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'refused'],
  [{ errorCode: 'camera_unavailable' }, 'noCamera'],
  [{ errorCode: 'others', errorMessage: 'Unsupported file type' }, 'unreadable'],
  [{ assets: [] }, 'unreadable'],
])("the picker's %j is %s", async (response, outcome) => {
  answer(launchCamera, () => response);
  await expectNoCover('camera', outcome);
});

test.each([
  ['E_PICKER_CANCELLED', 'User cancelled image selection', 'cancelled'],
  ['E_NO_LIBRARY_PERMISSION', 'User did not grant library permission.', 'refused'],
  ['E_CROPPER_IMAGE_NOT_FOUND', "Can't find the image at the specified path", 'unreadable'],
  ['E_NO_IMAGE_DATA_FOUND', 'Cannot find image data', 'unreadable'],
  ['E_NO_IMAGE_DATA_FOUND', 'write failed: ENOSPC (No space left on device)', 'storageFull'],
])("the cropper's %s (%s) is %s", async (code, message, outcome) => {
  openCropper.mockRejectedValue(nativeError(code, message));
  await expectNoCover('library', outcome);
});

test('a disk that fills while compressing is named, though iOS gives no code for it', async () => {
  image.saveAsync = async () => {
    disk.fill();
    throw nativeError('ERR_IMAGE_WRITE_FAILED', 'Writing image data to the file has failed');
  };

  await expectNoCover('library', 'storageFull');
  expect(image.release).toHaveBeenCalled();
});

test('a failure in the last step leaves nothing either', async () => {
  jest.spyOn(nativeFs, 'moveFile').mockRejectedValueOnce(nativeError('RNFS', 'I/O error'));
  await expectNoCover('library', 'unreadable');
});

test('a failed clean-up does not cost the cover', async () => {
  clean.mockRejectedValue(nativeError('E_ERROR_WHILE_CLEANING_FILES', 'Error while cleaning'));
  expect(await photos.capture('library')).toMatchObject({ outcome: 'captured' });
});
