import { fromCalendarDate, toCalendarDate } from '@bookcubby/rules';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '@/ports';

/** The system's dialog has no place for the title: the chosen date is its heading. */
export function DatePicker({ value, earliest, onPick, onCancel }: DatePickerProps): null {
  const answer = useEffectEvent((date?: Date) =>
    date ? onPick(toCalendarDate(date)) : onCancel(),
  );

  useEffect(() => {
    // Closing the dialog ourselves also reports a dismissal.
    let isOpen = true;
    const cancel = () => isOpen && answer();

    DateTimePickerAndroid.open({
      mode: 'date',
      value: fromCalendarDate(value),
      minimumDate: earliest ? fromCalendarDate(earliest) : undefined,
      onValueChange: (_event, date) => answer(date),
      onDismiss: cancel,
      onError: cancel,
    });
    return () => {
      isOpen = false;
      void DateTimePickerAndroid.dismiss('date');
    };
  }, [value, earliest]);

  return null;
}
