import { parseIsbn } from '@bookcubby/rules';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { EndButton, FieldBox, Icon, Input, isKeyboardSpokenFor } from '@/components';
import { KeepsCodes } from './HandScannerZone';

const SHORTEST_BARCODE = 8;

interface Props {
  onCode: (code: string) => void;
  /** Whether to hold the focus for a hand scanner whenever nothing else needs it. */
  listening: boolean;
}

export function IsbnField({ onCode, listening }: Props): ReactNode {
  const input = useRef<TextInput>(null);
  const refused = useRef('');
  const [text, setText] = useState('');
  const [isFocused, setFocused] = useState(false);
  const [wantsKeyboard, setWantsKeyboard] = useState(false);

  // After every render, since any tap that changes the screen may have taken the focus away.
  useEffect(() => {
    if ((listening || wantsKeyboard) && !isKeyboardSpokenFor()) input.current?.focus();
  });

  function submit(typed: string): void {
    if (!typed.trim()) return;
    // A refused code stays, to be corrected. A hand scanner just types the next one after it.
    const added = typed.startsWith(refused.current) ? typed.slice(refused.current.length) : '';
    const code = added.length >= SHORTEST_BARCODE && !parseIsbn(typed) ? added : typed;
    refused.current = parseIsbn(code) ? '' : code;
    setText(refused.current);
    if (!refused.current) setWantsKeyboard(false);
    onCode(code);
  }

  /** The on-screen keyboard rises only as the focus arrives, so the focus must leave first. */
  function askForKeyboard(): void {
    if (!wantsKeyboard) input.current?.blur();
    setWantsKeyboard(true);
  }

  return (
    <FieldBox focused={isFocused}>
      <Icon name="keyboard" color="secondary" />
      <KeepsCodes>
        <Input
          ref={input}
          label="Type an ISBN"
          placeholder="Type an ISBN"
          value={text}
          onChange={setText}
          onSubmit={submit}
          onFocusChange={setFocused}
          onTouchEnd={askForKeyboard}
          showSoftInputOnFocus={wantsKeyboard}
          {...ISBN_KEYBOARD}
        />
      </KeepsCodes>
      {text !== '' && <EndButton label="Use this ISBN" icon="arrow" onPress={() => submit(text)} />}
    </FieldBox>
  );
}

/** A number pad would not do: an ISBN-10 can end in X. */
export const ISBN_KEYBOARD = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'characters',
} as const;
