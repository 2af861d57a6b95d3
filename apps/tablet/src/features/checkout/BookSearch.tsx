import { formatCount, searchCatalog } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Card, Line, SearchField, Stack, Text } from '@/components';
import { useLibrary } from '@/data';
import { addToPile, changeCheckout, useCheckoutDraft } from '@/state/checkoutDraft';
import { BookRow } from '@/widgets/books/BookRow';

const MOST_SHOWN = 8;

export function BookSearch(): ReactNode {
  const query = useCheckoutDraft((draft) => draft.search);
  const setQuery = (search: string): void => changeCheckout({ search });

  function choose(bookId: string): void {
    Keyboard.dismiss();
    addToPile(bookId);
    setQuery('');
  }

  return (
    <Stack gap="md">
      <SearchField label="Search by title or author" value={query} onChange={setQuery} />
      {query.trim() !== '' && <Found query={query} onChoose={choose} />}
    </Stack>
  );
}

function Found({
  query,
  onChoose,
}: {
  query: string;
  onChoose: (bookId: string) => void;
}): ReactNode {
  const catalog = useLibrary((library) => library.catalog());
  const found = searchCatalog(catalog, query);
  return (
    <>
      <Card>
        {found.slice(0, MOST_SHOWN).map((entry) => (
          <BookRow key={entry.book.id} entry={entry} onPress={onChoose} compact />
        ))}
        {!found.length && <Line icon="search" label="No books match" detail="Try fewer words." />}
      </Card>
      {found.length > MOST_SHOWN && (
        <Text type="small" color="secondary" centered>
          {formatCount(found.length - MOST_SHOWN)} more. Keep typing to find them.
        </Text>
      )}
    </>
  );
}
