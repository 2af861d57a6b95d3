const NO_ROWS: readonly never[] = [];

interface Index<Row> {
  keyOf: (row: Row) => string | null;
  rowsByKey: Map<string, readonly Row[]>;
}

/**
 * One table in memory. Rows and the lists it hands out are never altered, only replaced, so that
 * "the same object" always means "nothing changed".
 */
export class Collection<Row extends { id: string }> {
  private readonly rows = new Map<string, Row>();
  private readonly indexes: Index<Row>[] = [];
  private list: readonly Row[] | null = null;

  get(id: string | null | undefined): Row | undefined {
    return id ? this.rows.get(id) : undefined;
  }

  all(): readonly Row[] {
    return (this.list ??= [...this.rows.values()]);
  }

  /** Gives a look-up for rows put from now on. Rows whose key is null stay out of it. */
  indexBy(keyOf: Index<Row>['keyOf']): (key: string) => readonly Row[] {
    const rowsByKey = new Map<string, readonly Row[]>();
    this.indexes.push({ keyOf, rowsByKey });
    return (key) => rowsByKey.get(key) ?? NO_ROWS;
  }

  put(id: string, row: Row | undefined): void {
    const old = this.rows.get(id);
    for (const { keyOf, rowsByKey } of this.indexes) {
      const oldKey = old && keyOf(old);
      if (oldKey) {
        const others = rowsByKey.get(oldKey)!.filter((other) => other !== old);
        rowsByKey.set(oldKey, others);
      }
      const key = row && keyOf(row);
      if (key) rowsByKey.set(key, rowsByKey.get(key)?.concat(row) ?? [row]);
    }
    if (row) this.rows.set(id, row);
    else this.rows.delete(id);
    this.list = null;
  }
}
