// The native half of react-native-fs, over a real folder, with each platform's quirks and errors.
// Import it before anything that imports the library.
import fs from 'node:fs';
import os from 'node:os';
import { NativeModules } from 'react-native';
import { nativeError } from './nativeError';

// The space and the accent make every URI differ from its path.
const root = fs.mkdtempSync(`${os.tmpdir()}/Ms Peña's tablet `);
const ROOMY = 8e9;

export const disk = {
  documents: `${root}/Documents`,
  caches: `${root}/Caches`,
  platform: 'ios',
  freeSpace: ROOMY,
  excludedFromBackup: new Set(),
  fill() {
    disk.freeSpace = 4096;
  },
  /** Writes a file as another library would. */
  put(path, contents) {
    fs.mkdirSync(path.slice(0, path.lastIndexOf('/')), { recursive: true });
    fs.writeFileSync(path, contents);
    return path;
  },
  allFiles: () =>
    fs
      .readdirSync(root, { recursive: true })
      .map((name) => `${root}/${name}`)
      .filter((path) => fs.statSync(path).isFile()),
};

const missing = (path) =>
  nativeError('ENOENT', `ENOENT: no such file or directory, open '${path}'`);

function needRoom(iosError) {
  if (disk.freeSpace === ROOMY) return;
  if (disk.platform === 'ios') throw iosError;
  throw nativeError('RNFS', 'write failed: ENOSPC (No space left on device)');
}

function needNewName(path) {
  if (disk.platform !== 'ios' || !fs.existsSync(path)) return;
  throw nativeError('NSCocoaErrorDomain:516', 'An item with the same name already exists.');
}

export const nativeFs = {
  getConstants: () => ({ DocumentDirectoryPath: disk.documents, CachesDirectoryPath: disk.caches }),
  getFSInfo: async () => ({ totalSpace: 64e9, freeSpace: disk.freeSpace }),
  exists: async (path) => fs.existsSync(path),
  stat: async (path) => ({ size: fs.statSync(path).size }),
  readDir: async (dir) => fs.readdirSync(dir).map((name) => ({ name })),
  readFile: async (path) => fs.readFileSync(path, 'base64'),
  async read(path, length, position) {
    const rest = fs.readFileSync(path).subarray(position);
    if (disk.platform === 'ios' && length === 0) return rest.toString('base64');
    if (disk.platform === 'android' && rest.length === 0) throw nativeError('RNFS', 'length=-1');
    return rest.subarray(0, length).toString('base64');
  },
  async writeFile(path, data) {
    needRoom(missing(path));
    fs.writeFileSync(path, data, 'base64');
  },
  async appendFile(path, data) {
    needRoom(nativeError('RNFS:0', 'The operation couldn’t be completed. (RNFS error 0.)'));
    fs.appendFileSync(path, data, 'base64');
  },
  async copyFile(from, to) {
    needNewName(to);
    needRoom(nativeError('NSCocoaErrorDomain:640', 'There isn’t enough space.'));
    fs.copyFileSync(from, to);
  },
  async moveFile(from, to) {
    needNewName(to);
    fs.renameSync(from, to);
  },
  async mkdir(path, { NSURLIsExcludedFromBackupKey }) {
    fs.mkdirSync(path, { recursive: true });
    if (NSURLIsExcludedFromBackupKey) disk.excludedFromBackup.add(path);
  },
  async unlink(path) {
    if (!fs.existsSync(path)) throw missing(path);
    fs.rmSync(path, { recursive: true });
  },
};
NativeModules.ReactNativeFs = nativeFs;

beforeEach(() => {
  Object.assign(disk, { platform: 'ios', freeSpace: ROOMY, excludedFromBackup: new Set() });
  for (const dir of [disk.documents, disk.caches]) fs.mkdirSync(dir, { recursive: true });
});
afterEach(() => fs.rmSync(root, { recursive: true }));
