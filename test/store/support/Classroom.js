import { BLANK_BOOK, BLANK_STUDENT } from '@bookcubby/records';
import { compareKeys } from '@bookcubby/rules';
import { TABLE_NAMES } from '@bookcubby/store';
import { openStore } from '../../fakes/openStore';
import { sqliteParts } from './sqlite';

/** A store and its parts, with short ways to do what tests do most. */
export class Classroom {
  static async onFake(parts) {
    return Object.assign(new Classroom(), await openStore(parts));
  }

  static async onSqlite({ bytes, ...parts } = {}) {
    const { database, tables } = await sqliteParts(bytes);
    return Object.assign(new Classroom(), await openStore({ ...parts, tables }), { database });
  }

  get library() {
    return this.store.library;
  }

  /** Keeps only what reached the disk. */
  async restart() {
    if (this.database) Object.assign(this, await sqliteParts(await this.database.close()));
    Object.assign(this, await openStore(this));
  }

  photo(contents) {
    return { photoPath: this.files.putInCache(`${this.newId()}.jpg`, contents) };
  }

  async addBook(title, { photo, ...details } = {}) {
    const cover = photo ? this.photo(photo) : 'keep';
    return (await this.store.saveBook({ ...BLANK_BOOK, title, ...details }, cover)).result;
  }

  editBook({ id }, edit, cover) {
    return this.store.saveBook({ ...this.row('books', { id }), ...edit }, cover);
  }

  async addStudent(displayName, details) {
    return (await this.store.saveStudent({ ...BLANK_STUDENT, displayName, ...details })).result;
  }

  async addGenre(name) {
    return (await this.store.ensureGenre(name)).result;
  }

  async addShelf(code, details) {
    const shelf = { code, label: '', genreIds: [], capacity: null, ...details };
    return (await this.store.saveShelf(shelf)).result;
  }

  checkOut(book, student, options) {
    return this.store.checkOut({ studentId: student.id, bookIds: [book.id], ...options });
  }

  async lend(book, student, options) {
    return (await this.checkOut(book, student, options)).result[0];
  }

  async lendAndReturn(book, student) {
    return (await this.store.returnCopy((await this.lend(book, student)).id)).result;
  }

  /** A record as it is now. */
  row(table, { id }) {
    return this.library.rows[table].get(id);
  }

  titles(query = '', order) {
    return this.store.search(query, order).map(({ book }) => book.title);
  }

  copiesOf(book) {
    return this.library.entry(book.id).copies;
  }

  statusesOf(book) {
    return this.copiesOf(book).map((copy) => copy.status);
  }

  photoOf(book) {
    const { coverUri } = this.row('books', book);
    return coverUri && this.files.bytesAt(this.store.coverAddress(coverUri)).toString('latin1');
  }

  coverFiles() {
    return this.files.pathsUnder(this.files.libraryDir);
  }

  /** Everything in the tables, in order of id. */
  async saved(returnedSince = '') {
    return inIdOrder(await this.tables.readCurrent(returnedSince));
  }

  inMemory() {
    const { settings, device } = this.library;
    return inIdOrder({ ...this.library.records(), settings, device });
  }

  /** What a backup must bring back. Photos stand in place of their names, which may change. */
  async belongings() {
    const { settings, ...saved } = await this.saved();
    const books = saved.books.map((book) => ({ ...book, coverUri: this.photoOf(book) }));
    return { ...saved, books, loanDays: settings.loanDays, device: undefined };
  }

  /** Shares a backup, and gives its text. */
  async backUp(checkpoint) {
    let text;
    await this.store.exportAll(async (path) => {
      text = this.files.bytesAt(path).toString();
      return true;
    }, checkpoint);
    return text;
  }

  inspect(contents, checkpoint) {
    return this.store.inspectBackup(this.files.putInCache('picked', contents), checkpoint);
  }

  async restore(contents, checkpoint) {
    await this.store.importAll(await this.inspect(contents), checkpoint);
  }
}

export function inIdOrder(contents) {
  const sorted = (rows) => [...rows].sort((a, b) => compareKeys(a.id, b.id));
  const tables = TABLE_NAMES.map((table) => [table, sorted(contents[table])]);
  return { ...contents, ...Object.fromEntries(tables) };
}

/** For `describe.each`: the contract holds on both kinds of tables. */
export const BOTH_TABLES = [
  ['SQLite', Classroom.onSqlite],
  ['the fake', Classroom.onFake],
];
