import { HEIGHT, SPACE, TYPE } from '@bookcubby/design';
import { createContext, use, useRef, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { themedStyles, useTheme } from '@/theme';
import { reportFocusDropped, useKeyboardClaim } from './keyboard';

/**
 * Gets the first look at a field's text when Return is pressed. To claim the key press, it gives
 * the text that the field should keep.
 */
export const ReturnKeyContext = createContext<(text: string) => string | null>(() => null);

export interface InputProps extends Omit<
  TextInputProps,
  'onChange' | 'onChangeText' | 'onSubmitEditing' | 'onFocus' | 'onBlur'
> {
  label: string;
  onChange?: (text: string) => void;
  onSubmit?: (text: string) => unknown;
  onFocusChange?: (isFocused: boolean) => void;
  ref?: Ref<TextInput>;
}

/** Bare typed text. The fields put their boxes around it. */
export function Input(props: InputProps): ReactNode {
  const { label, onChange, onSubmit, onFocusChange, style, ...rest } = props;
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const offerReturn = use(ReturnKeyContext);
  const claimKeyboard = useKeyboardClaim();
  const lastKey = useRef('');

  function change(text: string): void {
    const gainedLine = text.endsWith('\n') && text.length > (rest.value?.length ?? 0);
    onChange?.((gainedLine ? offerReturn(text.slice(0, -1)) : null) ?? text);
  }

  function submit(text: string): void {
    const kept = offerReturn(text);
    if (kept === null) onSubmit?.(text);
    else onChange?.(kept);
  }

  function changeFocus(isFocused: boolean): void {
    claimKeyboard(isFocused);
    onFocusChange?.(isFocused);
    if (!isFocused && lastKey.current !== 'Tab') reportFocusDropped();
    lastKey.current = '';
  }

  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      autoCorrect={false}
      blurOnSubmit={!onSubmit && !rest.multiline}
      disableFullscreenUI
      keyboardAppearance={scheme}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accentFill}
      onChangeText={change}
      onKeyPress={({ nativeEvent }) => (lastKey.current = nativeEvent.key)}
      onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
      onFocus={() => changeFocus(true)}
      onBlur={() => changeFocus(false)}
      style={[styles.input, rest.multiline && styles.multiline, style]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: HEIGHT.control - 2,
    padding: 0,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 72, paddingVertical: SPACE.md, textAlignVertical: 'top' },
}));
