import { fileURLToPath } from 'node:url';
import { disk, nativeFs } from './support/disk';
import { nativeError } from './support/nativeError';
import { files } from '@/device/files';

describe.each(['ios', 'android'])('on %s', (platform) => {
  const path = `${disk.documents}/note`;
  const textOf = async (file, range) => atob(await files.readBase64(file, range));

  beforeEach(() => {
    disk.platform = platform;
  });

  test('writes, appends, measures and reads back', async () => {
    await files.writeBase64(path, btoa('Frog and'));
    await files.appendBase64(path, btoa(' Toad'));

    expect(await textOf(path)).toBe('Frog and Toad');
    expect(await files.size(path)).toBe(13);
  });

  test.each([
    [{ start: 2, length: 3 }, '234'],
    [{ start: 8, length: 5 }, '89'],
    [{ start: 10, length: 5 }, ''],
    [{ start: 40, length: 5 }, ''],
    [{ start: 2, length: 0 }, ''],
  ])('the range %j gives "%s"', async (range, text) => {
    disk.put(path, '0123456789');
    expect(await textOf(path, range)).toBe(text);
  });

  test('a copy replaces what is there', async () => {
    const target = disk.put(`${disk.documents}/target`, 'old');
    await files.copy(disk.put(path, 'new'), target);

    expect(await textOf(target)).toBe('new');
    expect(await textOf(path)).toBe('new');
  });

  test('makes, lists and removes folders, and minds no missing one', async () => {
    await files.makeDir(`${files.libraryDir}/covers/a`);
    expect(await files.list(files.libraryDir)).toEqual(['covers']);

    await files.remove(files.libraryDir);
    await files.remove(files.libraryDir);
    expect(await files.list(files.libraryDir)).toEqual([]);
  });

  test.each([
    ['write', () => files.writeBase64(path, 'AAAA')],
    ['append', () => files.appendBase64(path, 'AAAA')],
    ['copy', () => files.copy(path, `${path}-2`)],
  ])('a full disk fails a %s with ENOSPC', async (_, write) => {
    disk.put(path, 'kept');
    disk.fill();

    await expect(write()).rejects.toThrow('ENOSPC');
    expect(await files.freeBytes()).toBe(4096);
  });

  test('any other failure keeps its own message', async () => {
    await expect(files.writeBase64(`${disk.documents}/no/folder`, 'AAAA')).rejects.toMatchObject({
      code: 'ENOENT',
    });
  });
});

test.each([
  nativeError('NSCocoaErrorDomain:640', 'There isn’t enough space.'),
  nativeError('RNFS', 'write failed: ENOSPC (No space left on device)'),
])('a file too large for the room that is left fails with ENOSPC ($code)', async (error) => {
  jest.spyOn(nativeFs, 'copyFile').mockRejectedValueOnce(error);
  await expect(files.copy(`${disk.caches}/a`, `${disk.caches}/b`)).rejects.toThrow(/^ENOSPC/);
});

test('a URI leads back to its path, whatever the name holds', () => {
  const path = `${files.cacheDir}/Room #4, 100% done?.json`;
  expect(fileURLToPath(files.uri(path))).toBe(path);
});

test('the cache folder is our own, inside the one that the share sheet can reach', () => {
  expect(files.cacheDir).toBe(`${disk.caches}/bookcubby`);
});
