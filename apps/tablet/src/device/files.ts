import type { Files } from '@bookcubby/store';
import * as fs from '@dr.pogodin/react-native-fs';
import { toFileUri } from './fileUri';
import { isDiskFull, type NativeFailure } from './isDiskFull';

export const LIBRARY_FOLDER = 'library';

async function namingFullDisk(write: Promise<void>): Promise<void> {
  try {
    await write;
  } catch (error) {
    if (!(await isDiskFull(error as NativeFailure))) throw error;
    throw new Error('ENOSPC: no space left on device', { cause: error });
  }
}

export const files: Files = {
  libraryDir: `${fs.DocumentDirectoryPath}/${LIBRARY_FOLDER}`,
  cacheDir: `${fs.CachesDirectoryPath}/bookcubby`,
  uri: toFileUri,
  size: async (path) => (await fs.stat(path)).size,

  async readBase64(path, range) {
    if (!range) return fs.readFile(path, 'base64');
    // Android fails on a read at the end of a file, and iOS takes a length of 0 for "all of it".
    const length = Math.min(range.length, (await files.size(path)) - range.start);
    return length > 0 ? fs.read(path, length, range.start, 'base64') : '';
  },

  writeBase64: (path, data) => namingFullDisk(fs.writeFile(path, data, 'base64')),
  appendBase64: (path, data) => namingFullDisk(fs.appendFile(path, data, 'base64')),

  async copy(from, to) {
    // iOS does not overwrite.
    await files.remove(to);
    await namingFullDisk(fs.copyFile(from, to));
  },

  // Android ignores the option; its manifest turns backup off for the whole app.
  makeDir: (path) => namingFullDisk(fs.mkdir(path, { NSURLIsExcludedFromBackupKey: true })),
  list: async (dir) => ((await fs.exists(dir)) ? fs.readdir(dir) : []),

  async remove(path) {
    if (await fs.exists(path)) await fs.unlink(path);
  },

  freeBytes: async () => (await fs.getFSInfo()).freeSpace,
};
