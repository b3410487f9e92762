import type { Unsubscribe } from '../../src/platform/Unsubscribe';
import { HandlerList } from '../../src/services/HandlerList';
import type {
  BridgeArguments,
  BridgeMethod,
  BridgeRequest,
  BridgeResult,
  HostEvent,
} from './protocol';

type EventOfType<Type extends HostEvent['type']> = Extract<HostEvent, { type: Type }>;

/** The page's end of the bridge. */
export class HostBridge {
  private readonly eventHandlers = new HandlerList<[HostEvent]>();

  constructor(private readonly postMessage: (requestJson: string) => Promise<string>) {}

  async sendRequest<Method extends BridgeMethod>(
    method: Method,
    ...[parameters]: BridgeArguments<Method>
  ): Promise<BridgeResult<Method>> {
    const request: BridgeRequest = { method, parameters };
    const resultJson = await this.postMessage(JSON.stringify(request));
    return JSON.parse(resultJson) as BridgeResult<Method>;
  }

  onEvent<Type extends HostEvent['type']>(
    type: Type,
    handler: (event: EventOfType<Type>) => void,
  ): Unsubscribe {
    return this.eventHandlers.add((event) => {
      if (event.type === type) handler(event as EventOfType<Type>);
    });
  }

  dispatchEvent(eventJson: string) {
    this.eventHandlers.callAll(JSON.parse(eventJson) as HostEvent);
  }
}
