import type { ReactNode } from 'react';
import { Page } from '@/components';
import { useEntry } from '@/data';
import { LoanHistory } from '@/features/circulation/LoanHistory';
import type { ScreenProps } from '@/navigation/routes';
import { Gone } from '@/widgets/Gone';

export function BookHistoryScreen({ route, navigation }: ScreenProps<'BookHistory'>): ReactNode {
  const entry = useEntry(route.params.bookId);
  if (!entry) return <Gone />;
  return (
    <Page title="Checkout history" facts={[entry.book.title]} onBack={() => navigation.goBack()}>
      <LoanHistory of={route.params} />
    </Page>
  );
}
