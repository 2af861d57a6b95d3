import { moveFile } from '@dr.pogodin/react-native-fs';
import { randomUUID } from 'expo-crypto';
import { files } from './files';
import { toPath } from './fileUri';

/** Takes over a file that a library made, so that emptying our cache folder removes it. */
export async function moveIntoCache(location: string, extension = ''): Promise<string> {
  const path = `${files.cacheDir}/${randomUUID()}${extension}`;
  // The system may have cleared the cache since start-up.
  await files.makeDir(files.cacheDir);
  await moveFile(toPath(location), path);
  return path;
}
