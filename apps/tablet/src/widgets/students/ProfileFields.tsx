import { completions } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { Chip, ChipCloud, Select, Stack, TextField, type InputProps } from '@/components';
import { useLibrary } from '@/data';
import { EVERY_LEVEL } from '@/widgets/books/options';
import { classGroupsOf } from './classGroups';

interface Props<Value> {
  value: Value;
  onChange: (value: NonNullable<Value>) => void;
  error?: string;
}

const MOST_OFFERED = 4;

export function ClassField({
  value,
  ...field
}: Props<string | null> & Pick<InputProps, 'ref' | 'onSubmit'>): ReactNode {
  const students = useLibrary((library) => library.students());
  const typed = value ?? '';
  const offered = completions(classGroupsOf(students), typed, [typed]).slice(0, MOST_OFFERED);
  return (
    <Stack>
      <TextField
        label="Class group"
        placeholder="Optional"
        autoCapitalize="words"
        value={typed}
        {...field}
      />
      <ChipCloud>
        {offered.map(({ name }) => (
          <Chip key={name} label={name} onPress={() => field.onChange(name)} />
        ))}
      </ChipCloud>
    </Stack>
  );
}

export function ComfortField(field: Props<number>): ReactNode {
  return (
    <Select
      label="Reading comfort level"
      hint="From 1, just beginning, to 10."
      options={EVERY_LEVEL}
      {...field}
    />
  );
}
