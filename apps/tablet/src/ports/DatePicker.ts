import type { ComponentType } from 'react';

/** Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  value: string;
  earliest?: string;
  onPick: (date: string) => void;
  onCancel: () => void;
}

/** A dialog that is open for as long as it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
