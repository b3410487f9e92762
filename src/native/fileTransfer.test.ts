import { keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { fileTransfer } from './fileTransfer';

/** File contents by path. */
const mockFiles = new Map();

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
}));
jest.mock('react-native-fs', () => {
  const listFiles = (directory) =>
    [...mockFiles.keys()].filter((path) => path.startsWith(`${directory}/`));
  return {
    CachesDirectoryPath: '/cache',
    exists: async (directory) => listFiles(directory).length > 0,
    mkdir: async () => {},
    unlink: async (directory) => listFiles(directory).forEach((path) => mockFiles.delete(path)),
    writeFile: async (path, contents) => mockFiles.set(path, contents),
    stat: async (path) => ({ size: mockFiles.get(path).length }),
    readFile: async (path) => {
      const contents = mockFiles.get(path);
      if (contents instanceof Error) throw contents;
      return contents;
    },
  };
});

function setPickedDocument({ contents = '{}', size = 2 } = {}) {
  pick.mockResolvedValue([{ uri: 'content://documents/1', size }]);
  keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    const path = `/cache/copy 1/${fileName}`;
    mockFiles.set(path, contents);
    return [{ status: 'success', localUri: encodeURI(`file://${path}`) }];
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
});

describe('exportFile', () => {
  it('writes the contents to a cache file with the given name', async () => {
    await fileTransfer.exportFile('jotbell.json', '{"version":1}');

    expect(mockFiles.get('/cache/export/jotbell.json')).toBe('{"version":1}');
  });

  it('opens a share sheet that can be cancelled without an error', async () => {
    await fileTransfer.exportFile('jotbell.json', '{}');

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/export/jotbell.json',
      type: 'application/json',
      failOnCancel: false,
    });
  });

  it('removes the previous export', async () => {
    await fileTransfer.exportFile('first.json', '{}');

    await fileTransfer.exportFile('second.json', '{}');

    expect([...mockFiles.keys()]).toEqual(['/cache/export/second.json']);
  });
});

describe('pickFile', () => {
  it('resolves to null when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await fileTransfer.pickFile()).toBeNull();
  });

  it('rejects when the picker fails', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(fileTransfer.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });

  it('returns the size that the picker reports', async () => {
    setPickedDocument({ size: 60_000_000 });

    expect(await fileTransfer.pickFile()).toMatchObject({ sizeBytes: 60_000_000 });
  });

  it('copies nothing before the text is read', async () => {
    setPickedDocument();

    await fileTransfer.pickFile();

    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('measures a document whose size is not reported', async () => {
    setPickedDocument({ contents: '[1,2]', size: null });

    expect(await fileTransfer.pickFile()).toMatchObject({ sizeBytes: 5 });
  });
});

describe('readText', () => {
  it('returns the contents of the document', async () => {
    setPickedDocument({ contents: '"Café"' });
    const file = await fileTransfer.pickFile();

    expect(await file.readText()).toBe('"Café"');
  });

  it.each([
    ['successful', '{}'],
    ['failed', new Error('Invalid UTF-8 detected')],
  ])('removes the copy after a %s read', async (_description, contents) => {
    setPickedDocument({ contents });
    const file = await fileTransfer.pickFile();

    await Promise.allSettled([file.readText()]);

    expect(mockFiles.size).toBe(0);
  });

  it('rejects when the document cannot be copied', async () => {
    setPickedDocument();
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);
    const file = await fileTransfer.pickFile();

    await expect(file.readText()).rejects.toThrow('No space left');
  });
});
