import type { Links } from '../../src/platform/Links';
import { HandlerList } from '../../src/services/HandlerList';

export class FakeLinks implements Links {
  private readonly handlers = new HandlerList<[string]>();
  readonly onIncomingUrl = this.handlers.add;
  readonly openedUrls: string[] = [];

  openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    return Promise.resolve();
  }

  emitIncomingUrl(url: string) {
    this.handlers.callAll(url);
  }
}
