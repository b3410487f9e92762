import { BRIDGE_METHODS } from './protocol';
import type { BridgeArguments, BridgeMethod, BridgeRequest, BridgeResult } from './protocol';

export type RequestHandlers = {
  [Method in BridgeMethod]: (
    ...args: BridgeArguments<Method>
  ) => BridgeResult<Method> | Promise<BridgeResult<Method>>;
};

/** The host's end of the bridge: runs the request's handler, and returns the JSON of its result. */
export async function dispatchRequest(
  handlers: RequestHandlers,
  requestJson: string,
): Promise<string> {
  const { method, parameters } = JSON.parse(requestJson) as BridgeRequest;
  if (!BRIDGE_METHODS.includes(method)) throw new Error(`Unknown bridge method "${method}".`);
  const handler = handlers[method] as (parameters: unknown) => unknown;
  return JSON.stringify((await handler(parameters)) ?? null);
}
