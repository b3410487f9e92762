import type { AppLifecycle } from '../../src/platform/AppLifecycle';
import { HandlerList } from '../../src/services/HandlerList';

export class FakeLifecycle implements AppLifecycle {
  private readonly handlers = new HandlerList<[boolean]>();
  readonly onChange = this.handlers.add;

  constructor(private isInForeground = true) {}

  isActive(): boolean {
    return this.isInForeground;
  }

  setActive(isActive: boolean) {
    this.isInForeground = isActive;
    this.handlers.callAll(isActive);
  }
}
