import { nameKey, type Book } from '@bookcubby/records';
import { sortKey, titleKey } from '@bookcubby/rules';

type Identified = Pick<Book, 'title' | 'authors' | 'isbn13'>;

/** What makes two books the same one, whatever their case, accents and punctuation. */
export interface Identity {
  title: string;
  titleAndAuthor: string;
}

export function identityOf({ title, authors }: Identified): Identity {
  const key = titleKey(title) || nameKey(title);
  return { title: key, titleAndAuthor: `${key}\n${sortKey(authors[0] ?? '').replaceAll(' ', '')}` };
}

export class BookIndex<Item extends Identified> {
  private readonly byIsbn = new Map<string, { book: Item; title: string }>();
  private readonly byTitleAndAuthor = new Map<string, Item>();

  add(book: Item, { title, titleAndAuthor }: Identity): void {
    if (book.isbn13) this.byIsbn.set(book.isbn13, { book, title });
    if (!book.isbn13 || !this.byTitleAndAuthor.has(titleAndAuthor)) {
      this.byTitleAndAuthor.set(titleAndAuthor, book);
    }
  }

  /** The book that holds this ISBN under a different title. */
  rivalFor(isbn13: string | null, identity: Identity): Item | undefined {
    const holder = isbn13 ? this.byIsbn.get(isbn13) : undefined;
    return holder?.title === identity.title ? undefined : holder?.book;
  }

  /** Two ISBNs are two editions, so title and author decide only where an ISBN is missing. */
  find(isbn13: string | null, identity: Identity): Item | undefined {
    const namesake = this.byTitleAndAuthor.get(identity.titleAndAuthor);
    if (!isbn13) return namesake;
    return this.byIsbn.get(isbn13)?.book ?? (namesake?.isbn13 ? undefined : namesake);
  }
}
