import { SqliteTables } from '@bookcubby/store';
import { act, configure, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { openStore } from '../../fakes/openStore';
import { openDatabase } from '../../store/support/sqlite';

configure({ asyncUtilTimeout: 20_000 });

/** Ports for a tablet whose library `prepare` has had its way with. */
export async function tabletPorts(prepare = () => {}) {
  const database = await openDatabase();
  const tables = await SqliteTables.open(database);
  const { store, files, newId } = await openStore({ tables, clock: () => new Date() });
  await prepare(store, database);
  return {
    database,
    openDatabase: jest.fn(async () => database),
    files,
    newId,
    scanner: { requestAccess: async () => false },
    photos: { capture: jest.fn(async () => ({ outcome: 'cancelled' })) },
    documents: { pick: jest.fn() },
    system: {
      openSettings: jest.fn(),
      loadFonts: jest.fn(async () => {}),
      hideSplash: jest.fn(),
      setAppearance: jest.fn(),
      buzz: jest.fn(),
    },
  };
}

/** Draws the app with React Native's own components, which the browser tests never run. */
export async function startApp(ports) {
  await renderAsync(<App ports={ports} />);
  await screen.findAllByRole('heading');
}

export async function tap(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
