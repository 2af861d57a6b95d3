import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import readerWasm from 'zxing-wasm/reader/zxing_reader.wasm';
import type { IsbnScanner, ScannerCameraProps } from '@/ports';
import { controls, listenForCodes } from './controls';

const FRAME_MS = 100;

/** By default the decoder would be fetched from a public server, and only when first needed. */
export function loadDecoder(): Promise<unknown> {
  return prepareZXingModule({ overrides: { locateFile: () => readerWasm }, fireImmediately: true });
}

async function codesIn(video: HTMLVideoElement | null): Promise<string[]> {
  if (!video?.videoWidth) return [];
  const { videoWidth: width, videoHeight: height } = video;
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  })!;
  context.drawImage(video, 0, 0);
  const found = await readBarcodes(context.getImageData(0, 0, width, height), {
    formats: ['EAN13', 'UPCA'],
  });
  return found.map(({ text }) => text);
}

function stop(stream: MediaStream | null): void {
  for (const track of stream?.getTracks() ?? []) track.stop();
}

/** With no webcam the picture stays dark, and on-demand codes still arrive. */
function Webcam(props: ScannerCameraProps): ReactNode {
  const { facing, torch } = props;
  const video = useRef<HTMLVideoElement>(null);
  const [stream, setStream] = useState<MediaStream | null>(null);
  const onCode = useEffectEvent(props.onCode);
  const onStarted = useEffectEvent((started: MediaStream | null) => {
    setStream(started);
    if (controls.camera === 'missing') props.onUnavailable();
    else props.onReady({ hasTorch: Boolean(started), canFlip: Boolean(started) });
  });

  useEffect(() => listenForCodes((code) => onCode(code)), []);

  useEffect(() => {
    const facingMode = facing === 'back' ? 'environment' : 'user';
    const opening = navigator.mediaDevices
      .getUserMedia({ video: { facingMode } })
      .catch(() => null);
    void opening.then((started) => onStarted(started));
    return () => void opening.then(stop);
  }, [facing]);

  useEffect(() => {
    if (!stream || !video.current) return;
    video.current.srcObject = stream;
    let isWatching = true;
    void (async () => {
      while (isWatching) {
        for (const code of await codesIn(video.current)) if (isWatching) onCode(code);
        await new Promise((resolve) => setTimeout(resolve, FRAME_MS));
      }
    })();
    return () => void (isWatching = false);
  }, [stream]);

  // A webcam has no torch, so the picture is brightened instead.
  const filter = torch ? 'brightness(1.4)' : 'none';
  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{ height: '100%', width: '100%', objectFit: 'cover', filter }}
    />
  );
}

export const webcamScanner: IsbnScanner = {
  async requestAccess() {
    if (controls.camera === 'denied') return false;
    if ((await navigator.permissions.query({ name: 'camera' })).state === 'granted') return true;
    try {
      stop(await navigator.mediaDevices.getUserMedia({ video: true }));
      return true;
    } catch (error) {
      return (error as DOMException).name !== 'NotAllowedError';
    }
  },
  Camera: Webcam,
};
