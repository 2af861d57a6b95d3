import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

// UPC-A is read so that a shop barcode gets its hint. A new list would restart the camera.
const FORMATS: TargetBarcodeFormat[] = ['ean-13', 'upc-a'];

export function useCodeOutput(onCode: (text: string) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) if (rawValue) onCode(rawValue);
    },
    // The error is about one frame, and the next one is read as usual.
    onError() {},
  });
}
