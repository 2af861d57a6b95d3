import {
  nameKey,
  type Book,
  type CatalogOrder,
  type Copy,
  type DeviceState,
  type Genre,
  type ListedBook,
  type Loan,
  type Settings,
  type Shelf,
  type Student,
} from '@bookcubby/records';
import { compareKeys, shelfLoads, sortByName, tallyNames, toCatalogEntry } from '@bookcubby/rules';
import type { CatalogEntry } from '@bookcubby/rules';
import { TABLE_NAMES } from '../tables';
import type { Changes, Contents, Records, Rows, TableName } from '../tables';
import { Catalog } from './Catalog';
import { Collection } from './Collection';
import { derived } from './derived';

/** A loan with the records that it names. */
export interface LoanDetails {
  loan: Loan;
  copy: Copy;
  book: Book;
  student: Student;
}

/**
 * The library as it stands, in memory, so that no screen waits for a read. Of the loans it holds
 * those not returned and those returned since the start of the day on which it was opened.
 */
export class Library {
  readonly rows: { [Table in TableName]: Collection<Rows[Table]> } = {
    genres: new Collection(),
    shelves: new Collection(),
    books: new Collection(),
    copies: new Collection(),
    students: new Collection(),
    loans: new Collection(),
    dismissedSuggestions: new Collection(),
  };
  settings: Settings;
  device: DeviceState;

  private readonly entries = new Catalog();
  private readonly copiesOf = this.rows.copies.indexBy((copy) => copy.bookId);
  private readonly booksWithIsbn = this.rows.books.indexBy((book) => book.isbn13);
  private readonly genresWithKey = this.rows.genres.indexBy((genre) => nameKey(genre.name));
  private readonly shelvesWithKey = this.rows.shelves.indexBy((shelf) => nameKey(shelf.code));
  private readonly unreturnedLoansOf = this.rows.loans.indexBy((loan) =>
    loan.status === 'Returned' ? null : loan.copyId,
  );

  /** By student id. */
  readonly openLoansOf = this.rows.loans.indexBy((loan) =>
    loan.status === 'Open' ? loan.studentId : null,
  );
  /** By book id. */
  readonly dismissalsOf = this.rows.dismissedSuggestions.indexBy((row) => row.bookId);

  readonly genres = derived(
    () => [this.rows.genres.all()],
    ([genres]) => sortByName(genres, (genre) => genre.name),
  );
  readonly shelves = derived(
    () => [this.rows.shelves.all()],
    ([shelves]) => sortByName(shelves, (shelf) => shelf.code),
  );
  readonly students = derived(
    () => [this.rows.students.all()],
    ([all]) => sortByName(all, (student) => student.displayName).filter(({ deleted }) => !deleted),
  );
  /** The longest due comes first. */
  readonly loans = derived(
    () => [this.rows.loans.all(), this.rows.books.all(), this.rows.students.all()],
    ([loans]) => [...loans].sort(byDueDate).map((loan) => this.detailsOf(loan)),
  );
  readonly shelfLoads = derived(
    () => [this.catalog()],
    ([entries]) => shelfLoads(entries),
  );
  readonly tags = this.termsIn('tags');
  readonly authors = this.termsIn('authors');

  constructor(contents: Contents) {
    this.settings = contents.settings;
    this.device = contents.device;
    for (const table of TABLE_NAMES) {
      for (const row of contents[table]) this.put(table, row.id, row);
    }
    for (const book of contents.books) this.refreshEntry(book.id);
  }

  /** Every row in memory, which leaves out loans returned on earlier days. */
  records(): Records {
    return Object.fromEntries(
      TABLE_NAMES.map((table) => [table, this.rows[table].all()]),
    ) as Records;
  }

  catalog(order: CatalogOrder = 'title'): readonly CatalogEntry[] {
    return this.entries.sorted(order);
  }

  entry(bookId: string): CatalogEntry | undefined {
    return this.entries.get(bookId);
  }

  entryWithIsbn(isbn13: string): CatalogEntry | undefined {
    const [book] = this.booksWithIsbn(isbn13);
    return book && this.entry(book.id);
  }

  genreNamed(name: string): Genre | undefined {
    return this.genresWithKey(nameKey(name))[0];
  }

  shelfWithCode(code: string): Shelf | undefined {
    return this.shelvesWithKey(nameKey(code))[0];
  }

  /** The loan under which a copy is out, or was lost. */
  loanOf(copyId: string): Loan | undefined {
    return this.unreturnedLoansOf(copyId)[0];
  }

  /** Who has, or lost, the copies of a book that are not in. The longest due comes first. */
  loansOfBook(bookId: string, status: 'Open' | 'Lost'): LoanDetails[] {
    return this.copiesOf(bookId)
      .flatMap((copy) => this.unreturnedLoansOf(copy.id))
      .filter((loan) => loan.status === status)
      .sort(byDueDate)
      .map((loan) => this.detailsOf(loan));
  }

  detailsOf(loan: Loan): LoanDetails {
    const copy = this.rows.copies.get(loan.copyId)!;
    const book = this.rows.books.get(copy.bookId)!;
    return { loan, copy, book, student: this.rows.students.get(loan.studentId)! };
  }

  /** Books as a spreadsheet lists them, with their genres and shelves by name. */
  listed(entries: readonly CatalogEntry[]): ListedBook[] {
    return entries.map(({ book, circulating }) => ({
      ...book,
      copies: circulating,
      genre: this.rows.genres.get(book.genreId)?.name ?? null,
      shelf: this.rows.shelves.get(book.shelfId) ?? null,
    }));
  }

  /** Only for changes that the database has accepted. */
  apply(changes: Changes): void {
    const touchedBookIds = new Set(changes.books.keys());
    for (const [id, copy] of changes.copies) {
      const bookId = (copy ?? this.rows.copies.get(id))?.bookId;
      if (bookId) touchedBookIds.add(bookId);
    }
    for (const table of TABLE_NAMES) {
      for (const [id, row] of changes[table]) this.put(table, id, row);
    }
    for (const bookId of touchedBookIds) this.refreshEntry(bookId);
    this.settings = changes.settings ?? this.settings;
    this.device = changes.device ?? this.device;
  }

  private put<Table extends TableName>(table: Table, id: string, row?: Rows[Table]): void {
    this.rows[table].put(id, row);
  }

  private refreshEntry(bookId: string): void {
    const book = this.rows.books.get(bookId);
    if (!book || book.deleted) return this.entries.put(bookId, undefined);
    this.entries.put(bookId, toCatalogEntry(book, this.copiesOf(bookId), this.entry(bookId)));
  }

  private termsIn(field: 'tags' | 'authors') {
    return derived(
      () => [this.rows.books.all()],
      ([books]) => tallyNames(books.flatMap((book) => (book.deleted ? [] : book[field]))),
    );
  }
}

function byDueDate(a: Loan, b: Loan): number {
  return compareKeys(a.dueDate, b.dueDate) || compareKeys(a.checkedOutAt, b.checkedOutAt);
}
