import type { Book } from '@bookcubby/records';
import { tallyNames } from '@bookcubby/rules';
import type { BulkEdit } from '@bookcubby/store';
import { useState, type ReactNode } from 'react';
import { Button, Dialog, Field, ToggleCloud, toTokens } from '@/components';
import { messageOf } from '@/state/toast';
import { theseBooks } from '@/widgets/books/wording';
import { FormFailure } from '@/widgets/forms/FormFailure';
import { TermsField } from '@/widgets/forms/TermsField';

interface Props {
  books: readonly Book[];
  onApply: (change: BulkEdit) => Promise<void>;
  onClose: () => void;
}

export function BulkTagsDialog({ books, onApply, onClose }: Props): ReactNode {
  const [addTags, setAddTags] = useState(toTokens([]));
  const [removeTags, setRemoveTags] = useState<string[]>([]);
  const [failure, setFailure] = useState<string>();
  const [inUse] = useState(() =>
    tallyNames(books.flatMap((book) => book.tags)).map(({ name, count }) => ({
      value: name,
      label: name,
      count,
    })),
  );
  return (
    <Dialog
      title={`Tags on ${theseBooks(books)}`}
      onClose={onClose}
      actions={
        <>
          <FormFailure message={failure} />
          <Button label="Cancel" onPress={onClose} />
          <Button
            label="Change tags"
            variant="primary"
            disabled={![...addTags, ...removeTags].some(Boolean)}
            onPress={() =>
              onApply({ addTags, removeTags }).catch((error) => setFailure(messageOf(error)))
            }
          />
        </>
      }
    >
      <TermsField
        terms="tags"
        label="Add tags"
        placeholder="Add a tag"
        value={addTags}
        onChange={setAddTags}
      />
      {inUse.length > 0 && (
        <Field label="Remove tags">
          <ToggleCloud choices={inUse} values={removeTags} onChange={setRemoveTags} />
        </Field>
      )}
    </Dialog>
  );
}
