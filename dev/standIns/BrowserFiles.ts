import type { Files } from '@bookcubby/store';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { delMany, entries, set, type UseStore } from 'idb-keyval';
import { controls } from './controls';

/** Files as blobs by path. The library's are kept in IndexedDB, and the cache lasts for the tab. */
export class BrowserFiles implements Files {
  readonly libraryDir = '/library';
  readonly cacheDir = '/cache';
  private readonly addresses = new WeakMap<Blob, string>();

  private constructor(
    private readonly storage: UseStore,
    private readonly blobs: Map<string, Blob>,
  ) {}

  static async open(storage: UseStore): Promise<BrowserFiles> {
    return new BrowserFiles(storage, new Map(await entries<string, Blob>(storage)));
  }

  async put(path: string, blob: Blob): Promise<void> {
    if (controls.filesFull) throw new Error(`ENOSPC: no space left for ${path}`);
    if (path.startsWith(this.libraryDir)) await set(path, blob, this.storage);
    this.blobs.set(path, blob);
  }

  uri(path: string): string {
    const blob = this.blobs.get(path) ?? new Blob();
    if (!this.addresses.has(blob)) this.addresses.set(blob, URL.createObjectURL(blob));
    return this.addresses.get(blob)!;
  }

  async size(path: string): Promise<number> {
    return (await this.get(path)).size;
  }

  async readBase64(path: string, range?: { start: number; length: number }): Promise<string> {
    const part = (await this.get(path)).slice(range?.start, range && range.start + range.length);
    return toBase64(new Uint8Array(await part.arrayBuffer()));
  }

  writeBase64(path: string, data: string): Promise<void> {
    return this.put(path, new Blob([fromBase64(data)]));
  }

  appendBase64(path: string, data: string): Promise<void> {
    return this.put(path, new Blob([this.blobs.get(path) ?? '', fromBase64(data)]));
  }

  async copy(from: string, to: string): Promise<void> {
    await this.put(to, await this.get(from));
  }

  /** Folders exist only as parts of paths. */
  async makeDir(): Promise<void> {}

  list(dir: string): Promise<string[]> {
    const names = this.pathsIn(dir).map((path) => path.slice(dir.length + 1).split('/')[0]!);
    return Promise.resolve([...new Set(names)]);
  }

  async remove(path: string): Promise<void> {
    const paths = [path, ...this.pathsIn(path)];
    for (const gone of paths) this.blobs.delete(gone);
    await delMany(paths, this.storage);
  }

  async freeBytes(): Promise<number> {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return controls.filesFull ? 0 : quota - usage;
  }

  private get(path: string): Promise<Blob> {
    const blob = this.blobs.get(path);
    return blob ? Promise.resolve(blob) : Promise.reject(new Error(`ENOENT: no file ${path}`));
  }

  private pathsIn(dir: string): string[] {
    return [...this.blobs.keys()].filter((path) => path.startsWith(`${dir}/`));
  }
}
