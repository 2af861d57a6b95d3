import type { CameraOutput } from 'react-native-vision-camera';

/** A camera output that reports book and shop barcodes. Each platform has its own reader. */
export function useCodeOutput(onCode: (text: string) => void): CameraOutput;
