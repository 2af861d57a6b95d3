import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Inline } from '@/components/basics';
import { Button } from '@/components/controls';
import { FieldBox } from './Field';
import { Input } from './Input';

interface Props {
  label: string;
  /** The number as typed, which may be empty or out of range. */
  value: string;
  onChange: (typed: string) => void;
  /** Called after a step, and when typing ends. */
  onSettle?: (typed: string) => void;
  min: number;
  max: number;
  error?: string;
}

export function Stepper({ label, value, onChange, onSettle, min, max, error }: Props): ReactNode {
  const [isFocused, setFocused] = useState(false);
  const number = Math.round(Number(value)) || 0;

  function stepTo(next: number): void {
    const stepped = String(Math.min(Math.max(next, min), max));
    onChange(stepped);
    onSettle?.(stepped);
  }

  function changeFocus(hasFocus: boolean): void {
    setFocused(hasFocus);
    if (!hasFocus) onSettle?.(value);
  }

  return (
    <FieldBox focused={isFocused} error={error} style={styles.box}>
      <Inline gap="none" grow style={styles.overBorder}>
        <Button
          label="Fewer"
          icon="subtract"
          iconOnly
          variant="plain"
          disabled={number <= min}
          onPress={() => stepTo(number - 1)}
        />
        <Input
          label={label}
          value={value}
          onChange={onChange}
          onFocusChange={changeFocus}
          inputMode="numeric"
          selectTextOnFocus
          style={styles.number}
        />
        <Button
          label="More"
          icon="add"
          iconOnly
          variant="plain"
          disabled={number >= max}
          onPress={() => stepTo(number + 1)}
        />
      </Inline>
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  box: { width: 144, paddingHorizontal: 0 },
  overBorder: { marginVertical: -1 },
  number: { textAlign: 'center' },
});
