import * as fileSystem from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { createDeviceFileService } from './createDeviceFileService';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  pickFile: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const PICKED_URI = Platform.select({
  android: 'content://com.android.providers.downloads.documents/document/7',
  ios: 'bookmark://Ym9vaw==',
});
const CSV_FILE = {
  name: 'drinks.csv',
  mimeType: 'text/csv',
  content: 'amount_ml\n250',
  encoding: 'utf8',
};

const fileService = createDeviceFileService();

// The app's cache: a path maps to a Buffer, or to null for a directory. As in
// the library, only `copyFile` can open a picked URI, and it does not overwrite.
let entries;

function getEntry(path) {
  if (!entries.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
  return entries.get(path);
}

function putFile(path, buffer) {
  getEntry(path.slice(0, path.lastIndexOf('/')));
  entries.set(path, buffer);
}

function selectFileInPicker(content) {
  fileSystem.pickFile.mockResolvedValue([PICKED_URI]);
  fileSystem.copyFile.mockImplementation(async (uri, path) => {
    if (uri !== PICKED_URI || entries.has(path)) {
      throw new Error(`Cannot copy ${uri} to ${path}`);
    }
    putFile(path, Buffer.from(content));
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  entries = new Map();
  fileSystem.exists.mockImplementation(async path => entries.has(path));
  fileSystem.mkdir.mockImplementation(async path => entries.set(path, null));
  fileSystem.readFile.mockImplementation(async (path, encoding) =>
    getEntry(path).toString(encoding),
  );
  fileSystem.stat.mockImplementation(async path => ({
    size: getEntry(path).length,
  }));
  fileSystem.unlink.mockImplementation(async path => {
    getEntry(path);
    entries = new Map([...entries].filter(([key]) => !key.startsWith(path)));
  });
  fileSystem.writeFile.mockImplementation(async (path, content, encoding) =>
    putFile(path, Buffer.from(content, encoding)),
  );
});

describe('shareFile', () => {
  test('shares a cache file URL, and does not fail on a cancel', async () => {
    await fileService.shareFile({ ...CSV_FILE, name: 'my drinks.csv' });

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/transfers/my%20drinks.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  test.each([
    ['utf8', '09:30 · 1750 ml', '09:30 · 1750 ml'],
    ['base64', 'JVBERi0=', '%PDF-'],
  ])('keeps the bytes of %s content', async (encoding, content, expected) => {
    await fileService.shareFile({ ...CSV_FILE, content, encoding });

    expect(getEntry('/cache/transfers/drinks.csv').toString()).toBe(expected);
  });

  test('opens no share sheet when the write fails', async () => {
    fileSystem.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(fileService.shareFile(CSV_FILE)).rejects.toThrow('ENOSPC');
    expect(Share.open).not.toHaveBeenCalled();
  });
});

describe('pickFile', () => {
  test('resolves to null on a cancel', async () => {
    fileSystem.pickFile.mockResolvedValue([]);

    expect(await fileService.pickFile()).toBeNull();
  });

  test('reports the size in bytes without reading the content', async () => {
    selectFileInPicker('250 µl');

    const { byteCount } = await fileService.pickFile();

    expect(byteCount).toBe(7);
    expect(fileSystem.readFile).not.toHaveBeenCalled();
  });

  test('readText decodes the content as UTF-8', async () => {
    selectFileInPicker('250 µl');

    const pickedFile = await fileService.pickFile();

    expect(await pickedFile.readText()).toBe('250 µl');
  });

  test('a second pick returns the second file', async () => {
    selectFileInPicker('first');
    await fileService.pickFile();
    selectFileInPicker('second');

    const pickedFile = await fileService.pickFile();

    expect(await pickedFile.readText()).toBe('second');
  });
});

describe('removeSharedFiles', () => {
  test('deletes shared files and the copy of a picked file', async () => {
    selectFileInPicker('content');
    await fileService.pickFile();
    await fileService.shareFile(CSV_FILE);

    await fileService.removeSharedFiles();

    expect([...entries.keys()]).toEqual([]);
  });

  test('resolves when nothing was shared', async () => {
    await expect(fileService.removeSharedFiles()).resolves.toBeUndefined();
  });
});
