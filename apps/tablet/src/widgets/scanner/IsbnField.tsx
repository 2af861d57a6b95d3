import { parseIsbn } from '@bookcubby/rules';
import { useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { EndButton, FieldBox, Icon, Input, raiseKeyboardOnAndroid } from '@/components';
import { KeepsCodes } from './HandScannerZone';

const SHORTEST_BARCODE = 8;

interface Props {
  onCode: (code: string) => void;
  input: RefObject<TextInput | null>;
}

export function IsbnField({ onCode, input }: Props): ReactNode {
  const refused = useRef('');
  const [text, setText] = useState('');
  const [isFocused, setFocused] = useState(false);
  const [wantsKeyboard, setWantsKeyboard] = useState(false);

  useEffect(() => {
    if (!wantsKeyboard) return;
    raiseKeyboardOnAndroid(() => input.current);
    const hiding = Keyboard.addListener('keyboardDidHide', () => setWantsKeyboard(false));
    return () => hiding.remove();
  }, [input, wantsKeyboard]);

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
          onTouchEnd={() => setWantsKeyboard(true)}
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
