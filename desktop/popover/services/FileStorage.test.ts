import { createFakeHost } from '../../test/createFakeHost';
import { FileStorage } from './FileStorage';

const CORRUPT_CONTENTS = ['', '{"a":', 'null', '["a"]', '{"a":1}'];

function createStorage(initialContents: string | null) {
  const file = { contents: initialContents };
  const readDataFile = jest.fn(async () => file.contents);
  const writeDataFile = jest.fn(async ({ contents }) => {
    file.contents = contents;
  });
  const storage = new FileStorage(createFakeHost({ readDataFile, writeDataFile }).bridge);
  return { storage, file, readDataFile, writeDataFile };
}

function toMap(values: Record<string, string>) {
  return new Map(Object.entries(values));
}

describe('reading', () => {
  it('treats a missing file as empty', async () => {
    const { storage } = createStorage(null);

    await expect(storage.getAll()).resolves.toEqual(new Map());
  });

  it('returns the values of the file', async () => {
    const { storage } = createStorage('{"a":"1","b":"2"}');

    await expect(storage.getAll()).resolves.toEqual(toMap({ a: '1', b: '2' }));
  });

  it.each(CORRUPT_CONTENTS)('rejects the corrupt file %j', async (contents) => {
    const { storage } = createStorage(contents);

    await expect(storage.getAll()).rejects.toThrow();
  });

  it('succeeds on a retry after the file was repaired', async () => {
    const { storage, file } = createStorage('{"a":');
    await Promise.allSettled([storage.getAll()]);

    file.contents = '{"a":"1"}';

    await expect(storage.getAll()).resolves.toEqual(toMap({ a: '1' }));
  });
});

describe('writing', () => {
  it('keeps the other keys', async () => {
    const { storage, file } = createStorage('{"a":"1","b":"2"}');
    await storage.getAll();

    await storage.setMany(toMap({ b: '3', c: '4' }));

    expect(file.contents).toBe('{"a":"1","b":"3","c":"4"}');
  });

  it('reads back characters that JSON escapes', async () => {
    const { storage } = createStorage(null);
    const entries = toMap({ '"a":\\': '"},\n\0\ud83c 🎉' });
    await storage.getAll();

    await storage.setMany(entries);

    await expect(storage.getAll()).resolves.toEqual(entries);
  });

  it('removes keys', async () => {
    const { storage, file } = createStorage('{"a":"1","b":"2"}');
    await storage.getAll();

    await storage.removeMany(['a', 'unknown']);

    expect(file.contents).toBe('{"b":"2"}');
  });

  it('applies both of two overlapping writes', async () => {
    const { storage, file } = createStorage(null);
    await storage.getAll();

    await Promise.all([storage.setMany(toMap({ a: '1' })), storage.setMany(toMap({ b: '2' }))]);

    expect(file.contents).toBe('{"a":"1","b":"2"}');
  });

  it('rejects when the host cannot write', async () => {
    const { storage, writeDataFile } = createStorage(null);
    await storage.getAll();
    writeDataFile.mockRejectedValueOnce(new Error('No space left on device'));

    await expect(storage.setMany(toMap({ a: '1' }))).rejects.toThrow('No space left on device');
  });

  it('leaves the entries of a failed write out of the next one', async () => {
    const { storage, file, writeDataFile } = createStorage(null);
    await storage.getAll();
    writeDataFile.mockRejectedValueOnce(new Error('No space left on device'));
    await Promise.allSettled([storage.setMany(toMap({ a: '1' }))]);

    await storage.setMany(toMap({ b: '2' }));

    expect(file.contents).toBe('{"b":"2"}');
  });

  it.each(CORRUPT_CONTENTS)('never replaces the corrupt file %j', async (contents) => {
    const { storage, file } = createStorage(contents);

    await Promise.allSettled([storage.getAll(), storage.setMany(toMap({ b: '2' }))]);

    expect(file.contents).toBe(contents);
  });

  it('never replaces a file that the host could not read', async () => {
    const { storage, file, readDataFile } = createStorage('{"a":"1"}');
    readDataFile.mockRejectedValueOnce(new Error('Permission denied'));

    await Promise.allSettled([storage.getAll(), storage.setMany(toMap({ b: '2' }))]);

    expect(file.contents).toBe('{"a":"1"}');
  });
});
