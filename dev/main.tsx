import { registerRootComponent } from 'expo';
import { createStore } from 'idb-keyval';
import { App } from '@/App';
import type { Ports } from '@/ports';
import { teachBrowserManners } from './preview/browserManners';
import { fillSampleClassroom } from './sample/fillSampleClassroom';
import { CalendarDialog } from './standIns/CalendarDialog';
import { controls } from './standIns/controls';
import { browserDatabase } from './standIns/database';
import { browserDocuments } from './standIns/documents';
import { BrowserFiles } from './standIns/BrowserFiles';
import { browserPhotos } from './standIns/photos';
import { loadDecoder, webcamScanner } from './standIns/scanner';
import { browserSystem } from './standIns/system';

/** The whole database is saved at once, so a second tab would overwrite the first one's work. */
function becomeOnlyTab(storageName: string): Promise<void> {
  document.querySelector('#root > p')!.textContent =
    'Waiting for any other Bookcubby tab to close.';
  return new Promise((resolve) => {
    void navigator.locks.request(storageName, () => new Promise(() => resolve()));
  });
}

async function start(): Promise<void> {
  const sample = new URLSearchParams(location.search).get('sample');
  const storageName = sample === null ? 'bookcubby' : `bookcubby-sample-${sample}`;
  await becomeOnlyTab(storageName);
  document.querySelector('#root')!.replaceChildren();

  const files = await BrowserFiles.open(createStore(`${storageName}-files`, 'files'));
  const ports: Ports = {
    openDatabase: browserDatabase(createStore(`${storageName}-database`, 'database')),
    files,
    newId: () => crypto.randomUUID(),
    scanner: webcamScanner,
    photos: browserPhotos(files),
    documents: browserDocuments(files),
    DatePicker: CalendarDialog,
    system: browserSystem,
  };
  await loadDecoder();
  if (sample !== null) await fillSampleClassroom(ports, { withExtremes: sample === 'extremes' });

  teachBrowserManners();
  Object.assign(window, { bookcubby: controls });
  registerRootComponent(() => <App ports={ports} />);
}

void start();
