import { tidy } from '@bookcubby/records';
import { counted, quoted } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { ConfirmDialog, MenuItem, MenuSheet, PickOneSheet, type OverlaySwitch } from '@/components';
import { useStore } from '@/data';
import { clearFilters } from '@/state/catalogQuery';
import { announce, showFailure, showToast } from '@/state/toast';
import { useGo } from '@/widgets/useGo';
import { namesakeOf, RenameTermDialog } from './RenameTermDialog';
import { TERM_ACTIONS, type ManagedTerm, type TermKind } from './useTerms';

export interface TermStep {
  term: ManagedTerm;
  step: 'menu' | 'rename' | 'merge' | 'delete';
}

interface Props {
  kind: TermKind;
  terms: readonly ManagedTerm[];
  overlay: OverlaySwitch<TermStep>;
}

export function TermActions({ kind, terms, overlay: { shown, show, close } }: Props): ReactNode {
  const go = useGo();
  const store = useStore();
  if (!shown) return null;

  const { term, step } = shown;
  const { rename, remove } = TERM_ACTIONS[kind];
  const others = terms.filter((other) => other.key !== term.key);
  const name = quoted(term.name);
  const books = counted(term.count, 'book');

  async function renameTo(newName: string): Promise<void> {
    const outcome = namesakeOf(newName, others) ? 'merged into' : 'renamed to';
    const { undo } = await rename(store, term.key, newName);
    showToast(`${name} ${outcome} ${quoted(tidy(newName))}`, undo);
    clearFilters();
  }

  if (step === 'rename') {
    return <RenameTermDialog term={term} others={others} onRename={renameTo} onClose={close} />;
  }
  if (step === 'merge') {
    return (
      <PickOneSheet
        title={`Merge ${name} into`}
        choices={others.map(({ name, count }) => ({ value: name, label: name, count }))}
        onPick={(target) => renameTo(target).catch(showFailure)}
        onClose={close}
      />
    );
  }
  if (step === 'delete' && remove) {
    const alsoFrom = kind === 'genre' ? ', and off shelves and student profiles' : '';
    return (
      <ConfirmDialog
        title={`Delete the ${kind} ${name}?`}
        message={`It comes off ${books}${alsoFrom}. No book is deleted.`}
        confirmLabel="Delete"
        onConfirm={() => announce(remove(store, term.key), `${name} deleted`).then(clearFilters)}
        onClose={close}
      />
    );
  }
  return (
    <MenuSheet title={term.name} detail={books} onClose={close}>
      <MenuItem icon="book" label="Show books" onPress={() => go.toBooks({ [kind]: [term.key] })} />
      <MenuItem icon="edit" label="Rename" onPress={() => show({ term, step: 'rename' })} />
      <MenuItem
        icon="merge"
        label={`Merge into another ${kind}`}
        disabled={!others.length}
        onPress={() => show({ term, step: 'merge' })}
      />
      {remove && (
        <MenuItem
          icon="delete"
          label="Delete"
          destructive
          onPress={() => show({ term, step: 'delete' })}
        />
      )}
    </MenuSheet>
  );
}
