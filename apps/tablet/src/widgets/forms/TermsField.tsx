import { completions, type Term } from '@bookcubby/rules';
import type { TermField } from '@bookcubby/store';
import type { ReactNode } from 'react';
import { TokenField, type TokenFieldProps } from '@/components';
import { useStore } from '@/data';

const MOST_OFFERED = 5;
/** Tags such as "Level M" are the commonest after an import, and no one's interest. */
const IMPORTED_LEVEL = /^(?:Level|Lexile|Grade|AR) /;

interface Props extends Omit<TokenFieldProps, 'suggest'> {
  terms: TermField;
  /** Offers the commonest terms before anything is typed. */
  eager?: boolean;
}

/** Authors or tags, completed from those already in the catalog. */
export function TermsField({ terms, eager, ...field }: Props): ReactNode {
  const store = useStore();
  const isAuthors = terms === 'authors';

  function suggest(typed: string, names: string[]): Term[] {
    if (!typed && !eager) return [];
    return completions(store.library[terms](), typed, names)
      .filter(({ name }) => typed || !IMPORTED_LEVEL.test(name))
      .slice(0, MOST_OFFERED);
  }

  return (
    <TokenField
      autoCapitalize={isAuthors ? 'words' : 'none'}
      // A comma can be part of a name: "Muñoz Ryan, Pam".
      separator={isAuthors ? /;/ : undefined}
      suggest={suggest}
      {...field}
    />
  );
}
