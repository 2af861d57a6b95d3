import { nameKey, tidy } from '@bookcubby/records';
import { counted, quoted } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { PromptDialog } from '@/components';
import type { ManagedTerm } from './useTerms';

interface Props {
  term: ManagedTerm;
  others: readonly ManagedTerm[];
  onRename: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function namesakeOf(name: string, terms: readonly ManagedTerm[]): ManagedTerm | undefined {
  const key = nameKey(tidy(name));
  return terms.find((term) => nameKey(term.name) === key);
}

export function RenameTermDialog({ term, others, onRename, onClose }: Props): ReactNode {
  function foresee(name: string): string {
    const namesake = namesakeOf(name, others);
    return namesake
      ? `${quoted(namesake.name)} is already in use, so the two will be merged.`
      : `This changes ${counted(term.count, 'book')}.`;
  }
  return (
    <PromptDialog
      title={`Rename ${quoted(term.name)}`}
      label="New name"
      initialText={term.name}
      hintFor={foresee}
      submitLabel="Rename"
      onSubmit={onRename}
      onClose={onClose}
    />
  );
}
