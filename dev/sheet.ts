import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  checkSheetSize,
  guessBookLayout,
  likeliestBookSheet,
  readBooks,
  readRoster,
  readWorkbook,
  SheetError,
  type Workbook,
} from '@bookcubby/sheets';

function previewBooks(workbook: Workbook): object {
  const sheet = workbook.sheets[likeliestBookSheet(workbook)]!;
  const layout = guessBookLayout(sheet);
  if (!layout.columns.includes('title')) {
    throw new SheetError('No column of titles was found. Give it the header “Title”.');
  }
  const { books, skipped, warnings } = readBooks(sheet, layout);
  return {
    books: books.map(({ row, notes, ...book }) => ({ ...book, shelf: book.shelf?.code ?? null })),
    skipped,
    warnings,
  };
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { roster: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new Error('Usage: npm run -s sheet -- [--roster] FILE');
  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  const file = path.resolve(String(process.env.INIT_CWD ?? ''), positionals[0]!);
  checkSheetSize((await stat(file)).size);
  const workbook = await readWorkbook(await readFile(file));
  const preview = values.roster ? readRoster(workbook.sheets[0]!) : previewBooks(workbook);
  console.log(JSON.stringify(preview, null, 2));
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
