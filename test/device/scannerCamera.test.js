import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Camera, getDefaultCameraDevice } from 'react-native-vision-camera';
import { ScannerCamera } from '@/device/ScannerCamera';

const mockController = { setTorchMode: jest.fn() };
let mockPlatform;

// An output here is the options it was made with, so a test can call what the camera would.
jest.mock('react-native-vision-camera', () => ({
  Camera: ({ ref }) => {
    require('react').useImperativeHandle(ref, () => ({ controller: mockController }));
    return null;
  },
  getDefaultCameraDevice: jest.fn(),
  isScannedCode: (object) => 'value' in object,
  useObjectOutput: (options) => options,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: (options) => options,
}));
jest.mock('@/device/useCodeOutput', () => {
  const readers = {
    ios: jest.requireActual('@/device/useCodeOutput.ios'),
    android: jest.requireActual('@/device/useCodeOutput.android'),
  };
  return { useCodeOutput: (onCode) => readers[mockPlatform].useCodeOutput(onCode) };
});

const BACK = { id: '0', position: 'back', hasTorch: true };
const FRONT = { id: '1', position: 'front', hasTorch: false };
const WEBCAM = { id: '2', position: 'external', hasTorch: false };

const camera = () => screen.UNSAFE_getByType(Camera).props;

async function mount(cameras, overrides) {
  getDefaultCameraDevice.mockImplementation(async (position) =>
    (await cameras).find((device) => device.position === position),
  );
  const props = { onCode: jest.fn(), onReady: jest.fn(), onUnavailable: jest.fn() };
  const element = (changes) => (
    <ScannerCamera facing="back" torch={false} {...props} {...overrides} {...changes} />
  );
  render(element());
  await act(async () => {});
  return { ...props, change: (changes) => act(async () => screen.rerender(element(changes))) };
}

const connect = () => act(async () => camera().onConfigured());

async function showPicture() {
  await connect();
  await act(async () => camera().onPreviewStarted());
}

function moveAppTo(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.lastCall[1](state));
}

beforeEach(() => {
  mockPlatform = 'ios';
  mockController.setTorchMode.mockReset().mockResolvedValue();
});

test('iOS passes on every readable code of every frame', async () => {
  const { onCode } = await mount([BACK]);
  const [{ types, onObjectsScanned }] = camera().outputs;
  onObjectsScanned([{ value: '0078073003501' }, { value: undefined }, { value: '9780064400558' }]);
  onObjectsScanned([{ value: '9780064400558' }]);

  expect(types).toEqual(['ean-13']);
  expect(onCode.mock.calls.flat()).toEqual(['0078073003501', '9780064400558', '9780064400558']);
});

test('Android does too, and reads on after a bad frame', async () => {
  mockPlatform = 'android';
  const { onCode, onUnavailable } = await mount([BACK]);
  const [{ barcodeFormats, onBarcodeScanned, onError }] = camera().outputs;
  onError(new Error('`ImageProxy` does not have an `Image`!'));
  onBarcodeScanned([{ rawValue: '078073003501' }, {}, { rawValue: '9780064400558' }]);

  expect(barcodeFormats).toEqual(['ean-13', 'upc-a']);
  expect(onCode.mock.calls.flat()).toEqual(['078073003501', '9780064400558']);
  expect(onUnavailable).not.toHaveBeenCalled();
});

test('is ready once the picture shows, and again after a switch', async () => {
  const { onReady, change } = await mount([BACK, FRONT]);
  await connect();
  expect(onReady).not.toHaveBeenCalled();

  await showPicture();
  await change({ facing: 'front' });
  await connect();

  expect(camera().device).toBe(FRONT);
  expect(onReady.mock.calls.flat()).toEqual([
    { hasTorch: true, canFlip: true },
    { hasTorch: false, canFlip: true },
  ]);
});

test.each([FRONT, WEBCAM])('a lone $position camera stands in for the back one', async (only) => {
  const { onReady } = await mount([only]);
  await showPicture();

  expect(camera().device).toBe(only);
  expect(onReady).toHaveBeenCalledWith({ hasTorch: false, canFlip: false });
});

test('switches the torch, and a refused switch does not stop the camera', async () => {
  const { onUnavailable, change } = await mount([BACK]);
  await showPicture();
  mockController.setTorchMode.mockRejectedValueOnce(new Error('Camera is not active.'));
  await change({ torch: true });
  await change({ torch: false });

  expect(mockController.setTorchMode.mock.calls.flat()).toEqual(['off', 'on', 'off']);
  expect(onUnavailable).not.toHaveBeenCalled();
});

test('does not ask for a torch that is not there', async () => {
  await mount([FRONT], { torch: true });
  await showPicture();

  expect(mockController.setTorchMode).not.toHaveBeenCalled();
});

test('lets go of the camera while the app is in the background', async () => {
  await mount([BACK]);

  moveAppTo('background');
  expect(camera().isActive).toBe(false);
  moveAppTo('active');
  expect(camera().isActive).toBe(true);
});

test('is unavailable with no camera, but not while it is still looking', async () => {
  let found;
  const { onUnavailable } = await mount(new Promise((resolve) => (found = resolve)));
  expect(onUnavailable).not.toHaveBeenCalled();

  await act(async () => found([]));
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('is unavailable when the cameras cannot be listed', async () => {
  const { onUnavailable } = await mount(Promise.reject(new Error('CameraX failed to start')));
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('is unavailable when the camera stops with an error', async () => {
  const { onUnavailable } = await mount([BACK]);
  camera().onError(new Error('Camera is disabled'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
