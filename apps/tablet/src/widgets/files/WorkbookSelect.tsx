import { encodingLabel, ENCODINGS, type Workbook } from '@bookcubby/sheets';
import type { ReactNode } from 'react';
import { Select } from '@/components';

interface Props {
  workbook: Workbook;
  sheetIndex: number;
  onSheet: (index: number) => void;
  onEncoding: (encoding: string) => void;
}

/** The one choice that a file may need: a text file's encoding, or which of a workbook's sheets. */
export function WorkbookSelect({ workbook: { sheets, encoding }, ...props }: Props): ReactNode {
  if (encoding) {
    const encodings = new Set([...ENCODINGS.map(({ value }) => value), encoding]);
    return (
      <Select
        label="Text encoding"
        hint="Change it if accents look wrong."
        options={[...encodings].map((value) => ({ value, label: encodingLabel(value) }))}
        value={encoding}
        onChange={props.onEncoding}
      />
    );
  }
  if (sheets.length === 1) return null;
  return (
    <Select
      label="Sheet"
      options={sheets.map(({ name }, index) => ({ value: index, label: name }))}
      value={props.sheetIndex}
      onChange={props.onSheet}
    />
  );
}
