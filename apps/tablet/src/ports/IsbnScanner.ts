import type { ComponentType } from 'react';

export interface ScannerCameraProps {
  /** A device with one camera uses it for both. */
  facing: 'back' | 'front';
  torch: boolean;
  /** Called for every barcode in every frame, ISBN or not. */
  onCode: (text: string) => void;
  /** Called once the picture shows, and again after a switch of camera. */
  onReady: (abilities: { hasTorch: boolean; canFlip: boolean }) => void;
  /** There is no camera, or it stopped. */
  onUnavailable: () => void;
}

export interface IsbnScanner {
  /** Whether the camera may be used. The system asks the teacher only if it never has. */
  requestAccess(): Promise<boolean>;
  /** Fills its parent, and runs for as long as it is mounted. */
  Camera: ComponentType<ScannerCameraProps>;
}
