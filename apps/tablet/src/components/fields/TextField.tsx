import { useState, type ReactNode } from 'react';
import { Field, FieldBox, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export function TextField({ error, hint, ...input }: FieldProps & InputProps): ReactNode {
  const [isFocused, setFocused] = useState(false);
  return (
    <Field label={input.label} error={error} hint={hint}>
      <FieldBox focused={isFocused} error={error}>
        <Input onFocusChange={setFocused} {...input} />
      </FieldBox>
    </Field>
  );
}
