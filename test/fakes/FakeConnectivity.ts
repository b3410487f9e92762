import type { Connectivity } from '../../src/platform/Connectivity';
import { HandlerList } from '../../src/services/HandlerList';

export class FakeConnectivity implements Connectivity {
  private readonly handlers = new HandlerList();
  readonly onReconnect = this.handlers.add;

  emitReconnect() {
    this.handlers.callAll();
  }
}
