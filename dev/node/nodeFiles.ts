import * as fs from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Files } from '@bookcubby/store';

/** Real files, in two folders under one that exists. */
export function nodeFiles(rootDir: string): Files {
  return {
    libraryDir: join(rootDir, 'library'),
    cacheDir: join(rootDir, 'cache'),
    uri: (path) => pathToFileURL(path).href,
    size: async (path) => (await fs.stat(path)).size,

    async readBase64(path, range) {
      if (!range) return fs.readFile(path, 'base64');
      const file = await fs.open(path);
      try {
        const buffer = Buffer.allocUnsafe(range.length);
        const { bytesRead } = await file.read(buffer, 0, range.length, range.start);
        return buffer.toString('base64', 0, bytesRead);
      } finally {
        await file.close();
      }
    },

    writeBase64: (path, data) => fs.writeFile(path, data, 'base64'),
    appendBase64: (path, data) => fs.appendFile(path, data, 'base64'),
    copy: (from, to) => fs.copyFile(from, to),
    makeDir: async (path) => void (await fs.mkdir(path, { recursive: true })),
    list: (dir) =>
      fs.readdir(dir).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return [];
        throw error;
      }),
    remove: (path) => fs.rm(path, { recursive: true, force: true }),

    async freeBytes() {
      const { bavail, bsize } = await fs.statfs(rootDir);
      return bavail * bsize;
    },
  };
}
