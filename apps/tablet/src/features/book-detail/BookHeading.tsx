import { SPACE } from '@bookcubby/design';
import { nameKey } from '@bookcubby/records';
import type { CatalogEntry } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Inline, Stack, Text, TextLink } from '@/components';
import { AvailabilityBadge } from '@/widgets/books/AvailabilityBadge';
import { Cover } from '@/widgets/books/Cover';
import { byline } from '@/widgets/books/wording';
import { useGo } from '@/widgets/useGo';

export function BookHeading({ entry }: { entry: CatalogEntry }): ReactNode {
  const go = useGo();
  const { book } = entry;
  const isLong = book.title.length > 36 || /\S{13}/.test(book.title);
  const needsFullWidth = book.title.length > 80 || book.authors.length > 3;
  const Layout = needsFullWidth ? Stack : Inline;
  return (
    <Layout gap="lg" align="start">
      <Cover book={book} width={116} />
      <Stack gap="sm" align="start" style={needsFullWidth ? styles.belowCover : styles.besideCover}>
        <Text type={isLong ? 'lead' : 'heading'} role="heading">
          {book.title}
        </Text>
        <Inline wrap style={styles.authors}>
          {book.authors.map((author) => (
            <TextLink
              key={author}
              label={author}
              onPress={() => go.toBooks({ author: [nameKey(author)] })}
            />
          ))}
          {!book.authors.length && <Text color="secondary">{byline(book)}</Text>}
        </Inline>
        <AvailabilityBadge entry={entry} />
      </Stack>
    </Layout>
  );
}

const styles = StyleSheet.create({
  belowCover: { alignSelf: 'stretch' },
  besideCover: { flex: 1, alignSelf: 'flex-end', paddingTop: SPACE.xl },
  authors: { alignSelf: 'stretch', columnGap: SPACE.lg },
});
