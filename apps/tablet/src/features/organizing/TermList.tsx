import { counted, searchList } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { CardList, EmptyState, LinkLine, useOverlay } from '@/components';
import { TermActions, type TermStep } from './TermActions';
import type { ManagedTerm, TermKind } from './useTerms';

interface Props {
  kind: TermKind;
  terms: readonly ManagedTerm[];
  query: string;
}

export function TermList({ kind, terms, query }: Props): ReactNode {
  const overlay = useOverlay<TermStep>();
  const found = searchList(terms, query, (term) => term.name);
  return (
    <>
      {found.length ? (
        <CardList
          items={found}
          render={(term) => (
            <LinkLine
              label={term.name}
              value={counted(term.count, 'book')}
              onPress={() => overlay.show({ term, step: 'menu' })}
            />
          )}
        />
      ) : terms.length ? (
        <EmptyState
          icon="search"
          tone="neutral"
          title={`No ${kind}s match`}
          message="Try fewer letters."
        />
      ) : (
        <EmptyState
          icon="tag"
          title={`No ${kind}s yet`}
          message="Once your books have some, you can rename and merge them here."
        />
      )}
      <TermActions kind={kind} terms={terms} overlay={overlay} />
    </>
  );
}
