import { HEIGHT, SPACE } from '@bookcubby/design';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { Icon, Inline, Text } from '@/components/basics';
import { Button } from '@/components/controls';
import { themedStyles, useTheme } from '@/theme';
import { Field, FieldBox, type FieldProps } from './Field';
import { useKeyboardClaim } from './keyboard';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Adds a button for making an option that is not in the list. */
  onCreate?: () => void;
}

const NO_PLACEHOLDER = {};

/** The platform's own picker, lying unseen over a box that looks like the other fields. */
export function Select<Value extends string | number | null>(props: Props<Value>): ReactNode {
  const { label, error, hint, options, value, onChange, onCreate } = props;
  const styles = useStyles();
  const pickerStyles = usePickerStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const claimKeyboard = useKeyboardClaim();
  const shown = options.find((option) => option.value === value)?.label;

  function changeFocus(hasFocus: boolean): void {
    setFocused(hasFocus);
    claimKeyboard(hasFocus);
  }

  function choose(_: string, index: number): void {
    // The picker also calls this when its props change.
    const option = options[index];
    if (option && option.value !== value) onChange(option.value);
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <FieldBox focused={isFocused} error={error} style={styles.box}>
        <View style={styles.picker}>
          <Inline aria-hidden style={styles.face}>
            <Text color={value === null ? 'secondary' : 'text'} lines={1} grow>
              {shown}
            </Text>
            <Icon name="expand" size={18} />
          </Inline>
          <View style={styles.cover}>
            <PickerSelect
              items={options.map((option) => ({
                ...option,
                value: String(option.value),
                key: String(option.value),
              }))}
              value={String(value)}
              onValueChange={choose}
              placeholder={NO_PLACEHOLDER}
              darkTheme={scheme === 'dark'}
              style={pickerStyles}
              fixAndroidTouchableBug
              touchableWrapperProps={{
                role: 'combobox',
                'aria-label': label,
                'aria-valuetext': shown,
              }}
              pickerProps={{
                'aria-label': label,
                ...(Platform.OS === 'android' && { accessibilityLabel: label, prompt: label }),
                itemStyle: { color: colors.text },
                onFocus: () => changeFocus(true),
                onBlur: () => changeFocus(false),
              }}
            >
              <View style={styles.face} />
            </PickerSelect>
          </View>
        </View>
        {onCreate && (
          <View style={styles.create}>
            <Button
              label={`New ${label.toLowerCase()}`}
              icon="add"
              iconOnly
              variant="link"
              onPress={onCreate}
            />
          </View>
        )}
      </FieldBox>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { paddingHorizontal: 0, gap: 0 },
  picker: { flex: 1 },
  face: { minHeight: HEIGHT.control - 2, paddingLeft: SPACE.md + 2, paddingRight: SPACE.md },
  cover: { position: 'absolute', inset: 0 },
  create: {
    height: SPACE.xl,
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderColor: colors.divider,
  },
}));

const usePickerStyles = themedStyles((colors) => ({
  inputWeb: {
    height: HEIGHT.control - 2,
    opacity: 0,
    color: colors.text,
    backgroundColor: colors.raised,
  },
  chevronContainer: { display: 'none' },
  done: { color: colors.accent },
  doneDark: { color: colors.accent },
}));
