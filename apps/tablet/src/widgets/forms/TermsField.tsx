import { completions } from '@bookcubby/rules';
import type { TermField } from '@bookcubby/store';
import type { ReactNode } from 'react';
import { TokenField, type TokenFieldProps } from '@/components';
import { useStore } from '@/data';

const MOST_OFFERED = 5;

interface Props extends Omit<TokenFieldProps, 'suggest'> {
  terms: TermField;
  /** Offers the commonest terms before anything is typed. */
  eager?: boolean;
}

/** Authors or tags, completed from those already in the catalog. */
export function TermsField({ terms, eager, ...field }: Props): ReactNode {
  const store = useStore();
  const isAuthors = terms === 'authors';
  return (
    <TokenField
      autoCapitalize={isAuthors ? 'words' : 'none'}
      // A comma can be part of a name: "Muñoz Ryan, Pam".
      separator={isAuthors ? /;/ : undefined}
      suggest={(typed, names) =>
        typed || eager
          ? completions(store.library[terms](), typed, names).slice(0, MOST_OFFERED)
          : []
      }
      {...field}
    />
  );
}
