import fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Alert, Platform } from 'react-native';
import { disk } from './support/disk';
import { nativeError } from './support/nativeError';
import { native } from './support/nativeModules';
import { documents } from '@/device/documents';
import { files } from '@/device/files';

jest.mock('expo-crypto', () => require('node:crypto'));

const { pick, keepLocalCopy } = native.RNDocumentPicker;

describe('picking', () => {
  function choose(name, { copyError } = {}) {
    const uri = 'content://com.android.providers.downloads.documents/document/41';
    pick.mockResolvedValue([{ uri, name, size: null, type: 'application/octet-stream' }]);
    keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
      const copy = disk.put(`${disk.caches}/${crypto.randomUUID()}/${fileName}`, 'Title,Author');
      return copyError
        ? [{ status: 'error', sourceUri: uri, copyError }]
        : [{ status: 'success', sourceUri: uri, localUri: pathToFileURL(copy).href }];
    });
  }

  test('gives a private copy of any type of file, and leaves nothing else', async () => {
    choose('Room 4.csv');
    const file = await documents.pick();

    expect(file).toEqual({
      path: expect.stringContaining(`${files.cacheDir}/`),
      name: 'Room 4.csv',
      size: 12,
    });
    expect(fs.readFileSync(file.path, 'utf8')).toBe('Title,Author');
    expect(fs.readdirSync(disk.caches)).toEqual(['bookcubby']);
    expect(pick).toHaveBeenCalledWith(expect.objectContaining({ type: ['public.item'] }));
  });

  test("the file's name has no say in where the copy goes", async () => {
    choose('../../Documents/library/bookcubby.sqlite');
    const database = disk.put(`${files.libraryDir}/bookcubby.sqlite`, 'the library');
    const { path } = await documents.pick();

    expect(disk.allFiles().sort()).toEqual([path, database].sort());
    expect(fs.readFileSync(database, 'utf8')).toBe('the library');
  });

  test('a file without a name gets one', async () => {
    choose(null);
    expect(await documents.pick()).toMatchObject({ name: 'Unnamed file' });
  });

  test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('%s gives null', async (code) => {
    pick.mockRejectedValue({ code, message: '' });
    expect(await documents.pick()).toBeNull();
  });

  test('a picker that cannot open rejects', async () => {
    pick.mockRejectedValue(nativeError('UNABLE_TO_OPEN_FILE_TYPE', 'No activity found'));
    await expect(documents.pick()).rejects.toThrow('No activity found');
  });

  test('a copy that breaks off rejects, and only its part is removed', async () => {
    const unrelated = disk.put(`${disk.caches}/fonts/Geist.ttf`, '');
    choose('backup.json', { copyError: 'write failed: ENOSPC (No space left on device)' });

    await expect(documents.pick()).rejects.toThrow('ENOSPC');
    expect(disk.allFiles()).toEqual([unrelated]);
  });
});

describe('sharing', () => {
  const path = `${files.cacheDir}/Bookcubby backup #2.json`;
  const share = () => documents.share(disk.put(path, '{}'), 'application/json');

  test('offers the file, and keeps it for the app that is still reading', async () => {
    native.RNShare.open.mockResolvedValue({ success: true, message: 'OK' });
    expect(await share()).toBe(true);

    const [{ urls, type }] = native.RNShare.open.mock.lastCall;
    expect(urls.map((url) => fileURLToPath(url))).toEqual([path]);
    expect(type).toBe('application/json');
    expect(disk.allFiles()).toEqual([path]);
  });

  test('a cancel gives false', async () => {
    native.RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });
    expect(await share()).toBe(false);
  });

  test.each([
    ['Yes', true],
    ['No', false],
  ])('when Android cannot tell, the teacher is asked: %s', async (answer, expected) => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .spyOn(Alert, 'alert')
      .mockImplementation((title, message, buttons) =>
        buttons.find(({ text }) => text === answer).onPress(),
      );
    native.RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });

    expect(await share().finally(() => platform.restore())).toBe(expected);
  });

  test('a failure in the share sheet rejects', async () => {
    native.RNShare.open.mockRejectedValue(nativeError('error', 'activityError'));
    await expect(share()).rejects.toThrow('activityError');
  });
});
