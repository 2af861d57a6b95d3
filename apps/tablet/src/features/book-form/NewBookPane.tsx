import { BLANK_BOOK } from '@bookcubby/records';
import { counted, formatIsbn } from '@bookcubby/rules';
import { useState, type ReactNode } from 'react';
import { Badge, Button, Notice, TaskPane } from '@/components';
import { useWindowShape } from '@/responsive';
import type { Addition, CarriedOver } from '@/widgets/books/additions';
import { FormFailure } from '@/widgets/forms/FormFailure';
import { useDiscardQuestion, useLeaveGuard } from '@/widgets/forms/useLeaveGuard';
import { HandScannerZone } from '@/widgets/scanner/HandScannerZone';
import type { Scanning } from '@/widgets/scanner/useScanning';
import { useGo } from '@/widgets/useGo';
import { BookFields } from './BookFields';
import { SimilarBooks } from './SimilarBooks';
import { useBookForm } from './useBookForm';

interface Props {
  bookId: string;
  isbn13: string | null;
  carriedOver?: CarriedOver;
  /** Scanned books that come after this one. */
  waitingCount: number;
  /** Left out until the scanner is in use. */
  scanning?: Scanning;
  /** This book is dealt with, and the next may come. */
  onAdded: (addition: Addition) => void;
  onCancel: () => void;
}

export function NewBookPane(props: Props): ReactNode {
  const { bookId, isbn13, carriedOver, waitingCount, scanning, onAdded, onCancel } = props;
  const go = useGo();
  const { isPhone, isSplit } = useWindowShape();
  const form = useBookForm(bookId, { ...BLANK_BOOK, ...carriedOver, isbn13 });
  const [openingVerdict] = useState(scanning?.verdict);
  // With no scanner in view, later scans are answered here.
  const verdict = !isSplit && scanning?.verdict !== openingVerdict && scanning?.verdict;
  const cancelling = useDiscardQuestion(form.isDirty);
  const guard = useLeaveGuard(
    form.isDirty || waitingCount > 0,
    waitingCount ? `${counted(waitingCount + 1, 'book')} have not been saved yet.` : undefined,
  );

  /** Scanned books that are still waiting keep the teacher here, or they would be lost. */
  function finish(addition: Addition): void {
    if (waitingCount) onAdded(addition);
    else guard.leave(() => go.toBook(addition.bookId));
  }

  async function saveThen(next: (addition: Addition) => void): Promise<void> {
    const saved = await form.save();
    if (!saved) return;
    const { genreId, shelfId, readingLevel, tags } = saved.result;
    next({ bookId, undo: saved.undo, carriedOver: { genreId, shelfId, readingLevel, tags } });
  }

  return (
    <TaskPane
      title="Add Book"
      actions={
        <>
          {!isSplit && waitingCount > 0 && (
            <Badge label={`${waitingCount} waiting`} tone="accent" mono />
          )}
          {!isPhone && isbn13 && <Badge label={`ISBN ${formatIsbn(isbn13)}`} tone="good" mono />}
          <Button
            label={scanning ? 'Skip' : 'Cancel'}
            leaves={Boolean(scanning) && !form.isDirty}
            onPress={() => cancelling.askThen(() => guard.leave(onCancel))}
          />
        </>
      }
      footer={
        <>
          <FormFailure message={form.failure} />
          <Button
            label="Save"
            variant={scanning ? 'secondary' : 'primary'}
            onPress={() => saveThen(finish)}
          />
          <Button
            label="Save and scan next"
            icon="scan"
            variant={scanning ? 'primary' : 'secondary'}
            onPress={() => saveThen(onAdded)}
          />
        </>
      }
    >
      <HandScannerZone
        onCode={
          scanning?.read ?? ((code) => form.fields.setValue('isbn13', code, { shouldDirty: true }))
        }
      >
        <BookFields
          form={form}
          isNew
          hasCarriedOver={Object.values(carriedOver ?? {})
            .flat()
            .some(Boolean)}
        >
          {verdict && (
            <Notice tone={verdict.tone} icon="scan" title={verdict.message} detail={verdict.hint} />
          )}
          <SimilarBooks fields={form.fields} onUsed={scanning ? onAdded : finish} />
        </BookFields>
      </HandScannerZone>
      {cancelling.question}
      {guard.question}
    </TaskPane>
  );
}
