import { isStorageFull, LibraryStore, Refusal, SqliteTables } from '@bookcubby/store';
import { useEffect, useState, type ReactNode } from 'react';
import { StoreProvider } from '@/data';
import { usePorts, type Ports } from '@/ports';
import { FONT_FILES } from '@/theme/fonts';
import { Trouble } from './Trouble';

type Outcome = { store: LibraryStore } | { advice: string };

async function open(ports: Ports): Promise<Outcome> {
  try {
    const tables = await SqliteTables.open(await ports.openDatabase());
    const { files, newId } = ports;
    return { store: await LibraryStore.open({ tables, files, newId, clock: () => new Date() }) };
  } catch (error) {
    return { advice: adviceFor(error) };
  }
}

function adviceFor(error: unknown): string {
  if (isStorageFull(error)) return 'This tablet’s storage is full. Free some space and try again.';
  if (error instanceof Refusal) return error.message;
  console.error(error);
  return 'Try again, or restart the tablet.';
}

/** Keeps the splash screen up until the fonts and the library are ready. */
export function OpenLibrary({ children }: { children: ReactNode }): ReactNode {
  const ports = usePorts();
  const [areFontsSettled, setFontsSettled] = useState(false);
  const [outcome, setOutcome] = useState<Outcome>();
  const isReady = outcome !== undefined && areFontsSettled;

  useEffect(() => {
    // Without its own fonts the app still works, in the system's.
    const settle = (): void => setFontsSettled(true);
    ports.system.loadFonts(FONT_FILES).then(settle, settle);
  }, [ports]);

  useEffect(() => {
    if (!outcome) void open(ports).then(setOutcome);
  }, [outcome, ports]);
  useEffect(() => {
    if (isReady) ports.system.hideSplash();
  }, [isReady, ports]);

  if (!isReady) return null;
  if ('store' in outcome) return <StoreProvider store={outcome.store}>{children}</StoreProvider>;
  return (
    <Trouble
      title="Your library could not be opened"
      message={`${outcome.advice} Nothing has been erased. Don’t delete the app, since that would take the library with it.`}
      onRetry={() => setOutcome(undefined)}
    />
  );
}
