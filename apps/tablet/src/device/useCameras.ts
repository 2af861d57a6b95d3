import { useEffect, useState } from 'react';
import { getDefaultCameraDevice, type CameraDevice } from 'react-native-vision-camera';

const POSITIONS = ['back', 'front', 'external'] as const;

/**
 * The main camera at each position, best for scanning first, or undefined until they are known.
 * The library's own hooks give the same answer for "still looking" and "there is none".
 */
export function useCameras(): CameraDevice[] | undefined {
  const [cameras, setCameras] = useState<CameraDevice[]>();

  useEffect(() => {
    Promise.all(POSITIONS.map((position) => getDefaultCameraDevice(position))).then(
      (found) => setCameras(found.filter((camera) => camera !== undefined)),
      () => setCameras([]),
    );
  }, []);

  return cameras;
}
