import { fromCalendarDate, toCalendarDate } from '@bookcubby/rules';
import { Mutex } from 'async-mutex';
import { checkChanges } from './checkChanges';
import type { CoverFiles } from './CoverFiles';
import { Draft } from './Draft';
import { explainFullDisk } from './errors';
import { Library } from './library/Library';
import type { Clock, IdSource } from './ports';
import { TABLE_NAMES, type Changes, type Checkpoint, type Contents, type Tables } from './tables';
import { receiptFor, undo, type Receipt } from './undo';

export interface Done<Result> {
  result: Result;
  /** Rejects with a `Refusal` that says why, if the records have moved on. */
  undo: () => Promise<void>;
}

export interface LedgerParts {
  tables: Tables;
  covers: CoverFiles;
  clock: Clock;
  newId: IdSource;
}

/** The one way in to the database. It keeps the library in memory in step with it. */
export class Ledger {
  /** Goes up with each change that a backup would hold. */
  revision = 0;
  private readonly lock = new Mutex();
  private readonly listeners = new Set<() => void>();

  private constructor(
    private readonly parts: LedgerParts,
    public library: Library,
  ) {}

  static async open(parts: LedgerParts): Promise<Ledger> {
    return new Ledger(parts, new Library(await parts.tables.readCurrent(startOfDay(parts.clock))));
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** No write happens while `look` runs. */
  read<Result>(look: (tables: Tables, library: Library) => Promise<Result>): Promise<Result> {
    return this.lock.runExclusive(() => look(this.parts.tables, this.library));
  }

  /** Operations run one at a time, so each decides on the library as the last one left it. */
  write<Result>(
    operation: (draft: Draft) => Result | Promise<Result>,
    checkpoint?: Checkpoint,
  ): Promise<Done<Result>> {
    return this.lock.runExclusive(async () => {
      const { tables, covers, clock, newId } = this.parts;
      const draft = new Draft(this.library, tables, newId, clock());
      const result = await operation(draft);
      const receipt = receiptFor(this.library, draft.changes);
      await this.commit(draft, checkpoint);
      await covers.discard(this.library.device.coverFolder, droppedCovers(receipt));
      return {
        result,
        undo: async () => void (await this.write((next) => undo(next, receipt))),
      };
    });
  }

  /** Swaps in a whole other library, made from the one that stands at that moment. */
  replace(contentsFrom: (old: Library) => Contents, checkpoint?: Checkpoint): Promise<void> {
    return this.lock.runExclusive(async () => {
      const contents = contentsFrom(this.library);
      await this.parts.tables.replace(contents, checkpoint).catch(explainFullDisk);
      const since = startOfDay(this.parts.clock);
      const loans = contents.loans.filter(({ returnedAt }) => !returnedAt || returnedAt >= since);
      this.library = new Library({ ...contents, loans });
      this.revision++;
      this.announce();
    });
  }

  /** SQLite has already zeroed what was erased, so a scrub that finds no room is no failure. */
  async scrub(): Promise<void> {
    await this.read((tables) => tables.scrub()).catch(() => {});
  }

  private async commit({ changes, now }: Draft, checkpoint?: Checkpoint): Promise<void> {
    checkChanges(this.library, changes);
    const needsBackup = outdatesBackups(this.library, changes);
    const device = changes.device ?? this.library.device;
    if (needsBackup && !device.unsavedSince) changes.device = { ...device, unsavedSince: now };

    await this.parts.tables.commit(changes, checkpoint).catch(explainFullDisk);
    this.library.apply(changes);
    if (needsBackup) this.revision++;
    this.announce();
  }

  private announce(): void {
    for (const listener of this.listeners) listener();
  }
}

function startOfDay(clock: Clock): string {
  return fromCalendarDate(toCalendarDate(clock())).toISOString();
}

function outdatesBackups({ settings }: Library, changes: Changes): boolean {
  const { loanDays } = changes.settings ?? settings;
  return loanDays !== settings.loanDays || TABLE_NAMES.some((table) => changes[table].size > 0);
}

function droppedCovers({ before, after }: Receipt): string[] {
  return [...before.books].flatMap(([id, book]) =>
    book?.coverUri && book.coverUri !== after.books.get(id)?.coverUri ? [book.coverUri] : [],
  );
}
