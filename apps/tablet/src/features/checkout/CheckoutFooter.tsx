import { counted, formatDay } from '@bookcubby/rules';
import { useState, type ReactNode } from 'react';
import { Button, Stack, Text } from '@/components';
import { useIsHandedOver, useToday } from '@/data';
import { usePorts } from '@/ports';
import { changeCheckout } from '@/state/checkoutDraft';
import type { Checkout } from './useCheckout';

export function CheckoutFooter({ checkout }: { checkout: Checkout }): ReactNode {
  const { student, dueDate, readyCount, isOverLimit, confirm } = checkout;
  const { DatePicker } = usePorts();
  const today = useToday();
  const isHandedOver = useIsHandedOver();
  const [isPicking, setPicking] = useState(false);
  const due = `Due ${formatDay(dueDate, today)}`;
  const books = readyCount ? counted(readyCount, 'book') : 'books';

  function pick(day: string): void {
    setPicking(false);
    changeCheckout({ dueDate: day });
  }

  return (
    <>
      {isHandedOver ? (
        <Text type="strong">{due}</Text>
      ) : (
        <Button label={due} icon="calendar" onPress={() => setPicking(true)} />
      )}
      <Stack grow />
      <Button
        label={isOverLimit && !isHandedOver ? 'Check out anyway' : `Check out ${books}`}
        variant="primary"
        disabled={!student?.active || !readyCount || (isOverLimit && isHandedOver)}
        onPress={confirm}
      />
      {isPicking && (
        <DatePicker
          title="Due date"
          value={dueDate}
          earliest={today}
          onPick={pick}
          onCancel={() => setPicking(false)}
        />
      )}
    </>
  );
}
