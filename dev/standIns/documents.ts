import type { Documents } from '@/ports';
import type { BrowserFiles } from './BrowserFiles';
import { chooseFile } from './chooseFile';

/** Picking is an upload, and sharing is a download. */
export function browserDocuments(files: BrowserFiles): Documents {
  return {
    async pick() {
      const file = await chooseFile();
      if (!file) return null;
      const path = `${files.cacheDir}/${crypto.randomUUID()}`;
      await files.put(path, file);
      return { path, name: file.name, size: file.size };
    },
    share(path) {
      const download = path.slice(path.lastIndexOf('/') + 1);
      Object.assign(document.createElement('a'), { href: files.uri(path), download }).click();
      return Promise.resolve(true);
    },
  };
}
