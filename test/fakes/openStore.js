import { LibraryStore } from '@bookcubby/store';
import { MemoryFiles } from './MemoryFiles';
import { MemoryTables } from './MemoryTables';
import { seededIds } from './seededIds';
import { settableClock } from './settableClock';

/**
 * Opens the real store over fakes, and gives it with its parts. Passing the result back in is a
 * restart of the app.
 */
export async function openStore({
  tables = new MemoryTables(),
  files = new MemoryFiles(),
  clock = settableClock(),
  newId = seededIds(),
} = {}) {
  const parts = { tables, files, clock, newId };
  return { ...parts, store: await LibraryStore.open(parts) };
}
