import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { FOCUS_SETTLE_MS, isKeyboardSpokenFor, onFocusDropped, Stack } from '@/components';
import { IsbnField } from './IsbnField';
import type { Scanning } from './useScanning';
import { Viewfinder } from './Viewfinder';

interface Props {
  scanning: Scanning;
  /** False while a form on the same screen has first call on the focus. */
  listening?: boolean;
}

/** Every way to give an ISBN: the camera, a hand scanner and the keyboard. */
export function Scanner({ scanning, listening = true }: Props): ReactNode {
  const input = useRef<TextInput>(null);
  const listen = useEffectEvent(() => {
    if (!isKeyboardSpokenFor()) input.current?.focus();
  });

  // After every render, since any tap that changes the screen may have taken the focus away.
  useEffect(() => {
    if (listening) listen();
  });
  useEffect(() => onFocusDropped(() => setTimeout(() => listen(), FOCUS_SETTLE_MS)), []);

  return (
    <Stack gap="md">
      <Viewfinder scanning={scanning} />
      <IsbnField onCode={scanning.read} input={input} />
    </Stack>
  );
}
