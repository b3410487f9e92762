import { FakeStorage } from '../../test/fakes/FakeStorage';
import { waitForDelay } from '../../test/fakes/waitForDelay';
import { SYNC_STATE_KEY } from './storageFormat';
import { StorageWriter } from './StorageWriter';

const WRITE_ERROR = new Error('The disk is full.');

function createWriter() {
  const storage = new FakeStorage();
  const onResult = jest.fn();
  return { storage, onResult, writer: new StorageWriter(storage, onResult) };
}

function toEntries(values: Record<string, string | null>) {
  return new Map(Object.entries(values));
}

function buildEntries(count: number): [string, string][] {
  return Array.from({ length: count }, (_value, index) => [`key-${index}`, 'value']);
}

it('starts no write before the previous one has ended', async () => {
  const { storage, writer } = createWriter();
  const setMany = jest.spyOn(storage, 'setMany').mockImplementationOnce(() => waitForDelay(1000));
  void writer.write(toEntries({ key: 'first' }));
  await jest.advanceTimersByTimeAsync(0);

  void writer.write(toEntries({ key: 'second' }));
  await jest.advanceTimersByTimeAsync(999);

  expect(setMany).toHaveBeenCalledTimes(1);
});

it('removes the key of a null value', async () => {
  const { storage, writer } = createWriter();
  await writer.write(toEntries({ key: 'value' }));

  await writer.write(toEntries({ key: null }));

  expect(storage.values.size).toBe(0);
});

it('stores no value of a write whose removals fail', async () => {
  const { storage, writer } = createWriter();
  jest.spyOn(storage, 'removeMany').mockRejectedValue(WRITE_ERROR);

  await writer.write(toEntries({ [SYNC_STATE_KEY]: 'token', key: null }));

  expect(storage.values.size).toBe(0);
});

describe('a failed write', () => {
  it('resolves to false', async () => {
    const { storage, writer } = createWriter();
    storage.isWriteFailing = true;

    await expect(writer.write(toEntries({ key: 'value' }))).resolves.toBe(false);
  });

  it('is reported until a flush stores it', async () => {
    const { storage, writer, onResult } = createWriter();
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(WRITE_ERROR);

    await writer.write(toEntries({ key: 'value' }));
    await writer.flush();

    expect(onResult.mock.calls).toEqual([
      [{ isPersisted: false, error: WRITE_ERROR }],
      [{ isPersisted: true }],
    ]);
  });

  it('joins the next write', async () => {
    const { storage, writer } = createWriter();
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(WRITE_ERROR);
    await writer.write(toEntries({ first: 'value' }));

    await writer.write(toEntries({ second: 'value' }));

    expect(storage.writtenKeys).toEqual([['first', 'second']]);
  });

  it('does not replace a value that was written while it ran', async () => {
    const { storage, writer } = createWriter();
    jest.spyOn(storage, 'setMany').mockImplementationOnce(async () => {
      await waitForDelay(1000);
      throw WRITE_ERROR;
    });
    void writer.write(toEntries({ key: 'older' }));
    await jest.advanceTimersByTimeAsync(0);

    void writer.write(toEntries({ key: 'newer' }));
    await jest.advanceTimersByTimeAsync(1000);

    expect(storage.values.get('key')).toBe('newer');
  });
});

describe('a large write', () => {
  it("stays under SQLite's 999 variables in each call", async () => {
    const { storage, writer } = createWriter();

    await writer.write(new Map(buildEntries(1200)));

    expect(storage.writtenKeys.map((keys) => keys.length)).toEqual([500, 500, 200]);
  });

  it('stores the sync state after every other key', async () => {
    const { storage, writer } = createWriter();

    await writer.write(new Map([[SYNC_STATE_KEY, 'token'], ...buildEntries(1200)]));

    expect(storage.writtenKeys.flat().indexOf(SYNC_STATE_KEY)).toBe(1200);
  });
});
