import { LIMITS, nameKey, type Book } from '@bookcubby/records';
import { formatFullDay, formatIsbn, toCalendarDate } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { Chip, ChipCloud, Columns, Section, Stack, Text, TextLink } from '@/components';
import { useGenre, useShelf } from '@/data';
import { shelfName } from '@/widgets/books/wording';
import { useGo } from '@/widgets/useGo';

export function BookFacts({ book }: { book: Book }): ReactNode {
  const go = useGo();
  const genre = useGenre(book.genreId);
  const shelf = useShelf(book.shelfId);
  return (
    <Stack gap="lg">
      <Columns min={140}>
        <Fact title="Genre">
          {genre && (
            <TextLink label={genre.name} onPress={() => go.toBooks({ genre: [genre.id] })} />
          )}
        </Fact>
        <Fact title="Shelf">
          {shelf && (
            <TextLink label={shelfName(shelf)} onPress={() => go.toBooks({ shelf: [shelf.id] })} />
          )}
        </Fact>
        <Fact title="Level">
          {book.readingLevel && <Text>{`${book.readingLevel} of ${LIMITS.level}`}</Text>}
        </Fact>
        <Fact title="ISBN">
          {book.isbn13 && (
            <Text type="code" selectable>
              {formatIsbn(book.isbn13)}
            </Text>
          )}
        </Fact>
      </Columns>
      {book.tags.length > 0 && (
        <ChipCloud>
          {book.tags.map((tag) => (
            <Chip key={tag} label={tag} onPress={() => go.toBooks({ tag: [nameKey(tag)] })} />
          ))}
        </ChipCloud>
      )}
      {book.notes !== '' && (
        <Section title="Notes">
          <Text selectable>{book.notes}</Text>
        </Section>
      )}
    </Stack>
  );
}

function Fact({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return <Section title={title}>{children || <Text color="secondary">None</Text>}</Section>;
}

export function DateAdded({ book }: { book: Book }): ReactNode {
  return (
    <Text type="small" color="secondary" centered>
      Added {formatFullDay(toCalendarDate(book.createdAt))}
    </Text>
  );
}
