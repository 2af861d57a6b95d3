import { formatCount } from '@bookcubby/rules';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card, LinkLine } from '@/components';
import { useHistory } from '@/data';

export function HistoryLink({ bookId }: { bookId: string }): ReactNode {
  const navigation = useNavigation();
  const { data: loans } = useHistory({ bookId });
  return (
    <Card>
      <LinkLine
        icon="history"
        label="Checkout history"
        value={loans && formatCount(loans.length)}
        onPress={() => navigation.navigate('BookHistory', { bookId })}
      />
    </Card>
  );
}
