import { fromCalendarDate, toCalendarDate } from '@bookcubby/rules';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Dialog } from '@/components';
import type { DatePickerProps } from '@/ports';
import { useTheme } from '@/theme';

export function DatePicker({
  title,
  value,
  earliest,
  onPick,
  onCancel,
}: DatePickerProps): ReactNode {
  const { scheme, colors } = useTheme();
  // The calendar would show the earliest day in place of an earlier one, without reporting it.
  const [chosen, setChosen] = useState(earliest && value < earliest ? earliest : value);

  return (
    <Dialog
      title={title}
      onClose={onCancel}
      actions={
        <>
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
          <Button label="Set date" variant="primary" onPress={() => onPick(chosen)} />
        </>
      }
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={fromCalendarDate(chosen)}
        minimumDate={earliest ? fromCalendarDate(earliest) : undefined}
        onValueChange={(_event, date) => setChosen(toCalendarDate(date))}
        themeVariant={scheme}
        accentColor={colors.accent}
        style={styles.calendar}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
