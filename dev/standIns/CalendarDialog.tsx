import { HEIGHT, RADIUS } from '@bookcubby/design';
import { formatFullDay, fromCalendarDate, toCalendarDate } from '@bookcubby/rules';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Dialog, Inline, Tappable, Text } from '@/components';
import type { DatePickerProps } from '@/ports';
import { themedStyles } from '@/theme';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export function CalendarDialog({
  title,
  value,
  earliest = '',
  onPick,
  onCancel,
}: DatePickerProps): ReactNode {
  const styles = useStyles();
  const [month, setMonth] = useState(startOfMonth(fromCalendarDate(value)));
  const days = eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(toCalendarDate);
  return (
    <Dialog title={title} onClose={onCancel} actions={<Button label="Cancel" onPress={onCancel} />}>
      <Inline>
        <Text type="lead" grow>
          {format(month, 'MMMM yyyy')}
        </Text>
        <Button
          label="Previous month"
          icon="back"
          iconOnly
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Button
          label="Next month"
          icon="forward"
          iconOnly
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Inline>
      <Inline wrap gap="none">
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} type="overline" color="secondary" centered style={styles.column}>
            {weekday}
          </Text>
        ))}
        {WEEKDAYS.slice(0, month.getDay()).map((weekday) => (
          <View key={weekday} style={styles.column} />
        ))}
        {days.map((day, index) => (
          <Tappable
            key={day}
            aria-label={formatFullDay(day)}
            disabled={day < earliest}
            onPress={() => onPick(day)}
            style={[styles.column, styles.day, day === value && styles.chosen]}
          >
            <Text type="strong" color={day === value ? 'onFill' : 'text'} centered>
              {index + 1}
            </Text>
          </Tappable>
        ))}
      </Inline>
    </Dialog>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { width: '14.28%' },
  day: { minHeight: HEIGHT.control, justifyContent: 'center', borderRadius: RADIUS.md },
  chosen: { backgroundColor: colors.accentFill },
}));
