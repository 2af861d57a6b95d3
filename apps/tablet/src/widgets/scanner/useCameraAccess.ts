import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { usePorts } from '@/ports';

export type CameraAccess = 'asking' | 'granted' | 'denied' | 'unavailable';

/** Looks again on each return to the app, which may be from the system's settings. */
export function useCameraAccess(): [CameraAccess, () => void] {
  const { scanner } = usePorts();
  const [access, setAccess] = useState<CameraAccess>('asking');

  useEffect(() => {
    const check = (): void =>
      void scanner.requestAccess().then(
        (isGranted) => setAccess(isGranted ? 'granted' : 'denied'),
        () => setAccess('unavailable'),
      );
    check();
    const returning = AppState.addEventListener('change', (state) => state === 'active' && check());
    return () => returning.remove();
  }, [scanner]);

  return [access, () => setAccess('unavailable')];
}
