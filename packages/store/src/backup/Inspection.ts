import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import type { z } from 'zod';
import { noRecords, TABLE_NAMES, type TableName } from '../tables';
import {
  bytesIn,
  COVERS,
  coverSchema,
  FORMAT,
  headerSchema,
  MOST_BYTES,
  ROW_SCHEMAS,
  VERSION,
  type Header,
} from './format';
import { parseJson, type Part } from './JsonSplitter';
import { holdTogether } from './holdTogether';
import { UnreadableBackup } from './UnreadableBackup';

const LISTS = [...TABLE_NAMES, COVERS];
const BEYOND_ASCII = /[\x80-\xff]+/g;

/** What is known of a file so far. Its parts may come in any order. */
export class Inspection {
  readonly records = noRecords();
  recordBytes = 0;
  coverBytes = 0;
  private readonly coverNames = new Set<string>();
  private readonly values = new Map<string, unknown>();
  private readonly lists = new Set<string>();
  private hasMisfit = false;

  /** Tells a broken backup from a file that never was one. */
  get looksLikeBackup(): boolean {
    return this.isOurFormat || TABLE_NAMES.some((table) => this.records[table].length > 0);
  }

  take({ kind, key, json }: Part): void {
    if (kind === 'item' && key === COVERS) return this.takeCover(json);

    this.recordBytes += json.length;
    if (this.recordBytes > MOST_BYTES.records) throw new UnreadableBackup('tooLarge');
    if (kind === 'item') {
      const table = TABLE_NAMES.find((name) => name === key);
      return table && this.takeRow(table, json);
    }

    if (this.lists.has(key) || this.values.has(key)) throw new UnreadableBackup('damaged');
    if (kind === 'list') this.lists.add(key);
    else this.values.set(key, parseJson(json));
    if (this.isOurFormat && this.version > VERSION) throw new UnreadableBackup('newerVersion');
  }

  /** The checks that need the whole file. */
  finish(): Header {
    const { data: header } = headerSchema.safeParse(Object.fromEntries(this.values));
    const isWhole =
      !this.hasMisfit &&
      LISTS.every((key) => this.lists.has(key)) &&
      this.records.books.every(({ coverUri }) => !coverUri || this.coverNames.has(coverUri));
    if (!header || !isWhole || !holdTogether(this.records)) throw new UnreadableBackup('damaged');
    return header;
  }

  private get isOurFormat(): boolean {
    return this.values.get('format') === FORMAT;
  }

  private get version(): number {
    const version = this.values.get('version');
    return typeof version === 'number' ? version : 0;
  }

  private takeRow<Table extends TableName>(table: Table, json: string): void {
    const row = this.fitted(ROW_SCHEMAS[table], decodeUtf8(json));
    if (row) this.records[table].push(row);
  }

  private takeCover(json: string): void {
    const cover = this.fitted(coverSchema, json);
    if (!cover) return;
    if (this.coverNames.has(cover.name)) this.noteMisfit();
    this.coverNames.add(cover.name);
    this.coverBytes += bytesIn(cover.data);
  }

  private fitted<Value>(schema: z.ZodType<Value>, json: string): Value | undefined {
    const { data, success } = schema.safeParse(parseJson(json));
    if (!success) this.noteMisfit();
    return data;
  }

  /** Until the version is known, what does not fit may be a newer format's and not damage. */
  private noteMisfit(): void {
    if (this.isOurFormat && this.version) throw new UnreadableBackup('damaged');
    this.hasMisfit = true;
  }
}

function decodeUtf8(bytes: string): string {
  try {
    return bytes.replace(BEYOND_ASCII, (run) => utf8toString(latin1fromString(run)));
  } catch {
    throw new UnreadableBackup('damaged');
  }
}
