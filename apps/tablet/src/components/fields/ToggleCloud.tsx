import { useState, type ReactNode } from 'react';
import { Chip, ChipCloud } from '@/components/controls';
import type { Option } from './Select';

export interface Choice<Value> extends Option<Value> {
  count?: number;
}

export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

const SHOWN_AT_FIRST = 30;

interface Props {
  choices: readonly Choice<string>[];
  values: readonly string[];
  onChange: (values: string[]) => void;
  /** More chips, after the choices. */
  children?: ReactNode;
}

/** Any number of choices, as chips. A long list unfolds as it is asked to. */
export function ToggleCloud({ choices, values, onChange, children }: Props): ReactNode {
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const shown = choices.filter(({ value }, index) => index < limit || values.includes(value));
  return (
    <ChipCloud>
      {shown.map(({ value, ...chip }) => (
        <Chip
          key={value}
          kind="toggle"
          active={values.includes(value)}
          onPress={() => onChange(toggled(values, value))}
          {...chip}
        />
      ))}
      {shown.length < choices.length && (
        <Chip
          kind="menu"
          label="More"
          count={choices.length - shown.length}
          onPress={() => setLimit(limit * 4)}
        />
      )}
      {children}
    </ChipCloud>
  );
}
