import { CachesDirectoryPath, exists } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { Alert, Platform } from 'react-native';
import Share from 'react-native-share';
import type { Documents } from '@/ports';
import { files } from './files';
import { toPath } from './fileUri';
import { moveIntoCache } from './moveIntoCache';

/** A name that another app chose never becomes part of a path. */
const COPY_NAME = 'bookcubby-picked';
/** The second is a double tap, whose first picker is still open. */
const NOTHING_PICKED: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

/** The picker copies into a new folder each time, and does not say which if the copy fails. */
async function removeBrokenCopies(): Promise<void> {
  for (const name of await files.list(CachesDirectoryPath)) {
    const folder = `${CachesDirectoryPath}/${name}`;
    if (await exists(`${folder}/${COPY_NAME}`)) await files.remove(folder);
  }
}

async function copyIntoCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    await removeBrokenCopies();
    throw new Error(copy.copyError);
  }
  const folder = toPath(copy.localUri).replace(`/${COPY_NAME}`, '');
  try {
    return await moveIntoCache(copy.localUri);
  } finally {
    await files.remove(folder);
  }
}

/** On Android, an app that takes the file without answering looks the same as a cancel. */
function askIfSent(): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert('Did you send or save the file?', undefined, [
      { text: 'No', onPress: () => resolve(false) },
      { text: 'Yes', onPress: () => resolve(true) },
    ]);
  });
}

export const documents: Documents = {
  async pick() {
    try {
      // Every type is allowed, since providers mislabel spreadsheets and backups.
      const [{ uri, name }] = await pick();
      const path = await copyIntoCache(uri);
      return { path, name: name ?? 'Unnamed file', size: await files.size(path) };
    } catch (error) {
      if (isErrorWithCode(error) && NOTHING_PICKED.includes(error.code)) return null;
      throw error;
    }
  },

  async share(path, mimeType) {
    const { success } = await Share.open({
      url: files.uri(path),
      type: mimeType,
      failOnCancel: false,
    });
    return success || (Platform.OS === 'android' && askIfSent());
  },
};
