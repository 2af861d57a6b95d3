import { formatIsbn } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { Badge, Button, EmptyState, Inline, Scroll, Section, TaskPane } from '@/components';
import { useWindowShape } from '@/responsive';
import { LeaveButton } from '@/widgets/LeaveButton';
import { Scanner } from '@/widgets/scanner/Scanner';
import type { Scanning } from '@/widgets/scanner/useScanning';
import { AddedJustNow } from './AddedJustNow';
import { KnownBookOffer } from './KnownBookOffer';
import type { Box } from './useBox';

export function ScanPane({ box, scanning }: { box: Box; scanning: Scanning }): ReactNode {
  const { isSplit } = useWindowShape();
  const waiting = box.queue.slice(1).flatMap((book) => book.isbn13 ?? []);
  return (
    <TaskPane side title="Scan ISBN" actions={<LeaveButton label="Done" />}>
      <Scroll inset gap="lg">
        <Scanner scanning={scanning} listening={!box.queue.length} />
        {box.known.bookIds.map((bookId) => (
          <KnownBookOffer key={bookId} bookId={bookId} box={box} />
        ))}
        {!isSplit && <NoBarcodeButton box={box} />}
        {waiting.length > 0 && (
          <Section title={`Waiting for a title · ${waiting.length}`}>
            <Inline wrap>
              {waiting.map((isbn13) => (
                <Badge key={isbn13} label={formatIsbn(isbn13)} tone="accent" mono />
              ))}
            </Inline>
          </Section>
        )}
        <AddedJustNow box={box} />
      </Scroll>
    </TaskPane>
  );
}

/** Holds the form's place on a wide window between books. */
export function ReadyForNextBook({ box }: { box: Box }): ReactNode {
  return (
    <EmptyState
      icon="scan"
      title={box.additions.length ? 'Ready for the next book' : 'Scan a book to add it'}
      message="Show its barcode to the camera, then type its title here. Genre, shelf, level and tags carry over from one book to the next."
    >
      <NoBarcodeButton box={box} />
    </EmptyState>
  );
}

function NoBarcodeButton({ box }: { box: Box }): ReactNode {
  return <Button label="Add a book with no barcode" icon="edit" onPress={box.addByHand} />;
}
