import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraDevice, type CameraRef } from 'react-native-vision-camera';
import type { ScannerCameraProps } from '@/ports';
import { useCameras } from './useCameras';
import { useCodeOutput } from './useCodeOutput';
import { useIsForeground } from './useIsForeground';

export function ScannerCamera(props: ScannerCameraProps): ReactNode {
  const { facing, torch, onCode, onReady, onUnavailable } = props;
  const cameras = useCameras();
  const output = useCodeOutput(onCode);
  const isForeground = useIsForeground();
  const view = useRef<CameraRef>(null);
  const [connected, setConnected] = useState<CameraDevice>();
  const [hasPicture, setHasPicture] = useState(false);

  const cameraAt = (side: typeof facing) => cameras?.find(({ position }) => position === side);
  const device = cameraAt(facing) ?? cameras?.[0];
  const showing = hasPicture ? connected : undefined;

  const reportUnavailable = useEffectEvent(onUnavailable);
  useEffect(() => {
    if (cameras?.length === 0) reportUnavailable();
  }, [cameras]);

  const reportReady = useEffectEvent(({ hasTorch }: CameraDevice) =>
    onReady({ hasTorch, canFlip: Boolean(cameraAt('back') && cameraAt('front')) }),
  );
  useEffect(() => {
    if (showing) reportReady(showing);
  }, [showing]);

  // Not the torchMode prop: it sends a refused switch to onError, as if the camera had stopped.
  useEffect(() => {
    if (!showing?.hasTorch) return;
    view.current?.controller?.setTorchMode(torch ? 'on' : 'off').catch(() => {});
  }, [showing, torch]);

  if (!device) return null;
  return (
    <Camera
      ref={view}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      // Android takes the camera from a background app with an error that it never recovers from.
      isActive={isForeground}
      orientationSource="interface"
      // Lets Android clip the picture to its parent's rounded corners.
      implementationMode="compatible"
      onConfigured={() => setConnected(device)}
      onPreviewStarted={() => setHasPicture(true)}
      onPreviewStopped={() => setHasPicture(false)}
      onError={() => onUnavailable()}
    />
  );
}
