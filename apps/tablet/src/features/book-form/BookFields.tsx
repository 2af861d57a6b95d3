import { LIMITS } from '@bookcubby/records';
import type { ReactNode } from 'react';
import {
  Columns,
  Field,
  Inline,
  Scroll,
  Select,
  Stack,
  Stepper,
  Text,
  TextField,
  useField,
  useOverlay,
} from '@/components';
import { LEVEL_OPTIONS, useGenreOptions, useShelfOptions } from '@/widgets/books/options';
import { NewGenreDialog } from '@/widgets/forms/NewGenreDialog';
import { TermsField } from '@/widgets/forms/TermsField';
import { KeepsCodes } from '@/widgets/scanner/HandScannerZone';
import { ISBN_KEYBOARD } from '@/widgets/scanner/IsbnField';
import { ShelfDialog } from '@/widgets/shelves/ShelfDialog';
import { CoverField, CoverProblemNotice } from './CoverField';
import type { BookForm } from './useBookForm';

type Fields = Pick<BookForm, 'fields'>;

interface Props {
  form: BookForm;
  isNew?: boolean;
  /** Genre, shelf, level and tags came from the book before. */
  hasCarriedOver?: boolean;
  /** Goes under the title and authors. */
  children?: ReactNode;
}

export function BookFields({
  form: { fields, cover },
  isNew,
  hasCarriedOver,
  children,
}: Props): ReactNode {
  return (
    <Scroll inset gap="lg">
      <Inline gap="lg" align="start">
        <CoverField cover={cover} />
        <TitleAndAuthors fields={fields} autoFocus={isNew} />
      </Inline>
      {cover.problem && <CoverProblemNotice {...cover.problem} />}
      {children}
      {hasCarriedOver && (
        <Text type="overline" color="secondary">
          Kept from the last book
        </Text>
      )}
      <Placement fields={fields} />
      <Particulars fields={fields} />
    </Scroll>
  );
}

function TitleAndAuthors({ fields, autoFocus }: Fields & { autoFocus?: boolean }): ReactNode {
  const authors = useField(fields.control, 'authors');
  return (
    <Stack gap="lg" grow>
      <TextField
        label="Title"
        autoFocus={autoFocus}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmit={() => fields.setFocus('authors')}
        {...useField(fields.control, 'title')}
      />
      <TermsField
        terms="authors"
        label="Authors"
        placeholder={authors.value.length > 1 ? 'Add another' : 'Add an author'}
        onDone={() => fields.setFocus('tags')}
        {...authors}
      />
    </Stack>
  );
}

function Placement({ fields }: Fields): ReactNode {
  const creating = useOverlay<'genre' | 'shelf'>();
  const genre = useField(fields.control, 'genreId');
  const shelf = useField(fields.control, 'shelfId');
  return (
    <>
      <Columns min={200}>
        <Select
          label="Genre"
          options={useGenreOptions()}
          onCreate={() => creating.show('genre')}
          {...genre}
        />
        <Select
          label="Shelf"
          options={useShelfOptions()}
          onCreate={() => creating.show('shelf')}
          {...shelf}
        />
        <Select
          label="Reading level"
          options={LEVEL_OPTIONS}
          {...useField(fields.control, 'readingLevel')}
        />
      </Columns>
      {creating.shown === 'genre' && (
        <NewGenreDialog onSaved={genre.onChange} onClose={creating.close} />
      )}
      {creating.shown === 'shelf' && (
        <ShelfDialog
          shelf={{ genreIds: genre.value ? [genre.value] : [] }}
          onSaved={shelf.onChange}
          onClose={creating.close}
        />
      )}
    </>
  );
}

function Particulars({ fields }: Fields): ReactNode {
  const copies = useField(fields.control, 'copies');
  const isbn = useField(fields.control, 'isbn13');
  return (
    <>
      <TermsField
        terms="tags"
        label="Tags"
        placeholder="Add a tag"
        onDone={() => fields.setFocus(isbn.value ? 'notes' : 'isbn13')}
        {...useField(fields.control, 'tags')}
      />
      <Inline gap="lg" align="start">
        <Stack grow>
          <KeepsCodes>
            <TextField
              label="ISBN"
              placeholder="Optional"
              enterKeyHint="next"
              onSubmit={() => fields.setFocus('notes')}
              {...ISBN_KEYBOARD}
              {...isbn}
            />
          </KeepsCodes>
        </Stack>
        <Field label="Copies" error={copies.error}>
          <Stepper label="Copies" min={1} max={LIMITS.copies} {...copies} />
        </Field>
      </Inline>
      <TextField
        label="Notes"
        placeholder="Optional"
        multiline
        autoCorrect
        {...useField(fields.control, 'notes')}
      />
    </>
  );
}
