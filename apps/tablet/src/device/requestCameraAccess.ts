import { VisionCamera } from 'react-native-vision-camera';

/**
 * After a first "Don't allow", Android still reports "not-determined". Closing its dialog counts
 * as a return to the app, so without this the check on return would ask again at once.
 */
let question: Promise<unknown> | undefined;

export async function requestCameraAccess(): Promise<boolean> {
  if (VisionCamera.cameraPermissionStatus === 'not-determined') {
    question ??= VisionCamera.requestCameraPermission().catch(() => {
      question = undefined;
    });
    await question;
  }
  return VisionCamera.cameraPermissionStatus === 'authorized';
}
