import type { ReactNode } from 'react';
import { Stack } from '@/components';
import { IsbnField } from './IsbnField';
import type { Scanning } from './useScanning';
import { Viewfinder } from './Viewfinder';

interface Props {
  scanning: Scanning;
  /** False while a form on the same screen should have the keyboard. */
  listening?: boolean;
}

/** Every way to give an ISBN: the camera, a hand scanner and the keyboard. */
export function Scanner({ scanning, listening = true }: Props): ReactNode {
  return (
    <Stack gap="md">
      <Viewfinder scanning={scanning} />
      <IsbnField onCode={scanning.read} listening={listening} />
    </Stack>
  );
}
