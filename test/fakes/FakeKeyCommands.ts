import type { KeyCommand, KeyCommands } from '../../src/platform/KeyCommands';
import { HandlerList } from '../../src/services/HandlerList';

export class FakeKeyCommands implements KeyCommands {
  private readonly handlers = new HandlerList<[KeyCommand], boolean>();
  readonly onCommand = this.handlers.add;

  /** Returns whether the app took `command`. */
  emitCommand(command: KeyCommand): boolean {
    return this.handlers.callUntilHandled(command);
  }
}
