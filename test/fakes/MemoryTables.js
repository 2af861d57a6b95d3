import { DEFAULT_DEVICE_STATE, DEFAULT_SETTINGS } from '@bookcubby/records';
import { noChanges, referencesOf, TABLE_NAMES, uniqueKeyOf } from '@bookcubby/store';

/** Rows are copied in and out, as they are by a real database. */
const copyOf = (value) => JSON.parse(JSON.stringify(value));
const byTable = (valueFor) => Object.fromEntries(TABLE_NAMES.map((name) => [name, valueFor(name)]));

/** The store's `Tables` over maps. */
export class MemoryTables {
  /** While true, each write fails as SQLite's does on a full disk. */
  isFull = false;
  #rows = noChanges();
  #preferences = { settings: DEFAULT_SETTINGS, device: DEFAULT_DEVICE_STATE };

  async readCurrent(returnedSince) {
    const records = byTable((table) => [...this.#rows[table].values()]);
    const loans = records.loans.filter(
      (loan) => !loan.returnedAt || loan.returnedAt >= returnedSince,
    );
    return copyOf({ ...records, loans, ...this.#preferences });
  }

  async readLoans(query) {
    const isWanted = (loan) =>
      query === 'all' || query.studentId === loan.studentId || query.copyIds?.includes(loan.copyId);
    return copyOf([...this.#rows.loans.values()].filter(isWanted));
  }

  async countLoans() {
    return this.#rows.loans.size;
  }

  async commit(changes, checkpoint) {
    const rows = byTable((table) => new Map(this.#rows[table]));
    for (const table of TABLE_NAMES) {
      for (const [id, row] of changes[table]) {
        if (row) rows[table].set(id, copyOf(row));
        else rows[table].delete(id);
      }
    }
    await this.#adopt(rows, changes, checkpoint);
  }

  async replace(contents, checkpoint) {
    const rows = byTable((table) => new Map(copyOf(contents[table]).map((row) => [row.id, row])));
    await this.#adopt(rows, contents, checkpoint);
  }

  async scrub() {}

  async #adopt(rows, preferences, checkpoint) {
    const { settings = this.#preferences.settings, device = this.#preferences.device } =
      preferences;
    if (this.isFull) throw new Error('database or disk is full');
    checkConstraints(rows);
    await checkpoint?.(1);
    this.#rows = rows;
    this.#preferences = copyOf({ settings, device });
  }
}

function checkConstraints(rows) {
  for (const table of TABLE_NAMES) {
    const taken = new Set();
    for (const row of rows[table].values()) {
      const key = uniqueKeyOf(table, row);
      if (key && taken.has(key)) throw new Error(`UNIQUE constraint failed: ${table}`);
      taken.add(key);
      if (referencesOf(table, row).some((used) => !rows[used.table].has(used.id))) {
        throw new Error('FOREIGN KEY constraint failed');
      }
    }
  }
}
