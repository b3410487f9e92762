import type { FileTransfer } from '../../../src/platform/FileTransfer';
import type { HostBridge } from '../../bridge/HostBridge';

export function createHostFileTransfer(bridge: HostBridge): FileTransfer {
  return {
    exportFile: (fileName, contents) => bridge.sendRequest('saveFile', { fileName, contents }),
    async pickFile() {
      const file = await bridge.sendRequest('pickFile');
      if (!file) return null;
      return { sizeBytes: file.sizeBytes, readText: () => bridge.sendRequest('readPickedFile') };
    },
  };
}
