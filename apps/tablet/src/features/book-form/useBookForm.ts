import { bookInputSchema, type BookInput } from '@bookcubby/records';
import { parseIsbn } from '@bookcubby/rules';
import type { SavedBook } from '@bookcubby/store';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { toTokens } from '@/components';
import { useStore } from '@/data';
import { showProblem } from '@/state/toast';
import { submitForm } from '@/widgets/forms/submitForm';
import { useCoverDraft, type CoverDraft } from './useCoverDraft';

const formSchema = bookInputSchema.extend({
  isbn13: z
    .string()
    .refine((typed) => !typed.trim() || parseIsbn(typed), 'Not a valid ISBN')
    .transform(parseIsbn),
  copies: z.string().transform(Number),
});

const COVER_FAILURES = {
  storageFull: 'The book was saved without its new cover, because storage is full.',
  unreadable: 'The book was saved without its new cover, because the photo could not be stored.',
};

export interface BookForm {
  fields: UseFormReturn<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>;
  cover: CoverDraft;
  isDirty: boolean;
  failure?: string;
  /** Gives undefined if the form shows an error instead. */
  save: () => Promise<SavedBook | undefined>;
}

export function useBookForm(
  id: string,
  initial: BookInput,
  coverUri: string | null = null,
): BookForm {
  const store = useStore();
  const cover = useCoverDraft(coverUri);
  const fields = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      title: initial.title,
      authors: toTokens(initial.authors),
      genreId: initial.genreId,
      shelfId: initial.shelfId,
      readingLevel: initial.readingLevel,
      tags: toTokens(initial.tags),
      isbn13: initial.isbn13 ?? '',
      copies: String(initial.copies),
      notes: initial.notes,
    },
  });

  async function save(): Promise<SavedBook | undefined> {
    const saved = await submitForm(fields, (book) => {
      // An untouched count is left alone: it is zero when every copy is lost or retired.
      const copies = book.copies === initial.copies ? undefined : book.copies;
      return store.saveBook({ ...book, id, copies }, cover.change);
    });
    if (saved?.coverFailure) showProblem(COVER_FAILURES[saved.coverFailure]);
    return saved;
  }

  const { isDirty, errors } = fields.formState;
  return {
    fields,
    cover,
    isDirty: isDirty || cover.change !== 'keep',
    failure: errors.root?.message,
    save,
  };
}
