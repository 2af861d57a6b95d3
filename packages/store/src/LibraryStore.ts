import type { Book, CatalogOrder, ListedBook } from '@bookcubby/records';
import { compareKeys, searchCatalog, type CatalogEntry } from '@bookcubby/rules';
import { countRecords, type LibraryCounts } from './backup/counts';
import { exportAll, type ShareFile } from './backup/exportAll';
import { importAll } from './backup/importAll';
import { inspectBackup, type CheckedBackup } from './backup/inspectBackup';
import { reset } from './backup/reset';
import { CoverFiles } from './CoverFiles';
import type { Draft } from './Draft';
import { Ledger, type Done } from './Ledger';
import type { Library, LoanDetails } from './library/Library';
import * as books from './operations/books';
import { editBooks } from './operations/bulkEdit';
import * as copies from './operations/copies';
import * as genres from './operations/genres';
import { importBooks } from './operations/importBooks';
import * as loans from './operations/loans';
import * as preferences from './operations/preferences';
import * as shelves from './operations/shelves';
import * as students from './operations/students';
import * as suggestions from './operations/suggestions';
import * as terms from './operations/terms';
import type { Clock, Files, IdSource } from './ports';
import { saveBookWithCover, type CoverChange, type SavedBook } from './saveBookWithCover';
import { stage } from './stage';
import type { Checkpoint, Tables } from './tables';
import { sweepFiles, type Workings } from './workings';

export interface StoreParts {
  tables: Tables;
  files: Files;
  clock: Clock;
  newId: IdSource;
}

export type HistoryQuery = { bookId: string } | { studentId: string };

/**
 * Everything that the app can read or change. Each write is one transaction, and one that breaks
 * a rule rejects with a `Refusal`.
 */
export class LibraryStore {
  readonly attachIsbn = this.command(books.attachIsbn);
  readonly editBooks = this.command(editBooks);
  readonly deleteBook = this.finalCommand(books.deleteBook);
  readonly deleteBooks = this.finalCommand(books.deleteBooks);

  readonly addCopy = this.command(copies.addCopy);
  readonly retireCopy = this.command(copies.retireCopy);
  readonly bringBackCopy = this.command(copies.bringBackCopy);

  readonly ensureGenre = this.command(genres.ensureGenre);
  readonly renameGenre = this.command(genres.renameGenre);
  readonly deleteGenre = this.command(genres.deleteGenre);
  readonly renameTerm = this.command(terms.renameTerm);
  readonly deleteTag = this.command(terms.deleteTag);

  readonly saveShelf = this.command(shelves.saveShelf);
  readonly addShelvesForGenres = this.command(shelves.addShelvesForGenres);
  readonly deleteShelf = this.command(shelves.deleteShelf);
  readonly applySuggestions = this.command(suggestions.applySuggestions);
  readonly dismissSuggestions = this.command(suggestions.dismissSuggestions);

  readonly saveStudent = this.command(students.saveStudent);
  readonly addStudents = this.command(students.addStudents);

  readonly checkOut = this.command(loans.checkOut);
  readonly returnCopy = this.command(loans.returnCopy);
  readonly extendLoan = this.command(loans.extendLoan);
  readonly setDueDate = this.command(loans.setDueDate);
  readonly markLost = this.command(loans.markLost);
  readonly markFound = this.command(loans.markFound);

  readonly setLoanDays = this.finalCommand(preferences.setLoanDays);
  readonly setDevice = this.finalCommand(preferences.setDevice);

  private constructor(private readonly workings: Workings) {}

  static async open(parts: StoreParts): Promise<LibraryStore> {
    const covers = new CoverFiles(parts.files, parts.newId);
    const workings = { ...parts, covers, ledger: await Ledger.open({ ...parts, covers }) };
    await sweepFiles(workings);
    return new LibraryStore(workings);
  }

  get library(): Library {
    return this.ledger.library;
  }

  /** The listener hears of each change after it is safely written. */
  readonly subscribe = (listener: () => void): (() => void) => this.ledger.subscribe(listener);

  search(query: string, order?: CatalogOrder): readonly CatalogEntry[] {
    return searchCatalog(this.library.catalog(order), query);
  }

  /** Every loan of a book or a student, the latest first. */
  history(query: HistoryQuery): Promise<LoanDetails[]> {
    return this.ledger.read(async (tables, library) => {
      const copyIdsOf = (bookId: string): string[] =>
        library.entry(bookId)?.copies.map((copy) => copy.id) ?? [];
      const found = await tables.readLoans(
        'bookId' in query ? { copyIds: copyIdsOf(query.bookId) } : query,
      );
      return found
        .sort((a, b) => compareKeys(b.checkedOutAt, a.checkedOutAt))
        .map((loan) => library.detailsOf(loan));
    });
  }

  /** Where an image view finds a book's photo today. */
  coverAddress(coverUri: string): string {
    const { files, covers } = this.workings;
    return files.uri(covers.path(this.library.device.coverFolder, coverUri));
  }

  saveBook(book: books.BookToSave, cover: CoverChange = 'keep'): Promise<SavedBook> {
    return saveBookWithCover(this.workings, book, cover);
  }

  importBooks(listed: readonly ListedBook[], checkpoint?: Checkpoint): Promise<Done<Book[]>> {
    return this.ledger.write(
      (draft) => importBooks(draft, listed, stage(checkpoint, 0, 0.5)),
      stage(checkpoint, 0.5, 1),
    );
  }

  async deleteStudent(studentId: string): Promise<void> {
    await this.ledger.write((draft) => students.deleteStudent(draft, studentId));
    await this.ledger.scrub();
  }

  counts(): Promise<LibraryCounts> {
    return this.ledger.read(async (tables, library) =>
      countRecords(library.records(), await tables.countLoans()),
    );
  }

  /** Writes a backup file and offers it. It counts as a backup only if it was shared. */
  exportAll(share: ShareFile, checkpoint?: Checkpoint): Promise<boolean> {
    return exportAll(this.workings, share, checkpoint);
  }

  /** Changes nothing. A file that cannot be restored rejects with `UnreadableBackup`. */
  inspectBackup(path: string, checkpoint?: Checkpoint): Promise<CheckedBackup> {
    return inspectBackup(this.workings.files, path, checkpoint);
  }

  /** Replaces the library, but not this tablet's own choices. The file must still be there. */
  importAll(backup: CheckedBackup, checkpoint?: Checkpoint): Promise<void> {
    return importAll(this.workings, backup, checkpoint);
  }

  /** Leaves the app as it was when first installed. */
  reset(): Promise<void> {
    return reset(this.workings);
  }

  private get ledger(): Ledger {
    return this.workings.ledger;
  }

  private command<Args extends unknown[], Result>(operation: Operation<Args, Result>) {
    return (...args: Args): Promise<Done<Result>> =>
      this.ledger.write((draft) => operation(draft, ...args));
  }

  /** A command with no Undo. */
  private finalCommand<Args extends unknown[], Result>(operation: Operation<Args, Result>) {
    const run = this.command(operation);
    return async (...args: Args): Promise<Result> => (await run(...args)).result;
  }
}

type Operation<Args extends unknown[], Result> = (
  draft: Draft,
  ...args: Args
) => Result | Promise<Result>;
