import type { CatalogEntry } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { DetailPage, Stack } from '@/components';
import { useEntry } from '@/data';
import { BookActions } from '@/features/book-detail/BookActions';
import { BookFacts, DateAdded } from '@/features/book-detail/BookFacts';
import { BookHeading } from '@/features/book-detail/BookHeading';
import { CopyList } from '@/features/book-detail/CopyList';
import { HistoryLink } from '@/features/book-detail/HistoryLink';
import { GoodFitFor } from '@/features/matching/GoodFitFor';
import type { ScreenProps } from '@/navigation/routes';
import { Gone } from '@/widgets/Gone';
import { useGo } from '@/widgets/useGo';
import { useOnTurn } from '@/widgets/useOnTurn';

export function BookDetailScreen({ route, navigation }: ScreenProps<'BookDetail'>): ReactNode {
  const entry = useEntry(route.params.bookId);
  const go = useGo();
  const isOverLibrary = navigation.getState().routes[0]?.name === 'Library';
  useOnTurn(() => isOverLibrary && go.toBook(route.params.bookId));
  if (!entry) return <Gone />;
  return (
    <DetailPage label="Book Detail" onBack={() => navigation.goBack()}>
      <BookDetail entry={entry} />
    </DetailPage>
  );
}

export function BookDetail({ entry }: { entry: CatalogEntry }): ReactNode {
  return (
    <Stack gap="lg">
      <BookHeading entry={entry} />
      <BookActions book={entry.book} />
      <BookFacts book={entry.book} />
      <CopyList entry={entry} />
      <HistoryLink bookId={entry.book.id} />
      <GoodFitFor entry={entry} />
      <DateAdded book={entry.book} />
    </Stack>
  );
}
