import { createFakeHost } from '../test/createFakeHost';
import type { BridgeMethod } from './protocol';

it.each(['"); alert(1); ("', '</script>', 'a\\b\n\u2028\0', '買い物 🥛', '\ud83e'])(
  'passes the text %j to the host unchanged',
  async (contents) => {
    const writeDataFile = jest.fn();
    const { bridge } = createFakeHost({ writeDataFile });

    await bridge.sendRequest('writeDataFile', { contents });

    expect(writeDataFile).toHaveBeenCalledWith({ contents });
  },
);

it('resolves to the result of an asynchronous handler', async () => {
  const { bridge } = createFakeHost({ pickFile: async () => ({ sizeBytes: 12 }) });

  await expect(bridge.sendRequest('pickFile')).resolves.toEqual({ sizeBytes: 12 });
});

it('rejects when the handler throws', async () => {
  const { bridge } = createFakeHost({
    readDataFile() {
      throw new Error('Permission denied');
    },
  });

  await expect(bridge.sendRequest('readDataFile')).rejects.toThrow('Permission denied');
});

it.each(['deleteFile', 'constructor'])('rejects the unknown method %s', async (method) => {
  const { bridge } = createFakeHost();

  await expect(bridge.sendRequest(method as BridgeMethod)).rejects.toThrow('Unknown bridge method');
});

it('passes a handler only the events of its type', () => {
  const { bridge, sendEvent } = createFakeHost();
  const handler = jest.fn();
  bridge.onEvent('tick', handler);

  sendEvent({ type: 'opened' });
  sendEvent({ type: 'tick' });

  expect(handler.mock.calls).toEqual([[{ type: 'tick' }]]);
});
