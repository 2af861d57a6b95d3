import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

// iOS reports a shop's UPC-A as an EAN-13 with a leading zero. A new list would restart the camera.
const TYPES: ScannedObjectType[] = ['ean-13'];

export function useCodeOutput(onCode: (text: string) => void): CameraOutput {
  return useObjectOutput({
    types: TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) if (value) onCode(value);
    },
  });
}
