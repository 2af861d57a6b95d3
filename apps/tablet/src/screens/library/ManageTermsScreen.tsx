import { useState, type ReactNode } from 'react';
import { Columns, Page, SearchField, Segmented } from '@/components';
import { TermList } from '@/features/organizing/TermList';
import { useTerms, type TermKind } from '@/features/organizing/useTerms';
import type { ScreenProps } from '@/navigation/routes';

export function ManageTermsScreen({ navigation }: ScreenProps<'ManageTerms'>): ReactNode {
  const terms = useTerms();
  const [kind, setKind] = useState<TermKind>('genre');
  const [query, setQuery] = useState('');
  return (
    <Page title="Manage" facts={['Rename, merge or delete']} onBack={() => navigation.goBack()}>
      <Columns min={340}>
        <Segmented
          label="What to manage"
          segments={[
            { value: 'genre', label: 'Genres', count: terms.genre.length },
            { value: 'tag', label: 'Tags', count: terms.tag.length },
            { value: 'author', label: 'Authors', count: terms.author.length },
          ]}
          value={kind}
          onChange={setKind}
        />
        <SearchField label={`Search ${kind}s`} value={query} onChange={setQuery} />
      </Columns>
      <TermList key={kind} kind={kind} terms={terms[kind]} query={query} />
    </Page>
  );
}
