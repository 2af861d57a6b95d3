import type { Book } from '@bookcubby/records';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button, Inline, Stack } from '@/components';
import { MoveShelfSheet } from '@/widgets/shelves/MoveShelfSheet';
import { useGo } from '@/widgets/useGo';

export function BookActions({ book }: { book: Book }): ReactNode {
  const go = useGo();
  const navigation = useNavigation();
  const [isMoving, setMoving] = useState(false);
  return (
    <Stack gap="sm">
      <Button
        label="Check out"
        icon="checkOut"
        variant="primary"
        onPress={() => go.toCheckout({ bookIds: [book.id] })}
      />
      <Inline>
        <Button
          label="Edit"
          icon="edit"
          grow
          onPress={() => navigation.navigate('EditBook', { bookId: book.id })}
        />
        <Button label="Move shelf" icon="shelf" grow onPress={() => setMoving(true)} />
      </Inline>
      {isMoving && <MoveShelfSheet books={[book]} onClose={() => setMoving(false)} />}
    </Stack>
  );
}
