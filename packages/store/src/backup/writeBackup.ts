import { Refusal } from '../errors';
import type { Files } from '../ports';
import { TABLE_NAMES, type Checkpoint, type Records } from '../tables';
import { COVERS, MOST_BYTES, PIECE_BYTES, type Header } from './format';

/** The library at one moment. */
export interface Snapshot {
  header: Header;
  records: Records;
  readCover: (name: string) => Promise<string>;
}

const BEYOND_ASCII = /[\u007f-\uffff]/g;

/** Writes one JSON object, with a record on each line. */
export async function writeBackup(
  files: Files,
  path: string,
  { header, records, readCover }: Snapshot,
  checkpoint?: Checkpoint,
): Promise<void> {
  const coverNames = records.books.flatMap((book) => book.coverUri ?? []);
  const rowCount = TABLE_NAMES.reduce((sum, table) => sum + records[table].length, 0);
  const work = rowCount * WORK.row + coverNames.length * WORK.cover;
  const writer = new Writer(files, path, (done) => checkpoint?.(done / work));

  await checkpoint?.(0);
  await writer.open(header);
  for (const table of TABLE_NAMES) await writer.rows(table, records[table]);
  await writer.covers(coverNames, readCover);
  await writer.close();
  await checkpoint?.(1);
}

/** Roughly how their sizes compare, so that progress moves evenly. */
const WORK = { row: 1, cover: 200 };

class Writer {
  private pending = '';
  private fileBytes = 0;
  private workDone = 0;

  constructor(
    private readonly files: Files,
    private readonly path: string,
    private readonly report: (workDone: number) => void | Promise<void>,
  ) {}

  async open(header: Header): Promise<void> {
    await this.files.writeBase64(this.path, '');
    await this.write(asciiJson(header).slice(0, -'}'.length));
  }

  async rows(key: string, rows: readonly unknown[]): Promise<void> {
    await this.list(key, rows, WORK.row, asciiJson);
    keepWithin(this.fileBytes, MOST_BYTES.records);
  }

  /** Neither a cover's name nor base64 needs escaping. */
  covers(names: readonly string[], read: Snapshot['readCover']): Promise<void> {
    const toJson = async (name: string): Promise<string> =>
      `{"name":"${name}","data":"${await read(name)}"}`;
    return this.list(COVERS, names, WORK.cover, toJson);
  }

  async close(): Promise<void> {
    await this.write('}\n');
    await this.flushPiece();
  }

  private async list<Item>(
    key: string,
    items: readonly Item[],
    workEach: number,
    toJson: (item: Item) => string | Promise<string>,
  ): Promise<void> {
    await this.write(`,\n"${key}":[`);
    for (const [index, item] of items.entries()) {
      const json = await toJson(item);
      keepWithin(json.length, MOST_BYTES.value);
      await this.write(`${index ? ',' : ''}\n${json}`);
      this.workDone += workEach;
    }
    await this.write('\n]');
  }

  private async write(text: string): Promise<void> {
    this.pending += text;
    this.fileBytes += text.length;
    keepWithin(this.fileBytes, MOST_BYTES.file);
    while (this.pending.length > PIECE_BYTES) {
      await this.flushPiece();
      await this.report(this.workDone);
    }
  }

  private async flushPiece(): Promise<void> {
    await this.files.appendBase64(this.path, btoa(this.pending.slice(0, PIECE_BYTES)));
    this.pending = this.pending.slice(PIECE_BYTES);
  }
}

/** ASCII survives any editor or mail program, and lets the native `btoa` do the encoding. */
function asciiJson(value: unknown): string {
  const escaped = (unit: string): string =>
    `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return JSON.stringify(value).replace(BEYOND_ASCII, escaped);
}

function keepWithin(bytes: number, limit: number): void {
  if (bytes > limit) throw new Refusal('This library is too large to fit in a backup file.');
}
