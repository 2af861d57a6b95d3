import { counted } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { Button, Card, CardBody, Inline } from '@/components';
import { useEntry, useStore } from '@/data';
import { showFailure } from '@/state/toast';
import { addCopyOf } from '@/widgets/books/additions';
import { PendingScanLine } from '@/widgets/scanner/PendingScanLine';
import { useGo } from '@/widgets/useGo';
import type { Box } from './useBox';

export function KnownBookOffer({ bookId, box }: { bookId: string; box: Box }): ReactNode {
  const go = useGo();
  const store = useStore();
  const entry = useEntry(bookId);
  if (!entry) return null;

  async function addCopy(): Promise<void> {
    box.record(await addCopyOf(store, bookId));
    box.known.settleOne(bookId);
  }

  return (
    <Card>
      <PendingScanLine
        book={entry.book}
        detail={`${counted(entry.circulating, 'copy', 'copies')} in the catalog`}
        scans={box.known}
      />
      <CardBody>
        <Inline>
          <Button label="Open book" grow onPress={() => go.toBook(bookId)} />
          <Button
            label="Add a copy"
            icon="add"
            variant="primary"
            grow
            onPress={() => addCopy().catch(showFailure)}
          />
        </Inline>
      </CardBody>
    </Card>
  );
}
