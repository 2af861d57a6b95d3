const mockCamera = {};
jest.mock('react-native-vision-camera', () => ({ VisionCamera: mockCamera }));

let requestCameraAccess;

function launchWith(status, statusAfterAsking) {
  mockCamera.cameraPermissionStatus = status;
  mockCamera.requestCameraPermission = jest.fn(async () => {
    await Promise.resolve();
    mockCamera.cameraPermissionStatus = statusAfterAsking;
    return statusAfterAsking === 'authorized';
  });
  jest.isolateModules(() => ({ requestCameraAccess } = require('@/device/requestCameraAccess')));
}

test.each([
  ['authorized', true],
  ['denied', false],
  ['restricted', false],
])('a camera that is %s gives %s without a question', async (status, allowed) => {
  launchWith(status);

  expect(await requestCameraAccess()).toBe(allowed);
  expect(mockCamera.requestCameraPermission).not.toHaveBeenCalled();
});

test('two first requests share one question', async () => {
  launchWith('not-determined', 'authorized');

  expect(await Promise.all([requestCameraAccess(), requestCameraAccess()])).toEqual([true, true]);
  expect(mockCamera.requestCameraPermission).toHaveBeenCalledTimes(1);
});

test('after a first no on Android it does not ask again, and sees a yes from Settings', async () => {
  launchWith('not-determined', 'not-determined');
  expect(await requestCameraAccess()).toBe(false);
  expect(await requestCameraAccess()).toBe(false);

  mockCamera.cameraPermissionStatus = 'authorized';
  expect(await requestCameraAccess()).toBe(true);
  expect(mockCamera.requestCameraPermission).toHaveBeenCalledTimes(1);
});

test('a question that could not be shown is asked next time', async () => {
  launchWith('not-determined', 'authorized');
  mockCamera.requestCameraPermission.mockRejectedValueOnce(new Error('No Activity!'));

  expect(await requestCameraAccess()).toBe(false);
  expect(await requestCameraAccess()).toBe(true);
});
