import { Buffer } from 'node:buffer';
import { posix } from 'node:path';

/** The store's `Files` in memory. As on a tablet, a file can only go in a folder that exists. */
export class MemoryFiles {
  /** Hears `(method, path, base64)` before each call. A throw from it fails the call. */
  beforeCall = () => {};
  #root = '/app';
  #capacity = 64e9;
  #contents = new Map();
  #folders = new Set();

  get libraryDir() {
    return `${this.#root}/library`;
  }

  get cacheDir() {
    return `${this.#root}/cache`;
  }

  uri(path) {
    return `file://${path}`;
  }

  async size(path) {
    await this.beforeCall('size', path);
    return this.bytesAt(path).length;
  }

  async readBase64(path, { start, length } = { start: 0, length: Infinity }) {
    const data = this.bytesAt(path).toString('base64', start, start + length);
    await this.beforeCall('readBase64', path, data);
    return data;
  }

  async writeBase64(path, data) {
    await this.beforeCall('writeBase64', path, data);
    this.#write(path, Buffer.from(data, 'base64'));
  }

  async appendBase64(path, data) {
    await this.beforeCall('appendBase64', path, data);
    const start = this.#contents.get(path) ?? Buffer.alloc(0);
    this.#write(path, Buffer.concat([start, Buffer.from(data, 'base64')]));
  }

  async copy(from, to) {
    await this.beforeCall('copy', to);
    this.#write(to, this.bytesAt(from));
  }

  async makeDir(path) {
    await this.beforeCall('makeDir', path);
    this.#makeFolders(path);
  }

  async list(dir) {
    await this.beforeCall('list', dir);
    return [...this.#folders, ...this.#contents.keys()]
      .filter((path) => posix.dirname(path) === dir)
      .map((path) => posix.basename(path));
  }

  async remove(path) {
    await this.beforeCall('remove', path);
    for (const entries of [this.#folders, this.#contents]) {
      for (const entry of entries.keys()) if (isWithin(path, entry)) entries.delete(entry);
    }
  }

  async freeBytes() {
    await this.beforeCall('freeBytes');
    return this.#capacity - this.#usedBytes();
  }

  // The rest is for tests, and no part of `Files`.

  /** Puts text or bytes in the cache, as a picker or camera would, and gives the path. */
  putInCache(name, contents) {
    const path = `${this.cacheDir}/${name}`;
    this.#makeFolders(this.cacheDir);
    this.#write(path, Buffer.from(contents));
    return path;
  }

  /** Takes a path, or an address from `uri`. */
  bytesAt(location) {
    const bytes = this.#contents.get(location.replace('file://', ''));
    if (!bytes) throw new Error(`ENOENT: no such file, ${location}`);
    return bytes;
  }

  pathsUnder(dir) {
    return [...this.#contents.keys()].filter((path) => isWithin(dir, path));
  }

  /** Fills the disk, but for so many bytes. */
  leaveFree(bytes) {
    this.#capacity = this.#usedBytes() + bytes;
  }

  failOn(failingMethod, error = new Error('EIO: i/o error')) {
    this.beforeCall = (method) => {
      if (method === failingMethod) throw error;
    };
  }

  /** As iOS does when it updates an app. */
  moveTo(root) {
    const moved = (path) => root + path.slice(this.#root.length);
    this.#contents = new Map([...this.#contents].map(([path, bytes]) => [moved(path), bytes]));
    this.#folders = new Set([...this.#folders].map(moved));
    this.#root = root;
  }

  #usedBytes() {
    return [...this.#contents.values()].reduce((sum, bytes) => sum + bytes.length, 0);
  }

  #makeFolders(path) {
    for (let dir = path; dir !== '/'; dir = posix.dirname(dir)) this.#folders.add(dir);
  }

  /** A write that runs out of room leaves what fitted. */
  #write(path, bytes) {
    if (!this.#folders.has(posix.dirname(path))) throw new Error(`ENOENT: no folder for ${path}`);
    this.#contents.delete(path);
    const room = this.#capacity - this.#usedBytes();
    this.#contents.set(path, bytes.subarray(0, room));
    if (bytes.length > room) throw new Error('ENOSPC: no space left on device');
  }
}

function isWithin(dir, path) {
  return path === dir || path.startsWith(`${dir}/`);
}
