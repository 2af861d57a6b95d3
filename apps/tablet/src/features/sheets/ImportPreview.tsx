import { SPACE } from '@bookcubby/design';
import { counted } from '@bookcubby/rules';
import type { BookReading } from '@bookcubby/sheets';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Badge,
  CardList,
  Chip,
  ChipCloud,
  EmptyState,
  Gutters,
  Inline,
  Line,
  Row,
  Text,
} from '@/components';
import { CoverArt } from '@/widgets/books/CoverArt';
import { byline } from '@/widgets/books/wording';

const PARTS: Record<keyof BookReading, { label: string; whenEmpty: string }> = {
  books: { label: 'New', whenEmpty: 'Every book in this file is already here, or was skipped.' },
  extraCopies: { label: 'Extra copies', whenEmpty: 'No row repeats an earlier one.' },
  alreadyHere: { label: 'Already here', whenEmpty: 'None of these books is in your catalog yet.' },
  skipped: { label: 'Skipped', whenEmpty: 'No row was skipped.' },
  warnings: { label: 'Warnings', whenEmpty: 'Every cell was read as it stands.' },
};
const PART_NAMES = Object.keys(PARTS) as (keyof BookReading)[];

export function ImportPreview({ reading }: { reading: BookReading }): ReactNode {
  const [part, setPart] = useState<keyof BookReading>('books');
  const copies = reading.books.reduce((sum, book) => sum + book.copies, 0);
  return (
    <Gutters>
      <Text type="overline" color="secondary">
        {counted(reading.books.length, 'new book')} · {counted(copies, 'copy', 'copies')}
      </Text>
      <ChipCloud>
        {PART_NAMES.map((name) => (
          <Chip
            key={name}
            kind="toggle"
            icon={name === 'warnings' && reading.warnings.length ? 'alert' : undefined}
            label={PARTS[name].label}
            count={reading[name].length}
            active={name === part}
            onPress={() => setPart(name)}
          />
        ))}
      </ChipCloud>
      {!reading[part].length ? (
        <EmptyState
          icon="done"
          tone="neutral"
          title="Nothing here"
          message={PARTS[part].whenEmpty}
        />
      ) : part === 'books' ? (
        <CardList items={reading.books} render={(book) => <ListedBookRow book={book} />} />
      ) : (
        <CardList
          key={part}
          items={reading[part]}
          render={({ row, reason }) => <Line label={`Row ${row}`} detail={reason} />}
        />
      )}
    </Gutters>
  );
}

const MOST_TAGS_SHOWN = 3;

function ListedBookRow({ book }: { book: BookReading['books'][number] }): ReactNode {
  const { title, genre, shelf, readingLevel, tags, isbn13, copies } = book;
  return (
    <Row
      picture={<CoverArt title={title} genre={genre ?? undefined} width={48} />}
      title={title}
      detail={[byline(book), isbn13].filter(Boolean).join(' · ')}
      extra={
        <Inline wrap gap="xs" style={styles.details}>
          {genre && <Badge label={genre} tone="accent" />}
          {shelf && <Badge label={shelf.code} mono />}
          {readingLevel && <Badge label={`Level ${readingLevel}`} tone="good" />}
          {tags.slice(0, MOST_TAGS_SHOWN).map((tag) => (
            <Badge key={tag} label={tag} />
          ))}
          {tags.length > MOST_TAGS_SHOWN && <Badge label={`+${tags.length - MOST_TAGS_SHOWN}`} />}
        </Inline>
      }
    >
      <Text type="count" color="secondary">
        {counted(copies, 'copy', 'copies')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { marginTop: SPACE.xs },
});
